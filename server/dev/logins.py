"""Test logins. Their codes arrive at the mail sink like any other."""

ORGANIZER_EMAIL = "organizer@example.com"
CREW_EMAIL = "crew@example.com"
PRESS_EMAIL = "press@example.com"

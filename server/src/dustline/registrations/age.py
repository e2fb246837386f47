from datetime import date

MIN_DRIVER_AGE = 18


def compute_age(birth_date: date, on_date: date) -> int:
    """Return the completed years. In a common year, a 29 February birthday falls on 1 March."""
    is_before_birthday = (on_date.month, on_date.day) < (birth_date.month, birth_date.day)
    return on_date.year - birth_date.year - is_before_birthday

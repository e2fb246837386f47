"""The text of the mail that organizers get for an SOS."""

from datetime import datetime
from zoneinfo import ZoneInfo

from dustline.sos.models import SosKind
from dustline.sos.schemas import SosAlertRead

KIND_TITLES = {
    SosKind.MEDICAL: "Medical SOS",
    SosKind.MECHANICAL: "Mechanical SOS",
    SosKind.UNSPECIFIED: "Tracker SOS",
}


def _format_time(alert: SosAlertRead, instant: datetime) -> str:
    return f"{instant.astimezone(ZoneInfo(alert.time_zone)):%d %b %H:%M:%S %Z}"


def _format_position(alert: SosAlertRead) -> str:
    position = alert.position
    if position is None:
        return "Position: unknown"
    accuracy = f" (within {position.accuracy_m:.0f} m)" if position.accuracy_m else ""
    recorded_at = _format_time(alert, position.recorded_at)
    return f"Position: {position.lat:.5f}, {position.lng:.5f}{accuracy} at {recorded_at}"


def _format_nearest_vehicles(alert: SosAlertRead) -> str:
    lines = [
        f"  #{vehicle.race_number} {vehicle.name}, {vehicle.distance_m / 1000:.1f} km away"
        f" at {_format_time(alert, vehicle.recorded_at)}"
        for vehicle in alert.nearest_vehicles
    ]
    return "\n".join(["Nearest vehicles:", *lines]) if lines else "Nearest vehicles: none known"


def _format_medical_details(alert: SosAlertRead) -> str:
    if alert.medical is None:
        return "No blood type or emergency contact is on file."
    return (
        f"Blood type: {alert.medical.blood_type}\n"
        f"Emergency contact: {alert.medical.emergency_name}, {alert.medical.emergency_phone}"
    )


def format_subject(alert: SosAlertRead) -> str:
    return f"{KIND_TITLES[alert.kind]}: #{alert.race_number} {alert.name} ({alert.event_name})"


def format_text(alert: SosAlertRead) -> str:
    paragraphs = [
        format_subject(alert),
        f"Vehicle: {alert.vehicle or 'unknown'}\n"
        f"Raised: {_format_time(alert, alert.raised_at)}\n"
        f"Received: {_format_time(alert, alert.received_at)}\n"
        f"{_format_position(alert)}",
        _format_nearest_vehicles(alert),
        _format_medical_details(alert),
        "Open Dustline to acknowledge it, so that the crew knows you have seen it.",
    ]
    return "\n\n".join(paragraphs)

"""Decodes the OsmAnd and OwnTracks protocols.

Senders retry a refused message for ever, so an unreadable value is None and never an error.
"""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import orjson

from dustline.trackers.models import SpeedUnit

KMH_PER_UNIT = {
    SpeedUnit.KNOTS: 1.852,
    SpeedUnit.METRES_PER_SECOND: 3.6,
    SpeedUnit.KILOMETRES_PER_HOUR: 1.0,
    SpeedUnit.MILES_PER_HOUR: 1.609344,
}
# A numeric timestamp from this value on is in milliseconds.
MIN_MILLISECOND_TIMESTAMP = 2**31 - 1
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

Fields = Mapping[str, Any]


@dataclass(frozen=True)
class TrackerMessage:
    recorded_at: datetime | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    speed_kmh: float | None
    heading: float | None
    battery_percent: int | None
    is_valid: bool = True
    is_sos: bool = False


def _as_fields(value: object) -> Fields:
    return value if isinstance(value, dict) else {}


def parse_json_object(body: bytes) -> Fields:
    try:
        return _as_fields(orjson.loads(body))
    except orjson.JSONDecodeError:
        return {}


def _parse_number(value: Any, factor: float = 1) -> float | None:
    try:
        number = float(value) * factor
    except (TypeError, ValueError):
        return None
    return number if math.isfinite(number) else None


def _parse_percent(value: Any, factor: float = 1) -> int | None:
    number = _parse_number(value, factor)
    return round(number) if number is not None and 0 <= number <= 100 else None


def _parse_timestamp(value: Any, now: datetime) -> datetime | None:
    """An absent timestamp means `now`, and one without an offset is in UTC."""
    if value is None:
        return now
    number = _parse_number(value)
    try:
        if number is not None:
            milliseconds = number * 1000 if number < MIN_MILLISECOND_TIMESTAMP else number
            return EPOCH + timedelta(milliseconds=math.floor(milliseconds))
        instant = datetime.fromisoformat(str(value))
        return instant.astimezone(UTC) if instant.tzinfo else instant.replace(tzinfo=UTC)
    except (OverflowError, ValueError):
        return None


def _is_sos(alarm: object) -> bool:
    return str(alarm).lower() == "sos"


def decode_osmand_form(fields: Fields, *, speed_unit: SpeedUnit, now: datetime) -> TrackerMessage:
    lat, _, lng = fields.get("location", "").partition(",")
    return TrackerMessage(
        recorded_at=_parse_timestamp(fields.get("timestamp"), now),
        lat=_parse_number(fields.get("lat", lat)),
        lng=_parse_number(fields.get("lon", lng)),
        accuracy_m=_parse_number(fields.get("accuracy", 0)),
        speed_kmh=_parse_number(fields.get("speed"), KMH_PER_UNIT[speed_unit]),
        heading=_parse_number(fields.get("bearing", fields.get("heading"))),
        battery_percent=_parse_percent(fields.get("batt")),
        is_valid=fields.get("valid", "true").lower() in {"true", "1"},
        is_sos=_is_sos(fields.get("alarm")),
    )


def decode_osmand_json(document: Fields, *, now: datetime) -> TrackerMessage:
    location = _as_fields(document.get("location"))
    coords = _as_fields(location.get("coords"))
    extras = _as_fields(location.get("extras"))
    return TrackerMessage(
        recorded_at=_parse_timestamp(location.get("timestamp"), now),
        lat=_parse_number(coords.get("latitude")),
        lng=_parse_number(coords.get("longitude")),
        accuracy_m=_parse_number(coords.get("accuracy", 0)),
        speed_kmh=_parse_number(coords.get("speed"), KMH_PER_UNIT[SpeedUnit.METRES_PER_SECOND]),
        heading=_parse_number(coords.get("heading")),
        battery_percent=_parse_percent(_as_fields(location.get("battery")).get("level"), 100),
        is_sos=_is_sos(location.get("alarm")) or _is_sos(extras.get("alarm")),
    )


def decode_owntracks(document: Fields, *, now: datetime) -> TrackerMessage:
    """OwnTracks omits an `acc` or `vel` of zero."""
    return TrackerMessage(
        recorded_at=_parse_timestamp(document.get("tst"), now),
        lat=_parse_number(document.get("lat")),
        lng=_parse_number(document.get("lon")),
        accuracy_m=_parse_number(document.get("acc", 0)),
        speed_kmh=_parse_number(document.get("vel", 0)),
        heading=_parse_number(document.get("cog")),
        battery_percent=_parse_percent(document.get("batt")),
        is_valid=document.get("_type") == "location",
    )

from datetime import timedelta

from tests.fakes import START_TIME


def format_time(offset_s):
    return (START_TIME + timedelta(seconds=offset_s)).isoformat().replace("+00:00", "Z")


def build_fix(offset_s=0, **fields):
    """A valid fix, recorded `offset_s` after the start time of the fake clock."""
    defaults = {"lat": 36.2, "lng": -116.8, "speedKmh": 80, "heading": 90, "accuracyM": 5}
    return defaults | {"recordedAt": format_time(offset_s)} | fields

"""Parsing and formatting of durations and times of day as timing software writes them."""

import re
from decimal import Decimal

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS

_SECONDS = r"(?P<seconds>\d{1,5}(?:[.,]\d{1,6})?)"
_COLON_DURATION = re.compile(rf"(?:(?P<hours>\d{{1,4}}):)?(?P<minutes>\d{{1,4}}):{_SECONDS}")
_UNIT_DURATION = re.compile(
    r"(?:(?P<hours>\d{1,4})\s*h\s*)?"
    r"(?:(?P<minutes>\d{1,4})\s*(?:min|m|')\s*)?"
    rf"(?:{_SECONDS}\s*(?:sec|s|\"|''))?"
)
_TIME_OF_DAY = re.compile(
    rf"(?P<hours>\d{{1,2}})[:h](?P<minutes>\d\d)(?::{_SECONDS})?\s*(?:(?P<period>[ap])\.?m\.?)?"
)
# Word processors and spreadsheets replace quotes, primes and the minus sign while typing.
_TYPOGRAPHIC_CHARACTERS = str.maketrans("\u2019\u2032\u201d\u2033\u2212", "''\"\"-")


class DurationFormatError(ValueError):
    pass


class AmbiguousDurationError(DurationFormatError):
    """A bare number, which could count seconds, minutes or days."""


def parse_duration(text: str) -> int:
    """Return the signed milliseconds of `h:mm:ss.f`, `m:ss.f` or `1H 02' 03"`."""
    normalized = text.translate(_TYPOGRAPHIC_CHARACTERS).strip().lower()
    sign = -1 if normalized.startswith("-") else 1
    magnitude = re.sub(r"^[+-]\s*", "", normalized)
    if re.fullmatch(r"0+([.,]0+)?", magnitude):
        return 0
    if re.fullmatch(r"\d+([.,]\d+)*", magnitude):
        raise AmbiguousDurationError(f"text={text!r} has no unit")
    match = _COLON_DURATION.fullmatch(magnitude) or _UNIT_DURATION.fullmatch(magnitude)
    if not magnitude or match is None:
        raise DurationFormatError(f"text={text!r} is not a duration")
    return sign * _sum_components(match)


def parse_time_of_day(text: str) -> int:
    """Return the milliseconds since midnight of `14:32`, `14:32:08.4` or `2:32:08 PM`."""
    match = _TIME_OF_DAY.fullmatch(text.strip().lower())
    if match is None:
        raise DurationFormatError(f"text={text!r} is not a time of day")
    period = match["period"]
    if int(match["hours"]) not in (range(1, 13) if period else range(24)):
        raise DurationFormatError(f"text={text!r} has an hour out of range")
    time_ms = _sum_components(match)
    if period is None:
        return time_ms
    return time_ms % (12 * HOUR_MS) + (12 * HOUR_MS if period == "p" else 0)


def compute_elapsed_ms(*, start_ms: int, finish_ms: int) -> int:
    """Return the time between two times of day. An earlier finish is on the next day."""
    return (finish_ms - start_ms) % DAY_MS


def count_fraction_digits(durations_ms: list[int]) -> int:
    """Return the fewest decimals of a second (0 to 3) that show every duration exactly."""
    return next(
        digits
        for digits in range(4)
        if all(duration_ms % 10 ** (3 - digits) == 0 for duration_ms in durations_ms)
    )


def format_duration(duration_ms: int, fraction_digits: int) -> str:
    """Return `h:mm:ss.f`. Hours never wrap, and stay so that no spreadsheet reads `h:mm`."""
    hours, remainder_ms = divmod(abs(duration_ms), HOUR_MS)
    minutes, remainder_ms = divmod(remainder_ms, MINUTE_MS)
    seconds, milliseconds = divmod(remainder_ms, SECOND_MS)
    fraction = f".{milliseconds:03}"[: fraction_digits + 1] if fraction_digits else ""
    return f"{'-' if duration_ms < 0 else ''}{hours}:{minutes:02}:{seconds:02}{fraction}"


def _sum_components(match: re.Match[str]) -> int:
    hours, minutes, seconds = (
        Decimal((match[name] or "0").replace(",", ".")) for name in ("hours", "minutes", "seconds")
    )
    has_hours, has_minutes = match["hours"] is not None, match["minutes"] is not None
    if (has_hours and minutes >= 60) or ((has_hours or has_minutes) and seconds >= 60):
        raise DurationFormatError(f"text={match.string!r} has minutes or seconds above 59")
    return round(hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS)

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dustline.timing.durations import (
    HOUR_MS,
    AmbiguousDurationError,
    DurationFormatError,
    compute_elapsed_ms,
    count_fraction_digits,
    format_duration,
    parse_duration,
    parse_time_of_day,
)


@pytest.mark.parametrize(
    ("text", "expected_ms"),
    [
        ("1:02:03", 3_723_000),
        ("01:02:03.4", 3_723_400),
        ("1:02:03,4", 3_723_400),
        ("1H 02' 03\"", 3_723_000),
        ("01h 02\u2019 03\u201d", 3_723_000),
        ("1h02m03s", 3_723_000),
        ("62:03", 3_723_000),
        ("1:02.45", 62_450),
        ("53:08:52", 191_332_000),
        ("2 min", 120_000),
        ("+0:30", 30_000),
        ("-3:08", -188_000),
        (" 0 ", 0),
    ],
)
def test_parse_duration_reads_timing_formats(text, expected_ms):
    assert parse_duration(text) == expected_ms


@pytest.mark.parametrize("text", ["120", "0.043", "1.02.03"])
def test_parse_duration_refuses_a_number_without_a_unit(text):
    with pytest.raises(AmbiguousDurationError):
        parse_duration(text)


@pytest.mark.parametrize("text", ["", "-", "fast", "1:61:00", "1:00:60", "1:02:03:04", "1:"])
def test_parse_duration_refuses_malformed_text(text):
    with pytest.raises(DurationFormatError):
        parse_duration(text)


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [("14:30", 14.5), ("09:30:00", 9.5), ("2:30 PM", 14.5), ("12:30:00 a.m.", 0.5), ("8h30", 8.5)],
)
def test_parse_time_of_day_reads_clock_formats(text, expected_hours):
    assert parse_time_of_day(text) == expected_hours * HOUR_MS


@pytest.mark.parametrize("text", ["24:00", "13:00 PM", "9:75", "930"])
def test_parse_time_of_day_refuses_impossible_times(text):
    with pytest.raises(DurationFormatError):
        parse_time_of_day(text)


def test_elapsed_time_continues_past_midnight():
    assert compute_elapsed_ms(start_ms=23 * HOUR_MS, finish_ms=2 * HOUR_MS) == 3 * HOUR_MS


def test_format_duration_never_wraps_hours():
    assert format_duration(191_332_000, 0) == "53:08:52"


@given(st.integers(-999 * HOUR_MS, 999 * HOUR_MS))
def test_formatted_duration_parses_to_the_same_value(duration_ms):
    text = format_duration(duration_ms, count_fraction_digits([duration_ms]))

    assert parse_duration(text) == duration_ms

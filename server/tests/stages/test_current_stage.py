from datetime import UTC, date, datetime

import pytest

from dustline.events.models import Event, EventStatus
from dustline.stages.current import find_current_stage
from dustline.stages.models import Stage, StageStatus

NOW = datetime(2027, 3, 10, 3, 0, tzinfo=UTC)


def build_stage(number, day, status=StageStatus.PROVISIONAL):
    return Stage(number=number, date=date(2027, 3, day), status=status)


def find_current_number(stages, status=EventStatus.LIVE, time_zone="UTC"):
    return find_current_stage(Event(status=status, time_zone=time_zone), stages, NOW).number


THREE_DAYS = [build_stage(1, 9), build_stage(2, 10), build_stage(3, 11)]


@pytest.mark.parametrize(
    ("status", "expected"),
    [(EventStatus.UPCOMING, 1), (EventStatus.LIVE, 2), (EventStatus.FINISHED, 3)],
)
def test_current_stage_follows_the_event_status(status, expected):
    assert find_current_number(THREE_DAYS, status) == expected


def test_today_is_taken_in_the_event_time_zone():
    assert find_current_number(THREE_DAYS, time_zone="America/Los_Angeles") == 1


def test_final_stage_yields_to_the_next_one_of_the_same_day():
    stages = [build_stage(1, 10, StageStatus.FINAL), build_stage(2, 10), build_stage(3, 10)]

    assert find_current_number(stages) == 2


def test_cancelled_stage_is_never_current():
    stages = [build_stage(1, 9), build_stage(2, 10, StageStatus.CANCELLED)]

    assert find_current_number(stages) == 1

"""Follows one vehicle through one course, a fix at a time.

The state depends only on the fixes and their time order, so it is the same however they arrived.
"""

from pydantic import BaseModel, Field

from dustline.splits.course import START_ZONE_M, Course
from dustline.splits.legs import MAX_SPEED_MPS, Leg, TrackPoint
from dustline.splits.models import RunPhase

# A shorter displacement is GPS noise.
MIN_MOVEMENT_M = 25
# Only checkpoints this near along the route are tested, which separates the passes of a loop.
SEARCH_MARGIN_M = 500
# Where a vehicle whose start was not seen cannot join, since a bivouac is often there.
FINISH_AREA_M = 2_000
# Limits progress to this multiple of the distance driven, so a loop's start is not its finish.
MAX_SHORTCUT_FACTOR = 4
MAX_ESTIMATION_INTERVAL_S = 15 * 60


class Passage(BaseModel):
    """What is known about one checkpoint. Times are seconds since the epoch."""

    entered_s: float | None = None
    # Interpolated along the route; it times a vehicle whose fixes straddle the radius.
    estimated_s: float | None = None
    nearest_m: float | None = None
    nearest_s: float | None = None
    is_reachable: bool = False

    @property
    def time_s(self) -> float | None:
        return self.estimated_s if self.entered_s is None else self.entered_s


class RunState(BaseModel):
    last_fix: TrackPoint | None = None
    # The fix at which the vehicle last moved.
    moved_fix: TrackPoint | None = None
    started_s: float | None = None
    start_distance_m: float = START_ZONE_M
    # Null until the vehicle is seen at the start or moving on the route.
    along_m: float | None = None
    located_s: float = 0
    offset_m: float = 0
    joined_along_m: float = 0
    furthest_along_m: float = 0
    # When the vehicle last drove beyond `furthest_along_m`.
    advanced_s: float | None = None
    driven_m: float = 0
    # The longest path that it can have driven since it was last on the route.
    unlocated_m: float = 0
    # By checkpoint index.
    passages: dict[int, Passage] = Field(default_factory=dict)
    phase: RunPhase = RunPhase.NOT_STARTED


def _detect_start(course: Course, state: RunState, leg: Leg) -> None:
    """The start time is the last of the closest approaches before the vehicle drives off."""
    is_in_start_zone = (state.along_m or 0) <= course.start.along_m + START_ZONE_M
    has_left = state.furthest_along_m > course.start.along_m + START_ZONE_M + SEARCH_MARGIN_M
    if not is_in_start_zone or (has_left and state.started_s is not None):
        return
    encounter = leg.measure_encounter(course.start)
    if encounter.nearest_m > min(state.start_distance_m + MIN_MOVEMENT_M, START_ZONE_M):
        return
    state.started_s = state.located_s = encounter.nearest_s
    state.start_distance_m = encounter.nearest_m
    state.along_m = state.joined_along_m = state.furthest_along_m = course.start.along_m
    state.driven_m = state.unlocated_m = 0
    state.passages = {}


def _locate_vehicle(course: Course, state: RunState, leg: Leg) -> float | None:
    """Update `offset_m`, and return the distance along the route if the vehicle is on it."""
    position = course.line.locate(leg.end.point, (state.along_m or 0) + leg.length_m)
    state.offset_m = position.offset_m
    if position.offset_m > course.max_offset_m:
        return None
    if state.along_m is None:
        last_join_m = max(course.finish.along_m - FINISH_AREA_M, course.finish.along_m / 2)
        is_plausible = leg.length_m >= MIN_MOVEMENT_M and position.along_m < last_join_m
    else:
        max_progress_m = MAX_SHORTCUT_FACTOR * state.driven_m + START_ZONE_M
        is_plausible = position.along_m - state.joined_along_m <= max_progress_m
    return position.along_m if is_plausible else None


def _record_encounters(
    course: Course, state: RunState, leg: Leg, from_m: float, to_m: float
) -> None:
    for index, checkpoint in enumerate(course.checkpoints):
        margin_m = checkpoint.radius_m + SEARCH_MARGIN_M
        if not from_m - margin_m <= checkpoint.along_m <= to_m + margin_m:
            continue
        passage = state.passages.setdefault(index, Passage())
        if passage.entered_s is not None:
            continue
        encounter = leg.measure_encounter(checkpoint)
        passage.entered_s = encounter.entered_s
        passage.is_reachable |= encounter.is_reachable
        if passage.nearest_m is None or encounter.nearest_m < passage.nearest_m:
            passage.nearest_m, passage.nearest_s = round(encounter.nearest_m), encounter.nearest_s


def _estimate_passages(
    course: Course, state: RunState, from_m: float, to_m: float, time_s: float
) -> None:
    duration_s = time_s - state.located_s
    if duration_s > MAX_ESTIMATION_INTERVAL_S or to_m - from_m > MAX_SPEED_MPS * duration_s:
        return
    for index, passage in state.passages.items():
        checkpoint = course.checkpoints[index]
        entry_m = checkpoint.along_m - checkpoint.radius_m
        if from_m < entry_m <= to_m:
            fraction = (entry_m - from_m) / (to_m - from_m)
            passage.estimated_s = round(state.located_s + duration_s * fraction, 3)


def _update_phase(course: Course, state: RunState) -> None:
    finish = state.passages.get(course.finish_index)
    has_left_start = state.furthest_along_m > course.start.along_m + START_ZONE_M
    is_past_finish = (state.along_m or 0) >= course.finish.along_m
    if has_left_start and (is_past_finish or (finish and finish.time_s is not None)):
        state.phase, state.along_m = RunPhase.FINISHED, course.finish.along_m
    else:
        state.phase = RunPhase.ON_STAGE if has_left_start else RunPhase.NOT_STARTED


def advance_run(course: Course, state: RunState, fix: TrackPoint) -> None:
    """Apply `fix`, which must be later than `state.last_fix`. A finished run does not change."""
    if state.phase == RunPhase.FINISHED:
        return
    leg = Leg(state.last_fix or fix, fix)
    state.last_fix = fix
    _detect_start(course, state, leg)
    displacement_m = Leg(state.moved_fix or fix, fix).length_m
    if state.moved_fix is None or displacement_m >= MIN_MOVEMENT_M:
        state.moved_fix = fix
        state.driven_m += displacement_m

    previous_m = state.along_m
    along_m = _locate_vehicle(course, state, leg)
    if along_m is None:
        if previous_m is not None:
            state.unlocated_m += leg.max_path_m
            _record_encounters(course, state, leg, previous_m, previous_m + state.unlocated_m)
    else:
        if previous_m is None:
            state.joined_along_m = along_m
        else:
            _record_encounters(course, state, leg, *sorted((previous_m, along_m)))
            _estimate_passages(course, state, previous_m, along_m, fix.time_s)
        state.along_m, state.located_s, state.unlocated_m = along_m, fix.time_s, 0
        if along_m > state.furthest_along_m and state.moved_fix == fix:
            state.advanced_s = fix.time_s
        state.furthest_along_m = max(state.furthest_along_m, along_m)
    _update_phase(course, state)

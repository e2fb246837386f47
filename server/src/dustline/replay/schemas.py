from datetime import datetime
from uuid import UUID

from dustline.core.schemas import ApiModel


class ReplayRun(ApiModel):
    competitor_id: UUID
    # From the competitor's own start to their last fix on the stage.
    duration_s: int


class Replay(ApiModel):
    """`startAt` is null when the stage has no trails."""

    start_at: datetime | None
    duration_s: int
    runs: list[ReplayRun]


class ReplayTrack(ApiModel):
    """Parallel arrays. They include the nearest fix on either side of the window."""

    competitor_id: UUID
    times_s: list[int]
    lats: list[float]
    lngs: list[float]


class ReplayWindow(ApiModel):
    step_s: int
    tracks: list[ReplayTrack]

"""What the server keeps for one socket."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from dustline.core.errors import RateLimitError

EVENT_WINDOW = timedelta(minutes=1)
# Above the limit on a user's batches of fixes, which are the most frequent event.
MAX_EVENT_COUNT = 1500


@dataclass(slots=True)
class SocketState:
    access_token: str | None
    window_started_at: datetime
    event_count: int = 0
    joined_event_ids: set[UUID] = field(default_factory=set)
    receives_positions: bool = True

    def count_event(self, now: datetime) -> None:
        """Raise `RateLimitError` once the socket exceeds `MAX_EVENT_COUNT` in `EVENT_WINDOW`."""
        if now - self.window_started_at >= EVENT_WINDOW:
            self.window_started_at, self.event_count = now, 0
        self.event_count += 1
        if self.event_count > MAX_EVENT_COUNT:
            raise RateLimitError(
                "rate_limited", f"event_count exceeds {MAX_EVENT_COUNT} in {EVENT_WINDOW}"
            )

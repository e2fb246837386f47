from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class Job:
    """`run` takes the `AppContext`, then ids as strings. A job with an `interval` is periodic."""

    run: Callable[..., Awaitable[None]]
    interval: timedelta | None = None

    @property
    def name(self) -> str:
        return self.run.__name__

"""What each part of the demo gets. Events, stages and competitors are the API's JSON objects."""

from dataclasses import dataclass
from typing import Any

from dev.demo.api import ApiClient
from dev.demo.plan import EventPlan
from dustline.core.context import AppContext

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class DemoEvent:
    id: str
    plan: EventPlan
    categories_by_name: dict[str, JsonObject]
    stages_by_number: dict[int, JsonObject]
    competitors_by_number: dict[int, JsonObject]


@dataclass(frozen=True)
class Demo:
    context: AppContext
    api: ApiClient
    finished_event: DemoEvent
    live_event: DemoEvent
    open_event: DemoEvent
    announced_event: DemoEvent

    @property
    def events(self) -> tuple[DemoEvent, ...]:
        return (self.finished_event, self.live_event, self.open_event, self.announced_event)

from enum import StrEnum
from uuid import UUID

from dustline.core.schemas import ApiModel


class ChecklistKey(StrEnum):
    CATEGORIES = "categories"
    STAGES = "stages"
    ROUTES = "routes"
    COVER = "cover"
    INFO = "info"
    RULEBOOK = "rulebook"
    SCHEDULE = "schedule"
    EMERGENCY_PHONE = "emergency_phone"
    REGISTRATION = "registration"
    PAYMENT_INSTRUCTIONS = "payment_instructions"


class ChecklistItem(ApiModel):
    key: ChecklistKey
    is_done: bool


class EventCounts(ApiModel):
    """`stage_count` includes a prologue and excludes cancelled stages."""

    category_count: int
    logistics_option_count: int
    schedule_item_count: int
    stage_count: int
    missing_route_count: int


class ConsoleSummary(EventCounts):
    """The checklist is advice: an event can be published with items open."""

    checklist: list[ChecklistItem]


class WaitingCount(ApiModel):
    """Registrations that are submitted or paid, and so await an organizer."""

    event_id: UUID
    registration_count: int

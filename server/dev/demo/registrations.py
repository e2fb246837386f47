"""Approved entries for the demo's competitors, a queue for the open event, and press requests."""

from datetime import date, timedelta
from decimal import Decimal
from typing import get_args
from uuid import UUID

from dev.demo.model import Demo, DemoEvent, JsonObject
from dev.demo.roster import ROSTER, ROSTER_BY_NUMBER, RosterEntry
from dev.logins import PRESS_EMAIL
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.registrations.schemas import BloodType, RegistrationCreate

# The test login is absent, so that it can go through the flow itself.
OPEN_EVENT_STATUSES = {
    204: "approved",
    7: "approved",
    407: "approved",
    211: "paid",
    12: "paid",
    503: "paid",
    3: "submitted",
    401: "submitted",
    219: "rejected",
}
PENDING_PRESS_REQUESTS = (
    ("iris.calloway@example.com", "Iris Calloway", "Dirt Line Magazine", "Press card US-48213."),
    ("teo.marchetti@example.com", "Teo Marchetti", "Freelance", "I shoot for three bike teams."),
)


def _describe_entry(entry: RosterEntry, event: DemoEvent) -> RegistrationCreate:
    number = entry.race_number
    make, model = entry.vehicle.split(" ", 1)
    return RegistrationCreate(
        category_id=event.categories_by_name[entry.category.name]["id"],
        name=entry.name,
        birth_date=date(1975 + number % 25, 1 + number % 12, 1 + number % 28),
        nationality=entry.nationality,
        licence_no=f"{entry.nationality}-{20400 + number}",
        blood_type=get_args(BloodType)[number % 8],
        emergency_name=f"Robin {entry.name.split(' ', 1)[1]}",
        # The range 555-0100 to 555-0199 is reserved for fiction.
        emergency_phone=f"+1 760 555 01{number % 100:02}",
        co_driver_name=entry.co_driver_name,
        team=entry.team,
        vehicle_make=make,
        vehicle_model=model,
        plate=f"DL {number:04}",
        requested_number=number,
    )


async def _seed_approved_entries(demo: Demo, event: DemoEvent) -> None:
    """Stored directly, because these events no longer take registrations."""
    submitted_at = demo.context.get_time() + timedelta(days=event.plan.stages[0].day_offset - 30)
    async with demo.context.open_transaction() as session:
        session.add_all(
            Registration(
                **_describe_entry(entry, event).model_dump(
                    by_alias=False, exclude={"logistics_options"}
                ),
                event_id=UUID(event.id),
                user_id=UUID(event.competitors_by_number[entry.race_number]["userId"]),
                competitor_id=UUID(event.competitors_by_number[entry.race_number]["id"]),
                status=RegistrationStatus.APPROVED,
                entry_fee=Decimal(event.plan.entry_fee),
                amount_paid=Decimal(event.plan.entry_fee),
                submitted_at=submitted_at,
                paid_at=submitted_at,
                decided_at=submitted_at + timedelta(days=1),
            )
            for entry in ROSTER
        )


async def _seed_open_entry(
    demo: Demo, entry: RosterEntry, status: str, options: list[JsonObject]
) -> None:
    crew_api = demo.api.for_user(entry.email)
    body = _describe_entry(entry, demo.open_event).model_dump(mode="json")
    body["logisticsOptions"] = [option["id"] for option in options[: entry.race_number % 3 + 1]]
    registration = await crew_api.call("POST", f"/events/{demo.open_event.id}/registrations", body)
    path = f"/registrations/{registration['id']}"
    if status != "submitted":
        await crew_api.call("POST", f"{path}/pay")
    if status == "approved":
        await demo.api.call("POST", f"{path}/approve", {})
    if status == "rejected":
        reason = "This licence expired in December. Please enter the number of your new one."
        await demo.api.call("POST", f"{path}/reject", {"reason": reason})


async def _seed_press_requests(demo: Demo) -> None:
    request = await demo.api.for_user(PRESS_EMAIL).call(
        "POST", "/me/press-request", {"outlet": "Mojave Sports Wire"}
    )
    await demo.api.call("POST", f"/press-requests/{request['id']}/approve", {})
    for email, name, outlet, note in PENDING_PRESS_REQUESTS:
        reporter_api = demo.api.for_user(email)
        await reporter_api.call("PATCH", "/me", {"displayName": name})
        await reporter_api.call("POST", "/me/press-request", {"outlet": outlet, "note": note})


async def seed_registrations(demo: Demo) -> None:
    for event in (demo.finished_event, demo.live_event):
        await _seed_approved_entries(demo, event)
    options = await demo.api.call("GET", f"/events/{demo.open_event.id}/logistics-options")
    for race_number, status in OPEN_EVENT_STATUSES.items():
        await _seed_open_entry(demo, ROSTER_BY_NUMBER[race_number], status, options)
    await _seed_press_requests(demo)

"""Seeds one event with its categories, stages, routes, competitors and logistics."""

import io
from datetime import date, timedelta
from uuid import UUID

from dev.demo.api import ApiClient
from dev.demo.model import DemoEvent, JsonObject
from dev.demo.plan import TIME_ZONE, EventPlan, StagePlan
from dev.demo.roster import CATEGORIES, ROSTER
from dev.terrain.pictures import render_relief_picture
from dustline.auth.service import get_or_create_user
from dustline.competitors.schemas import CompetitorCreate
from dustline.competitors.service import create_competitor
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.routes.importer import import_gpx
from dustline.routes.service import save_route
from dustline.stages.models import Stage

LOGISTICS_OPTIONS = (
    ("Bivouac pitch", "A 10 by 8 m service area with power.", 120),
    ("Catering", "Breakfast and dinner for two, every day.", 180),
    ("Tyre transport", "Up to six wheels carried between bivouacs.", 75),
    ("Airport shuttle", "From Las Vegas on the day before scrutineering.", 0),
)


def _get_stage_date(context: AppContext, stage: StagePlan) -> date:
    return context.get_time().astimezone(TIME_ZONE).date() + timedelta(days=stage.day_offset)


def _describe_event(plan: EventPlan) -> str:
    length_km = sum(stage.length_km for stage in plan.stages)
    return (
        f"<p>The {plan.name} crosses {length_km} km of salt flats, washes and dunes around "
        f"{plan.location}. Cars, bikes, SSVs and trucks race the same stages.</p>"
        "<h2>Watching on the ground</h2><ul>"
        "<li>Stay in the marked spectator zones, never on the outside of a bend.</li>"
        "<li>Carry four litres of water per person.</li>"
        "<li>Most of the course has no mobile signal, so open the map before you leave.</li></ul>"
    )


def _render_cover(plan: EventPlan) -> bytes:
    output = io.BytesIO()
    render_relief_picture(seed=plan.stages[0].route_seed).save(output, "JPEG", quality=90)
    return output.getvalue()


async def _seed_stage(
    context: AppContext, api: ApiClient, event_id: str, plan: StagePlan
) -> JsonObject:
    day = str(_get_stage_date(context, plan))
    body = {"number": plan.number, "name": plan.name, "date": day}
    stage: JsonObject = await api.call("POST", f"/events/{event_id}/stages", body)
    content = import_gpx(plan.generate_route().to_gpx(plan.name)).content
    assert content is not None
    async with context.open_transaction() as session:
        row = await get_entity(session, Stage, UUID(stage["id"]))
        await save_route(session, stage=row, content=content, now=context.get_time())
    briefing_time, first_start_time = ("06:30", "08:00") if plan.number else ("05:30", "06:00")
    for start_time, title, location in (
        (briefing_time, f"{plan.name}: crew briefing", "Bivouac"),
        (first_start_time, f"{plan.name}: first start", "Stage start"),
    ):
        item = {"day": day, "startTime": start_time, "title": title, "location": location}
        await api.call("POST", f"/events/{event_id}/schedule-items", item)
    return stage


async def _seed_competitors(
    context: AppContext, event_id: str, categories_by_name: dict[str, JsonObject]
) -> None:
    async with context.open_transaction() as session:
        for entry in ROSTER:
            user = await get_or_create_user(session, email=entry.email)
            user.display_name = entry.name
            body = CompetitorCreate(
                user_id=user.id,
                race_number=entry.race_number,
                name=entry.name,
                category_id=categories_by_name[entry.category.name]["id"],
                co_driver_name=entry.co_driver_name,
                team=entry.team,
                vehicle=entry.vehicle,
                nationality=entry.nationality,
            )
            await create_competitor(session, event_id=UUID(event_id), body=body)


async def seed_event(
    context: AppContext, api: ApiClient, plan: EventPlan, *, series_id: str, has_competitors: bool
) -> DemoEvent:
    """Create the event with the status `upcoming`."""
    body = {
        "name": plan.name,
        "location": plan.location,
        "seriesId": series_id,
        "status": "upcoming",
        "startDate": str(_get_stage_date(context, plan.stages[0])),
        "endDate": str(_get_stage_date(context, plan.stages[-1])),
        "timeZone": TIME_ZONE.key,
        "entryFee": plan.entry_fee,
        "paymentInstructions": "Pay by card or in cash at the rally office before scrutineering.",
        "emergencyPhone": "+1 760 555 0142",
        "infoHtml": _describe_event(plan),
        "coverMediaId": await api.upload("cover.jpg", _render_cover(plan)),
    }
    event_id = (await api.call("POST", "/events", body))["id"]
    path = f"/events/{event_id}"
    categories_by_name = {
        category.name: await api.call(
            "POST", f"{path}/categories", {"name": category.name, "colour": category.colour}
        )
        for category in CATEGORIES
    }
    for name, description, price in LOGISTICS_OPTIONS:
        option = {"name": name, "description": description, "price": price}
        await api.call("POST", f"{path}/logistics-options", option)
    stages = {s.number: await _seed_stage(context, api, event_id, s) for s in plan.stages}
    if has_competitors:
        await _seed_competitors(context, event_id, categories_by_name)
    competitors = {c["raceNumber"]: c for c in await api.call("GET", f"{path}/competitors")}
    return DemoEvent(event_id, plan, categories_by_name, stages, competitors)

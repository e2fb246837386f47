"""Seeds the demo series, through the public API wherever it has a path."""

from functools import partial

from dev.demo.api import ApiClient
from dev.demo.content import seed_content
from dev.demo.events import seed_event
from dev.demo.model import Demo
from dev.demo.past_stages import seed_past_stages
from dev.demo.plan import ANNOUNCED_EVENT, FINISHED_EVENT, LIVE_EVENT, OPEN_EVENT
from dev.demo.race_control import seed_race_control
from dev.demo.registrations import seed_registrations
from dev.demo.routes import seed_route_release
from dev.demo.sos import seed_sos
from dev.logins import PRESS_EMAIL
from dustline.auth.service import get_or_create_user
from dustline.core.context import AppContext


async def _seed_photographer(context: AppContext) -> None:
    async with context.open_transaction() as session:
        photographer = await get_or_create_user(session, email=PRESS_EMAIL)
        photographer.display_name = "Dana Whitlock"
        photographer.set_press_access(True)


async def seed_demo(context: AppContext, api: ApiClient) -> None:
    """`api` is signed in as an organizer."""
    await api.call("PATCH", "/me", {"displayName": "Morgan Ellery"})
    series_name = f"Desert Series {context.get_time().year}"
    series = await api.call("POST", "/series", {"name": series_name})
    seed_round = partial(seed_event, context, api, series_id=series["id"])
    demo = Demo(
        context=context,
        api=api,
        finished_event=await seed_round(FINISHED_EVENT, has_competitors=True),
        live_event=await seed_round(LIVE_EVENT, has_competitors=True),
        open_event=await seed_round(OPEN_EVENT, has_competitors=False),
        announced_event=await seed_round(ANNOUNCED_EVENT, has_competitors=False),
    )
    await _seed_photographer(context)
    await api.call("PATCH", f"/events/{demo.finished_event.id}", {"status": "finished"})
    await api.call("PATCH", f"/events/{demo.live_event.id}", {"status": "live"})
    await api.call("PATCH", f"/events/{demo.open_event.id}", {"registrationOpen": True})

    await seed_past_stages(demo)
    await seed_race_control(demo)
    await seed_route_release(demo)
    await seed_registrations(demo)
    await seed_sos(demo)
    await seed_content(demo)

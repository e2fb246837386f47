"""Keeps the route of the live event's last stage secret until tomorrow."""

from datetime import timedelta

from dev.demo.model import Demo


async def seed_route_release(demo: Demo) -> None:
    routes = await demo.api.call("GET", f"/events/{demo.live_event.id}/routes")
    release_at = demo.context.get_time().replace(minute=0, second=0) + timedelta(days=1)
    body = {"releaseAt": release_at.isoformat(timespec="seconds")}
    await demo.api.call("PATCH", f"/routes/{routes[-1]['id']}", body)

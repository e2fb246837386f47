"""One SOS that race control has dealt with. An open one would ring on every organizer's screen."""

from dev.demo.model import Demo
from dev.demo.plan import LIVE_STAGE
from dev.demo.roster import CREW_RACE_NUMBER, ROSTER


async def seed_sos(demo: Demo) -> None:
    entry = next(entry for entry in reversed(ROSTER) if entry.race_number != CREW_RACE_NUMBER)
    lat, lng = LIVE_STAGE.generate_route().points[0]
    recorded_at = demo.context.get_time().isoformat()
    await demo.api.for_user(entry.email).call(
        "PUT",
        f"/events/{demo.live_event.id}/sos/demo-breakdown",
        {
            "kind": "mechanical",
            "position": {"lat": lat, "lng": lng, "accuracyM": 6, "recordedAt": recorded_at},
        },
    )
    [alert] = await demo.api.call("GET", "/sos")
    await demo.api.call("POST", f"/sos/{alert['id']}/acknowledge")
    await demo.api.call("POST", f"/sos/{alert['id']}/close")

"""Seeds the galleries with scenes that are drawn in code."""

import asyncio
from dataclasses import dataclass
from io import BytesIO

from dev.demo.artwork.scenes import DAWN, DUSK, GOLDEN, NOON, SALT, SUNSET, Palette, draw_scene
from dev.demo.artwork.vehicles import Vehicle, VehicleKind
from dev.demo.model import Demo, DemoEvent
from dev.demo.roster import ROSTER

PHOTO_SIZE = (1200, 800)
VEHICLE_KINDS: dict[str, VehicleKind] = {"Cars": "car", "Bikes": "bike", "Trucks": "truck"}


@dataclass(frozen=True)
class PhotoPlan:
    stage_number: int
    race_number: int
    palette: Palette
    action: str


# Oldest first within a stage, so the last one leads its grid.
LIVE_EVENT_PHOTOS = (
    PhotoPlan(1, 12, DAWN, "opens the road at first light"),
    PhotoPlan(1, 211, SALT, "flat out across the salt"),
    PhotoPlan(1, 503, SALT, "leaves the pan in a wall of white dust"),
    PhotoPlan(2, 507, GOLDEN, "climbs out of the last wash"),
    PhotoPlan(2, 219, DUSK, "reaches the bivouac after dark"),
    PhotoPlan(2, 3, NOON, "finds a line through the dunes"),
    PhotoPlan(2, 201, SALT, "on the long straight to the refuel"),
    PhotoPlan(2, 501, DAWN, "just after the start control"),
    PhotoPlan(2, 7, SUNSET, "races the sunset to the finish"),
    PhotoPlan(3, 510, NOON, "in the heat below Funeral Peak"),
    PhotoPlan(3, 18, DAWN, "chases the leaders into the valley"),
    PhotoPlan(3, 204, GOLDEN, "over the crest at km 31"),
)
FINISHED_EVENT_PHOTOS = (
    PhotoPlan(2, 505, SUNSET, "in the final kilometres"),
    PhotoPlan(2, 5, GOLDEN, "through Devil's Cornfield"),
    PhotoPlan(2, 207, NOON, "within sight of the finish"),
)


def render_photo(race_number: int, palette: Palette) -> bytes:
    category = next(entry.category for entry in ROSTER if entry.race_number == race_number)
    vehicle = Vehicle(VEHICLE_KINDS[category.name], category.colour, race_number)
    output = BytesIO()
    draw_scene(PHOTO_SIZE, palette, vehicle, seed=race_number).save(output, "JPEG", quality=92)
    return output.getvalue()


async def _upload_photo(demo: Demo, plan: PhotoPlan) -> str:
    content = await asyncio.to_thread(render_photo, plan.race_number, plan.palette)
    return await demo.api.upload("photo.jpg", content)


async def _seed_photos(
    demo: Demo, event: DemoEvent, plans: tuple[PhotoPlan, ...]
) -> dict[int, str]:
    media_ids = await asyncio.gather(*(_upload_photo(demo, plan) for plan in plans))
    for plan, media_id in zip(plans, media_ids, strict=True):
        name = event.competitors_by_number[plan.race_number]["name"]
        photo = {
            "mediaId": media_id,
            "stageId": event.stages_by_number[plan.stage_number]["id"],
            "caption": f"#{plan.race_number} {name} {plan.action}.",
        }
        await demo.api.call("POST", f"/events/{event.id}/photos", photo)
    return {plan.race_number: media_id for plan, media_id in zip(plans, media_ids, strict=True)}


async def seed_galleries(demo: Demo) -> dict[int, str]:
    """Return the media id of each photo, by the race number that it shows."""
    return {
        **await _seed_photos(demo, demo.live_event, LIVE_EVENT_PHOTOS),
        **await _seed_photos(demo, demo.finished_event, FINISHED_EVENT_PHOTOS),
    }

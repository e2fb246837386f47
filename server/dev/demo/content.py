"""Seeds what the Live, News, Gallery and Info tabs show."""

from dev.demo.artwork.scenes import SUNSET
from dev.demo.clip.server import CLIP_PATH, PLAYLIST_PATH
from dev.demo.gallery import render_photo, seed_galleries
from dev.demo.model import Demo
from dev.demo.news import seed_news
from dev.demo.plan import LIVE_STAGE
from dev.demo.rulebook import render_rulebook


async def _seed_streams(demo: Demo, photo_ids: dict[int, str]) -> None:
    event = demo.live_event
    for title, stage_number, path, is_live, poster_race_number in (
        ("Helicopter camera", LIVE_STAGE.number, PLAYLIST_PATH, True, 204),
        # Nothing is served at this path, as with a camera that is switched off.
        ("Finish line", LIVE_STAGE.number, f"{CLIP_PATH}/finish.m3u8", False, 510),
        ("Yesterday's highlights", LIVE_STAGE.number - 1, PLAYLIST_PATH, False, 7),
    ):
        stream = {
            "title": title,
            "stageId": event.stages_by_number[stage_number]["id"],
            "hlsUrl": demo.context.settings.public_url + path,
            "isLive": is_live,
            "posterMediaId": photo_ids[poster_race_number],
        }
        await demo.api.call("POST", f"/events/{event.id}/streams", stream)


async def _seed_rulebook(demo: Demo) -> None:
    title = f"Desert Series {demo.context.get_time().year}"
    rulebook = render_rulebook(title, render_photo(204, SUNSET))
    body = {"rulebookMediaId": await demo.api.upload("rulebook.pdf", rulebook)}
    for event in (demo.finished_event, demo.live_event, demo.open_event):
        await demo.api.call("PATCH", f"/events/{event.id}", body)


async def seed_content(demo: Demo) -> None:
    photo_ids = await seed_galleries(demo)
    await seed_news(demo, photo_ids)
    await _seed_streams(demo, photo_ids)
    await _seed_rulebook(demo)

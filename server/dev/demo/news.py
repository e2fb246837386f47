"""Seeds made-up stories. They name no winner, because the demo's times are simulated."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.demo.model import Demo, DemoEvent
from dustline.news.models import NewsItem


@dataclass(frozen=True)
class StoryPlan:
    """`age` is None for a draft. The cover is the gallery's photo of `cover_race_number`."""

    title: str
    age: timedelta | None
    cover_race_number: int | None
    body_html: str


LIVE_EVENT_STORIES = (
    StoryPlan(
        "Funeral Peak is under way, and the wind is rising",
        timedelta(minutes=25),
        204,
        "<p>The shortest full stage of the week may be the one that decides it. Crews face "
        "<strong>84 km</strong> of stony washes and soft dunes, with gusts that are wiping out "
        "the tracks of the bikes ahead.</p>"
        "<blockquote><p>You can't follow anyone today. You read the roadbook, or you get lost."
        "</p></blockquote><h2>Where it will be won</h2><ul>"
        "<li><strong>km 31:</strong> a blind crest into the first dunes</li>"
        "<li><strong>km 52:</strong> three parallel valleys, and only one goes through</li>"
        "<li><strong>km 70:</strong> a flat-out run along the dry lake</li></ul>"
        "<p>Follow every crew on the map, or watch the <em>helicopter camera</em> under Live.</p>",
    ),
    StoryPlan(
        "Bulletin 3: water and heat",
        timedelta(hours=5),
        None,
        "<p>With 39 °C forecast, every crew must start with <strong>eight litres</strong> of "
        "water per person. Marshals will check at the start control.</p><p>Questions go to "
        '<a href="mailto:control@example.com">race control</a>.</p>',
    ),
    StoryPlan(
        "Dante's Loop keeps the mechanics up all night",
        timedelta(hours=17),
        219,
        "<p>Sharp rock on the descent cost the field more than forty tyres, and the last crews "
        "came in by headlight.</p><p>The bivouac's generators ran until four in the morning.</p>",
    ),
    StoryPlan(
        "Flat out on the Salt Pan",
        timedelta(days=2),
        503,
        "<p>The opening stage was as fast as promised: 104 km of white crust, with the trucks "
        "throwing up dust that could be seen from the highway.</p>",
    ),
    StoryPlan(
        "Sixty-four crews pass scrutineering",
        timedelta(days=3),
        12,
        "<p>Twenty cars, twenty bikes, fourteen SSVs and ten trucks are cleared to start.</p>",
    ),
    StoryPlan(
        "Racetrack Playa: what to expect tomorrow",
        None,
        211,
        "<p>A late start, a long liaison and the smoothest surface of the rally.</p>",
    ),
)
FINISHED_EVENT_STORIES = (
    StoryPlan(
        "The season opens with a sprint to remember",
        timedelta(days=46),
        207,
        "<p>Two days and 214 km set the first standings of the year. Thank you to every marshal "
        "who stood in the sun for it.</p>",
    ),
)
OPEN_EVENT_STORIES = (
    StoryPlan(
        "Entries are open for the Amargosa Baja",
        timedelta(days=4),
        3,
        "<p>Two stages, one bivouac and the biggest dune in the valley.</p><h2>To enter</h2><ol>"
        "<li>Tap Register and choose your category.</li>"
        "<li>Have your licence number and an emergency contact ready.</li>"
        "<li>Pay the fee, and we confirm your race number.</li></ol>",
    ),
)


async def _seed_story(
    demo: Demo, event: DemoEvent, plan: StoryPlan, photo_ids: dict[int, str]
) -> None:
    body = {
        "title": plan.title,
        "bodyHtml": plan.body_html,
        "coverMediaId": plan.cover_race_number and photo_ids[plan.cover_race_number],
        "isPublished": plan.age is not None,
    }
    item = await demo.api.call("POST", f"/events/{event.id}/news", body)
    if plan.age is not None:
        # The API dates a story at the moment when it is published.
        async with demo.context.open_transaction() as session:
            await session.execute(
                update(NewsItem)
                .where(NewsItem.id == UUID(item["id"]))
                .values(published_at=demo.context.get_time() - plan.age)
            )


async def seed_news(demo: Demo, photo_ids: dict[int, str]) -> None:
    for event, plans in (
        (demo.live_event, LIVE_EVENT_STORIES),
        (demo.finished_event, FINISHED_EVENT_STORIES),
        (demo.open_event, OPEN_EVENT_STORIES),
    ):
        for plan in plans:
            await _seed_story(demo, event, plan, photo_ids)

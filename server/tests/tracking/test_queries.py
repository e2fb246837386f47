from dustline.events.models import EventStatus
from tests.tracking.fixes import build_fix, format_time


def list_times(trail):
    return [fix["recordedAt"] for fix in trail]


async def test_trail_is_in_time_order_after_a_late_backlog(upload, get_trail):
    await upload(build_fix(0))
    await upload(build_fix(-20), build_fix(-10))

    assert list_times(await get_trail()) == [format_time(-20), format_time(-10), format_time(0)]


async def test_trail_limit_keeps_the_newest_fixes(upload, get_trail):
    await upload(build_fix(-20), build_fix(-10), build_fix(0))

    assert list_times(await get_trail(limit=2)) == [format_time(-10), format_time(0)]


async def test_trail_range_includes_both_ends(upload, get_trail):
    await upload(*(build_fix(offset_s) for offset_s in (-30, -20, -10, 0)))

    trail = await get_trail(**{"from": format_time(-20), "to": format_time(-10)})

    assert list_times(trail) == [format_time(-20), format_time(-10)]


async def test_draft_event_hides_positions_and_trails(factory, client):
    event = await factory.create_event(status=EventStatus.DRAFT)
    competitor = await factory.create_competitor(event)

    positions = await client.get(f"/events/{event.id}/positions")
    trail = await client.get(f"/competitors/{competitor.id}/trail")

    assert (positions.status_code, trail.status_code) == (404, 404)


async def test_races_are_the_published_events_of_the_user(
    factory, participant, participant_client, competitor
):
    draft = await factory.create_event(status=EventStatus.DRAFT)
    await factory.create_competitor(draft, user_id=participant.id)
    await factory.create_competitor(await factory.create_event())

    races = (await participant_client.get("/me/races")).json()

    assert [race["competitorId"] for race in races] == [str(competitor.id)]


async def test_trail_fix_names_its_competitor_and_event(upload, get_trail, competitor, event):
    await upload(build_fix())

    assert await get_trail() == [build_fix(competitorId=str(competitor.id), eventId=str(event.id))]

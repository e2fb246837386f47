from datetime import date

from sqlalchemy import event as sqlalchemy_events

from dustline.events.models import EventStatus, Series


async def test_summary_counts_competitors_and_stages_without_the_prologue(factory, client):
    event = await factory.create_event()
    for number in (0, 1, 2):
        await factory.create_stage(event, number=number)
    await factory.create_competitor(event)

    [summary] = (await client.get("/events")).json()

    assert (summary["stageCount"], summary["competitorCount"]) == (2, 1)


async def test_rounds_are_the_published_events_in_date_order(factory, organizer_client):
    series = await factory.save(Series(name="Desert Series"))
    for day, status in [(3, EventStatus.UPCOMING), (2, EventStatus.DRAFT), (1, EventStatus.LIVE)]:
        await factory.create_event(
            series_id=series.id, status=status, start_date=date(2027, 3, day)
        )

    events = (await organizer_client.get("/events")).json()

    rounds = [(event["series"]["round"], event["series"]["roundCount"]) for event in events]
    assert rounds == [(2, 2), (None, 2), (1, 2)]


async def test_query_count_does_not_grow_with_the_event_count(factory, client, engine):
    async def count_list_queries():
        statements = []

        def record_statement(*arguments):
            statements.append(arguments[2])

        sqlalchemy_events.listen(engine.sync_engine, "before_cursor_execute", record_statement)
        await client.get("/events")
        sqlalchemy_events.remove(engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    await factory.create_event()
    expected_count = await count_list_queries()
    for _ in range(3):
        series = await factory.save(Series(name="Series"))
        await factory.create_stage(await factory.create_event(series_id=series.id))

    assert await count_list_queries() == expected_count

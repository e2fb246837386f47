from dustline.events.models import EventStatus, Series


async def test_series_without_a_published_event_is_listed_for_organizers_only(
    organizer_client, client
):
    await organizer_client.post("/series", json={"name": "Desert Series"})

    assert (await client.get("/series")).json() == []
    assert len((await organizer_client.get("/series")).json()) == 1


async def test_renaming_from_a_stale_version_is_refused(factory, organizer_client):
    series = await factory.save(Series(name="Desert Series"))
    await organizer_client.patch(f"/series/{series.id}", json={"name": "First", "version": 1})

    response = await organizer_client.patch(
        f"/series/{series.id}", json={"name": "Second", "version": 1}
    )

    assert response.json()["code"] == "version_conflict"


async def test_deleting_a_series_keeps_its_events(factory, organizer_client):
    series = await factory.save(Series(name="Desert Series"))
    event = await factory.create_event(series_id=series.id)

    await organizer_client.delete(f"/series/{series.id}")

    assert (await organizer_client.get(f"/events/{event.id}")).json()["series"] is None


async def test_series_with_a_finished_round_cannot_be_deleted(factory, organizer_client):
    series = await factory.save(Series(name="Desert Series"))
    await factory.create_event(series_id=series.id, status=EventStatus.FINISHED)

    response = await organizer_client.delete(f"/series/{series.id}")

    assert (response.status_code, response.json()["code"]) == (409, "series_has_standings")

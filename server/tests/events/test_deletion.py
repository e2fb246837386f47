from dataclasses import dataclass

import pytest

from dustline.competitors.models import Competitor
from dustline.stages.models import Stage
from dustline.tracking.models import LatestPosition


@dataclass
class Race:
    stage: Stage
    competitor: Competitor

    def get_url(self, resource):
        return {
            "event": f"/events/{self.stage.event_id}",
            "stage": f"/stages/{self.stage.id}",
            "competitor": f"/competitors/{self.competitor.id}",
            "category": f"/categories/{self.competitor.category_id}",
        }[resource]


@pytest.fixture
async def race(factory):
    event = await factory.create_event()
    return Race(await factory.create_stage(event), await factory.create_competitor(event))


@pytest.mark.parametrize("resource", ["event", "stage", "competitor"])
async def test_row_without_dependents_is_deleted(organizer_client, race, resource):
    response = await organizer_client.delete(race.get_url(resource))

    assert response.status_code == 204
    assert (await organizer_client.get(race.get_url(resource))).status_code == 404


@pytest.mark.parametrize("resource", ["event", "stage", "competitor"])
async def test_stage_time_prevents_deletion(organizer_client, race, resource):
    time_url = f"/stages/{race.stage.id}/times/{race.competitor.id}"
    await organizer_client.put(time_url, json={"status": "dnf"})

    response = await organizer_client.delete(race.get_url(resource))

    assert (response.status_code, response.json()["code"]) == (409, f"{resource}_has_results")


@pytest.mark.parametrize("resource", ["event", "competitor"])
async def test_fix_prevents_deletion(factory, organizer_client, clock, race, resource):
    await factory.save(
        LatestPosition(
            competitor_id=race.competitor.id,
            event_id=race.competitor.event_id,
            recorded_at=clock(),
            lat=36.2,
            lng=-116.8,
            accuracy_m=5,
        )
    )

    response = await organizer_client.delete(race.get_url(resource))

    assert (response.status_code, response.json()["code"]) == (409, f"{resource}_has_fixes")


async def test_competitor_prevents_deletion_of_its_category(organizer_client, race):
    response = await organizer_client.delete(race.get_url("category"))

    assert response.json()["code"] == "category_has_competitors"


async def test_registration_prevents_deletion_of_its_event(factory, organizer_client):
    event = await factory.create_event()
    await factory.create_registration(await factory.create_category(event))

    response = await organizer_client.delete(f"/events/{event.id}")

    assert response.json()["code"] == "event_has_registrations"


async def test_registration_prevents_deletion_of_its_category(factory, organizer_client):
    category = await factory.create_category(await factory.create_event())
    await factory.create_registration(category)

    response = await organizer_client.delete(f"/categories/{category.id}")

    assert response.json()["code"] == "category_has_registrations"


async def test_registration_prevents_deletion_of_its_competitor(factory, organizer_client):
    event = await factory.create_event()
    category = await factory.create_category(event)
    competitor = await factory.create_competitor(event, category)
    await factory.create_registration(category, competitor_id=competitor.id)

    response = await organizer_client.delete(f"/competitors/{competitor.id}")

    assert response.json()["code"] == "competitor_has_registration"

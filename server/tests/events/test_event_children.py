"""Categories, logistics options, schedule items and stages share one editing contract."""

from dataclasses import dataclass

import pytest

from dustline.categories import service as category_service


@dataclass
class Resource:
    path: str
    body: dict
    changes: dict


RESOURCES = [
    Resource("categories", {"name": "Cars", "colour": "#c2410c"}, {"colour": "#1d4ed8"}),
    Resource("logistics-options", {"name": "Fuel truck", "price": 120.5}, {"price": 99.9}),
    Resource(
        "schedule-items",
        {"day": "2027-03-09", "startTime": "07:30:00", "title": "Briefing"},
        {"location": "Bivouac"},
    ),
    Resource("stages", {"number": 1, "name": "Dunes", "date": "2027-03-09"}, {"number": 2}),
]


@pytest.fixture(params=RESOURCES, ids=lambda resource: resource.path)
def resource(request):
    return request.param


@pytest.fixture
async def collection_url(factory, resource):
    return f"/events/{(await factory.create_event()).id}/{resource.path}"


@pytest.fixture
async def item_url(organizer_client, collection_url, resource):
    response = await organizer_client.post(collection_url, json=resource.body)
    assert response.status_code == 201
    return f"/{resource.path}/{response.json()['id']}"


async def test_edit_is_public(organizer_client, client, resource, collection_url, item_url):
    await organizer_client.patch(item_url, json=resource.changes)

    [item] = (await client.get(collection_url)).json()

    assert item.items() >= (resource.body | resource.changes).items()


async def test_edit_from_a_stale_version_is_refused(organizer_client, resource, item_url):
    await organizer_client.patch(item_url, json=resource.changes | {"version": 1})

    response = await organizer_client.patch(item_url, json=resource.body | {"version": 1})

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_deleted_item_leaves_the_list(organizer_client, collection_url, item_url):
    await organizer_client.delete(item_url)

    assert (await organizer_client.get(collection_url)).json() == []


async def test_category_name_is_unique_regardless_of_case(factory, organizer_client):
    event = await factory.create_event()
    await factory.create_category(event, name="Cars")

    response = await organizer_client.post(
        f"/events/{event.id}/categories", json={"name": "CARS", "colour": "#000000"}
    )

    assert response.json()["fields"] == {"name": "category_name_taken"}


async def test_category_count_is_limited(factory, organizer_client, monkeypatch):
    monkeypatch.setattr(category_service, "MAX_CATEGORY_COUNT", 1)
    event = await factory.create_event()
    await factory.create_category(event)

    response = await organizer_client.post(
        f"/events/{event.id}/categories", json={"name": "Cars", "colour": "#000000"}
    )

    assert response.json()["code"] == "limit_reached"


async def test_stage_number_is_unique(factory, organizer_client):
    event = await factory.create_event()
    await factory.create_stage(event, number=1)
    stage = await factory.create_stage(event, number=2)

    response = await organizer_client.patch(f"/stages/{stage.id}", json={"number": 1})

    assert response.json()["fields"] == {"number": "stage_number_taken"}

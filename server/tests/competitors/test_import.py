import pytest

ENTRY_LIST = "No;Name;Category;Nat\n204;Inés Carvallo;cars;CHI\n7;Owen Marsh;Bikes;GBR\n"


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def cars(factory, event):
    return await factory.create_category(event, name="Cars")


@pytest.fixture
def import_file(organizer_client, event, cars):
    async def send(text, *, is_dry_run=False):
        return await organizer_client.post(
            f"/events/{event.id}/competitors/import",
            params={"dryRun": is_dry_run},
            files={"file": ("entries.csv", text.encode())},
        )

    return send


@pytest.fixture
def list_values(client, event):
    async def fetch(name):
        return [row[name] for row in (await client.get(f"/events/{event.id}/competitors")).json()]

    return fetch


async def test_import_creates_competitors(import_file, list_values):
    await import_file(ENTRY_LIST)

    assert await list_values("nationality") == ["GB", "CL"]


async def test_only_unknown_categories_are_created(import_file, client, event):
    await import_file(ENTRY_LIST)

    categories = (await client.get(f"/events/{event.id}/categories")).json()
    assert [category["name"] for category in categories] == ["Cars", "Bikes"]


async def test_dry_run_stores_nothing(import_file, list_values):
    report = (await import_file(ENTRY_LIST, is_dry_run=True)).json()

    assert [change["action"] for change in report["changes"]] == ["create", "create"]
    assert await list_values("name") == []


async def test_one_invalid_row_refuses_the_file(import_file, list_values):
    response = await import_file(ENTRY_LIST + "x;Ben;Cars;US\n")

    assert response.json()["details"]["problems"] == [
        {"cause": "invalid_number", "row": 4, "column": "No", "value": "x"}
    ]
    assert await list_values("name") == []


async def test_update_keeps_fields_that_the_file_lacks(
    factory, event, cars, import_file, list_values
):
    await factory.create_competitor(event, cars, race_number=7, team="Atacama Racing")

    await import_file("No,Name\n7,Owen Marsh")

    assert (await list_values("name"), await list_values("team")) == (
        ["Owen Marsh"],
        ["Atacama Racing"],
    )


async def test_preview_names_the_fields_that_change(factory, event, cars, import_file):
    await factory.create_competitor(event, cars, race_number=7, name="Owen Marsh")

    report = (await import_file(ENTRY_LIST, is_dry_run=True)).json()

    assert report["changes"][1]["changedFields"] == ["nationality", "categoryId"]


async def test_number_of_a_registered_driver_is_not_reassigned(factory, event, cars, import_file):
    user = await factory.create_user()
    await factory.create_competitor(event, cars, race_number=7, user_id=user.id)

    report = (await import_file(ENTRY_LIST, is_dry_run=True)).json()

    assert [problem["cause"] for problem in report["problems"]] == ["registered_number"]


async def test_category_is_required_when_the_event_has_several(factory, event, import_file):
    await factory.create_category(event)

    report = (await import_file("No,Name\n7,Owen Marsh", is_dry_run=True)).json()

    assert [problem["cause"] for problem in report["problems"]] == ["missing_category"]


async def test_exported_list_imports_without_changes(
    factory, event, cars, organizer_client, import_file
):
    await factory.create_competitor(event, cars, name="=Ana; Díaz", team="+Plus", vehicle="KTM")
    export = await organizer_client.get(f"/events/{event.id}/competitors/export")

    report = (await import_file(export.text, is_dry_run=True)).json()

    assert [change["action"] for change in report["changes"]] == ["keep"]

from decimal import Decimal


async def list_open_items(organizer_client, event):
    summary = (await organizer_client.get(f"/events/{event.id}/console")).json()
    return {item["key"] for item in summary["checklist"] if not item["isDone"]}


async def test_checklist_names_what_the_event_lacks(factory, organizer_client):
    event = await factory.create_event(info_html="<p>Welcome</p>", emergency_phone="+12025550100")
    await factory.create_category(event)
    await factory.create_stage(event)

    open_items = await list_open_items(organizer_client, event)

    assert open_items == {"routes", "cover", "rulebook", "schedule", "registration"}


async def test_entry_fee_adds_payment_instructions_to_the_checklist(factory, organizer_client):
    event = await factory.create_event(entry_fee=Decimal(450))

    assert "payment_instructions" in await list_open_items(organizer_client, event)


async def test_stage_without_a_route_is_counted(factory, organizer_client):
    event = await factory.create_event()
    await factory.create_stage(event)

    summary = (await organizer_client.get(f"/events/{event.id}/console")).json()

    assert summary["missingRouteCount"] == 1


async def test_submitted_and_paid_registrations_are_waiting(factory, organizer_client):
    event = await factory.create_event()
    category = await factory.create_category(event)
    for status in ("submitted", "paid", "approved", "rejected"):
        await factory.create_registration(category, status=status)

    waiting_counts = (await organizer_client.get("/console/waiting")).json()

    assert waiting_counts == [{"eventId": str(event.id), "registrationCount": 2}]

import pytest
from sqlalchemy import select

from dustline.sos.models import SosAlert


@pytest.fixture
def list_alert_latitudes(context):
    async def select_latitudes():
        async with context.open_transaction() as session:
            return list(await session.scalars(select(SosAlert.lat)))

    return select_latitudes


async def test_an_alarm_ignores_the_accuracy_rule(send_query, list_alert_latitudes):
    await send_query(alarm="sos", accuracy=900)

    assert await list_alert_latitudes() == [31.1]


async def test_an_alarm_needs_no_position(send_query, list_alert_latitudes):
    await send_query(alarm="sos", lat=None, lon=None)

    assert await list_alert_latitudes() == [None]


@pytest.mark.parametrize("location", [{"alarm": "sos"}, {"extras": {"alarm": "sos"}}])
async def test_a_resent_json_alarm_raises_one_alert(send_json, list_alert_latitudes, location):
    for _ in range(2):
        await send_json(location)

    assert await list_alert_latitudes() == [31.1]


async def test_other_alarms_are_no_sos(send_query, list_alert_latitudes):
    await send_query(alarm="lowBattery")

    assert await list_alert_latitudes() == []

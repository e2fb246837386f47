import pytest

from dev.payment_gateway import FakePaymentGateway
from tests.entries import Applicant, create_open_event


@pytest.fixture(autouse=True)
def gateway(shared_api):
    shared_api.state.payment_gateway = FakePaymentGateway()
    yield shared_api.state.payment_gateway
    shared_api.state.payment_gateway = None


@pytest.fixture
def create_applicant(factory, create_client):
    """Returns a function that gives an applicant to a new event, or to the event of `rival`."""

    async def create(*, user_fields=None, rival=None, **event_fields):
        user = await factory.create_user(**user_fields or {})
        if rival:
            event_rows = (rival.event, rival.category, rival.catering)
        else:
            event_rows = await create_open_event(factory, **event_fields)
        return Applicant(user, await create_client(user), *event_rows)

    return create


@pytest.fixture
async def applicant(create_applicant):
    return await create_applicant()

import asyncio

from sqlalchemy import delete

from dustline.auth.batching import BatchAuthenticator
from dustline.auth.models import DeviceSession


async def authenticate_together(context, sessions):
    authenticator = BatchAuthenticator()
    calls = (authenticator.authenticate_user(context, each.access_token) for each in sessions)
    return await asyncio.gather(*calls, return_exceptions=True)


async def test_each_caller_of_a_batch_gets_its_own_user(context, factory):
    users = [await factory.create_user() for _ in range(3)]
    sessions = [await factory.sign_in(user) for user in users]

    results = await authenticate_together(context, sessions)

    assert [result.id for result in results] == [user.id for user in users]


async def test_revoked_token_fails_alone(context, factory):
    revoked_user, user = await factory.create_user(), await factory.create_user()
    sessions = [await factory.sign_in(revoked_user), await factory.sign_in(user)]
    async with context.open_transaction() as session:
        await session.execute(delete(DeviceSession).where(DeviceSession.user_id == revoked_user.id))

    error, result = await authenticate_together(context, sessions)

    assert (error.code, result.id) == ("token_invalid", user.id)

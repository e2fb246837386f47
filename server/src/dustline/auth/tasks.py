from datetime import timedelta

from sqlalchemy import delete

from dustline.auth.models import DeviceSession, SignInCode
from dustline.core.context import AppContext
from dustline.core.jobs import Job


async def delete_expired_credentials(context: AppContext) -> None:
    now = context.get_time()
    async with context.open_transaction() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
        await session.execute(delete(DeviceSession).where(DeviceSession.expires_at < now))


JOBS = [Job(delete_expired_credentials, interval=timedelta(hours=1))]

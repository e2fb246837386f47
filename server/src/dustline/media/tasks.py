from datetime import timedelta

from sqlalchemy import select

from dustline.core.context import AppContext
from dustline.core.jobs import Job
from dustline.media.models import Media
from dustline.media.service import build_unused_condition, delete_unused_media

# A registration draft on a phone can refer to its photo for days before it is submitted.
UNUSED_MEDIA_LIFETIME = timedelta(days=7)
SWEEP_BATCH_SIZE = 5_000


async def sweep_unused_media(context: AppContext) -> None:
    cutoff = context.get_time() - UNUSED_MEDIA_LIFETIME
    async with context.open_transaction() as session:
        media_ids = await session.scalars(
            select(Media.id)
            .where(Media.created_at < cutoff, build_unused_condition())
            .limit(SWEEP_BATCH_SIZE)
        )
        await delete_unused_media(context, session, media_ids)


JOBS = [Job(sweep_unused_media, interval=timedelta(hours=1))]

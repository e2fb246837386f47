"""Deletion requests, and the purge of everything that derives from a user."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.accounts.models import PressRequest
from dustline.auth.models import SignInCode, User
from dustline.competitors.models import Competitor
from dustline.core.columns import Base
from dustline.core.context import AppContext
from dustline.events.editing import announce_change, lock_event
from dustline.media.models import Media
from dustline.media.service import delete_unused_media
from dustline.outbox.service import queue_mail
from dustline.realtime.publishing import ORGANIZERS_ROOM, publish_change
from dustline.registrations.models import Registration
from dustline.start_lists.models import StartTime
from dustline.timing.models import Penalty, StageTime, TimingChange

# The time in which the user can take the request back.
DELETION_DELAY = timedelta(hours=24)
# Published results. Rows of any other table that refers to a competitor are deleted.
RESULT_TABLE_NAMES = {
    model.__tablename__ for model in (StageTime, Penalty, TimingChange, StartTime)
}


def request_deletion(context: AppContext, session: AsyncSession, *, user: User) -> None:
    """A repeated request keeps the time of the first."""
    if user.deletion_requested_at:
        return
    user.deletion_requested_at = context.get_time()
    queue_mail(
        context,
        session,
        user_id=user.id,
        subject="Your Dustline data will be deleted",
        text=(
            "We received your request. In 24 hours we will delete your account, your entries, "
            "your photo and your recorded positions. Published results keep your name.\n\n"
            "Changed your mind? Until then, choose Keep my account under Account in Dustline.\n"
        ),
    )


async def lock_related_rows(session: AsyncSession, user_id: UUID) -> None:
    """Lock what an approval locks before the user, in its order: the request, then the event."""
    for model in (Registration, PressRequest):
        await session.execute(select(model.id).filter_by(user_id=user_id).with_for_update())
    event_ids = select(Competitor.event_id).filter_by(user_id=user_id).order_by(Competitor.event_id)
    for event_id in (await session.scalars(event_ids)).all():
        await lock_event(session, event_id)


async def _purge_competitor(session: AsyncSession, competitor: Competitor) -> None:
    await lock_event(session, competitor.event_id)
    for table in reversed(Base.metadata.sorted_tables):
        for foreign_key in table.foreign_keys:
            refers_to_competitor = foreign_key.column.table is Competitor.__table__
            if refers_to_competitor and table.name not in RESULT_TABLE_NAMES:
                await session.execute(delete(table).where(foreign_key.parent == competitor.id))

    if await session.scalar(select(exists().where(StageTime.competitor_id == competitor.id))):
        competitor.user_id = competitor.photo_media_id = competitor.photo_url = None
        competitor.co_driver_name = competitor.team = ""
        competitor.vehicle = competitor.nationality = ""
    else:
        await session.delete(competitor)
    await announce_change(session, competitor.event_id, "competitors", affects_results=True)
    await publish_change(session, competitor.event_id, "positions")


async def purge_user(context: AppContext, session: AsyncSession, *, user: User) -> None:
    """Foreign keys to `users` cascade or are cleared; the rest is removed here."""
    media_ids: list[UUID | None] = list(
        await session.scalars(select(Media.id).where(Media.uploader_id == user.id))
    )
    competitors = await session.scalars(select(Competitor).where(Competitor.user_id == user.id))
    for competitor in competitors.all():
        media_ids.append(competitor.photo_media_id)
        await _purge_competitor(session, competitor)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
    await delete_unused_media(context, session, media_ids)
    for topic in ("registrations", "press", "sos"):
        await publish_change(session, None, topic, room=ORGANIZERS_ROOM)

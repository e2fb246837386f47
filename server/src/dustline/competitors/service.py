from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User
from dustline.categories.references import check_category_reference
from dustline.competitors.models import Competitor
from dustline.competitors.schemas import CompetitorCreate, CompetitorRead, CompetitorUpdate
from dustline.core.database import get_entity
from dustline.core.errors import ConflictError
from dustline.core.settings import Settings
from dustline.events.editing import (
    announce_change,
    apply_update,
    check_capacity,
    count_rows,
    delete_unless_referenced,
    lock_event,
)
from dustline.media.models import MediaKind
from dustline.media.service import get_media_of_kind
from dustline.media.storage import PublicFile, get_media_url
from dustline.realtime.publishing import get_user_room, publish_change
from dustline.registrations.models import Registration
from dustline.sos.models import SosAlert
from dustline.timing.models import Penalty, StageTime
from dustline.tracking.models import LatestPosition

MAX_COMPETITOR_COUNT = 5_000


def describe_competitor(settings: Settings, competitor: Competitor) -> CompetitorRead:
    upload_url = get_media_url(settings, competitor.photo_media_id, PublicFile.THUMBNAIL)
    return CompetitorRead(
        id=competitor.id,
        event_id=competitor.event_id,
        user_id=competitor.user_id,
        race_number=competitor.race_number,
        name=competitor.name,
        category_id=competitor.category_id,
        co_driver_name=competitor.co_driver_name,
        team=competitor.team,
        vehicle=competitor.vehicle,
        nationality=competitor.nationality,
        photo_media_id=competitor.photo_media_id,
        photo_url=upload_url or competitor.photo_url,
        version=competitor.version,
    )


async def list_competitors(session: AsyncSession, *, event_id: UUID) -> Sequence[Competitor]:
    query = select(Competitor).where(Competitor.event_id == event_id)
    return (await session.scalars(query.order_by(Competitor.race_number))).all()


async def create_competitor(
    session: AsyncSession, *, event_id: UUID, body: CompetitorCreate
) -> Competitor:
    await check_capacity(session, Competitor, event_id, max_count=MAX_COMPETITOR_COUNT)
    await _check_number_is_free(session, event_id, body.race_number)
    await _check_references(session, event_id, body)
    if body.user_id:
        await _enter_user(session, event_id, body.user_id)
    competitor = Competitor(event_id=event_id, **dict(body))
    session.add(competitor)
    await announce_change(session, event_id, "competitors", affects_results=True)
    return competitor


async def update_competitor(
    session: AsyncSession, *, competitor: Competitor, body: CompetitorUpdate
) -> None:
    await lock_event(session, competitor.event_id)
    if body.race_number is not None and body.race_number != competitor.race_number:
        await _check_number_is_free(session, competitor.event_id, body.race_number)
    await _check_references(session, competitor.event_id, body)
    apply_update(competitor, body)
    await announce_change(session, competitor.event_id, "competitors", affects_results=True)


async def delete_competitor(session: AsyncSession, *, competitor: Competitor) -> None:
    await lock_event(session, competitor.event_id)
    dependents = {
        "competitor_has_results": StageTime.competitor_id == competitor.id,
        "competitor_has_penalties": Penalty.competitor_id == competitor.id,
        "competitor_has_fixes": LatestPosition.competitor_id == competitor.id,
        "competitor_has_alerts": SosAlert.competitor_id == competitor.id,
        "competitor_has_registration": Registration.competitor_id == competitor.id,
    }
    await delete_unless_referenced(session, competitor, dependents)
    await announce_change(session, competitor.event_id, "competitors", affects_results=True)
    if competitor.user_id:
        user_room = get_user_room(competitor.user_id)
        await publish_change(session, competitor.event_id, "competitors", room=user_room)


async def _enter_user(session: AsyncSession, event_id: UUID, user_id: UUID) -> None:
    user = await get_entity(session, User, user_id, for_update=True)
    if await count_rows(session, Competitor.event_id == event_id, Competitor.user_id == user_id):
        raise ConflictError(
            "already_registered", f"user_id={user_id} is a competitor of event_id={event_id}"
        )
    user.grant_participant_role()
    for topic in ("me", "competitors"):
        await publish_change(session, event_id, topic, room=get_user_room(user_id))


async def _check_number_is_free(session: AsyncSession, event_id: UUID, race_number: int) -> None:
    has_number = (Competitor.event_id == event_id) & (Competitor.race_number == race_number)
    if await count_rows(session, has_number):
        raise ConflictError(
            "race_number_taken",
            f"race_number={race_number} is used by another competitor of the event",
            fields={"raceNumber": "race_number_taken"},
        )


async def _check_references(
    session: AsyncSession, event_id: UUID, body: CompetitorCreate | CompetitorUpdate
) -> None:
    if body.category_id:
        await check_category_reference(session, event_id, body.category_id)
    if body.photo_media_id:
        await get_media_of_kind(session, body.photo_media_id, MediaKind.IMAGE, field="photoMediaId")

"""Raises, updates and ends SOS alerts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import Role, User
from dustline.competitors.models import Competitor
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.errors import RateLimitError
from dustline.realtime.publishing import ORGANIZERS_ROOM, get_user_room, publish_change
from dustline.sos.models import ACTIVE_STATUSES, PendingSosMail, SosAlert, SosKind, SosStatus
from dustline.sos.schemas import SosPosition, SosReport

MAX_HOURLY_ALERT_COUNT = 30
TOPIC = "sos"


async def _check_alert_rate(session: AsyncSession, competitor: Competitor, now: datetime) -> None:
    # Counted in PostgreSQL, so that a Redis outage cannot block an SOS.
    alert_count = await session.scalar(
        select(func.count()).where(
            SosAlert.competitor_id == competitor.id,
            SosAlert.received_at > now - timedelta(hours=1),
        )
    )
    if alert_count and alert_count >= MAX_HOURLY_ALERT_COUNT:
        raise RateLimitError(
            "rate_limited", f"alert_count exceeds {MAX_HOURLY_ALERT_COUNT} in one hour"
        )


async def _create_alert(
    context: AppContext,
    session: AsyncSession,
    competitor: Competitor,
    client_id: str,
    report: SosReport,
) -> SosAlert:
    now = context.get_time()
    await _check_alert_rate(session, competitor, now)
    alert = SosAlert(
        event_id=competitor.event_id,
        competitor_id=competitor.id,
        client_id=client_id,
        kind=report.kind,
        status=SosStatus.OPEN,
        raised_at=min(report.raised_at or now, now),
        received_at=now,
    )
    session.add(alert)
    await session.flush()
    organizers = select(literal(alert.id), User.id).where(User.role == Role.ORGANIZER)
    await session.execute(insert(PendingSosMail).from_select(["alert_id", "user_id"], organizers))
    context.enqueue_job(session, "send_sos_mails")
    return alert


def _update_position(alert: SosAlert, position: SosPosition, now: datetime) -> None:
    recorded_at = min(position.recorded_at, now)
    if alert.position_recorded_at is None or recorded_at >= alert.position_recorded_at:
        alert.lat, alert.lng, alert.accuracy_m = position.lat, position.lng, position.accuracy_m
        alert.position_recorded_at = recorded_at


async def report_sos(
    context: AppContext,
    session: AsyncSession,
    *,
    competitor: Competitor,
    client_id: str,
    report: SosReport,
) -> SosAlert:
    """Raise the alert `client_id`, or update it. An alert that has ended stays ended."""
    # Locking the competitor serializes a report with its own retry.
    await get_entity(session, Competitor, competitor.id, for_update=True)
    alert = await session.scalar(
        select(SosAlert)
        .where(SosAlert.competitor_id == competitor.id, SosAlert.client_id == client_id)
        .with_for_update(key_share=True)
    )
    is_new = alert is None
    alert = alert or await _create_alert(context, session, competitor, client_id, report)
    if not alert.is_active:
        return alert

    now = context.get_time()
    if report.position:
        _update_position(alert, report.position, now)
    if report.is_cancelled:
        alert.status, alert.ended_at = SosStatus.CANCELLED, now
    if is_new or session.is_modified(alert):
        await publish_change(session, alert.event_id, TOPIC, room=ORGANIZERS_ROOM)
    return alert


async def report_tracker_sos(
    context: AppContext,
    session: AsyncSession,
    *,
    competitor: Competitor,
    raised_at: datetime,
    position: SosPosition | None,
) -> SosAlert:
    """Handle a tracker's alarm. While its alert is active, a further alarm only moves it."""
    await get_entity(session, Competitor, competitor.id, for_update=True)
    active_client_id = await session.scalar(
        select(SosAlert.client_id).where(
            SosAlert.competitor_id == competitor.id,
            SosAlert.kind == SosKind.UNSPECIFIED,
            SosAlert.status.in_(ACTIVE_STATUSES),
        )
    )
    return await report_sos(
        context,
        session,
        competitor=competitor,
        client_id=active_client_id or f"tracker:{raised_at.isoformat()}",
        report=SosReport(kind=SosKind.UNSPECIFIED, raised_at=raised_at, position=position),
    )


async def _publish_status(session: AsyncSession, alert: SosAlert) -> None:
    await publish_change(session, alert.event_id, TOPIC, room=ORGANIZERS_ROOM)
    competitor = await get_entity(session, Competitor, alert.competitor_id)
    if competitor.user_id:
        await publish_change(session, alert.event_id, TOPIC, room=get_user_room(competitor.user_id))


async def acknowledge_alert(session: AsyncSession, *, alert_id: UUID, now: datetime) -> SosAlert:
    alert = await get_entity(session, SosAlert, alert_id, for_update=True)
    if alert.status == SosStatus.OPEN:
        alert.status, alert.acknowledged_at = SosStatus.ACKNOWLEDGED, now
        await _publish_status(session, alert)
    return alert


async def close_alert(session: AsyncSession, *, alert_id: UUID, now: datetime) -> SosAlert:
    alert = await get_entity(session, SosAlert, alert_id, for_update=True)
    if alert.is_active:
        alert.status, alert.ended_at = SosStatus.CLOSED, now
        await _publish_status(session, alert)
    return alert

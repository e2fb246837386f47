from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer, SignedInUser
from dustline.core.database import get_entity
from dustline.core.dependencies import NO_STORE, Context, Session
from dustline.events.dependencies import EventId, ManagedEvent
from dustline.sos import service
from dustline.sos.details import describe_alerts
from dustline.sos.models import ACTIVE_STATUSES, SosAlert
from dustline.sos.schemas import SosAlertRead, SosReceipt, SosReport
from dustline.tracking.entries import get_own_competitor

AlertId = Annotated[UUID, Path(alias="alertId")]
ClientId = Annotated[str, Path(alias="clientId", pattern=r"^[A-Za-z0-9_-]{8,64}$")]


router = APIRouter(tags=[service.TOPIC], dependencies=[NO_STORE])


@router.put("/events/{eventId}/sos/{clientId}")
async def report_sos(
    context: Context,
    session: Session,
    user: SignedInUser,
    event_id: EventId,
    client_id: ClientId,
    report: SosReport,
) -> SosReceipt:
    """Raise, move or cancel the crew's SOS, whatever the event's status. Safe to repeat."""
    competitor = await get_own_competitor(session, user=user, event_id=event_id)
    alert = await service.report_sos(
        context, session, competitor=competitor, client_id=client_id, report=report
    )
    return SosReceipt(status=alert.status)


@router.get("/sos")
async def list_active_sos_alerts(
    context: Context, session: Session, _organizer: Organizer
) -> list[SosAlertRead]:
    """The open and acknowledged alerts of every event, the newest first."""
    is_active = SosAlert.status.in_(ACTIVE_STATUSES)
    return await describe_alerts(session, is_active, now=context.get_time())


@router.get("/events/{eventId}/sos")
async def list_event_sos_alerts(
    context: Context, session: Session, event: ManagedEvent
) -> list[SosAlertRead]:
    """The event's alerts in every status, the newest first."""
    return await describe_alerts(session, SosAlert.event_id == event.id, now=context.get_time())


@router.get("/sos/{alertId}")
async def get_sos_alert(
    context: Context, session: Session, _organizer: Organizer, alert_id: AlertId
) -> SosAlertRead:
    alert = await get_entity(session, SosAlert, alert_id)
    [description] = await describe_alerts(session, SosAlert.id == alert.id, now=context.get_time())
    return description


@router.post("/sos/{alertId}/acknowledge")
async def acknowledge_sos_alert(
    context: Context, session: Session, _organizer: Organizer, alert_id: AlertId
) -> SosReceipt:
    alert = await service.acknowledge_alert(session, alert_id=alert_id, now=context.get_time())
    return SosReceipt(status=alert.status)


@router.post("/sos/{alertId}/close")
async def close_sos_alert(
    context: Context, session: Session, _organizer: Organizer, alert_id: AlertId
) -> SosReceipt:
    alert = await service.close_alert(session, alert_id=alert_id, now=context.get_time())
    return SosReceipt(status=alert.status)

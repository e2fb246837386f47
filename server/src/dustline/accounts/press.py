"""Press access: a user asks, and an organizer approves, rejects or later revokes."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.accounts.models import PressRequest, PressStatus
from dustline.accounts.schemas import PressApplicant, PressCounts, PressDecision, PressRequestCreate
from dustline.auth.models import User
from dustline.core.context import AppContext
from dustline.core.database import check_version, get_entity
from dustline.core.errors import ConflictError
from dustline.outbox.service import queue_mail
from dustline.realtime.publishing import ORGANIZERS_ROOM, get_user_room, publish_change

MAX_LISTED_REQUEST_COUNT = 2_000

_PREVIOUS_STATUSES = {
    PressStatus.APPROVED: (PressStatus.PENDING, PressStatus.REJECTED, PressStatus.REVOKED),
    PressStatus.REJECTED: (PressStatus.PENDING,),
    PressStatus.REVOKED: (PressStatus.APPROVED,),
}
_MAIL_TEXTS = {
    PressStatus.APPROVED: (
        "Your press access is approved",
        "You can now download full-resolution photos from every gallery in Dustline.",
    ),
    PressStatus.REJECTED: (
        "Your press request was declined",
        "The organizers declined your request. You can ask again under Account in Dustline.",
    ),
    PressStatus.REVOKED: (
        "Your press access has ended",
        "The organizers ended your access to full-resolution photos in Dustline.",
    ),
}


async def find_request(session: AsyncSession, *, user: User) -> PressRequest | None:
    return await session.scalar(select(PressRequest).filter_by(user_id=user.id))


async def list_applicants(session: AsyncSession) -> list[PressApplicant]:
    """Pending and approved requests come first, so that the limit cuts off only old refusals."""
    is_active = PressRequest.status.in_((PressStatus.PENDING, PressStatus.APPROVED))
    result = await session.execute(
        select(PressRequest.__table__, User.email, User.display_name)
        .join(User, User.id == PressRequest.user_id)
        .order_by(is_active.desc(), PressRequest.requested_at.desc(), PressRequest.id)
        .limit(MAX_LISTED_REQUEST_COUNT)
    )
    return [PressApplicant.model_validate(row) for row in result]


async def count_requests(session: AsyncSession) -> PressCounts:
    query = select(PressRequest.status, func.count()).group_by(PressRequest.status)
    return PressCounts(**{status.value: count for status, count in await session.execute(query)})


async def _announce_request(session: AsyncSession, request: PressRequest) -> None:
    await session.flush()
    for room in (ORGANIZERS_ROOM, get_user_room(request.user_id)):
        await publish_change(session, None, "press", room=room)


async def submit_request(
    context: AppContext, session: AsyncSession, *, user: User, body: PressRequestCreate
) -> PressRequest:
    request = await find_request(session, user=user) or PressRequest(user_id=user.id)
    if request.status == PressStatus.APPROVED:
        raise ConflictError("press_request_decided", "status=approved needs no new request")
    request.status = PressStatus.PENDING
    request.outlet = body.outlet
    request.note = body.note
    request.reason = ""
    request.requested_at = context.get_time()
    session.add(request)
    await _announce_request(session, request)
    return request


async def decide_request(
    context: AppContext,
    session: AsyncSession,
    *,
    request: PressRequest,
    status: PressStatus,
    body: PressDecision,
) -> None:
    if request.status not in _PREVIOUS_STATUSES[status]:
        raise ConflictError(
            "press_request_decided", f"status={request.status} cannot change to {status}"
        )
    check_version(request, body.version)
    request.status = status
    request.reason = body.reason
    user = await get_entity(session, User, request.user_id, for_update=True)
    user.set_press_access(status == PressStatus.APPROVED)

    subject, text = _MAIL_TEXTS[status]
    text = f"{text}\n\n{body.reason}".strip()
    queue_mail(context, session, user_id=user.id, subject=subject, text=text)
    await _announce_request(session, request)
    await publish_change(session, None, "me", room=get_user_room(user.id))

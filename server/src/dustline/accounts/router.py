from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Path

from dustline.accounts import deletion, press
from dustline.accounts.models import PressRequest, PressStatus
from dustline.accounts.schemas import (
    OwnPressRequest,
    PressApplicant,
    PressCounts,
    PressDecision,
    PressRequestCreate,
    PressRequestRead,
)
from dustline.auth.dependencies import Organizer, SignedInUser
from dustline.auth.schemas import UserRead
from dustline.core.database import get_entity
from dustline.core.dependencies import NO_STORE, Context, Session

REQUEST_LIMIT = "10/hour"

router = APIRouter()


async def lock_press_request(
    session: Session, _organizer: Organizer, request_id: Annotated[UUID, Path(alias="requestId")]
) -> PressRequest:
    return await get_entity(session, PressRequest, request_id, for_update=True)


Decision = Annotated[PressDecision, Body(default_factory=PressDecision)]
ManagedPressRequest = Annotated[PressRequest, Depends(lock_press_request)]


@router.post("/me/deletion", status_code=202, tags=["me"], dependencies=[NO_STORE])
async def request_deletion(user: SignedInUser, context: Context, session: Session) -> UserRead:
    """Record `deletionRequestedAt`. The account is purged 24 hours later."""
    await context.rate_limiter.count_request(REQUEST_LIMIT, "deletion", str(user.id))
    deletion.request_deletion(context, session, user=user)
    return UserRead.model_validate(user)


@router.delete("/me/deletion", tags=["me"], dependencies=[NO_STORE])
async def cancel_deletion(user: SignedInUser) -> UserRead:
    user.deletion_requested_at = None
    return UserRead.model_validate(user)


@router.get("/me/press-request", tags=["press"], dependencies=[NO_STORE])
async def get_my_press_request(user: SignedInUser, session: Session) -> OwnPressRequest:
    return OwnPressRequest.model_validate({"request": await press.find_request(session, user=user)})


@router.post("/me/press-request", status_code=201, tags=["press"], dependencies=[NO_STORE])
async def request_press_access(
    user: SignedInUser, body: PressRequestCreate, context: Context, session: Session
) -> PressRequestRead:
    await context.rate_limiter.count_request(REQUEST_LIMIT, "press-request", str(user.id))
    request = await press.submit_request(context, session, user=user, body=body)
    return PressRequestRead.model_validate(request)


@router.get("/press-requests", tags=["press"], dependencies=[NO_STORE])
async def list_press_requests(_organizer: Organizer, session: Session) -> list[PressApplicant]:
    return await press.list_applicants(session)


@router.get("/press-request-counts", tags=["press"])
async def get_press_counts(_organizer: Organizer, session: Session) -> PressCounts:
    return await press.count_requests(session)


@router.post("/press-requests/{requestId}/approve", status_code=204, tags=["press"])
async def approve_press_request(
    request: ManagedPressRequest, body: Decision, context: Context, session: Session
) -> None:
    status = PressStatus.APPROVED
    await press.decide_request(context, session, request=request, status=status, body=body)


@router.post("/press-requests/{requestId}/reject", status_code=204, tags=["press"])
async def reject_press_request(
    request: ManagedPressRequest, body: Decision, context: Context, session: Session
) -> None:
    status = PressStatus.REJECTED
    await press.decide_request(context, session, request=request, status=status, body=body)


@router.post("/press-requests/{requestId}/revoke", status_code=204, tags=["press"])
async def revoke_press_access(
    request: ManagedPressRequest, body: Decision, context: Context, session: Session
) -> None:
    status = PressStatus.REVOKED
    await press.decide_request(context, session, request=request, status=status, body=body)

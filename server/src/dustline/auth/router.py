from fastapi import APIRouter

from dustline.auth import codes, service
from dustline.auth.dependencies import SignedInUser
from dustline.auth.schemas import (
    CodeRequest,
    CodeVerification,
    RefreshRequest,
    SessionRead,
    UserRead,
    UserUpdate,
)
from dustline.core.dependencies import NO_STORE, ClientAddress, Context, Session

# A sign-in resets these, so that race control can use one address on many phones.
ADDRESS_REQUEST_LIMITS = ("5/10 minutes", "30/day")
# A whole bivouac can share one IP address: 300 phones with five tries each.
CLIENT_REQUEST_LIMIT = "1500/10 minutes"

router = APIRouter(dependencies=[NO_STORE])


@router.post("/auth/request", status_code=204, tags=["auth"])
async def request_code(body: CodeRequest, context: Context, client_address: ClientAddress) -> None:
    """Mail a sign-in code. The answer is the same whether or not the address has an account."""
    await context.rate_limiter.count_request(CLIENT_REQUEST_LIMIT, "code-client", client_address)
    address_digest = codes.compute_keyed_digest(context, body.email)
    for limit in ADDRESS_REQUEST_LIMITS:
        await context.rate_limiter.count_request(limit, "code-address", address_digest)
    await codes.send_code(context, email=body.email)


@router.post("/auth/verify", tags=["auth"])
async def verify_code(
    body: CodeVerification, context: Context, session: Session, client_address: ClientAddress
) -> SessionRead:
    """Exchange a code for tokens. The first sign-in creates the account."""
    await context.rate_limiter.count_request(CLIENT_REQUEST_LIMIT, "verify-client", client_address)
    code_hash = await codes.check_code(context, email=body.email, code=body.code)
    address_digest = codes.compute_keyed_digest(context, body.email)
    for limit in ADDRESS_REQUEST_LIMITS:
        await context.rate_limiter.reset_counter(limit, "code-address", address_digest)
    await codes.consume_code(session, email=body.email, code_hash=code_hash)
    user = await service.get_or_create_user(session, email=body.email)
    return await service.start_session(context, session, user=user)


@router.post("/auth/refresh", tags=["auth"])
async def refresh_session(body: RefreshRequest, context: Context, session: Session) -> SessionRead:
    return await service.refresh_session(context, session, refresh_token=body.refresh_token)


@router.post("/auth/sign-out", status_code=204, tags=["auth"])
async def sign_out(body: RefreshRequest, context: Context, session: Session) -> None:
    """Revoke both tokens of this sign-in."""
    await service.end_session(context, session, refresh_token=body.refresh_token)


@router.get("/me", tags=["me"])
async def get_me(user: SignedInUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me", tags=["me"])
async def update_me(body: UserUpdate, user: SignedInUser) -> UserRead:
    user.display_name = body.display_name
    return UserRead.model_validate(user)

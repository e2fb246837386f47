"""Who is calling. An invalid token is always a 401, so that the app refreshes it."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dustline.auth.models import User
from dustline.auth.service import authenticate_user
from dustline.auth.tokens import decode_token
from dustline.core.dependencies import Context, Session, get_context
from dustline.core.errors import ForbiddenError, UnauthorizedError

MISSING_TOKEN = ("sign_in_required", "the Authorization header is missing")

read_credentials = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(read_credentials)]


async def check_access_token(request: Request) -> None:
    """Check the signature and the expiry only. The route's dependencies check the rest."""
    credentials = await read_credentials(request)
    if credentials is None:
        raise UnauthorizedError(*MISSING_TOKEN)
    decode_token(await get_context(request), "access", credentials.credentials)


async def get_viewer(context: Context, session: Session, credentials: Credentials) -> User | None:
    if credentials is None:
        return None
    return await authenticate_user(context, session, credentials.credentials)


Viewer = Annotated[User | None, Depends(get_viewer)]


async def require_user(viewer: Viewer) -> User:
    if viewer is None:
        raise UnauthorizedError(*MISSING_TOKEN)
    return viewer


SignedInUser = Annotated[User, Depends(require_user)]


async def require_organizer(user: SignedInUser) -> User:
    if not user.is_organizer:
        raise ForbiddenError("organizer_required", f"role={user.role} is not organizer")
    return user


Organizer = Annotated[User, Depends(require_organizer)]


async def require_detached_user(context: Context, credentials: Credentials) -> User:
    """Uses a transaction of its own, so that the route's slow work holds no connection."""
    async with context.open_transaction() as session:
        return await require_user(await get_viewer(context, session, credentials))


DetachedUser = Annotated[User, Depends(require_detached_user)]


async def require_detached_organizer(user: DetachedUser) -> User:
    return await require_organizer(user)


DetachedOrganizer = Annotated[User, Depends(require_detached_organizer)]

"""Who is calling. An invalid token is always a 401, so that the app refreshes it."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dustline.auth.models import User
from dustline.auth.service import authenticate_user
from dustline.core.dependencies import Context, Session
from dustline.core.errors import ForbiddenError, UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_viewer(context: Context, session: Session, credentials: Credentials) -> User | None:
    if credentials is None:
        return None
    return await authenticate_user(context, session, credentials.credentials)


Viewer = Annotated[User | None, Depends(get_viewer)]


async def require_user(viewer: Viewer) -> User:
    if viewer is None:
        raise UnauthorizedError("sign_in_required", "the Authorization header is missing")
    return viewer


SignedInUser = Annotated[User, Depends(require_user)]


async def require_organizer(user: SignedInUser) -> User:
    if not user.is_organizer:
        raise ForbiddenError("organizer_required", f"role={user.role} is not organizer")
    return user


Organizer = Annotated[User, Depends(require_organizer)]

"""Signs and verifies access and refresh tokens."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import BaseModel, ValidationError

from dustline.auth.models import DeviceSession
from dustline.core.context import AppContext
from dustline.core.errors import UnauthorizedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)

Audience = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    aud: Audience
    exp: int
    sid: UUID
    generation: int


def encode_token(context: AppContext, audience: Audience, device_session: DeviceSession) -> str:
    lifetime = ACCESS_TOKEN_LIFETIME if audience == "access" else REFRESH_TOKEN_LIFETIME
    claims = TokenClaims(
        aud=audience,
        exp=int((context.get_time() + lifetime).timestamp()),
        sid=device_session.id,
        generation=device_session.refresh_generation,
    )
    secret_key = context.settings.secret_key.get_secret_value()
    return jwt.encode(claims.model_dump(mode="json"), secret_key, ALGORITHM)


def decode_token(context: AppContext, audience: Audience, token: str) -> TokenClaims:
    secret_key = context.settings.secret_key.get_secret_value()
    try:
        # python-jose would compare `exp` with the system time, not with the injected clock.
        payload = jwt.decode(
            token, secret_key, [ALGORITHM], audience=audience, options={"verify_exp": False}
        )
        claims = TokenClaims.model_validate(payload)
    except (JOSEError, ValidationError) as error:
        raise UnauthorizedError("token_invalid", f"the {audience} token is invalid") from error
    if claims.exp <= context.get_time().timestamp():
        raise UnauthorizedError("token_expired", f"the {audience} token has expired")
    return claims

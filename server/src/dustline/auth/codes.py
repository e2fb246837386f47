"""Six-digit sign-in codes."""

import asyncio
import hmac
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import SignInCode
from dustline.core.context import AppContext
from dustline.core.errors import UnauthorizedError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def compute_keyed_digest(context: AppContext, text: str) -> str:
    """Keeps a stolen table or Redis key from being searched without `SECRET_KEY`."""
    secret_key = context.settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), text.encode(), "sha256").hexdigest()


async def send_code(context: AppContext, *, email: str) -> None:
    """Replace the code of `email` and mail the new one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    digest = compute_keyed_digest(context, f"{email}:{code}")
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, digest),
        "expires_at": context.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    async with context.open_transaction() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    await context.mailer.send_mail(
        to=email,
        subject="Your Dustline sign-in code",
        text=(
            f"Your sign-in code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )


async def check_code(context: AppContext, *, email: str, code: str) -> str:
    """Count one attempt and return the hash that `code` matches.

    The attempt commits in its own transaction, so that a wrong code cannot roll it back.
    """
    async with context.open_transaction() as session:
        stored_code = await session.scalar(
            update(SignInCode)
            .where(SignInCode.email == email, SignInCode.expires_at > context.get_time())
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )
    if stored_code is None:
        raise UnauthorizedError("code_expired", "the address has no unexpired code")
    if stored_code.attempt_count > MAX_ATTEMPT_COUNT:
        raise UnauthorizedError(
            "code_attempts_exceeded", f"attempt_count exceeds the maximum of {MAX_ATTEMPT_COUNT}"
        )
    digest = compute_keyed_digest(context, f"{email}:{code}")
    if not await asyncio.to_thread(pbkdf2_sha256.verify, digest, stored_code.code_hash):
        raise UnauthorizedError(
            "code_invalid",
            "the code does not match",
            details={"remainingAttemptCount": MAX_ATTEMPT_COUNT - stored_code.attempt_count},
        )
    return stored_code.code_hash


async def consume_code(session: AsyncSession, *, email: str, code_hash: str) -> None:
    """Delete the code. Of parallel requests with the right code, only one succeeds."""
    consumed_email = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if consumed_email is None:
        raise UnauthorizedError("code_expired", "the code was already used")

"""The engine, and work that must wait for a transaction's commit."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from dustline.core.columns import Entity, VersionedEntity
from dustline.core.connections import open_connection
from dustline.core.errors import ConflictError, NotFoundError
from dustline.core.settings import DatabaseSettings

CommitCallback = Callable[[], Awaitable[object]]
EntityT = TypeVar("EntityT", bound=Entity)


def create_engine(settings: DatabaseSettings, *, timeout_s: float | None = None) -> AsyncEngine:
    """`timeout_s` limits each statement."""
    return create_async_engine(
        settings.sqlalchemy_url,
        async_creator=partial(open_connection, settings, timeout_s),
        pool_size=15,
        max_overflow=0,
        pool_timeout=15,
        pool_pre_ping=True,
        # Parameters hold medical data and would otherwise appear in exception messages.
        hide_parameters=True,
    )


def get_commit_callbacks(session: AsyncSession) -> list[CommitCallback]:
    callbacks: list[CommitCallback] = session.info.setdefault("commit_callbacks", [])
    return callbacks


def run_after_commit(session: AsyncSession, callback: CommitCallback) -> None:
    """Run `callback` if and when the transaction of `session` commits."""
    get_commit_callbacks(session).append(callback)


async def get_entity(
    session: AsyncSession, model: type[EntityT], entity_id: UUID, *, for_update: bool = False
) -> EntityT:
    """Return the row, or raise `NotFoundError`. `for_update` locks it until the commit."""
    entity = await session.get(
        model,
        entity_id,
        with_for_update={"key_share": True, "of": model} if for_update else None,
        populate_existing=for_update,
    )
    if entity is None:
        raise NotFoundError("not_found", f"{model.__name__} id={entity_id} does not exist")
    return entity


async def fetch_dicts(
    session: AsyncSession, query: Select[*tuple[Any, ...]]
) -> list[dict[str, Any]]:
    """Pydantic validates plain dictionaries several times as fast as SQLAlchemy's rows."""
    result = await (await session.connection()).execute(query)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def check_version(entity: VersionedEntity, expected_version: int | None) -> None:
    compare_versions(entity.version, expected_version)


def compare_versions(current_version: int, expected_version: int | None) -> None:
    """Refuse an edit that was made from an older version. `None` skips the check."""
    if expected_version not in (None, current_version):
        raise ConflictError(
            "version_conflict",
            f"version={expected_version} is stale; the current version is {current_version}",
        )

"""The steps that every organizer's edit shares: limits, versions, dependents and messages."""

from collections.abc import Set
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.columns import Entity, VersionedEntity
from dustline.core.database import check_version, get_entity
from dustline.core.errors import ConflictError, InvalidFieldError
from dustline.core.schemas import ApiModel, Version
from dustline.events.models import Event, EventChild
from dustline.events.results_version import mark_results_changed
from dustline.realtime.publishing import publish_change


class VersionedUpdate(ApiModel):
    """Omitted fields keep their value. A stale `version` is refused with `version_conflict`."""

    version: Version | None = None


def apply_update(
    entity: VersionedEntity, update: VersionedUpdate, *, excluded_fields: Set[str] = frozenset()
) -> None:
    """`excluded_fields` are request fields that have no column of the same name."""
    check_version(entity, update.version)
    for name in update.model_fields_set - {"version", *excluded_fields}:
        value = getattr(update, name)
        if value is None and not entity.__table__.c[name].nullable:
            raise InvalidFieldError(to_camel(name), "missing", f"{name} cannot be null")
        setattr(entity, name, value)


async def lock_event(session: AsyncSession, event_id: UUID) -> None:
    """Serialize the event's edits, so that a uniqueness or count check holds until the commit.

    An edit that affects results updates the event's row. It must call this before it writes any
    other row, or it can deadlock with an edit that did.
    """
    await get_entity(session, Event, event_id, for_update=True)


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(*conditions))).scalar_one()


async def check_capacity(
    session: AsyncSession,
    model: type[EventChild],
    event_id: UUID,
    *,
    max_count: int,
    added_count: int = 1,
) -> None:
    await lock_event(session, event_id)
    if await count_rows(session, model.event_id == event_id) + added_count > max_count:
        raise ConflictError(
            "limit_reached",
            f"an event can have at most {max_count} rows of {model.__name__}",
            details={"maxCount": max_count},
        )


async def delete_unless_referenced(
    session: AsyncSession, entity: Entity, dependents: dict[str, ColumnElement[bool]]
) -> None:
    """`dependents` maps an error code to the condition that selects the rows it is about."""
    # The row lock blocks inserts that reference the entity between the checks and the delete.
    await session.refresh(entity, with_for_update=True)
    for code, condition in dependents.items():
        if await session.scalar(select(select(1).where(condition).exists())):
            raise ConflictError(code, f"{type(entity).__name__} id={entity.id} has dependent rows")
    await session.delete(entity)


async def announce_change(
    session: AsyncSession, event_id: UUID, topic: str, *, affects_results: bool = False
) -> None:
    """Flush the edit, which assigns its id and version, and publish `changed` on commit."""
    await session.flush()
    await publish_change(session, event_id, topic)
    if affects_results:
        await mark_results_changed(session, event_id)
        await publish_change(session, event_id, "results")

"""Lets a client repeat a create whose response was lost, without adding a second row."""

from typing import TypeVar, cast
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.columns import VersionedEntity
from dustline.core.errors import InvalidFieldError
from dustline.core.schemas import ApiModel
from dustline.events.editing import VersionedUpdate
from dustline.events.models import EventChild

INITIAL_VERSION = 1

RowT = TypeVar("RowT", bound=VersionedEntity)
UpdateT = TypeVar("UpdateT", bound=VersionedUpdate)


class RepeatableCreate(ApiModel):
    id: UUID = Field(
        default_factory=uuid4, description="Chosen by the client to make a retry safe."
    )

    def build_update(self, schema: type[UpdateT]) -> UpdateT:
        """The values may have been corrected since the first attempt, so a repeat is an edit.

        It is refused with `version_conflict` when the row has changed since its creation.
        """
        values = {name: value for name, value in self if name in schema.model_fields}
        return cast(UpdateT, schema.model_construct(**values, version=INITIAL_VERSION))


async def find_created_row(
    session: AsyncSession, model: type[RowT], body: RepeatableCreate, event_id: UUID | None = None
) -> RowT | None:
    """Return the row that an earlier attempt with `body.id` created."""
    if "id" not in body.model_fields_set:
        return None
    # Waits for an attempt that the client has given up on and that is still running.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(body.id)))))
    row = await session.get(model, body.id)
    if isinstance(row, EventChild) and row.event_id != event_id:
        raise InvalidFieldError("id", "invalid", f"id={body.id} belongs to another event")
    return row

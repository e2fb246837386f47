"""Publishes socket messages through PostgreSQL's NOTIFY.

PostgreSQL delivers a notification only when its transaction commits, and to every API process,
so no message announces data that was rolled back and workers can publish too.
"""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.realtime.schemas import ChangedMessage

CHANNEL = "dustline_realtime"
ORGANIZERS_ROOM = "organizers"


class RoomMessage(BaseModel):
    room: str
    name: str
    payload: dict[str, Any]


def get_event_room(event_id: UUID) -> str:
    return f"event:{event_id}"


def get_position_room(event_id: UUID) -> str:
    """Holds the sockets of the event's room, except those that have turned positions off."""
    return f"positions:{event_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def encode_message(room: str, name: str, payload: BaseModel) -> str:
    """Return the payload of a NOTIFY on `CHANNEL`, which PostgreSQL limits to 8,000 bytes."""
    message = RoomMessage(room=room, name=name, payload=payload.model_dump(mode="json"))
    return message.model_dump_json()


async def publish_message(session: AsyncSession, room: str, name: str, payload: BaseModel) -> None:
    """Emit `name` to `room` on commit."""
    await session.execute(select(func.pg_notify(CHANNEL, encode_message(room, name, payload))))


async def publish_change(
    session: AsyncSession, event_id: UUID | None, topic: str, *, room: str | None = None
) -> None:
    """Emit `changed` to `room`, by default the room of `event_id`."""
    if room is None:
        room = get_event_room(event_id) if event_id else ORGANIZERS_ROOM
    await publish_message(session, room, "changed", ChangedMessage(event_id=event_id, topic=topic))

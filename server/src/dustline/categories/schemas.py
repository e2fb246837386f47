from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dustline.core.schemas import ApiModel, Name
from dustline.events.editing import VersionedUpdate

HexColour = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]


class CategoryCreate(ApiModel):
    name: Name
    colour: HexColour


class CategoryUpdate(VersionedUpdate):
    name: Name | None = None
    colour: HexColour | None = None


class CategoryRead(ApiModel):
    id: UUID
    event_id: UUID
    name: str
    colour: str
    version: int

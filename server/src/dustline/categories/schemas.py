import re
from typing import Annotated
from uuid import UUID

from PIL import ImageColor
from pydantic import AfterValidator, StringConstraints

from dustline.core.schemas import ApiModel, Name
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate


def _convert_to_hex(colour: str) -> str:
    if re.fullmatch(r"#[0-9a-fA-F]{6}", colour):
        return colour
    return "#" + bytes(ImageColor.getrgb(colour)[:3]).hex()


# Accepts any CSS colour, and stores `#rrggbb`, from which the app computes a text colour.
HexColour = Annotated[str, StringConstraints(max_length=32), AfterValidator(_convert_to_hex)]


class CategoryCreate(RepeatableCreate):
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

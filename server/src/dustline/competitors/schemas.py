from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from dustline.core.field_types import RaceNumber, WebUrl
from dustline.core.schemas import ApiModel, Name, ShortText
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate
from dustline.media.links import reconcile_file_fields
from dustline.spreadsheets.schemas import ImportProblem

# An ISO 3166-1 alpha-2 code, or "" when unknown.
Nationality = Annotated[str, StringConstraints(to_upper=True, pattern=r"^([A-Za-z]{2})?$")]


class PhotoFields(ApiModel):
    photo_media_id: UUID | None = None
    photo_url: WebUrl | None = None

    @model_validator(mode="after")
    def reconcile_photo(self) -> Self:
        reconcile_file_fields(self, url_field="photo_url", media_id_field="photo_media_id")
        return self


class CompetitorCreate(PhotoFields, RepeatableCreate):
    """The account of `user_id` can share its position, as after an approved registration."""

    user_id: UUID | None = None
    race_number: RaceNumber
    name: Name
    category_id: UUID
    co_driver_name: ShortText = ""
    team: ShortText = ""
    vehicle: ShortText = ""
    nationality: Nationality = ""


class CompetitorUpdate(PhotoFields, VersionedUpdate):
    race_number: RaceNumber | None = None
    name: Name | None = None
    category_id: UUID | None = None
    co_driver_name: ShortText | None = None
    team: ShortText | None = None
    vehicle: ShortText | None = None
    nationality: Nationality | None = None


class CompetitorRead(ApiModel):
    id: UUID
    event_id: UUID
    user_id: UUID | None
    race_number: int
    name: str
    category_id: UUID
    co_driver_name: str
    team: str
    vehicle: str
    nationality: str
    photo_media_id: UUID | None
    photo_url: str | None
    version: int


class EntryAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    KEEP = "keep"


class EntryChange(ApiModel):
    """`changed_fields` names the camelCase fields that an update replaces."""

    row: int
    action: EntryAction
    race_number: int
    name: str
    previous_name: str | None
    changed_fields: list[str]
    category_name: str
    category_colour: str


class EntryImportReport(ApiModel):
    changes: list[EntryChange]
    problems: list[ImportProblem]
    new_category_names: list[str]
    ignored_headers: list[str]

"""The base class and the field types of every request and response."""

from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and a line break in a name could end a mail header.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
MULTILINE_PATTERN = r"^[^\x00]*$"
MAX_INTEGER = 2**31 - 1

ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=120, pattern=SINGLE_LINE_PATTERN)
]
Name = Annotated[ShortText, StringConstraints(min_length=1)]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=4000, pattern=MULTILINE_PATTERN)
]
# An exact `Decimal` in the server and a number in JSON, where 12 digits survive as a double.
Amount = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
Price = Annotated[
    Amount,
    Field(ge=0, max_digits=12, decimal_places=2),
    WithJsonSchema({"type": "number", "minimum": 0, "exclusiveMaximum": 10**10}),
]
# For a query parameter: `?categoryId=` means the same as no parameter.
OptionalId = Annotated[UUID | None, BeforeValidator(lambda text: text or None)]
Version = Annotated[int, Field(ge=0, le=MAX_INTEGER)]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    details: dict[str, Any] | None = None

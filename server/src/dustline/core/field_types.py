"""Validated field types that several features share. An error's type is its field code."""

from datetime import date, time
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
import pycountry
from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, WithJsonSchema
from pydantic_core import PydanticCustomError

MAX_RACE_NUMBER = 9999

_list_time_zones = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise PydanticCustomError("invalid_time_zone", "not an IANA time zone name")
    return name


def _validate_currency(code: str) -> str:
    if pycountry.currencies.get(alpha_3=code) is None:
        raise PydanticCustomError("invalid_currency", "not an ISO 4217 currency code")
    return code


def _normalize_phone_number(text: str) -> str:
    error = PydanticCustomError("invalid_phone", "not a phone number in international format")
    try:
        number = phonenumbers.parse(text)
    except phonenumbers.NumberParseException:
        raise error from None
    if not phonenumbers.is_possible_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _normalize_url(url: str) -> str:
    return str(HttpUrl(url))


def _refuse_offset(value: time) -> time:
    if value.tzinfo is not None:
        raise PydanticCustomError("timezone_naive", "the time is local and takes no UTC offset")
    return value


LocalTime = Annotated[
    time,
    AfterValidator(_refuse_offset),
    # JSON Schema's format "time" requires an offset.
    WithJsonSchema({"type": "string", "format": "time-local"}),
]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31))]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(_validate_time_zone)]
CurrencyCode = Annotated[
    str,
    StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{3}$"),
    AfterValidator(_validate_currency),
]
PhoneNumber = Annotated[str, Field(max_length=32), AfterValidator(_normalize_phone_number)]
RaceNumber = Annotated[int, Field(ge=0, le=MAX_RACE_NUMBER)]
WebUrl = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000), AfterValidator(_normalize_url)
]

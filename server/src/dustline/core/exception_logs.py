"""Describes exceptions for the log without their messages.

A message can quote any value that the code held: a constraint violation's DETAIL lists the
failing row, and a response validation error repeats its input.
"""

import traceback
from collections.abc import Iterator

import psycopg
from structlog.typing import EventDict, ExcInfo, WrappedLogger

from dustline.core.errors import DomainError


def _get_safe_facts(error: BaseException) -> list[str | None]:
    if isinstance(error, DomainError):
        return [error.code]
    if isinstance(error, psycopg.Error):
        diagnostic = error.diag
        names = (diagnostic.table_name, diagnostic.column_name, diagnostic.constraint_name)
        return [error.sqlstate, *names]
    if isinstance(error, OSError):
        return [error.strerror]
    return []


def _iterate_lines(error: BaseException, visited_ids: set[int]) -> Iterator[str]:
    if id(error) in visited_ids:
        return
    visited_ids.add(id(error))
    if cause := error.__cause__ or error.__context__:
        yield from _iterate_lines(cause, visited_ids)
    if isinstance(error, BaseExceptionGroup):
        for member in error.exceptions:
            yield from _iterate_lines(member, visited_ids)
    yield "Traceback (most recent call last):\n"
    yield from traceback.format_tb(error.__traceback__)
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    yield " ".join(filter(None, [type_name, *_get_safe_facts(error)])) + "\n"


def format_exception(exc_info: ExcInfo) -> str:
    """Return the frames, types and codes of an exception and of its causes."""
    return "".join(_iterate_lines(exc_info[1], set()))


def shorten_exception_event(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    """Keep the first line only: asyncio repeats the exception's message on the second."""
    if "exception" in entry:
        entry["event"] = entry["event"].partition("\n")[0]
    return entry

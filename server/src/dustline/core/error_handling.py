"""Maps every exception to the one error format of HTTP responses and socket acknowledgements."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from dustline.core.errors import (
    ConflictError,
    DomainError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)
from dustline.core.schemas import ErrorResponse

MAX_REPORTED_FIELD_COUNT = 20
DATABASE_OUTAGE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.InterfaceError,
    sqlalchemy_errors.TimeoutError,
)

logger = structlog.get_logger()


def convert_validation_error(error: RequestValidationError | ValidationError) -> DomainError:
    # FastAPI starts each location with "body", "query" or "path".
    location_start = 1 if isinstance(error, RequestValidationError) else 0
    problems = {
        ".".join(map(str, problem["loc"][location_start:])) or "body": problem
        for problem in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    }
    return InvalidInputError(
        "validation_failed",
        "; ".join(f"{name}: {problem['msg']}" for name, problem in problems.items()),
        fields={name: problem["type"] for name, problem in problems.items()},
    )


def _is_malformed_path_id(problem: ErrorDetails) -> bool:
    return problem["loc"][0] == "path" and problem["type"] == "uuid_parsing"


def convert_exception(error: Exception) -> DomainError:
    if isinstance(error, DomainError):
        return error
    if isinstance(error, RequestValidationError):
        if any(_is_malformed_path_id(problem) for problem in error.errors()):
            return NotFoundError("not_found", "an id in the path is not a UUID")
        return convert_validation_error(error)
    if isinstance(error, StaleDataError):
        return ConflictError("version_conflict", "another request changed the row first")
    if isinstance(error, sqlalchemy_errors.IntegrityError):
        return ConflictError("conflict", "the change conflicts with stored data")
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return UnavailableError("service_unavailable", "the database is unavailable")
    return InternalError("internal_error", "the server failed to handle the request")


def describe_error(error: DomainError) -> dict[str, object]:
    response = ErrorResponse(
        code=error.code, message=error.message, fields=error.fields, details=error.details
    )
    return response.model_dump(mode="json", exclude_none=True)


def create_error_response(error: DomainError) -> JSONResponse:
    return JSONResponse(describe_error(error), status_code=error.status_code)


async def _handle_exception(_request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, HTTPException):
        is_too_large = error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        code = "too_large" if is_too_large else HTTPStatus(error.status_code).name.lower()
        body = {"code": code, "message": error.detail}
        return JSONResponse(body, status_code=error.status_code, headers=error.headers)
    return create_error_response(convert_exception(error))


async def _handle_unexpected_exception(request: Request, error: Exception) -> JSONResponse:
    """Starlette runs this handler outside the middleware that adds the request id."""
    response = create_error_response(convert_exception(error))
    response.headers["X-Request-ID"] = request.scope["request_id"]
    return response


def add_error_handlers(api: FastAPI) -> None:
    for error_type in (
        DomainError,
        HTTPException,
        RequestValidationError,
        StaleDataError,
        sqlalchemy_errors.IntegrityError,
        *DATABASE_OUTAGE_ERRORS,
    ):
        api.add_exception_handler(error_type, _handle_exception)
    api.add_exception_handler(Exception, _handle_unexpected_exception)

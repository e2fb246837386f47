"""Domain errors. `code` is stable, and the app turns it into the user's words."""

from typing import Any, ClassVar


class DomainError(Exception):
    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        """`fields` maps camelCase field names to codes; `details` holds values for the text."""
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.fields = fields
        self.details = details


class UnauthorizedError(DomainError):
    status_code = 401


class PaymentRequiredError(DomainError):
    status_code = 402


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    """A rule that needs stored data failed. It is reported like a failed schema rule."""

    def __init__(self, field: str, field_code: str, message: str) -> None:
        super().__init__("validation_failed", message, fields={field: field_code})


class RateLimitError(DomainError):
    status_code = 429


class InternalError(DomainError):
    status_code = 500


class UnavailableError(DomainError):
    status_code = 503

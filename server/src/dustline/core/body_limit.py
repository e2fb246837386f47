"""Refuses an oversized request, and an upload without a valid token, before its body is read."""

import re
from collections.abc import Awaitable, Callable

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from dustline.core.error_handling import create_error_response
from dustline.core.errors import DomainError, TooLargeError

MAX_BODY_BYTES = 2**20
MAX_UPLOAD_BODY_BYTES = 64 * 2**20
MAX_IMPORT_BODY_BYTES = 8 * 2**20
# Chosen by path, because any client can send the content type of an upload to any route.
UPLOAD_LIMITS_BY_PATH = {
    re.compile(r"/media"): MAX_UPLOAD_BODY_BYTES,
    re.compile(r"/.+/import"): MAX_IMPORT_BODY_BYTES,
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, check_token: Callable[[Request], Awaitable[None]]) -> None:
        """FastAPI receives a route's whole body before it runs the route's dependencies."""
        self.app = app
        self._check_token = check_token

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request = Request(scope)
        try:
            max_bytes = await self._get_max_bytes(request)
            _check_content_length(request, max_bytes)
        except DomainError as error:
            await create_error_response(error)(scope, receive, send)
            return
        # A chunked body states no length, so Starlette counts it as it arrives.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)

    async def _get_max_bytes(self, request: Request) -> int:
        if request.method == "POST":
            for path_pattern, max_bytes in UPLOAD_LIMITS_BY_PATH.items():
                if path_pattern.fullmatch(request.scope["path"]):
                    await self._check_token(request)
                    return max_bytes
        return MAX_BODY_BYTES


def _check_content_length(request: Request, max_bytes: int) -> None:
    content_length = int(request.headers.get("content-length", 0))
    if content_length > max_bytes:
        raise TooLargeError(
            "too_large",
            f"content_length={content_length} exceeds the maximum of {max_bytes}",
            details={"maxBytes": max_bytes},
        )

"""Refuses an oversized request before its body is read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dustline.core.error_handling import create_error_response
from dustline.core.errors import TooLargeError

MAX_BODY_BYTES = 2**20
MAX_UPLOAD_BODY_BYTES = 64 * 2**20


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        content_length = int(headers.get("content-length", 0))
        if content_length > max_bytes:
            error = TooLargeError(
                "too_large",
                f"content_length={content_length} exceeds the maximum of {max_bytes}",
                details={"maxBytes": max_bytes},
            )
            await create_error_response(error)(scope, receive, send)
            return
        # A chunked body states no length, so Starlette counts it as it arrives.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)

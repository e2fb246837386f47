"""Answers identical GET requests for public data that arrive together with one response.

A socket message makes every spectator refetch the same few URLs in the same second.
"""

import re
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dustline.core.coalescing import Coalescer
from dustline.core.error_handling import convert_exception, create_error_response
from dustline.core.errors import InternalError


@dataclass(frozen=True)
class BufferedResponse:
    status: int
    headers: list[tuple[bytes, bytes]]
    body: bytes


class SharedResponseMiddleware:
    """`paths` are OpenAPI path templates.

    Their responses must be small enough to buffer. A caller with a token gets the anonymous
    response if `is_public_caller` accepts it. That is computed without any token, so one user's
    data cannot reach another.
    """

    def __init__(
        self,
        app: ASGIApp,
        paths: Iterable[str],
        is_public_caller: Callable[[Request], Awaitable[bool]],
    ) -> None:
        self.app = app
        self._is_public_caller = is_public_caller
        self._path_pattern = re.compile("|".join(re.sub(r"\{\w+\}", "[^/]+", p) for p in paths))
        self._responses: Coalescer[BufferedResponse] = Coalescer()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            is_shared = await self._is_shared(scope)
        except Exception as error:
            # FastAPI's exception handlers do not cover middleware.
            domain_error = convert_exception(error)
            if isinstance(domain_error, InternalError):
                raise
            await create_error_response(domain_error)(scope, receive, send)
        else:
            await (self._send_shared_response if is_shared else self.app)(scope, receive, send)

    async def _send_shared_response(self, scope: Scope, receive: Receive, send: Send) -> None:
        encodings = Headers(scope=scope).get("accept-encoding")
        key = (scope["method"], scope["path"], scope["query_string"], encodings)
        response = await self._responses.get_value(key, partial(self._call_app, scope, receive))
        # Outer middleware edits the headers in place.
        headers = list(response.headers)
        await send({"type": "http.response.start", "status": response.status, "headers": headers})
        await send({"type": "http.response.body", "body": response.body})

    async def _is_shared(self, scope: Scope) -> bool:
        return (
            scope["type"] == "http"
            and scope["method"] in ("GET", "HEAD")
            and self._path_pattern.fullmatch(scope["path"]) is not None
            and (
                "authorization" not in Headers(scope=scope)
                or await self._is_public_caller(Request(scope))
            )
        )

    async def _call_app(self, scope: Scope, receive: Receive) -> BufferedResponse:
        messages: list[Message] = []

        async def record_message(message: Message) -> None:
            messages.append(message)

        headers = [(name, value) for name, value in scope["headers"] if name != b"authorization"]
        await self.app({**scope, "headers": headers}, receive, record_message)
        start, *chunks = messages
        body = b"".join(chunk["body"] for chunk in chunks)
        return BufferedResponse(start["status"], start["headers"], body)

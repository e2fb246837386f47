"""Answers identical anonymous GET requests that arrive together with one response.

A socket message makes every spectator refetch the same few URLs in the same second.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import partial

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dustline.core.coalescing import Coalescer


@dataclass(frozen=True)
class BufferedResponse:
    status: int
    headers: list[tuple[bytes, bytes]]
    body: bytes


class SharedResponseMiddleware:
    """`paths` are OpenAPI path templates.

    Their responses must be small enough to buffer and must depend only on the URL and the viewer.
    """

    def __init__(self, app: ASGIApp, paths: Iterable[str]) -> None:
        self.app = app
        self._path_pattern = re.compile("|".join(re.sub(r"\{\w+\}", "[^/]+", p) for p in paths))
        self._responses: Coalescer[BufferedResponse] = Coalescer()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not self._is_shared(scope):
            await self.app(scope, receive, send)
            return
        key = (scope["path"], scope["query_string"], Headers(scope=scope).get("accept-encoding"))
        response = await self._responses.get_value(key, partial(self._call_app, scope, receive))
        # Outer middleware edits the headers in place.
        headers = list(response.headers)
        await send({"type": "http.response.start", "status": response.status, "headers": headers})
        await send({"type": "http.response.body", "body": response.body})

    def _is_shared(self, scope: Scope) -> bool:
        return (
            scope["type"] == "http"
            and scope["method"] == "GET"
            and self._path_pattern.fullmatch(scope["path"]) is not None
            and "authorization" not in Headers(scope=scope)
        )

    async def _call_app(self, scope: Scope, receive: Receive) -> BufferedResponse:
        messages: list[Message] = []

        async def record_message(message: Message) -> None:
            messages.append(message)

        await self.app(scope, receive, record_message)
        start, *chunks = messages
        body = b"".join(chunk["body"] for chunk in chunks)
        return BufferedResponse(start["status"], start["headers"], body)

"""Gives each GET response an ETag, and answers 304 when the client has that version."""

import hashlib

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def compute_etag(body: bytes) -> str:
    return f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'


def _has_content(start: Message) -> bool:
    return start["status"] == 200 and "content-type" in Headers(scope=start)


class ETagMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] != "GET":
            await self.app(scope, receive, send)
            return
        pending_start: Message | None = None

        async def send_with_etag(message: Message) -> None:
            nonlocal pending_start
            if message["type"] == "http.response.start" and _has_content(message):
                pending_start = message
                return
            if pending_start is not None:
                start, pending_start = pending_start, None
                if not message.get("more_body"):
                    _add_etag(start, message.get("body", b""))
                await send(start)
            await send(message)

        await self.app(scope, receive, send_with_etag)


def _add_etag(start: Message, body: bytes) -> None:
    headers = MutableHeaders(scope=start)
    headers["etag"] = headers.get("etag") or compute_etag(body)
    headers.setdefault("cache-control", "private, no-cache")


class NotModifiedMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_get = scope["type"] == "http" and scope["method"] == "GET"
        client_etag = Headers(scope=scope).get("if-none-match") if is_get else None
        if client_etag is None:
            await self.app(scope, receive, send)
            return
        is_unmodified = False

        async def send_unless_unmodified(message: Message) -> None:
            nonlocal is_unmodified
            if message["type"] == "http.response.start" and message["status"] == 200:
                headers = MutableHeaders(scope=message)
                is_unmodified = headers.get("etag") == client_etag
                if is_unmodified:
                    message["status"] = 304
                    del headers["content-length"]
                    del headers["content-encoding"]
            elif is_unmodified:
                message["body"] = b""
            await send(message)

        await self.app(scope, receive, send_unless_unmodified)

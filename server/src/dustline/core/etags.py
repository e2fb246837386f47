"""Gives each JSON GET response an ETag, and answers 304 when the client has that version."""

import hashlib

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def compute_etag(body: bytes) -> str:
    return f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'


def _is_json_success(start: Message) -> bool:
    content_type = Headers(scope=start).get("content-type")
    return start["status"] == 200 and content_type == "application/json"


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
            if message["type"] == "http.response.start" and _is_json_success(message):
                pending_start = message
                return
            if pending_start is not None:
                start, pending_start = pending_start, None
                if not message.get("more_body"):
                    _apply_etag(Headers(scope=scope), start, message)
                await send(start)
            await send(message)

        await self.app(scope, receive, send_with_etag)


def _apply_etag(request_headers: Headers, start: Message, body: Message) -> None:
    headers = MutableHeaders(scope=start)
    etag = headers.get("etag") or compute_etag(body["body"])
    headers["etag"] = etag
    headers.setdefault("cache-control", "private, no-cache")
    if request_headers.get("if-none-match") == etag:
        start["status"] = 304
        del headers["content-length"]
        body["body"] = b""

"""Calls the public API as a signed-in user."""

from typing import Any

import httpx

from dustline.auth.service import get_or_create_user, start_session
from dustline.core.context import AppContext


async def create_access_token(context: AppContext, email: str) -> str:
    async with context.open_transaction() as session:
        user = await get_or_create_user(session, email=email)
        return (await start_session(context, session, user=user)).access_token


class ApiClient:
    def __init__(self, context: AppContext, http: httpx.AsyncClient, email: str) -> None:
        self._context = context
        self._http = http
        self._email = email
        self._access_token: str | None = None

    def for_user(self, email: str) -> "ApiClient":
        return ApiClient(self._context, self._http, email)

    async def call(self, method: str, path: str, json: object = None, **options: Any) -> Any:
        """Return the response's JSON, or raise for an error status."""
        response = await self._send(method, path, json=json, **options)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._access_token = None
            response = await self._send(method, path, json=json, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def upload(self, file_name: str, content: bytes) -> str:
        """Return the id of the new media."""
        media = await self.call("POST", "/media", files={"file": (file_name, content)})
        return str(media["id"])

    async def _send(self, method: str, path: str, **options: Any) -> httpx.Response:
        if self._access_token is None:
            self._access_token = await create_access_token(self._context, self._email)
        headers = {"Authorization": f"Bearer {self._access_token}"}
        return await self._http.request(method, path, headers=headers, **options)

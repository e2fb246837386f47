import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import READ_QUEUE_TIMEOUT_S, AppContext
from dustline.core.slots import acquire_slot

_export_semaphore = asyncio.Semaphore(2)


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_request_transaction(
    request: Request, context: Context
) -> AsyncIterator[AsyncSession]:
    is_read = request.method == "GET"
    open_transaction = context.open_read_transaction if is_read else context.open_transaction
    async with open_transaction() as session:
        yield session


async def open_write_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]
# For a GET that writes, which must not queue behind reads.
WriteSession = Annotated[AsyncSession, Depends(open_write_transaction, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def forbid_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"


# For a route with medical or contact data. The app's offline cache honours the header too.
NO_STORE = Depends(forbid_caching)


async def queue_export() -> AsyncIterator[None]:
    async with acquire_slot(_export_semaphore, READ_QUEUE_TIMEOUT_S):
        yield


# An export holds its read transaction for up to a second, so a few at once would stall every GET.
EXPORT_QUEUE = Depends(queue_export, scope="function")

"""Offset paging for lists that the app loads as the user scrolls."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.schemas import MAX_INTEGER, ApiModel

MAX_PAGE_SIZE = 100

RowT = TypeVar("RowT")


@dataclass
class PageRange:
    offset: Annotated[int, Query(ge=0, le=MAX_INTEGER)] = 0
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 20


RequestedPage = Annotated[PageRange, Depends()]


class PageInfo(ApiModel):
    """`next_offset` is null on the last page."""

    total_count: int
    next_offset: int | None


async def load_page(
    session: AsyncSession, query: Select[RowT], page: PageRange
) -> tuple[Sequence[RowT], PageInfo]:
    """`query` must have a total order, or a row can appear on two pages."""
    count_query = select(func.count()).select_from(query.order_by(None).subquery())
    total_count = (await session.execute(count_query)).scalar_one()
    rows = (await session.scalars(query.offset(page.offset).limit(page.limit))).all()
    end = page.offset + page.limit
    return rows, PageInfo(total_count=total_count, next_offset=end if end < total_count else None)

from fastapi import APIRouter
from sqlalchemy import select

from dustline.core.dependencies import Session

router = APIRouter(tags=["health"])


@router.head("/health", status_code=204, include_in_schema=False)
@router.get("/health", status_code=204)
async def check_health() -> None:
    """The process is running. The app's connectivity probe calls this."""


@router.get("/ready", status_code=204)
async def check_readiness(session: Session) -> None:
    """The database answers."""
    await session.execute(select(1))

from datetime import timedelta

from sqlalchemy import select

from dustline.core.context import AppContext
from dustline.core.jobs import Job
from dustline.routes.models import Route
from dustline.routes.service import publish_route_change

ANNOUNCEMENT_INTERVAL = timedelta(minutes=1)


async def announce_released_routes(context: AppContext) -> None:
    """Make open maps refetch a route whose release time has just passed."""
    now = context.get_time()
    # Two intervals, because a late run must not miss a route and a repeat is harmless.
    query = select(Route).where(Route.release_at.between(now - 2 * ANNOUNCEMENT_INTERVAL, now))
    async with context.open_transaction() as session:
        for route in (await session.scalars(query)).all():
            await publish_route_change(session, route)


JOBS = [Job(announce_released_routes, interval=ANNOUNCEMENT_INTERVAL)]

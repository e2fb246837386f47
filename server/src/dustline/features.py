"""Everything that the features contribute to the API, the socket server and the worker."""

from fastapi import APIRouter
from pydantic import BaseModel

import dustline.accounts.router
import dustline.accounts.tasks
import dustline.auth.router
import dustline.auth.tasks
import dustline.basemap.router
import dustline.categories.router
import dustline.championship.router
import dustline.competitors.router
import dustline.console.router
import dustline.core.health
import dustline.core.tasks
import dustline.events.router
import dustline.gallery.router
import dustline.logistics.router
import dustline.media.router
import dustline.media.tasks
import dustline.news.router
import dustline.outbox.tasks
import dustline.packs.router
import dustline.packs.tasks
import dustline.payments.router
import dustline.realtime.schemas
import dustline.registrations.router
import dustline.replay.router
import dustline.results.router
import dustline.routes.router
import dustline.routes.tasks
import dustline.schedule.router
import dustline.series.router
import dustline.share_links.router
import dustline.sos.router
import dustline.sos.tasks
import dustline.splits.router
import dustline.splits.tasks
import dustline.stages.router
import dustline.start_lists.router
import dustline.streams.router
import dustline.streams.schemas
import dustline.timing.router
import dustline.timing.schemas
import dustline.trackers.router
import dustline.tracking.router
import dustline.tracking.schemas
import dustline.tracking.socket
from dustline.core.jobs import Job
from dustline.realtime.handlers import SocketHandler

ROUTERS: list[APIRouter] = [
    dustline.accounts.router.router,
    dustline.auth.router.router,
    dustline.basemap.router.router,
    dustline.categories.router.router,
    dustline.championship.router.router,
    dustline.competitors.router.router,
    dustline.console.router.router,
    dustline.core.health.router,
    dustline.events.router.router,
    dustline.gallery.router.router,
    dustline.logistics.router.router,
    dustline.media.router.router,
    dustline.news.router.router,
    dustline.packs.router.router,
    dustline.payments.router.router,
    dustline.registrations.router.router,
    dustline.replay.router.router,
    dustline.results.router.router,
    dustline.routes.router.router,
    dustline.schedule.router.router,
    dustline.series.router.router,
    dustline.share_links.router.router,
    dustline.sos.router.router,
    dustline.splits.router.router,
    dustline.stages.router.router,
    dustline.start_lists.router.router,
    dustline.streams.router.router,
    dustline.timing.router.router,
    dustline.trackers.router.router,
    dustline.tracking.router.router,
]

# The public queries that a whole crowd refetches after a socket message or a reconnect.
# Their responses must be the same for everybody but organizers.
SHARED_RESPONSE_PATHS = [
    "/basemap",
    "/competitors/{competitorId}/results",
    "/events",
    "/events/{eventId}",
    "/events/{eventId}/categories",
    "/events/{eventId}/competitors",
    "/events/{eventId}/news",
    "/events/{eventId}/photo-albums",
    "/events/{eventId}/photos",
    "/events/{eventId}/positions",
    "/events/{eventId}/progress",
    "/events/{eventId}/results",
    "/events/{eventId}/routes",
    "/events/{eventId}/schedule-items",
    "/events/{eventId}/stage-progress",
    "/events/{eventId}/stages",
    "/events/{eventId}/standings",
    "/events/{eventId}/streams",
    "/health",
    "/leaders",
    "/routes/{routeId}/overview",
    "/stages/{stageId}/replay",
    "/stages/{stageId}/results",
    "/stages/{stageId}/splits",
    "/stages/{stageId}/start-list",
]

JOBS: list[Job] = [
    *dustline.accounts.tasks.JOBS,
    *dustline.auth.tasks.JOBS,
    *dustline.core.tasks.JOBS,
    *dustline.media.tasks.JOBS,
    *dustline.outbox.tasks.JOBS,
    *dustline.packs.tasks.JOBS,
    *dustline.routes.tasks.JOBS,
    *dustline.sos.tasks.JOBS,
    *dustline.splits.tasks.JOBS,
]

SOCKET_HANDLERS: dict[str, SocketHandler] = {"fix": dustline.tracking.socket.receive_fixes}

# Listed in openapi.json, so that the app's socket types are generated too.
SOCKET_SCHEMAS: list[type[BaseModel]] = [
    dustline.realtime.schemas.ChangedMessage,
    dustline.realtime.schemas.JoinAcknowledgement,
    dustline.streams.schemas.StreamMessage,
    dustline.timing.schemas.ResultMessage,
    dustline.timing.schemas.StageTimeMessage,
]

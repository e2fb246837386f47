from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from dustline.auth.dependencies import SignedInUser
from dustline.competitors.dependencies import VisibleCompetitor
from dustline.core.dependencies import EXPORT_QUEUE, ClientAddress, Context, Session
from dustline.core.errors import ForbiddenError
from dustline.replay import gpx, service
from dustline.replay.schemas import Replay, ReplayWindow
from dustline.splits.dependencies import load_stage_route
from dustline.stages.dependencies import VisibleStage

MAX_OFFSET_S = 30 * 86_400
MAX_SPAN_S = 4 * 3600
# Up to 20 ids, separated by commas.
COMPETITOR_IDS_PATTERN = r"^[0-9a-f-]{36}(,[0-9a-f-]{36}){0,19}$"
WINDOW_RATE_LIMIT = "600/minute"
EXPORT_RATE_LIMIT = "10/minute"
RELEASED_ROUTE = Depends(load_stage_route)

router = APIRouter(tags=["replay"])


@router.get("/stages/{stageId}/replay", dependencies=[RELEASED_ROUTE])
async def get_replay(session: Session, stage: VisibleStage) -> Replay:
    return service.describe_replay(await service.list_trails(session, stage))


@router.get(
    "/stages/{stageId}/replay/window", response_model=ReplayWindow, dependencies=[RELEASED_ROUTE]
)
async def get_replay_window(
    context: Context,
    session: Session,
    address: ClientAddress,
    stage: VisibleStage,
    from_s: Annotated[int, Query(alias="fromS", ge=0, le=MAX_OFFSET_S)],
    span_s: Annotated[int, Query(alias="spanS", ge=1, le=MAX_SPAN_S)],
    aligned_ids: Annotated[
        str | None, Query(alias="alignedIds", pattern=COMPETITOR_IDS_PATTERN)
    ] = None,
) -> Response:
    """A longer span is sampled more coarsely. `alignedIds` selects who starts together."""
    await context.rate_limiter.count_request(WINDOW_RATE_LIMIT, "replay", address)
    trails = await service.list_trails(session, stage)
    if aligned_ids:
        trails = [trail for trail in trails if str(trail.competitor_id) in aligned_ids.split(",")]
    content = await service.load_window_json(
        session, trails, from_s=from_s, span_s=span_s, is_aligned=bool(aligned_ids)
    )
    # Windows would evict everything else from the app's offline cache.
    return Response(content, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.get(
    "/competitors/{competitorId}/trail/export", dependencies=[EXPORT_QUEUE], response_class=Response
)
async def export_trail(
    context: Context, session: Session, user: SignedInUser, competitor: VisibleCompetitor
) -> Response:
    """The whole event's trail as GPX, for the competitor and for organizers."""
    if competitor.user_id != user.id and not user.is_organizer:
        raise ForbiddenError("forbidden", f"competitor_id={competitor.id} is another user's entry")
    await context.rate_limiter.count_request(EXPORT_RATE_LIMIT, "trail_export", str(user.id))
    return Response(
        await gpx.export_trail(session, competitor),
        media_type="application/gpx+xml",
        headers={
            "Content-Disposition": f'attachment; filename="trail-{competitor.race_number}.gpx"',
            "Cache-Control": "no-store",
        },
    )

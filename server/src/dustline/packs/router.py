from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response
from fastapi.responses import FileResponse

from dustline.auth.dependencies import Viewer
from dustline.basemap.source import get_basemap_source
from dustline.core.database import get_entity
from dustline.core.dependencies import ClientAddress, Context, Session
from dustline.core.errors import ConflictError
from dustline.packs import service
from dustline.packs.models import Pack, PackState
from dustline.packs.schemas import PackRead
from dustline.routes.access import GuidanceRoute, load_guidance_route
from dustline.routes.models import Route

# A whole bivouac can share one IP address: 300 phones with 14 stages each.
REQUEST_LIMIT = "5000/10 minutes"

router = APIRouter(tags=["packs"])


async def load_readable_pack(
    context: Context,
    session: Session,
    viewer: Viewer,
    pack_id: Annotated[UUID, Path(alias="packId")],
) -> Pack:
    pack = await get_entity(session, Pack, pack_id)
    await load_guidance_route(context, session, viewer, pack.route_id)
    return pack


async def get_basemap_version(context: Context) -> str:
    source = await get_basemap_source(context)
    return source.version if source else ""


def build_pack_read(pack: Pack, route: Route, now: datetime) -> PackRead:
    restricted_until = None if route.is_released(now) else route.release_at
    return PackRead.model_validate(pack).model_copy(update={"restricted_until": restricted_until})


ReadablePack = Annotated[Pack, Depends(load_readable_pack)]
BasemapVersion = Annotated[str, Depends(get_basemap_version)]


@router.post("/routes/{routeId}/pack", responses={202: {"model": PackRead}})
async def request_pack(
    # First, because it uses a connection of its own before the request's is taken.
    basemap_version: BasemapVersion,
    route: GuidanceRoute,
    context: Context,
    session: Session,
    client_address: ClientAddress,
    response: Response,
) -> PackRead:
    """200 when the archive is ready. 202 while it is built: poll `GET /packs/{packId}`."""
    await context.rate_limiter.count_request(REQUEST_LIMIT, "pack", client_address)
    pack = await service.request_pack(
        context, session, route=route, basemap_version=basemap_version
    )
    if pack.state != PackState.READY:
        response.status_code = 202
    return build_pack_read(pack, route, context.get_time())


@router.get("/packs/{packId}")
async def get_pack(pack: ReadablePack, context: Context, session: Session) -> PackRead:
    route = await get_entity(session, Route, pack.route_id)
    return build_pack_read(pack, route, context.get_time())


@router.get("/packs/{packId}/archive", response_class=FileResponse)
async def download_pack(pack: ReadablePack, context: Context) -> FileResponse:
    path = service.get_archive_path(context.settings, pack.id)
    if pack.state != PackState.READY or not path.exists():
        raise ConflictError(
            "pack_not_ready", f"Pack id={pack.id} has no archive: state={pack.state}"
        )
    return FileResponse(path, media_type="application/zip", headers={"Cache-Control": "no-store"})

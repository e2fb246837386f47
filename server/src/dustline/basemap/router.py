from http import HTTPStatus

from fastapi import APIRouter, Response

from dustline.basemap.reader import open_tile_reader
from dustline.basemap.schemas import BasemapRead
from dustline.basemap.source import get_basemap_source
from dustline.basemap.tiles import open_tile_image
from dustline.core.dependencies import ClientAddress, Context

# The tile URL carries the basemap's version, so a new import is never hidden by a cache.
TILE_CACHE_CONTROL = "public, max-age=604800"
MISSING_TILE_CACHE_CONTROL = "public, max-age=3600"
# A map view loads about 30 tiles, and a whole bivouac can share one address.
TILE_RATE_LIMIT = "6000/minute"

router = APIRouter(prefix="/basemap", tags=["basemap"])


@router.get("")
async def get_basemap(context: Context) -> BasemapRead:
    return BasemapRead(source=await get_basemap_source(context))


@router.get(
    "/tiles/{z}/{x}/{y}",
    response_class=Response,
    responses={
        HTTPStatus.OK: {"content": {"image/png": {}, "image/jpeg": {}, "image/webp": {}}},
        HTTPStatus.NOT_FOUND: {"description": "The basemap has no such tile; the body is empty."},
    },
)
async def get_basemap_tile(
    z: int, x: int, y: int, context: Context, address: ClientAddress
) -> Response:
    await context.rate_limiter.count_critical_request(TILE_RATE_LIMIT, "tile", address)
    async with open_tile_reader(context) as reader:
        content = await reader.read_tile(z, x, y) if reader else None
    if content is None:
        # The body is empty because iOS hands any response body to its image decoder.
        headers = {"Cache-Control": MISSING_TILE_CACHE_CONTROL}
        return Response(status_code=HTTPStatus.NOT_FOUND, headers=headers)
    media_type = f"image/{open_tile_image(content).format}".lower()
    return Response(content, media_type=media_type, headers={"Cache-Control": TILE_CACHE_CONTROL})

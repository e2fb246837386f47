"""Serves the demo terrain as XYZ tiles, in the role of an operator's own tile server."""

import math
from typing import Annotated

import numpy as np
import typer
import uvicorn
from fastapi import FastAPI, Path, Response
from PIL import Image

from dev.terrain.cache import read_or_render
from dev.terrain.noise import apply_smoothstep
from dev.terrain.projection import get_tile_square
from dev.terrain.relief import render_relief

_TILE_SIZE_PX = 256
_MAX_ZOOM = 13
_OPAQUE_RADIUS_KM = 260
_TERRAIN_RADIUS_KM = 340

app = FastAPI()


def get_tile_source_environment(port: int) -> dict[str, str]:
    """Return the settings that point the API and the worker at this server."""
    return {
        "TILE_SOURCE_URL": f"http://127.0.0.1:{port}/{{z}}/{{x}}/{{y}}.webp",
        "TILE_SOURCE_MAX_ZOOM": str(_MAX_ZOOM),
        "TILE_SOURCE_ATTRIBUTION": "Generated demo terrain",
    }


def _render_tile(left_km: float, top_km: float, side_km: float) -> Image.Image:
    """Render a tile that fades into the world layer at the edge of the terrain."""
    pixel_km = side_km / _TILE_SIZE_PX
    tile = render_relief(left_km, top_km, pixel_km, _TILE_SIZE_PX, _TILE_SIZE_PX)
    offsets = (np.arange(_TILE_SIZE_PX, dtype=np.float32) + 0.5) * pixel_km
    distance_km = np.hypot(*np.meshgrid(left_km + offsets, top_km + offsets))
    opacity = 1 - apply_smoothstep(_OPAQUE_RADIUS_KM, _TERRAIN_RADIUS_KM, distance_km)
    tile.putalpha(Image.fromarray((opacity * 255).astype(np.uint8)))
    return tile


@app.get("/{zoom}/{column}/{row}.webp")
def get_tile(zoom: Annotated[int, Path(ge=0, le=_MAX_ZOOM)], column: int, row: int) -> Response:
    left_km, top_km, side_km = get_tile_square(zoom, column, row)
    nearest_x = min(max(0, left_km), left_km + side_km)
    nearest_y = min(max(0, top_km), top_km + side_km)
    if math.hypot(nearest_x, nearest_y) > _TERRAIN_RADIUS_KM:
        return Response(status_code=404)
    content = read_or_render(
        f"tile_{zoom}_{column}_{row}", lambda: _render_tile(left_km, top_km, side_km)
    )
    return Response(content, media_type="image/webp")


def serve_tiles(port: Annotated[int, typer.Option()]) -> None:
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(serve_tiles)

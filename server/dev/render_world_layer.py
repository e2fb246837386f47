"""Renders the app's bundled world layer from Natural Earth (public domain).

The input is countries-50m.json from the npm package world-atlas (`npm pack world-atlas@2.0.2`):

    poetry -C server run python -m dev.render_world_layer /path/to/countries-50m.json
"""

import io
import json
from itertools import product
from pathlib import Path
from zipfile import ZipFile, ZipInfo

import numpy as np
import typer
from PIL import Image, ImageDraw

_OUTPUT_PATH = Path(__file__).parents[2] / "assets/world-tiles.zip"
# src/adapters/worldLayer.ts states the same two values.
_TILE_SIZE_PX = 512
_MAX_ZOOM = 2
_CANVAS_SIZE_PX = 8192
_SEA_COLOUR, _LAND_COLOUR, _BORDER_COLOUR = "#b4cdd6", "#e2cda5", "#c2a97f"

Ring = list[tuple[float, float]]


def _read_rings(topology_path: Path) -> list[Ring]:
    """Decode the TopoJSON's outer rings to Web Mercator canvas pixels."""
    topology = json.loads(topology_path.read_text())
    scale, offset = topology["transform"]["scale"], topology["transform"]["translate"]
    arcs = [np.cumsum(arc, axis=0) * scale + offset for arc in topology["arcs"]]
    rings = []
    for country in topology["objects"]["countries"]["geometries"]:
        polygons = country["arcs"] if country["type"] == "MultiPolygon" else [country["arcs"]]
        for polygon in polygons:
            for indices in polygon:
                parts = [arcs[index] if index >= 0 else arcs[~index][::-1] for index in indices]
                lng, lat = np.concatenate(parts).T
                x = np.unwrap(lng, period=360) / 360 + 0.5
                y = 0.5 - np.arcsinh(np.tan(np.radians(lat.clip(-86, 86)))) / (2 * np.pi)
                if abs(x[-1] - x[0]) > 0.5:  # Antarctica's ring encloses the pole.
                    x, y = np.append(x, [x[-1], x[0]]), np.append(y, [1.1, 1.1])
                rings.append(list(zip(x * _CANVAS_SIZE_PX, y * _CANVAS_SIZE_PX, strict=True)))
    return rings


def _draw_world(rings: list[Ring]) -> Image.Image:
    canvas = Image.new("RGB", (_CANVAS_SIZE_PX, _CANVAS_SIZE_PX), _SEA_COLOUR)
    drawing = ImageDraw.Draw(canvas)
    # The shifted copies complete the shapes that cross longitude 180.
    shifts = (-_CANVAS_SIZE_PX, 0, _CANVAS_SIZE_PX)
    shapes = [[(x + shift, y) for x, y in ring] for ring, shift in product(rings, shifts)]
    for shape in shapes:
        drawing.polygon(shape, _LAND_COLOUR)
    for shape in shapes:
        drawing.line(shape, _BORDER_COLOUR, 3)
    return canvas


def render_world_layer(topology_path: Path) -> None:
    canvas = _draw_world(_read_rings(topology_path))
    tiles = {}
    for zoom in range(_MAX_ZOOM + 1):
        level = canvas.reduce(_CANVAS_SIZE_PX // (_TILE_SIZE_PX << zoom))
        for column, row in product(range(2**zoom), repeat=2):
            left, top = column * _TILE_SIZE_PX, row * _TILE_SIZE_PX
            tile = level.crop((left, top, left + _TILE_SIZE_PX, top + _TILE_SIZE_PX))
            content = io.BytesIO()
            tile.quantize(4, Image.Quantize.MAXCOVERAGE, kmeans=5).save(
                content, "PNG", optimize=True
            )
            tiles[f"{zoom}/{column}/{row}"] = content.getvalue()
    with ZipFile(_OUTPUT_PATH, "w") as archive:
        for path, image in tiles.items():
            # ZipInfo's fixed timestamp keeps the file identical between runs.
            archive.writestr(ZipInfo(path), image)


if __name__ == "__main__":
    typer.run(render_world_layer)

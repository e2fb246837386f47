"""Relief pictures for the demo's covers."""

import io
import random

from PIL import Image, ImageDraw

from dev.terrain.cache import read_or_render
from dev.terrain.projection import convert_to_plane
from dev.terrain.relief import render_relief
from dev.terrain.routes import DemoRoute

_SUPERSAMPLING = 3


def _render_area(centre: tuple[float, float], span_km: float, size: tuple[int, int]) -> Image.Image:
    pixel_km = span_km / size[0]
    left_km, top_km = centre[0] - span_km / 2, centre[1] - size[1] * pixel_km / 2
    content = read_or_render(
        f"picture_{left_km:.2f}_{top_km:.2f}_{span_km:.2f}_{size[0]}x{size[1]}",
        lambda: render_relief(left_km, top_km, pixel_km, *size),
    )
    return Image.open(io.BytesIO(content)).convert("RGB")


def _render_route(route: DemoRoute, size: tuple[int, int]) -> Image.Image:
    """Draw the route across the upper part, leaving the lower part for a title."""
    # The axes are swapped so that a north-south stage spans a landscape picture.
    ys, xs = zip(*(convert_to_plane(*point) for point in route.points[::5]), strict=True)
    width, height = size
    span_km = max((max(xs) - min(xs)) / 0.84, (max(ys) - min(ys)) / 0.42 * width / height)
    centre = (max(xs) + min(xs)) / 2, (max(ys) + min(ys)) / 2 + 0.12 * span_km * height / width
    picture = _render_area(centre, span_km, size)
    overlay = Image.new("RGBA", (width * _SUPERSAMPLING, height * _SUPERSAMPLING))
    scale = overlay.width / span_km
    line = [
        ((x - centre[0]) * scale + overlay.width / 2, (y - centre[1]) * scale + overlay.height / 2)
        for x, y in zip(xs, ys, strict=True)
    ]
    drawing = ImageDraw.Draw(overlay)
    for colour, radius in (("#ffffff", overlay.width / 115), ("#2563eb", overlay.width / 200)):
        drawing.line(line, colour, round(radius * 2))
        for point in line:
            drawing.circle(point, radius, colour)
    overlay = overlay.reduce(_SUPERSAMPLING)
    picture.paste(overlay, mask=overlay)
    return picture


def render_relief_picture(
    *,
    seed: int = 0,
    width: int = 1200,
    height: int = 675,
    span_km: float = 90,
    route: DemoRoute | None = None,
) -> Image.Image:
    """Render a seeded area span_km wide or, when route is given, relief under that route."""
    if route:
        return _render_route(route, (width, height))
    generator = random.Random(seed)
    centre = generator.uniform(-200, 200), generator.uniform(-200, 200)
    return _render_area(centre, span_km, (width, height))

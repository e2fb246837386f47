"""Side views of rally vehicles, facing right, on a canvas of 100 by 70 units."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

from PIL import Image, ImageColor, ImageDraw, ImageFont

VehicleKind = Literal["car", "bike", "truck"]

PIXELS_PER_UNIT = 12
GROUND_Y = 69
TYRE = "#17141a"
CHASSIS = "#26222b"
GLASS = "#1b2735"
METAL = "#9aa0ab"
WHITE = "#f6f1e7"
LAMP = "#fff3c4"


@dataclass(frozen=True)
class Vehicle:
    kind: VehicleKind
    colour: str
    race_number: int


class Canvas:
    """Drawing primitives that take flat `x, y, x, y, ...` coordinates in canvas units."""

    def __init__(self) -> None:
        self.image = Image.new("RGBA", (100 * PIXELS_PER_UNIT, 70 * PIXELS_PER_UNIT))
        self._draw = ImageDraw.Draw(self.image)

    def draw_polygon(self, colour: str, *coordinates: float) -> None:
        self._draw.polygon([value * PIXELS_PER_UNIT for value in coordinates], fill=colour)

    def draw_circle(self, colour: str, x: float, y: float, radius: float) -> None:
        centre = (x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT)
        self._draw.circle(centre, radius * PIXELS_PER_UNIT, fill=colour)

    def draw_line(self, colour: str, width: float, *coordinates: float) -> None:
        pixels = [value * PIXELS_PER_UNIT for value in coordinates]
        self._draw.line(pixels, fill=colour, width=round(width * PIXELS_PER_UNIT))
        for x, y in zip(coordinates[::2], coordinates[1::2], strict=True):
            self.draw_circle(colour, x, y, width / 2)

    def draw_plate(self, race_number: int, x: float, y: float, height: float) -> None:
        box = [x - height, y - height / 2, x + height, y + height / 2]
        self._draw.rounded_rectangle([value * PIXELS_PER_UNIT for value in box], 10, fill=WHITE)
        font = ImageFont.load_default(height * 0.85 * PIXELS_PER_UNIT)
        centre = (x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT)
        self._draw.text(centre, str(race_number), TYRE, font, anchor="mm", stroke_width=1)

    def draw_wheel(self, x: float, radius: float, rim_ratio: float = 0.52) -> None:
        y = GROUND_Y - radius
        for angle in range(0, 360, 18):
            offset_x, offset_y = math.cos(math.radians(angle)), math.sin(math.radians(angle))
            self.draw_circle(TYRE, x + offset_x * (radius - 1), y + offset_y * (radius - 1), 1.1)
        self.draw_circle(TYRE, x, y, radius - 0.6)
        self.draw_circle(METAL, x, y, radius * rim_ratio)
        self.draw_circle("#3a3540", x, y, radius * rim_ratio - 0.7)
        self.draw_circle(METAL, x, y, radius * 0.14)


def _darken_colour(colour: str) -> str:
    red, green, blue = (round(channel * 0.66) for channel in ImageColor.getrgb(colour)[:3])
    return f"rgb({red},{green},{blue})"


def _draw_car(canvas: Canvas, vehicle: Vehicle) -> None:
    colour, shade = vehicle.colour, _darken_colour(vehicle.colour)
    canvas.draw_line(CHASSIS, 0.35, 36, 26, 31, 13)
    canvas.draw_polygon(shade, 10, 35, 36, 25, 44, 25, 34, 36)
    canvas.draw_polygon(CHASSIS, 44, 25, 46, 21.8, 56, 21.4, 56, 25)
    canvas.draw_polygon(colour, 3, 35, 30, 34, 39, 25, 58, 24, 62, 26, 72, 36, 3, 42)
    canvas.draw_polygon(colour, 3, 38, 72, 35.5, 92, 39, 98, 43, 97, 50, 9, 52, 3, 46)
    canvas.draw_polygon(shade, 3, 46, 97.5, 46.5, 97, 50, 90, 54, 10, 54)
    canvas.draw_polygon(WHITE, 3, 39, 33, 38, 28, 41.5, 3, 41.5)
    canvas.draw_polygon(WHITE, 66, 38.5, 88, 40, 90, 41.5, 63, 41)
    canvas.draw_polygon(GLASS, 48, 27, 59, 26.4, 67.5, 35.5, 47, 35)
    canvas.draw_polygon(GLASS, 40.5, 27.4, 46, 27, 45, 35, 34.5, 34.6)
    canvas.draw_polygon("#3d556e", 54, 26.7, 57, 26.5, 53, 35.1, 50, 35.1)
    canvas.draw_polygon(LAMP, 91, 40.5, 97, 43.4, 96.8, 45, 91, 43.4)
    canvas.draw_line(CHASSIS, 1.4, 1.5, 31.6, 11, 32.6)
    canvas.draw_line(CHASSIS, 1, 6, 32.5, 7.5, 35)
    canvas.draw_line(CHASSIS, 3, 35, 55, 65, 55)
    canvas.draw_plate(vehicle.race_number, 49, 43, 7)
    for x in (21, 79):
        canvas.draw_polygon(CHASSIS, x - 14, 54, x - 9, 43.5, x + 9, 43.5, x + 14, 54)
        canvas.draw_wheel(x, 11)


def _draw_truck(canvas: Canvas, vehicle: Vehicle) -> None:
    colour, shade = vehicle.colour, _darken_colour(vehicle.colour)
    canvas.draw_polygon(CHASSIS, 6, 42, 96, 42, 97, 50, 62, 56, 38, 56, 6, 50)
    canvas.draw_line(CHASSIS, 2.4, 61, 42, 61, 8, 64, 7)
    canvas.draw_polygon(colour, 4, 14, 58, 11, 58, 44, 4, 44)
    canvas.draw_polygon(shade, 4, 37, 58, 30, 58, 44, 4, 44)
    canvas.draw_polygon(WHITE, 4, 33, 58, 25, 58, 29, 4, 35.5)
    canvas.draw_polygon(colour, 64, 11, 88, 11, 92, 14, 96, 28, 96, 44, 64, 44)
    canvas.draw_polygon(shade, 64, 39, 96, 39, 96, 44, 64, 44)
    canvas.draw_polygon(GLASS, 73, 15, 89.5, 15, 93, 27, 73, 25.5)
    canvas.draw_polygon("#3d556e", 82, 15, 85, 15, 80, 26, 77, 25.8)
    canvas.draw_polygon(LAMP, 93, 34, 96.4, 34, 96.4, 38, 93, 38)
    canvas.draw_line(LAMP, 2, 85, 9.8, 88, 9.8)
    canvas.draw_plate(vehicle.race_number, 78, 32.5, 7)
    for x in (23, 77):
        canvas.draw_wheel(x, 11.5)


def _draw_bike(canvas: Canvas, vehicle: Vehicle) -> None:
    colour, shade = vehicle.colour, _darken_colour(vehicle.colour)
    canvas.draw_wheel(24, 12.5, rim_ratio=0.72)
    canvas.draw_wheel(77, 13, rim_ratio=0.76)
    canvas.draw_line(METAL, 2.4, 24, 56.5, 44, 52)
    canvas.draw_line("#d9a441", 2.2, 77, 56, 65, 28)
    canvas.draw_polygon(CHASSIS, 37, 40, 63, 38, 62, 51, 56, 57, 43, 56)
    canvas.draw_line(METAL, 3, 17, 39, 31, 43)
    canvas.draw_polygon(colour, 10, 32, 46, 35, 55, 30, 68, 29, 69, 38, 58, 47, 34, 43)
    canvas.draw_line(CHASSIS, 2.4, 22, 32.6, 46, 35)
    canvas.draw_polygon(colour, 68, 37, 79, 36, 89, 40, 70, 40)
    canvas.draw_polygon(WHITE, 66, 30, 68, 18, 71, 19, 76, 31, 69, 35)
    canvas.draw_plate(vehicle.race_number, 59, 37, 5)
    canvas.draw_line(shade, 6, 37, 24, 48, 35)
    canvas.draw_line(WHITE, 4.4, 48, 37, 44.5, 49, 49, 50.5)
    canvas.draw_line(colour, 9, 38, 22, 51, 14)
    canvas.draw_line(shade, 3.6, 51, 14.5, 54, 22.5, 63, 25)
    canvas.draw_circle(WHITE, 58, 8.5, 5)
    canvas.draw_polygon(GLASS, 58.5, 7, 63.4, 7, 63.4, 10.2, 59, 10)
    canvas.draw_polygon(colour, 56, 3.6, 67, 4.6, 62, 6.4, 55, 6)


_DRAW_FUNCTIONS: dict[VehicleKind, Callable[[Canvas, Vehicle], None]] = {
    "car": _draw_car,
    "bike": _draw_bike,
    "truck": _draw_truck,
}


def draw_vehicle(vehicle: Vehicle, width: int) -> Image.Image:
    """Return a transparent sprite, `width` pixels wide, with its wheels on the bottom edge."""
    canvas = Canvas()
    _DRAW_FUNCTIONS[vehicle.kind](canvas, vehicle)
    return canvas.image.resize((width, round(width * 0.7)), Image.Resampling.BICUBIC)

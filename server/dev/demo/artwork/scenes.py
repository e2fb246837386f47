"""Poster-style desert scenes: sky, mountain ranges, dunes, and a vehicle with its dust."""

import math
from dataclasses import dataclass
from random import Random

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter

from dev.demo.artwork.vehicles import Vehicle, draw_vehicle

Size = tuple[int, int]
Profile = NDArray[np.float64]


@dataclass(frozen=True)
class Palette:
    sky: str
    horizon: str
    sun: str
    mountain: str
    sand: str
    shadow: str
    dust: str


DAWN = Palette("#5b6fb0", "#ffd3a8", "#fff6e0", "#7d6491", "#eaa670", "#93566a", "#ffe2c2")
NOON = Palette("#2f7fc4", "#d9ecf2", "#ffffff", "#8d7f8c", "#efc183", "#b9793f", "#fbe8c8")
GOLDEN = Palette("#e58a4e", "#ffe2a0", "#fffbe6", "#a85c44", "#e89a4a", "#93431f", "#ffdca0")
SUNSET = Palette("#3b2a63", "#ff8f5a", "#ffe9b0", "#5a2f58", "#c9623c", "#56243d", "#f7ab7c")
SALT = Palette("#3f9fb5", "#f3efe2", "#ffffff", "#7a86a3", "#eee3cf", "#b5a08e", "#ffffff")
DUSK = Palette("#0d1538", "#6f6aa8", "#f4f1ff", "#262a58", "#6a5a8c", "#221f45", "#a99cc6")


def _create_gradient(size: Size, top: str, bottom: str, start: float, end: float) -> Image.Image:
    """Return a vertical gradient between the height fractions `start` and `end`."""
    weights = np.interp(np.linspace(0, 1, size[1]), [start, end], [0, 255])
    mask = Image.fromarray(weights.astype(np.uint8)[:, None])
    column = Image.composite(
        Image.new("RGB", mask.size, bottom), Image.new("RGB", mask.size, top), mask
    )
    return column.resize(size, Image.Resampling.NEAREST)


def _create_mask_below(profile: Profile, height: int, opacity: float = 1) -> Image.Image:
    """Return an antialiased mask of the area under `profile`, given in height fractions."""
    depth = np.arange(height, dtype=np.float32)[:, None] - (profile * height).astype(np.float32)
    return Image.fromarray((depth.clip(0, 1) * (255 * opacity)).astype(np.uint8))


def _create_ridge_profile(width: int, base: float, amplitude: float, random: Random) -> Profile:
    profile = np.full(width, base)
    for point_count in (5, 11, 27, 70):
        heights = [random.random() * amplitude * 5 / point_count for _ in range(point_count)]
        profile -= np.interp(np.arange(width), np.linspace(0, width, point_count), heights)
    return profile


def _draw_sky(size: Size, palette: Palette, random: Random) -> Image.Image:
    width, height = size
    sky = _create_gradient(size, palette.sky, palette.horizon, 0, 0.55)
    x, y = width * random.uniform(0.2, 0.8), height * random.uniform(0.16, 0.3)
    columns = np.arange(width, dtype=np.float32) - np.float32(x)
    rows = np.arange(height, dtype=np.float32)[:, None] - np.float32(y)
    distance = np.hypot(columns, rows)
    disc = (height * random.uniform(0.045, 0.09) - distance).clip(0, 1)
    glow = 0.75 * np.exp(-distance / (height * 0.2))
    sky.paste(palette.sun, mask=Image.fromarray((np.maximum(disc, glow) * 255).astype(np.uint8)))
    return sky


def _draw_dune(image: Image.Image, palette: Palette, base: float, random: Random) -> None:
    """Draw one row of dunes, with a shadow that curves away from each crest."""
    width, height = image.size
    wavelength = height * random.uniform(1.6, 2.4) * (base - 0.3)
    phases = np.arange(width) / wavelength + random.random()
    profile = base - 0.17 * (base - 0.4) * (1 - np.abs(np.sin(np.pi * phases))) ** 1.2
    profile += 0.012 * np.sin(phases * 2.3)
    lit_face = _create_gradient(image.size, palette.sand, palette.dust, base - 0.05, base + 0.3)
    depth = (np.linspace(0, 1, height)[:, None] - base + 0.04).astype(np.float32)
    crest_offset = (phases.astype(np.float32) - 0.1 * np.sin(depth * 48) + depth * 1.5) % 1
    shadow = (crest_offset * wavelength).clip(0, 1) * (1 - crest_offset * 1.7).clip(0, 1)
    lit_face.paste(palette.shadow, mask=Image.fromarray((shadow * base * 290).astype(np.uint8)))
    image.paste(lit_face, mask=_create_mask_below(profile, height))


def draw_landscape(size: Size, palette: Palette, random: Random) -> Image.Image:
    width, height = size
    image = _draw_sky(size, palette, random)
    for base, amplitude, opacity in ((0.5, 0.15, 0.4), (0.56, 0.11, 0.9)):
        ridge = _create_ridge_profile(width, base, amplitude, random)
        haze = _create_gradient(size, palette.mountain, palette.horizon, base - 0.14, base + 0.16)
        image.paste(haze, mask=_create_mask_below(ridge, height, opacity))
    for base in (0.6, 0.68):
        _draw_dune(image, palette, base, random)
    return image


def draw_foreground(image: Image.Image, palette: Palette, slope: float, random: Random) -> None:
    """Draw the ground that the vehicle drives on; `slope` is its rise per pixel of width."""
    width, height = image.size
    profile = 0.79 - slope * (np.arange(width) - width / 2) / height
    ground = _create_gradient(image.size, palette.sand, palette.shadow, 0.7, 1.05)
    image.paste(ground, mask=_create_mask_below(profile, height))
    draw = ImageDraw.Draw(image, "RGBA")
    for _ in range(90):
        x = random.randrange(width)
        y = (profile[x] + random.uniform(0.02, 0.3)) * height
        length = random.uniform(0.03, 0.2) * height
        colour = random.choice((palette.dust, palette.shadow))
        draw.line((x, y, x + length, y - slope * length), f"{colour}38", max(1, height // 300))


def _draw_dust(
    image: Image.Image, colour: str, x: float, y: float, scale: float, slope: float, random: Random
) -> None:
    """Draw a plume that starts at `x, y` and widens to the left, `scale` pixels per vehicle."""
    reduction = 4
    plume = Image.new("RGB", (image.width // reduction, image.height // reduction))
    draw = ImageDraw.Draw(plume, "RGBA")
    for _ in range(260):
        distance = random.random() ** 1.4 * 2.4
        radius = scale * (0.025 + distance * 0.11) * random.uniform(0.4, 1)
        rise = random.random() * distance * scale * 0.24 + radius * 0.7
        centre = (x - distance * scale, y + distance * scale * slope - rise)
        colour_with_alpha = (255, 255, 255, round(64 / (1 + distance * 2.2)))
        draw.circle([value / reduction for value in centre], radius / reduction, colour_with_alpha)
    mask = plume.convert("L").filter(ImageFilter.GaussianBlur(1.1))
    image.paste(colour, mask=mask.resize(image.size, Image.Resampling.BILINEAR))


def draw_moving_vehicle(
    image: Image.Image,
    palette: Palette,
    sprite: Image.Image,
    *,
    x: float,
    slope: float,
    jump_height: float,
    random: Random,
) -> None:
    """Draw `sprite` centred on column `x`, `jump_height` pixels above the foreground."""
    scale = sprite.width
    y = image.height * 0.84 - slope * (x - image.width / 2)
    shadow = Image.new("L", (scale * 2, scale))
    ImageDraw.Draw(shadow).ellipse((scale * 0.45, scale * 0.46, scale * 1.55, scale * 0.54), 170)
    angle = math.degrees(math.atan(slope))
    shadow = shadow.rotate(angle).filter(ImageFilter.BoxBlur(scale / 70))
    image.paste(palette.shadow, (round(x - scale), round(y - scale / 2)), shadow)
    _draw_dust(
        image, palette.dust, x - scale * 0.25, y + scale * 0.25 * slope, scale, slope, random
    )

    # The sprite is padded so that it rotates about the point between its wheels.
    padded = Image.new("RGBA", (scale * 2, sprite.height * 2 + scale // 2))
    padded.paste(sprite, (scale // 2, scale // 4))
    rotated = padded.rotate(angle + jump_height / scale * 45, Image.Resampling.BICUBIC)
    position = (round(x - scale), round(y - jump_height - padded.height / 2))
    image.paste(rotated, position, rotated)


def draw_scene(size: Size, palette: Palette, vehicle: Vehicle, seed: int) -> Image.Image:
    """Return a picture whose terrain and framing depend only on `seed`."""
    random = Random(seed)
    image = draw_landscape(size, palette, random)
    slope = random.uniform(-0.07, 0.12)
    draw_foreground(image, palette, slope, random)
    sprite_width = min(size) * random.uniform(0.42, 0.66) * (0.8 if vehicle.kind == "bike" else 1)
    draw_moving_vehicle(
        image,
        palette,
        draw_vehicle(vehicle, round(sprite_width)),
        x=size[0] * random.uniform(0.5, 0.58),
        slope=slope,
        jump_height=sprite_width * random.choice((0, 0, 0.16)),
        random=random,
    )
    return image

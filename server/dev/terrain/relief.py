"""A basin-and-range height field and its shaded rendering."""

import numpy as np
from PIL import Image

from dev.terrain.noise import (
    Field,
    apply_smoothstep,
    sample_fractal_noise,
    sample_noise,
    sample_stripes,
)

# Shrinks every landform, so that a stage of 60 km crosses several ranges.
FEATURE_SCALE = 2.2

_PADDING_PX = 2
_LARGEST_GULLY_KM = 9.0
_SALT_LEVEL = -0.46
_COLOUR_STOPS = (-0.5, -0.25, 0.0, 0.25, 0.6, 1.1)
_COLOURS = np.array(
    [
        (229, 209, 173),
        (222, 194, 150),
        (213, 181, 135),
        (208, 173, 127),
        (199, 163, 120),
        (186, 153, 119),
    ]
)
_SALT_COLOUR = np.array((232, 223, 203), np.float32)
_DUNE_COLOUR = np.array((234, 196, 140), np.float32)
_WASH_COLOUR = np.array((168, 140, 104), np.float32)
_SHADOW_TINT = np.array((0.52, 0.55, 0.53), np.float32)
_HIGHLIGHT_COLOUR = np.array((255, 236, 200), np.float32)


def sample_uplift(x: Field, y: Field) -> Field:
    """Return the large-scale landform: ranges above zero, basins below."""
    warped_x = x + 9 * sample_noise(x, y, 55, 1)
    warped_y = y + 9 * sample_noise(x, y, 55, 2)
    across = warped_x * 0.93 - warped_y * 0.37
    along = (warped_x * 0.37 + warped_y * 0.93) * 0.45
    ranges = sample_fractal_noise(across, along, 36, 3, 2)
    uplift: Field = 0.08 + ranges * 0.85 + 0.13 * sample_fractal_noise(x, y, 13, 6, 2)
    return uplift


def _get_detail_weight(wavelength_km: float, pixel_km: float) -> float:
    """Fade out features that are too small for the pixel grid, which would alias."""
    return min(1.0, max(0.0, (wavelength_km / pixel_km - 2.5) / 4))


def _erode(x: Field, y: Field, height: Field, strength: Field, pixel_km: float) -> Field:
    """Cut gullies down the slope; each octave branches off the walls of the previous one."""
    slope_y, slope_x = np.gradient(height, np.float32(pixel_km))
    wavelength, amplitude = _LARGEST_GULLY_KM, 0.36
    while detail_weight := _get_detail_weight(wavelength, pixel_km):
        steepness = np.hypot(slope_x, slope_y) + 1e-6
        normal_x, normal_y = -slope_y / steepness, slope_x / steepness
        phase, coherence = sample_stripes(x, y, normal_x, normal_y, wavelength)
        # Stripes have no direction on level ground and no phase where they cancel out.
        weight = apply_smoothstep(0, 0.1, steepness / (strength + 0.02)) * np.minimum(
            coherence, 0.8
        )
        depth = amplitude * strength * weight
        height = height + detail_weight * depth * (1 - np.abs(phase) * (2 / np.pi))
        wall_slope = -np.sin(phase) * depth * (5 / wavelength)
        slope_x = slope_x + wall_slope * normal_x
        slope_y = slope_y + wall_slope * normal_y
        wavelength, amplitude = wavelength / 2.05, amplitude / 2.35
    return height


def _sample_roughness(x: Field, y: Field, pixel_km: float) -> Field:
    total, wavelength, seed = np.zeros_like(x), 5.0, 20
    while detail_weight := _get_detail_weight(wavelength * 1.5, pixel_km):
        total += sample_noise(x, y, wavelength, seed) * (wavelength * detail_weight)
        wavelength, seed = wavelength / 2.7, seed + 1
    return total


def _sample_dunes(x: Field, y: Field, pixel_km: float) -> Field:
    total, wind = np.zeros_like(x), np.ones_like(x)
    for wavelength in (1.6, 0.35):
        if detail_weight := _get_detail_weight(wavelength, pixel_km):
            phase, coherence = sample_stripes(x, y, wind * 0.8, wind * 0.6, wavelength)
            total += (1 - np.abs(np.sin(phase / 2))) * coherence * (wavelength * detail_weight)
    return total


def _sample_washes(x: Field, y: Field, roughness: Field, pixel_km: float) -> Field:
    """Return the coverage of dry stream beds, which are the zero contours of meandering noise."""
    total = np.zeros_like(x)
    for seed, wavelength in ((31, 16.0), (33, 3.5)):
        if detail_weight := _get_detail_weight(wavelength / 12, pixel_km):
            level = sample_noise(x, y, wavelength, seed) + roughness * (0.45 / wavelength)
            distance_km = np.abs(level) / (np.hypot(*np.gradient(level, pixel_km)) + 1e-6)
            coverage = 1 - apply_smoothstep(0, max(wavelength / 250, pixel_km * 1.3), distance_km)
            extent = apply_smoothstep(-0.2, 0.4, sample_noise(x, y, wavelength, seed + 1))
            total = np.maximum(total, coverage * extent * detail_weight)
    return total


def _blend(base: Field, colour: Field, weight: Field) -> Field:
    return base + (colour - base) * weight[..., None]


def _shade(colour: Field, height: Field, pixel_km: float) -> Field:
    """Light the surface from the north-west."""
    slope_y, slope_x = np.gradient(height, np.float32(pixel_km))
    light = np.tanh((slope_x * 0.8 + slope_y * 0.6) * 1.9)
    colour = colour * (1 - np.maximum(-light, 0)[..., None] * _SHADOW_TINT)
    return _blend(colour, _HIGHLIGHT_COLOUR, np.maximum(light, 0) * 0.7)


def render_relief(
    left_km: float, top_km: float, pixel_km: float, width_px: int, height_px: int
) -> Image.Image:
    left_km, top_km, pixel_km = (value * FEATURE_SCALE for value in (left_km, top_km, pixel_km))
    columns = np.arange(-_PADDING_PX, width_px + _PADDING_PX) + 0.5
    rows = np.arange(-_PADDING_PX, height_px + _PADDING_PX) + 0.5
    x, y = np.meshgrid(
        (left_km + columns * pixel_km).astype(np.float32),
        (top_km + rows * pixel_km).astype(np.float32),
    )
    uplift = sample_uplift(x, y)
    roughness = _sample_roughness(x, y, pixel_km)
    outline = uplift + roughness * 0.014
    mountains = apply_smoothstep(0.02, 0.26, outline)
    salt = 1 - apply_smoothstep(_SALT_LEVEL - 0.025, _SALT_LEVEL + 0.01, outline)
    sand = apply_smoothstep(0.25, 0.5, sample_noise(x, y, 60, 11))
    dunes = sand * (1 - apply_smoothstep(-0.2, 0, uplift)) * (1 - salt)

    # Alluvial fans are the gentle toe of the softplus curve, below the steep range front.
    landform = np.logaddexp(0, (uplift - 0.12) * 6) * 0.8
    height = _erode(x, y, landform, mountains + 0.16 * (1 - salt), pixel_km)
    height += roughness * (0.011 + 0.026 * mountains)
    height += _sample_dunes(x, y, pixel_km) * dunes * 0.05

    tone = outline + (height - landform) * 0.7
    channels = [np.interp(tone, _COLOUR_STOPS, _COLOURS[:, index]) for index in range(3)]
    colour = np.stack(channels, axis=-1).astype(np.float32)
    colour = _blend(_blend(colour, _DUNE_COLOUR, dunes * 0.7), _SALT_COLOUR, salt)
    washes = _sample_washes(x, y, roughness, pixel_km) * (1 - mountains) * (1 - dunes)
    colour = _blend(colour, _WASH_COLOUR, washes * 0.3)
    pixels = _shade(colour, height, pixel_km)[_PADDING_PX:-_PADDING_PX, _PADDING_PX:-_PADDING_PX]
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))

"""Noise functions of position alone, so that adjacent tiles and zoom levels agree."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

# Float32 at run time, for speed; the stubs of NumPy widen it after arithmetic with a Python float.
Field = NDArray[np.floating[Any]]

_TABLE_SIZE = 256
_TAU = np.float32(2 * np.pi)
_ANGLES = np.random.default_rng(7).random((_TABLE_SIZE + 1) ** 2, dtype=np.float32) * _TAU
_ANGLE_GRID = _ANGLES.reshape(_TABLE_SIZE + 1, -1)
_ANGLE_GRID[-1, :], _ANGLE_GRID[:, -1] = _ANGLE_GRID[0, :], _ANGLE_GRID[:, 0]
_ANGLE_GRID[-1, -1] = _ANGLE_GRID[0, 0]
_COSINES, _SINES = np.cos(_ANGLES), np.sin(_ANGLES)


def apply_smoothstep(low: float, high: float, value: Field) -> Field:
    ratio = np.clip((value - low) / (high - low), 0, 1)
    result: Field = ratio * ratio * (3 - 2 * ratio)
    return result


def _list_cell_corners(x: Field, y: Field) -> list[tuple[NDArray[np.intp], Field, Field, Field]]:
    """Return the table index, x offset, y offset and weight of the four surrounding corners."""
    cell_x, cell_y = np.floor(x), np.floor(y)
    offset_x, offset_y = x - cell_x, y - cell_y
    right, bottom = apply_smoothstep(0, 1, offset_x), apply_smoothstep(0, 1, offset_y)
    mask, stride = _TABLE_SIZE - 1, _TABLE_SIZE + 1
    index = (cell_y.astype(np.intp) & mask) * stride + (cell_x.astype(np.intp) & mask)
    return [
        (index, offset_x, offset_y, (1 - right) * (1 - bottom)),
        (index + 1, offset_x - 1, offset_y, right * (1 - bottom)),
        (index + stride, offset_x, offset_y - 1, (1 - right) * bottom),
        (index + stride + 1, offset_x - 1, offset_y - 1, right * bottom),
    ]


def sample_noise(x: Field, y: Field, wavelength: float, seed: int) -> Field:
    """Return gradient noise in about [-1, 1], with the lattice rotated and shifted by seed."""
    cosine, sine = float(np.cos(seed)) / wavelength, float(np.sin(seed)) / wavelength
    corners = _list_cell_corners(x * cosine - y * sine + 17.3 * seed, x * sine + y * cosine)
    total = np.zeros_like(x)
    for index, offset_x, offset_y, weight in corners:
        total += weight * (_COSINES[index] * offset_x + _SINES[index] * offset_y)
    return total * np.float32(1.8)


def sample_fractal_noise(x: Field, y: Field, wavelength: float, seed: int, octaves: int) -> Field:
    total = np.zeros_like(x)
    for octave in range(octaves):
        total += sample_noise(x, y, wavelength / 2.1**octave, seed + octave) * 0.5**octave
    return total


def sample_stripes(
    x: Field, y: Field, normal_x: Field, normal_y: Field, wavelength: float
) -> tuple[Field, Field]:
    """Return the phase in [-pi, pi] and the coherence in [0, 1] of stripes across a unit normal."""
    cosine, sine = np.zeros_like(x), np.zeros_like(x)
    cell_size = wavelength * 1.25
    for index, offset_x, offset_y, weight in _list_cell_corners(x / cell_size, y / cell_size):
        phase = (offset_x * normal_x + offset_y * normal_y) * (_TAU * 1.25) + _ANGLES[index]
        cosine += weight * np.cos(phase)
        sine += weight * np.sin(phase)
    return np.arctan2(sine, cosine), np.sqrt(cosine * cosine + sine * sine)

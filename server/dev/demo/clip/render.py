"""Renders the demo's looping video clip: `python -m dev.demo.clip.render`.

The output is committed, so only this command needs ffmpeg.
"""

import math
import subprocess
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

from PIL import Image, ImageChops, ImageOps

from dev.demo.artwork.scenes import GOLDEN, draw_foreground, draw_landscape, draw_moving_vehicle
from dev.demo.artwork.vehicles import Vehicle, draw_vehicle
from dev.demo.clip.server import DURATION_S, RENDITIONS, SEGMENT_DIRECTORY, Rendition

FRAME_RATE = 24
FRAME_COUNT = FRAME_RATE * DURATION_S
FRAME_SIZE = (640, 360)
GROUND_TOP = 285


def _scroll_band(scene: Image.Image, top: int, cycle_count: float) -> Image.Image:
    """Scroll the rows below `top`. They are followed by their mirror image, so they wrap."""
    band = scene.crop((0, top, *FRAME_SIZE))
    strip = Image.new("RGB", (band.width * 2, band.height))
    strip.paste(band)
    strip.paste(ImageOps.mirror(band), (band.width, 0))
    return ImageChops.offset(strip, -round(cycle_count * strip.width), 0)


def _render_frames() -> bytes:
    random = Random(7)
    scene = draw_landscape(FRAME_SIZE, GOLDEN, random)
    draw_foreground(scene, GOLDEN, 0, random)
    sprite = draw_vehicle(Vehicle("car", "#c2410c", 204), 200)
    frames = []
    for frame_index in range(FRAME_COUNT):
        phase = frame_index / FRAME_COUNT
        frame = scene.copy()
        frame.paste(_scroll_band(scene, GROUND_TOP, phase * 4), (0, GROUND_TOP))
        draw_moving_vehicle(
            frame,
            GOLDEN,
            sprite,
            x=370 + 50 * math.sin(phase * math.tau),
            slope=0,
            jump_height=max(0, 26 * math.sin(phase * 3 * math.tau) - 8) + frame_index % 2,
            random=Random(frame_index // 2),
        )
        frames.append(frame.tobytes())
    return b"".join(frames)


def _encode_rendition(frames: bytes, rendition: Rendition) -> None:
    width, height = FRAME_SIZE
    with TemporaryDirectory() as directory:
        options = (
            f"-loglevel error -f rawvideo -pix_fmt rgb24 -s {width}x{height} -r {FRAME_RATE} -i - "
            f"-s {rendition.resolution} -c:v libx264 -profile:v main -level 3.0 -pix_fmt yuv420p "
            f"-bf 0 -preset veryslow -crf 29 -g {FRAME_COUNT} -f hls -hls_time {DURATION_S} "
            # MPEG-TS segments end in .ts, which the TypeScript tools would try to read.
            f"-hls_segment_type fmp4 -hls_fmp4_init_filename {rendition.name}.mp4 "
            f"-hls_segment_filename {rendition.name}%d.m4s index.m3u8"
        )
        subprocess.run(["ffmpeg", *options.split()], input=frames, cwd=directory, check=True)
        for path in Path(directory).glob(f"{rendition.name}*"):
            (SEGMENT_DIRECTORY / path.name).write_bytes(path.read_bytes())


def render_clip() -> None:
    frames = _render_frames()
    for rendition in RENDITIONS:
        _encode_rendition(frames, rendition)


if __name__ == "__main__":
    render_clip()

"""The public copies of an image: upright JPEG files without EXIF or other metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import pillow_heif
from PIL import ExifTags, Image, ImageOps

from dustline.core.errors import InvalidInputError, TooLargeError

MAX_PIXEL_COUNT = 120_000_000
SCREEN_LONG_EDGE = 2048
# Grids crop a thumbnail to a square, so its short edge decides its sharpness.
THUMBNAIL_SHORT_EDGE = 400
THUMBNAIL_MAX_LONG_EDGE = 1200

_DECODER_NAMES = ("JPEG", "PNG", "WEBP", "HEIF")
_QUARTER_TURN_ORIENTATIONS = {5, 6, 7, 8}

pillow_heif.register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


@dataclass(frozen=True)
class ImageCopies:
    """`width` and `height` are those of the upright original."""

    width: int
    height: int
    screen_jpeg: bytes
    thumbnail_jpeg: bytes


def _scale_size(size: tuple[int, int], scale: float) -> tuple[int, int]:
    scale = min(scale, 1)
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A plain conversion clips 16-bit grey values to white.
        image = image.point(lambda value: value / 256)
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    overlay = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(overlay, mask=overlay)
    return background


def _encode_jpeg(image: Image.Image, *, quality: int, icc_profile: bytes | None) -> bytes:
    # Pillow would copy a comment from `info` into the new file.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=icc_profile)
    return output.getvalue()


def _create_copies(image: Image.Image) -> ImageCopies:
    width, height = image.size
    if width * height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # A grey or CMYK profile would misdescribe the RGB copies.
    icc_profile = image.info.get("icc_profile") if image.mode in {"RGB", "RGBA"} else None
    # JPEG decodes directly at a fraction of its size, which saves most of the time and memory.
    image.draft(None, _scale_size(image.size, SCREEN_LONG_EDGE / max(image.size)))
    if image.getexif().get(ExifTags.Base.Orientation) in _QUARTER_TURN_ORIENTATIONS:
        width, height = height, width
    ImageOps.exif_transpose(image, in_place=True)

    screen_size = _scale_size((width, height), SCREEN_LONG_EDGE / max(width, height))
    screen = _convert_to_rgb(image).resize(screen_size, Image.Resampling.LANCZOS, reducing_gap=2)
    thumbnail_scale = min(
        THUMBNAIL_SHORT_EDGE / min(screen_size), THUMBNAIL_MAX_LONG_EDGE / max(screen_size)
    )
    thumbnail = screen.resize(_scale_size(screen_size, thumbnail_scale), Image.Resampling.BICUBIC)
    return ImageCopies(
        width=width,
        height=height,
        screen_jpeg=_encode_jpeg(screen, quality=85, icc_profile=icc_profile),
        thumbnail_jpeg=_encode_jpeg(thumbnail, quality=78, icc_profile=icc_profile),
    )


def create_image_copies(file: BinaryIO) -> ImageCopies:
    """CPU-bound. An image over the pixel limit is refused from its header, before decoding."""
    try:
        return _create_copies(Image.open(file, formats=_DECODER_NAMES))
    except Image.DecompressionBombError as error:
        raise TooLargeError(
            "image_too_large", f"the image exceeds the maximum of {MAX_PIXEL_COUNT} pixels"
        ) from error
    except Exception as error:
        # The decoders report damaged data with many unrelated exception types.
        raise InvalidInputError("image_unreadable", "the image cannot be decoded") from error

import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dustline.core.errors import InvalidInputError, TooLargeError
from dustline.media.images import create_image_copies
from tests.media_files import encode_image

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def create_copies(content):
    return create_image_copies(BytesIO(content))


def open_image(content):
    return Image.open(BytesIO(content))


def encode_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif.tobytes()


def encode_png_with_declared_size(width, height):
    content = encode_image("PNG")
    header_chunk = b"IHDR" + width.to_bytes(4) + height.to_bytes(4) + content[24:29]
    return content[:12] + header_chunk + zlib.crc32(header_chunk).to_bytes(4) + content[33:]


@pytest.mark.parametrize("image_format", FORMATS)
def test_copies_are_upright(image_format):
    image = Image.new("RGB", (128, 64), "black")
    image.paste("white", (0, 0, 64, 64))

    copies = create_copies(encode_image(image_format, image=image, exif=encode_exif(Orientation=6)))

    screen = open_image(copies.screen_jpeg).convert("L")
    assert (copies.width, copies.height) == screen.size == (64, 128)
    assert screen.getpixel((32, 10)) > 240


@pytest.mark.parametrize("image_format", FORMATS)
def test_copies_contain_no_metadata(image_format):
    metadata = {"exif": encode_exif(Artist="private"), "comment": "private", "xmp": b"private"}

    copies = create_copies(encode_image(image_format, **metadata))

    assert b"private" not in copies.screen_jpeg + copies.thumbnail_jpeg


@pytest.mark.parametrize(
    ("size", "screen_size", "thumbnail_size"),
    [
        ((4500, 3000), (2048, 1365), (600, 400)),
        ((300, 200), (300, 200), (300, 200)),
        ((9000, 1), (2048, 1), (1200, 1)),
    ],
)
def test_copies_are_reduced_but_never_enlarged(size, screen_size, thumbnail_size):
    copies = create_copies(encode_image(size=size))

    assert open_image(copies.screen_jpeg).size == screen_size
    assert open_image(copies.thumbnail_jpeg).size == thumbnail_size


@pytest.mark.parametrize(
    ("image_format", "mode", "colour", "expected_grey"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), 255),
        ("PNG", "I;16", 2**15, 128),
        ("PNG", "P", 0, 0),
        ("JPEG", "CMYK", (0, 0, 0, 255), 0),
    ],
)
def test_other_colour_modes_keep_their_appearance(image_format, mode, colour, expected_grey):
    copies = create_copies(encode_image(image_format, image=Image.new(mode, (16, 16), colour)))

    assert open_image(copies.screen_jpeg).convert("L").getpixel((8, 8)) == expected_grey


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [11_000, 60_000])
def test_image_over_the_pixel_limit_is_refused_from_its_header(edge):
    with pytest.raises(TooLargeError, match="image_too_large"):
        create_copies(encode_png_with_declared_size(edge, edge))


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_image_is_refused(image_format):
    content = encode_image(image_format, image=Image.effect_noise((128, 128), 50).convert("RGB"))

    with pytest.raises(InvalidInputError, match="image_unreadable"):
        create_copies(content[: len(content) // 2])

"""Small files of each type that `POST /media` accepts."""

from io import BytesIO

from PIL import Image

GPX_CONTENT = b'<?xml version="1.0"?><gpx version="1.1"><wpt lat="1" lon="2"/></gpx>'
PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def encode_image(image_format="JPEG", *, image=None, size=(60, 40), **options):
    output = BytesIO()
    (image or Image.new("RGB", size, "orange")).save(output, image_format, **options)
    return output.getvalue()


async def post_media(client, content, **params):
    return await client.post("/media", files={"file": ("upload.bin", content)}, params=params)


async def upload_media(client, content=None):
    """Upload `content`, by default a JPEG image, and return the response body."""
    response = await post_media(client, content or encode_image())
    assert response.status_code == 201, response.text
    return response.json()

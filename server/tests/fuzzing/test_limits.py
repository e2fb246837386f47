import pytest

from dustline.core.body_limit import MAX_BODY_BYTES, MAX_IMPORT_BODY_BYTES
from tests.fuzzing.operations import OPERATIONS, iterate_fields

BOUNDING_KEYWORDS = {
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum"},
    "string": {"maxLength", "enum", "format", "pattern"},
}
# An address out of range is a 404, like any other missing tile.
TILE_ADDRESS_NAMES = {"x", "y", "z"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
UPLOAD_OPERATIONS = [name for name, operation in OPERATIONS.items() if operation.is_upload]


class EndlessUpload:
    """A multipart body of unstated length that counts the bytes that the server takes."""

    CHUNK_BYTES = 2**16

    def __init__(self):
        self.sent_bytes = 0

    async def __aiter__(self):
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        while True:
            self.sent_bytes += self.CHUNK_BYTES
            yield bytes(self.CHUNK_BYTES)


def is_bounded(schema):
    keywords = BOUNDING_KEYWORDS.get(schema.get("type"))
    is_open_pattern = schema.get("pattern", "").endswith("*$") and "maxLength" not in schema
    return keywords is None or (bool(keywords & schema.keys()) and not is_open_pattern)


def test_every_text_list_and_integer_of_a_request_has_a_limit():
    unbounded_fields = [
        (operation.name, name, *location)
        for operation in OPERATIONS.values()
        for name, root in [
            ("body", operation.body_schema or {}),
            *((each["name"], each["schema"]) for each in operation.parameters),
        ]
        for location, schema in iterate_fields(root)
        if not is_bounded(schema) and name not in TILE_ADDRESS_NAMES
    ]

    assert unbounded_fields == []


@pytest.mark.parametrize("authorization", ["", "Bearer invalid"])
@pytest.mark.parametrize("name", UPLOAD_OPERATIONS)
async def test_upload_without_a_valid_token_is_refused_unread(sample, name, authorization):
    upload = EndlessUpload()

    response = await sample.client.post(
        OPERATIONS[name].path.format_map(sample.values),
        content=upload,
        headers=MULTIPART_HEADERS | {"Authorization": authorization},
    )

    assert (response.status_code, upload.sent_bytes) == (401, 0)


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [("/auth/request", MAX_BODY_BYTES), ("/stages/{stageId}/times/import", MAX_IMPORT_BODY_BYTES)],
)
async def test_multipart_body_is_cut_off_at_the_limit_of_its_route(sample, path, max_bytes):
    upload = EndlessUpload()

    response = await sample.client.post(
        path.format_map(sample.values), content=upload, headers=MULTIPART_HEADERS
    )

    assert (response.status_code, upload.sent_bytes) == (413, max_bytes)


@pytest.mark.parametrize("depth", [200, 900, 100_000])
async def test_deeply_nested_json_is_a_client_error(sample, depth):
    response = await sample.client.patch(
        "/me",
        content=f'{{"displayName": {"[" * depth}{"]" * depth}}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code in (400, 422)

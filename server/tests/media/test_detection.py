import pytest

from dustline.media.detection import GPX, detect_file_type


@pytest.mark.parametrize(
    "content",
    [
        '<?xml version="1.0" encoding="UTF-16"?><gpx/>'.encode("utf-16"),
        "<!-- Aragón <html> --><gpx>".encode("latin-1"),
        "\n<gpx>".encode("utf-8-sig"),
        b'<ns2:gpx xmlns:ns2="http://www.topografix.com/GPX/1/1">',
    ],
)
def test_gpx_is_detected_in_any_encoding_and_namespace(content):
    assert detect_file_type(content) == GPX


@pytest.mark.parametrize(
    "content", [b"", b"GIF89a", b"<svg><gpx/></svg>", b"<html>%PDF-1.7", b"<!-- <gpx>"]
)
def test_other_content_is_not_detected(content):
    assert detect_file_type(content) is None

"""Writes openapi.json: `python -m dev.export_openapi`."""

import json
from pathlib import Path

from dustline.api import create_openapi_document

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")

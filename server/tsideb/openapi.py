"""Writes `openapi.json`, from which the app's client is generated: `python -m tsideb.openapi`."""

import json
from pathlib import Path

from tsideb.api import create_api

DOCUMENT_PATH = Path(__file__).parent.parent / "openapi.json"


def render_document() -> str:
    return json.dumps(create_api().api_doc, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    DOCUMENT_PATH.write_text(render_document(), encoding="utf-8")

import json
from pathlib import Path

from dev.app import create_dev_app
from shopbell.api.support.operations import build_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    with create_dev_app().app_context():
        document = build_openapi_document()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")

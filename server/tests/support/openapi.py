"""Valid requests for the operations of openapi.json."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from dev.sample_media import create_photo
from tests.support.appointments import TUESDAY
from tests.support.connections import RETURN_URL
from tests.support.factories import PASSWORD
from tests.support.media import build_file_field

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
PHOTO = create_photo()
# For the fields whose schema does not say enough.
VALUES_BY_FIELD = {
    "allowedDomain": "shop.example.com",
    "currentPassword": PASSWORD,
    "durationMin": 30,
    "email": "new-owner@example.com",
    "end": f"{TUESDAY}T16:00",
    "firstDay": TUESDAY,
    "lastDay": TUESDAY,
    "newPassword": PASSWORD,
    "password": PASSWORD,
    "price": "5",
    "returnUrl": RETURN_URL,
    "start": f"{TUESDAY}T15:00",
    "url": "shop.example.com",
}
VALUES_BY_SCHEMA = {"HoursRange": {"weekday": 0, "start": "09:00", "end": "17:00"}}
VALUES_BY_TYPE = {"string": "Sample", "integer": 1, "boolean": False}


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def list_id_fields(schema, name=""):
    """Return the fields that refer to a row. `clientId` is an idempotency key instead."""
    schema = resolve_schema(schema)
    if "items" in schema:
        return list_id_fields(schema["items"], name)
    if name != "clientId" and (schema.get("format") == "uuid" or name.endswith("_id")):
        return [name]
    properties = schema.get("properties", {})
    return [field for key, child in properties.items() for field in list_id_fields(child, key)]


def build_value(schema, ids, name=""):
    """An object gets its required fields and every field that is in `ids`."""
    schema = resolve_schema(schema)
    if "items" in schema:
        return [build_value(schema["items"], ids, name)]
    if "properties" in schema:
        return VALUES_BY_SCHEMA.get(schema.get("title")) or {
            key: build_value(child, ids, key)
            for key, child in schema["properties"].items()
            if key in ids or key in schema.get("required", [])
        }
    values = VALUES_BY_FIELD | {"clientId": uuid4(), "file": build_file_field(PHOTO)} | ids
    if name in values:
        return values[name]
    if "enum" in schema:
        return schema["enum"][0]
    return schema.get("const", VALUES_BY_TYPE[schema["type"]])


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return self.definition["operationId"]

    @property
    def is_public(self):
        return not self.definition.get("security")

    @property
    def schemas(self):
        """An object schema for the path, and for each argument of the test client."""
        schemas = {
            "path": self.build_parameter_schema("path"),
            "query_string": self.build_parameter_schema("query"),
        }
        for media_type, body in self.definition.get("requestBody", {}).get("content", {}).items():
            schemas["json" if media_type == "application/json" else "data"] = body["schema"]
        return schemas

    @property
    def id_fields(self):
        return [field for schema in self.schemas.values() for field in list_id_fields(schema)]

    def build_parameter_schema(self, location):
        parameters = [item for item in self.definition["parameters"] if item["in"] == location]
        return {
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }

    def build_request(self, ids):
        """Return the arguments of the test client's `open`."""
        request = {name: build_value(schema, ids) for name, schema in self.schemas.items()}
        return request | {"method": self.method, "path": self.path.format_map(request["path"])}


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]

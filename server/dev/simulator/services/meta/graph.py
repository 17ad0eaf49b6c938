"""Error bodies, paging and credentials of the simulated Graph API."""

import os
from typing import Any, NoReturn

from flask import abort, jsonify, make_response, request

META_APP_ID = "480000000000001"
VERIFY_TOKEN = "development-verify-token"
DEFAULT_PAGE_SIZE = 25


def get_meta_app_secret() -> str:
    return os.environ.get("META_APP_SECRET") or "development-meta-app-secret"


def raise_graph_error(
    code: int, message: str, *, subcode: int | None = None, status_code: int = 400
) -> NoReturn:
    error = {
        "message": f"(#{code}) {message}",
        "type": "OAuthException",
        "code": code,
        "fbtrace_id": "AzSimulated",
    }
    if subcode is not None:
        error["error_subcode"] = subcode
    abort(make_response(jsonify(error=error), status_code))


def raise_missing_object(object_id: str) -> NoReturn:
    raise_graph_error(100, f"Object with ID '{object_id}' does not exist", subcode=33)


def require_parameter(is_valid: object, name: str) -> None:
    if not is_valid:
        raise_graph_error(100, f"Invalid parameter: {name}")


def get_access_token() -> str:
    bearer_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return bearer_token or request.args.get("access_token", "")


def get_parameters() -> dict[str, Any]:
    """The Graph API reads parameters from the query, a form or a JSON body alike."""
    return request.values.to_dict() | (request.get_json(silent=True) or {})


def omit_empty_values(values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value}


def select_fields(item: dict[str, Any]) -> dict[str, Any]:
    if "fields" not in request.args:
        return item
    names = ["id", *request.args["fields"].split(",")]
    for name in names:
        if name not in item:
            raise_graph_error(100, f"Tried accessing nonexisting field ({name})")
    return {name: item[name] for name in names if item[name] is not None}


def build_page(items: list[dict[str, Any]]) -> dict[str, Any]:
    start = request.args.get("after", 0, type=int)
    end = start + request.args.get("limit", DEFAULT_PAGE_SIZE, type=int)
    paging: dict[str, Any] = {"cursors": {"before": str(start), "after": str(end)}}
    if end < len(items):
        paging["next"] = f"{request.base_url}?after={end}"
    return {"data": [select_fields(item) for item in items[start:end]], "paging": paging}

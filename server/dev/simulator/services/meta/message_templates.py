"""The message template API that WhatsApp Business Accounts and Facebook Pages share."""

import re
from functools import cache
from importlib.resources import files
from typing import Any

import yaml
from flask import request

from dev.simulator.services.meta.graph import build_page, raise_graph_error, require_parameter
from dev.simulator.state import SimulatedAccount, generate_numeric_id

PARAMETER_PATTERN = re.compile(r"\{\{([a-z_]+)\}\}")
BODY_LIMIT = 1024


def handle_template_request(account: SimulatedAccount) -> dict[str, Any]:
    if request.method == "POST":
        return create_template(account, request.get_json())
    name = request.args.get("name", "")
    return build_page([item for item in account.details["templates"] if name in item["name"]])


def create_template(account: SimulatedAccount, body: Any) -> dict[str, Any]:
    require_parameter(re.fullmatch(r"[a-z0-9_]{1,512}", body["name"]), "name")
    require_parameter(re.fullmatch(r"[a-z]{2,3}(_[A-Z]{2})?", body["language"]), "language")
    require_parameter(body["category"].upper() == "UTILITY", "category")
    require_parameter(body["parameter_format"].upper() == "NAMED", "parameter_format")
    [component] = body["components"]
    text = component["text"]
    require_parameter(component["type"].upper() == "BODY" and len(text) <= BODY_LIMIT, "text")
    examples = {item["param_name"] for item in component["example"]["body_text_named_params"]}
    require_parameter(examples == set(PARAMETER_PATTERN.findall(text)), "example")
    if text.startswith("{{") or text.rstrip(".").endswith("}}"):
        raise_graph_error(100, "Leading or trailing parameters not allowed", subcode=2388299)
    if find_template(account, body["name"], body["language"]):
        raise_graph_error(100, "Content in this language already exists", subcode=2388024)
    template = add_template(account, body["name"], body["language"], text)
    return {"id": template["id"], "status": template["status"], "category": "UTILITY"}


def add_template(account: SimulatedAccount, name: str, language: str, text: str) -> dict[str, str]:
    template = {
        "id": generate_numeric_id(),
        "name": name,
        "language": language,
        "status": "APPROVED",
        "text": text,
    }
    account.details["templates"].append(template)
    return template


@cache
def load_server_templates() -> Any:
    return yaml.safe_load((files("shopbell") / "channels/meta/templates.yaml").read_bytes())


def add_server_templates(account: SimulatedAccount) -> None:
    """Give `account` the templates that the server creates when it connects."""
    account.details["templates"] = []
    for name, definition in load_server_templates().items():
        for language, text in definition["bodies"].items():
            add_template(account, f"shopbell_{name}", language, text)


def find_template(account: SimulatedAccount, name: str, language: str) -> dict[str, str] | None:
    for template in account.details["templates"]:
        if (template["name"], template["language"]) == (name, language):
            return template
    return None


def render_template_message(account: SimulatedAccount, reference: Any) -> str:
    template = find_template(account, reference["name"], reference["language"]["code"])
    if template is None or template["status"] != "APPROVED":
        raise_graph_error(132001, "Template name does not exist in the translation")
    [component] = reference["components"]
    values = {item["parameter_name"]: item["text"] for item in component["parameters"]}
    if set(values) != set(PARAMETER_PATTERN.findall(template["text"])):
        raise_graph_error(132000, "Number of parameters does not match the expected number")
    if any(not value or re.search(r"[\n\t]| {5}", value) for value in values.values()):
        raise_graph_error(132012, "Parameter format does not match format in the template")
    text = PARAMETER_PATTERN.sub(lambda match: values[match[1]], template["text"])
    if len(text) > BODY_LIMIT:
        raise_graph_error(132005, "Translated text too long")
    return text

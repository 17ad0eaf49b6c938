"""Utility templates. Their `owner_id` is a WhatsApp Business Account or a Facebook Page."""

from concurrent.futures import ThreadPoolExecutor
from functools import cache
from pathlib import Path
from typing import Any

import yaml

from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.meta.graph import GraphClient, log_optional_failure
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.models.message import FailureReason
from shopbell.models.message_details import MessageTemplate, TemplateName

# Separates these templates from the business's own.
TEMPLATE_NAME_PREFIX = "shopbell_"
FALLBACK_LANGUAGE = "en"
# Keeps a body with two parameters within the limit of 1,024 characters.
MAX_PARAMETER_LENGTH = 400
CONCURRENT_REQUEST_COUNT = 8


@cache
def load_definitions() -> Any:
    return yaml.safe_load(Path(__file__).with_suffix(".yaml").read_bytes())


@log_optional_failure("list_templates")
@convert_malformed_response()
def create_missing_templates(client: GraphClient, owner_id: str) -> None:
    templates = client.fetch_list(f"{owner_id}/message_templates", fields="name,language")
    existing_keys = {(template["name"], template["language"]) for template in templates}
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        futures = [
            executor.submit(create_template, client, owner_id, name, language)
            for name in TemplateName
            for language in load_definitions()[name]["bodies"]
            if (TEMPLATE_NAME_PREFIX + name, language) not in existing_keys
        ]
    for future in futures:
        future.result()


@log_optional_failure("create_template")
def create_template(client: GraphClient, owner_id: str, name: TemplateName, language: str) -> None:
    definition = load_definitions()[name]
    examples = [
        {"param_name": parameter, "example": example}
        for parameter, example in definition["examples"].items()
    ]
    component = {
        "type": "BODY",
        "text": definition["bodies"][language],
        "example": {"body_text_named_params": examples},
    }
    body = {
        "name": TEMPLATE_NAME_PREFIX + name,
        "language": language,
        "category": "UTILITY",
        "parameter_format": "NAMED",
        "components": [component],
    }
    client.send_request("POST", f"{owner_id}/message_templates", json=body)


def resolve_template(
    client: GraphClient, owner_id: str, template: MessageTemplate
) -> dict[str, Any]:
    """Return the `template` object of a send request, in a language that Meta has approved."""
    name = TEMPLATE_NAME_PREFIX + template.name
    parameters = [
        {"type": "text", "parameter_name": parameter, "text": format_parameter(template, parameter)}
        for parameter in load_definitions()[template.name]["examples"]
    ]
    language = select_language(list_approved_languages(client, owner_id, name), template.language)
    return {
        "name": name,
        "language": {"code": language},
        "components": [{"type": "body", "parameters": parameters}],
    }


def list_approved_languages(client: GraphClient, owner_id: str, name: str) -> list[str]:
    """Ask before each send, because Meta can pause an approved template at any time."""
    templates = client.fetch_list(
        f"{owner_id}/message_templates", name=name, fields="name,language,status"
    )
    return [
        template["language"]
        for template in templates
        if template["name"] == name and template["status"] == "APPROVED"
    ]


def select_language(approved_languages: list[str], requested_language: str) -> str:
    if not approved_languages:
        raise PermanentProviderError("approved_languages is empty", FailureReason.WINDOW_CLOSED)
    codes = {get_primary_subtag(code): code for code in approved_languages}
    fallback_code = codes.get(FALLBACK_LANGUAGE, approved_languages[0])
    return codes.get(get_primary_subtag(requested_language), fallback_code)


def get_primary_subtag(language: str) -> str:
    return language.replace("-", "_").partition("_")[0].lower()


def format_parameter(template: MessageTemplate, parameter: str) -> str:
    """Meta refuses a parameter that is empty or has a line break, a tab or a run of spaces."""
    value = " ".join(template.parameters.get(parameter, "").split())
    if not value:
        raise PermanentProviderError(f"template {template.name} needs parameter {parameter}")
    if len(value) > MAX_PARAMETER_LENGTH:
        return value[: MAX_PARAMETER_LENGTH - 1] + "…"
    return value

"""Requests that Schemathesis generates from openapi.json. FUZZ_EXAMPLES sets a longer run."""

import os
import socket

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)
from sqlalchemy.orm import Session

from shopbell.api.support.rate_limits import limiter
from tests.support.api_client import create_owner_token
from tests.support.factories import ChannelFactory
from tests.support.openapi import DOCUMENT, OPERATIONS
from tests.support.sample_rows import create_sample_business
from tests.support.visitors import create_website_visitor

EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLES", "4"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
OPERATIONS_BY_MODE = {
    GenerationMode.POSITIVE: OPERATIONS,
    GenerationMode.NEGATIVE: [
        operation
        for operation in OPERATIONS
        if "requestBody" in operation.definition or operation.schemas["query_string"]["properties"]
    ],
}


@pytest.fixture(autouse=True)
def refuse_name_resolution(monkeypatch):
    """A generated host name must not reach a DNS server."""
    get_address_info = socket.getaddrinfo

    def resolve_loopback(host, *arguments, **options):
        if host != "127.0.0.1":
            raise socket.gaierror(socket.EAI_NONAME, f"host {host!r} is not 127.0.0.1")
        return get_address_info(host, *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_loopback)


def replace_ids(value, ids):
    """Refer to existing rows, so that a request gets past the 404 for a random id."""
    if isinstance(value, list):
        return [replace_ids(item, ids) for item in value]
    if isinstance(value, dict):
        return {
            key: str(ids[key]) if key in ids and isinstance(item, str) else replace_ids(item, ids)
            for key, item in value.items()
        }
    return value


def check_generated_cases(app, strategy, token, ids):
    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategy)
    def check_case(case):
        case.path_parameters = replace_ids(case.path_parameters, ids)
        case.query = replace_ids(case.query, ids)
        case.body = replace_ids(case.body, ids)
        with app.app_context():
            response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
        case.validate_response(response, checks=CHECKS)
        assert b'"unauthorized"' not in response.content

    check_case()


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
def test_generated_requests_get_documented_responses(
    app, simulator, worker, monkeypatch, subtests, mode
):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.config.generation.update(with_security_parameters=False)
    sample = create_sample_business(simulator, worker)
    channel = ChannelFactory(business=sample.business)
    visitor_token = create_website_visitor(channel).token
    owner_token = create_owner_token(sample.business)
    monkeypatch.setattr(limiter, "enabled", False)

    with monkeypatch.context() as patch:
        # Each request is rolled back, so none deletes the row or the token of the next.
        patch.setattr(Session, "commit", Session.flush)
        for operation in OPERATIONS_BY_MODE[mode]:
            strategy = schema[operation.path][operation.method].as_strategy(generation_mode=mode)
            token = visitor_token if operation.path.startswith("/widget/") else owner_token
            ids = sample.get_ids(operation) | {"widget_key": channel.external_account_id}
            with subtests.test(operation.name):
                check_generated_cases(app, strategy, token, ids)

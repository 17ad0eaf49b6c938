import json
import logging
import runpy
from contextvars import Context
from io import StringIO
from pathlib import Path
from types import SimpleNamespace
from unittest.mock import Mock

import gunicorn.config
import pytest
from gunicorn.http.errors import InvalidHeader
from gunicorn.workers.base import Worker
from sqlalchemy import text

from dev.simulator.channel import SendFault
from shopbell.core.database import db
from shopbell.core.logging import get_stdout_handler
from tests.support.api_client import create_bearer_client, create_owner_token

PRIVATE_TEXT = "my-private-diagnosis"


@pytest.fixture
def log_stream(monkeypatch):
    stream = StringIO()
    monkeypatch.setattr(get_stdout_handler(), "stream", stream)
    return stream


def parse_entries(stream):
    return [json.loads(line) for line in stream.getvalue().splitlines()]


def raise_database_error(*_arguments):
    """PostgreSQL quotes the value in this error's message."""
    db.session.execute(text("SELECT CAST(:value AS integer)"), {"value": PRIVATE_TEXT})


def test_request_id_is_in_the_header_the_body_and_the_log(client, log_stream):
    response = client.get("/api/v1/products")

    [entry] = parse_entries(log_stream)
    assert (entry["route"], entry["status"]) == ("/api/v1/products", 401)
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert entry["request_id"] == response.json["error"]["requestId"]


def test_accepted_webhook_is_not_logged(chat, log_stream):
    chat.post_message("Hello")

    assert parse_entries(log_stream) == []


def test_conversation_logs_no_token_or_message_text(business, chat, log_stream):
    token = create_owner_token(business)
    chat.service.send_faults.append(SendFault.TEMPORARY_ERROR)

    chat.send_message(PRIVATE_TEXT)
    create_bearer_client(token).get("/api/v1/contacts", query_string={"search": PRIVATE_TEXT})

    entries = parse_entries(log_stream)
    assert {"send_failed", "request_finished"} <= {entry["event"] for entry in entries}
    secrets = [PRIVATE_TEXT, token, chat.replies[0][:20], chat.channel.credentials["access_token"]]
    assert [secret for secret in secrets if secret in log_stream.getvalue()] == []


def test_failed_request_logs_its_frames_without_the_value(owner_client, log_stream, monkeypatch):
    monkeypatch.setattr("shopbell.services.accounts.plans.get_plan", raise_database_error)

    owner_client.get("/api/v1/account")

    error, cause = parse_entries(log_stream)[0]["exception"]
    assert any(frame.endswith("in raise_database_error") for frame in error["frames"])
    assert cause["type"] == "psycopg.errors.InvalidTextRepresentation"
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_failed_task_logs_its_id_without_the_value(app, log_stream, monkeypatch):
    target = "shopbell.services.connections.webhook_events.delete_old_events"
    monkeypatch.setattr(target, raise_database_error)

    result = Context().run(app.extensions["celery"].tasks["delete_old_webhook_events"].apply)

    [entry] = parse_entries(log_stream)
    assert (entry["task"], entry["task_id"]) == ("delete_old_webhook_events", result.id)
    assert entry["exception"][0]["type"] == "sqlalchemy.exc.DataError"
    assert PRIVATE_TEXT not in log_stream.getvalue()


@pytest.mark.parametrize("error", [ValueError(PRIVATE_TEXT), InvalidHeader(PRIVATE_TEXT)])
def test_gunicorn_logs_no_part_of_a_failed_request(monkeypatch, error):
    stream = StringIO()
    monkeypatch.setattr("sys.stdout", stream)
    logger_class = runpy.run_path(Path(__file__).parents[2] / "gunicorn.conf.py")["logger_class"]
    gunicorn_worker = Mock(log=logger_class(gunicorn.config.Config()))
    request = SimpleNamespace(method="GET", uri=f"/media?signature={PRIVATE_TEXT}")
    monkeypatch.setattr("gunicorn.workers.base.default_environ", lambda *_arguments: {})
    monkeypatch.setattr("gunicorn.workers.base.Response", Mock())

    try:
        raise error
    except Exception:
        Worker.handle_error(gunicorn_worker, request, Mock(), ("127.0.0.1", 1), error)

    assert [entry["logger"] for entry in parse_entries(stream)] == ["gunicorn.error"]
    assert PRIVATE_TEXT not in stream.getvalue()


def test_query_string_in_a_library_warning_is_redacted(log_stream):
    logging.getLogger("urllib3").warning("Retrying %s now", f"/me?access_token={PRIVATE_TEXT}")

    assert parse_entries(log_stream)[0]["event"] == "Retrying /me?[redacted] now"

"""Every test runs on PostgreSQL, built by the migrations, with Redis and the provider simulator."""

import gc
import logging
from datetime import UTC, datetime
from uuid import uuid4

import flask_migrate
import hypothesis
import pytest
import time_machine
from sqlalchemy import text

from dev.app import SimulatorHttpClient
from dev.databases import (
    create_database,
    disable_synchronous_commit,
    drop_database,
    replace_database_name,
)
from dev.ports import find_free_port
from dev.settings import DATABASE_URL, build_default_settings
from dev.simulator.app import Simulator
from dev.simulator.mail import start_smtp_server
from dev.simulator.service import SimulatorAddress
from shopbell.api.support.rate_limits import limiter
from shopbell.app import create_app
from shopbell.core.database import db
from shopbell.core.settings import Settings
from shopbell.integrations.container import build_integrations
from tests.support.api_client import ApiClient, create_owner_client
from tests.support.chats import create_chat
from tests.support.factories import BusinessFactory, ConversationFactory
from tests.support.http_server import serve_wsgi_app
from tests.support.model_server import enable_model
from tests.support.worker import InlineWorker

logging.getLogger("werkzeug").setLevel(logging.WARNING)
hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, max_examples=50, database=None
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def simulator():
    def send_webhook(path, body, headers):
        return simulator.server_app.test_client().post(path, data=body, headers=headers).status_code

    with serve_wsgi_app(lambda *arguments: simulator.app(*arguments)) as url:
        simulator = Simulator(SimulatorAddress(url, url), send_webhook)
        yield simulator


@pytest.fixture(scope="session")
def settings(simulator, tmp_path_factory):
    """The app's settings. Change one for a test with monkeypatch.setattr."""
    smtp_server = start_smtp_server(simulator.state, find_free_port())
    overrides = {
        "database_url": replace_database_name(DATABASE_URL, f"shopbell_test_{uuid4().hex}"),
        "media_storage_url": str(tmp_path_factory.mktemp("media")),
        "public_url": "http://localhost",
        "smtp_port": smtp_server.port,
    }
    yield Settings(**build_default_settings(simulator.address) | overrides)
    smtp_server.stop()


@pytest.fixture(scope="session")
def app(settings, simulator):
    create_database(settings.database_url)
    try:
        disable_synchronous_commit(settings.database_url)
        integrations = build_integrations(settings, SimulatorHttpClient(simulator.address))
        app = create_app(settings, integrations)
        app.test_client_class = ApiClient
        simulator.server_app = app
        with app.app_context():
            flask_migrate.upgrade()
        # Each full collection would otherwise scan the objects of every imported module.
        gc.freeze()
        yield app
    finally:
        drop_database(settings.database_url)


@pytest.fixture(autouse=True)
def app_context(app, simulator):
    with app.app_context():
        yield
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        limiter.reset()
        simulator.reset_state()


@pytest.fixture
def clock():
    """A running clock that a test can move with clock.shift(timedelta) or clock.move_to(time)."""
    with time_machine.travel(datetime.now(UTC).timestamp()) as traveller:
        yield traveller


@pytest.fixture
def stopped_clock(clock):
    clock.move_to(datetime.now(UTC).timestamp(), tick=False)
    return clock


@pytest.fixture(autouse=True)
def worker(app, clock, monkeypatch):
    worker = InlineWorker(app, clock)
    monkeypatch.setitem(app.extensions, "event_publisher", worker)
    return worker


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def business():
    return BusinessFactory()


@pytest.fixture
def owner_client(business):
    return create_owner_client(business)


@pytest.fixture
def conversation(business):
    return ConversationFactory(business=business)


@pytest.fixture
def model(simulator, monkeypatch):
    """The simulated model server, which the app uses only in a test that requests it."""
    return enable_model(simulator, monkeypatch)


@pytest.fixture
def chat(business, simulator, worker):
    """A customer's WhatsApp chat with `business`."""
    return create_chat(business, simulator.services["whatsapp"], worker)


@pytest.fixture(scope="session")
def server_url(app):
    """The address of the app on a real socket."""
    with serve_wsgi_app(app) as url:
        yield url

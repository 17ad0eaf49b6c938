from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory
from uuid import uuid4

import flask_migrate

from dev.databases import create_database, drop_database, replace_database_name
from dev.settings import DATABASE_URL, SIMULATOR_ADDRESS, build_default_settings
from shopbell.app import create_app
from shopbell.channels.public_http import PublicHttpClient
from shopbell.core.settings import Settings
from shopbell.integrations.container import build_integrations


@contextmanager
def start_scratch_app() -> Iterator[None]:
    """Enter an app context on an empty database. Model settings come from the environment only."""
    database_url = replace_database_name(DATABASE_URL, f"shopbell_evaluation_{uuid4().hex}")
    required_values = {
        name: value
        for name, value in build_default_settings(SIMULATOR_ADDRESS).items()
        if Settings.model_fields[name].is_required()
    }
    with ExitStack() as resources:
        create_database(database_url)
        resources.callback(drop_database, database_url)
        media_directory = resources.enter_context(TemporaryDirectory())
        settings = Settings(
            **required_values | {"database_url": database_url, "media_storage_url": media_directory}
        )
        app = create_app(settings, build_integrations(settings, PublicHttpClient()))
        resources.enter_context(app.app_context())
        flask_migrate.upgrade()
        yield

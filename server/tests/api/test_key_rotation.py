import pytest
from pydantic import SecretStr
from sqlalchemy import select

from shopbell.core.database import db
from shopbell.services.key_rotation import list_encrypted_columns
from tests.support.google import connect_google
from tests.support.sample_rows import create_sample_business

OLD_KEY = SecretStr("old-encryption-key-0123456789-0123456789")
NEW_KEY = SecretStr("new-encryption-key-0123456789-0123456789")


@pytest.fixture
def set_keys(settings, monkeypatch):
    def set_encryption_keys(current_key, *fallback_keys):
        monkeypatch.setattr(settings, "encryption_key", current_key)
        monkeypatch.setattr(settings, "encryption_fallback_keys", list(fallback_keys))

    return set_encryption_keys


def run_rotation(app):
    return app.test_cli_runner().invoke(args=["rotate-encryption-key"])


def read_encrypted_values():
    return {
        str(column): db.session.scalars(select(column).order_by(column.table.c.id)).all()
        for column in list_encrypted_columns()
    }


def test_every_encrypted_column_is_readable_without_the_old_key(app, simulator, worker, set_keys):
    set_keys(OLD_KEY)
    connect_google(create_sample_business(simulator, worker).business, simulator)
    expected_values = read_encrypted_values()
    set_keys(NEW_KEY, OLD_KEY)

    result = run_rotation(app)
    set_keys(NEW_KEY)

    assert result.exit_code == 0
    assert [name for name, values in expected_values.items() if not values] == []
    assert read_encrypted_values() == expected_values


def test_first_rotation_keeps_owners_signed_in_and_channels_working(
    app, owner_client, chat, set_keys
):
    set_keys(NEW_KEY)

    result = run_rotation(app)
    chat.send_message("Hello")

    assert "channels.credentials: 1 re-encrypted" in result.output
    assert owner_client.get("/api/v1/business").status_code == 200
    assert len(chat.replies) == 1


def test_value_of_an_unknown_key_is_reported_and_unchanged(app, set_keys, request):
    set_keys(OLD_KEY)
    channel = request.getfixturevalue("chat").channel
    expected_values = read_encrypted_values()
    set_keys(NEW_KEY)

    result = run_rotation(app)
    set_keys(OLD_KEY)

    assert result.exit_code == 1
    assert f"channels.credentials of row {channel.id}" in result.output
    assert read_encrypted_values() == expected_values

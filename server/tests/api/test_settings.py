import re
from pathlib import Path

import pytest

from shopbell.core.settings import Settings
from shopbell.production import create_production_app

SERVER_DIRECTORY = Path(__file__).parents[2]
SETTING_NAMES = {name.upper() for name in Settings.model_fields}


def test_each_setting_is_documented():
    pages = (SERVER_DIRECTORY.parent / "docs").rglob("*.md")

    documented_names = {name for page in pages for name in re.findall(r"`(\w+)`", page.read_text())}

    assert SETTING_NAMES - documented_names == set()


def test_example_environment_has_only_known_settings():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    assert {"DATABASE_URL"} <= set(re.findall(r"^(\w+)=", example, re.MULTILINE)) <= SETTING_NAMES


@pytest.mark.parametrize(
    ("name", "value", "expected_text"),
    [
        ("ENCRYPTION_KEY", "short", "ENCRYPTION_KEY: .* 32"),
        ("METRICS_TOKEN", "short", "METRICS_TOKEN: .* 32"),
        ("MODEL_BASE_URL", "http://127.0.0.1/v1", "MODEL_NAME is required"),
    ],
)
def test_invalid_setting_aborts_startup(settings, monkeypatch, name, value, expected_text):
    for field in ("database_url", "redis_url", "public_url"):
        monkeypatch.setenv(field.upper(), getattr(settings, field))
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.delenv("MODEL_NAME", raising=False)
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected_text):
        create_production_app()

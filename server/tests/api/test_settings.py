import re
from pathlib import Path

from shopbell.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]
SETTING_NAMES = {name.upper() for name in Settings.model_fields}


def test_each_setting_is_documented():
    pages = (SERVER_DIRECTORY.parent / "docs").rglob("*.md")

    documented_names = {name for page in pages for name in re.findall(r"`(\w+)`", page.read_text())}

    assert SETTING_NAMES - documented_names == set()


def test_example_environment_has_only_known_settings():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    assert {"DATABASE_URL"} <= set(re.findall(r"^(\w+)=", example, re.MULTILINE)) <= SETTING_NAMES

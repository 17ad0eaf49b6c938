import subprocess
import sys

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.ports import find_free_port
from shopbell.core.database import db


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_production_entry_names_its_missing_settings():
    result = subprocess.run(
        [sys.executable, "-c", "import shopbell.wsgi"], env={}, capture_output=True, text=True
    )

    assert result.returncode == 1
    for name in ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL"):
        assert f"{name}: Field required" in result.stderr


def test_health_check_passes_with_both_services(client):
    assert client.get("/health").status_code == 200


def test_health_check_fails_without_redis(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}")

    assert client.get("/health").status_code == 503

"""Check the services, then create, migrate and seed the development database."""

import argparse

import flask_migrate
import psycopg
from redis import Redis, RedisError

from dev.app import create_dev_app
from dev.databases import create_database, drop_database
from dev.demo_data import seed_demo_business
from dev.settings import DATABASE_URL, REDIS_URL


def check_redis() -> None:
    try:
        Redis.from_url(REDIS_URL).ping()
    except RedisError:
        raise SystemExit("Redis is not reachable: start it, or set REDIS_URL.") from None


def prepare_database(should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(DATABASE_URL)
        create_database(DATABASE_URL)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            "PostgreSQL is not usable: start it, or set DATABASE_URL to a role that can create "
            f"databases ({cause})."
        ) from None


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    check_redis()
    prepare_database(arguments.reset)
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        seed_demo_business()


if __name__ == "__main__":
    main()

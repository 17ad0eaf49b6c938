from flask import Blueprint
from redis import Redis, RedisError
from sqlalchemy import select

from shopbell.core.database import db
from shopbell.core.errors import UnavailableError
from shopbell.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
def check_health() -> dict[str, str]:
    db.session.execute(select(1))
    try:
        with Redis.from_url(
            get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as redis:
            redis.ping()
    except RedisError as error:
        raise UnavailableError("unavailable", "Redis is not responding.") from error
    return {"status": "ok"}

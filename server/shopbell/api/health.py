from flask import Blueprint
from redis import RedisError
from sqlalchemy import select

from shopbell.core.database import db
from shopbell.core.errors import UnavailableError
from shopbell.core.owner_text import OwnerText
from shopbell.core.redis_client import get_redis_client

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
def check_health() -> dict[str, str]:
    db.session.execute(select(1))
    try:
        get_redis_client().ping()
    except RedisError as error:
        raise UnavailableError("unavailable", OwnerText("Redis is not responding.")) from error
    return {"status": "ok"}

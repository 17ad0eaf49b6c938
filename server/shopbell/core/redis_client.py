from functools import cache

from redis import Redis

from shopbell.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


def get_redis_client() -> Redis:
    return create_redis_client(get_settings().redis_url)


@cache
def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )

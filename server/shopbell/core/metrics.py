"""Measurements that all processes add to Redis hashes, so that any API process can report them.

Call these outside a transaction. While Redis is down, a measurement is dropped.
"""

from bisect import bisect_left
from collections.abc import Mapping
from contextlib import suppress
from enum import StrEnum, auto
from math import inf
from typing import cast

from redis import RedisError

from shopbell.core.redis_client import get_redis_client
from shopbell.core.settings import get_settings

LATENCY_BUCKETS_SECONDS = (1.0, 2.0, 3.0, 4.0, 5.0, 7.5, 10.0, 15.0, 30.0, 60.0, 300.0, inf)
SUM_FIELD = "sum"


class StoredMetric(StrEnum):
    MODEL_FALLBACKS = auto()
    PROVIDER_ERRORS = auto()
    QUEUE_HEARTBEATS = auto()
    REPLY_LATENCY = auto()


def record_reply_latency(seconds: float) -> None:
    upper_bound = LATENCY_BUCKETS_SECONDS[bisect_left(LATENCY_BUCKETS_SECONDS, seconds)]
    increment_fields(StoredMetric.REPLY_LATENCY, {str(upper_bound): 1, SUM_FIELD: seconds})


def count_provider_error(provider: str, error: Exception) -> None:
    increment_fields(StoredMetric.PROVIDER_ERRORS, {f"{provider} {type(error).__name__}": 1})


def count_model_fallback(reason: str) -> None:
    increment_fields(StoredMetric.MODEL_FALLBACKS, {reason: 1})


def store_queue_heartbeat(queue_name: str, timestamp: float) -> None:
    with suppress(RedisError):
        key = build_metric_key(StoredMetric.QUEUE_HEARTBEATS)
        get_redis_client().hset(key, queue_name, str(timestamp))


def increment_fields(metric: StoredMetric, amounts: Mapping[str, float]) -> None:
    """The field of a counter is its label values, separated by spaces."""
    with suppress(RedisError), get_redis_client().pipeline(transaction=False) as pipeline:
        for field, amount in amounts.items():
            pipeline.hincrbyfloat(build_metric_key(metric), field, amount)
        pipeline.execute()


def read_fields(metric: StoredMetric) -> dict[str, float]:
    values = cast(dict[str, str], get_redis_client().hgetall(build_metric_key(metric)))
    return {field: float(value) for field, value in values.items()}


def build_metric_key(metric: StoredMetric) -> str:
    return f"{get_settings().redis_key_prefix}metrics:{metric}"

"""The Prometheus metrics of the whole deployment, read from PostgreSQL and Redis at each scrape."""

from collections.abc import Iterator, Mapping
from itertools import accumulate

from prometheus_client.core import (
    CounterMetricFamily,
    GaugeMetricFamily,
    HistogramMetricFamily,
    Metric,
)
from prometheus_client.registry import Collector
from prometheus_client.utils import floatToGoString
from sqlalchemy import func, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.metrics import (
    LATENCY_BUCKETS_SECONDS,
    SUM_FIELD,
    StoredMetric,
    read_fields,
    record_reply_latency,
)
from shopbell.core.queues import count_queued_tasks, list_queue_names
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageStatus
from shopbell.models.webhook_event import WebhookEvent


class DeploymentCollector(Collector):
    def collect(self) -> Iterator[Metric]:
        yield build_gauge(
            "shopbell_queue_heartbeat_timestamp_seconds",
            "When the last heartbeat that a worker ran was enqueued, or 0",
            "queue",
            dict.fromkeys(list_queue_names(), 0.0) | read_fields(StoredMetric.QUEUE_HEARTBEATS),
        )
        yield build_gauge(
            "shopbell_queue_length", "Tasks that no worker has taken", "queue", count_queued_tasks()
        )
        yield build_latency_histogram()
        yield build_counter(
            StoredMetric.PROVIDER_ERRORS, "Failed provider calls", ["provider", "error"]
        )
        yield build_counter(
            StoredMetric.MODEL_FALLBACKS, "Model drafts replaced by built-in ones", ["reason"]
        )
        yield build_gauge(
            "shopbell_queue_lag_seconds",
            "Age of the oldest pending work",
            "stage",
            measure_lag(),
        )


def measure_sent_reply(message: Message) -> None:
    """Only the first message of a bot's reply has a trace, which ends where it was stored."""
    if message.trace is not None and message.status is MessageStatus.SENT:
        delivery_time = get_current_time() - message.created_at
        record_reply_latency(message.trace.latency_ms / 1000 + delivery_time.total_seconds())


def measure_lag() -> dict[str, float]:
    """Each condition matches a partial index, so finished rows are never read."""
    now = get_current_time()
    statements = {
        "ingest": select(func.min(WebhookEvent.created_at)).where(
            WebhookEvent.retry_at.is_not(None)
        ),
        "reply": select(func.min(Conversation.reply_due_at)).where(
            Conversation.reply_due_at <= now
        ),
        "delivery": select(func.min(Message.created_at)).where(
            Message.status == MessageStatus.PENDING
        ),
    }
    return {
        stage: max((now - (db.session.scalar(statement) or now)).total_seconds(), 0)
        for stage, statement in statements.items()
    }


def build_gauge(name: str, description: str, label: str, values: Mapping[str, float]) -> Metric:
    gauge = GaugeMetricFamily(name, description, labels=[label])
    for label_value, value in values.items():
        gauge.add_metric([label_value], value)
    return gauge


def build_counter(metric: StoredMetric, description: str, labels: list[str]) -> Metric:
    counter = CounterMetricFamily(f"shopbell_{metric}", description, labels=labels)
    for field, value in read_fields(metric).items():
        counter.add_metric(field.split(), value)
    return counter


def build_latency_histogram() -> Metric:
    fields = read_fields(StoredMetric.REPLY_LATENCY)
    counts = accumulate(fields.get(str(bound), 0) for bound in LATENCY_BUCKETS_SECONDS)
    return HistogramMetricFamily(
        "shopbell_reply_latency_seconds",
        "From storing a customer's message until the provider accepts the bot's reply",
        buckets=list(zip(map(floatToGoString, LATENCY_BUCKETS_SECONDS), counts, strict=True)),
        sum_value=fields.get(SUM_FIELD, 0),
    )

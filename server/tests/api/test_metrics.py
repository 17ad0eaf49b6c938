from datetime import timedelta

import pytest
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr

from dev.ports import find_free_port
from dev.simulator.channel import SendFault
from shopbell.core.metrics import StoredMetric, build_metric_key
from shopbell.core.redis_client import get_redis_client
from tests.support.api_client import create_bearer_client

METRICS_TOKEN = "metrics-token-0123456789-0123456789"


@pytest.fixture(autouse=True)
def enable_metrics(app_context, settings, monkeypatch):
    monkeypatch.setattr(settings, "metrics_token", SecretStr(METRICS_TOKEN))
    get_redis_client().delete(*map(build_metric_key, StoredMetric))


def scrape_sample(name, **labels):
    response = create_bearer_client(METRICS_TOKEN).get("/metrics")
    [value] = [
        sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if (sample.name, sample.labels) == (f"shopbell_{name}", labels)
    ]
    return value


def test_metrics_need_their_own_token(client, owner_client):
    assert client.get("/metrics").status_code == 401
    assert owner_client.get("/metrics").status_code == 401


def test_metrics_are_off_without_a_configured_token(settings, monkeypatch):
    monkeypatch.setattr(settings, "metrics_token", None)

    assert create_bearer_client(METRICS_TOKEN).get("/metrics").status_code == 404


def test_reply_latency_spans_message_to_send(chat, stopped_clock):
    chat.send_message("Hello")

    assert scrape_sample("reply_latency_seconds_sum") == pytest.approx(1.5, abs=0.01)
    assert scrape_sample("reply_latency_seconds_bucket", le="1.0") == 0
    assert scrape_sample("reply_latency_seconds_bucket", le="2.0") == 1
    assert scrape_sample("reply_latency_seconds_count") == 1


def test_each_failed_send_is_counted(chat):
    chat.service.send_faults.extend([SendFault.TEMPORARY_ERROR] * 2)

    chat.send_message("Hello")

    labels = {"provider": "whatsapp", "error": "TemporaryProviderError"}
    assert scrape_sample("provider_errors_total", **labels) == 2


@pytest.mark.parametrize(("stage", "max_wait_seconds"), [("reply", 0), ("delivery", 2)])
def test_lag_grows_until_a_worker_finishes(chat, worker, stopped_clock, stage, max_wait_seconds):
    chat.service.send_faults.append(SendFault.TEMPORARY_ERROR)
    chat.post_message("Hello")
    worker.run_queued_tasks(max_wait=timedelta(seconds=max_wait_seconds))
    stopped_clock.shift(timedelta(seconds=60))

    lag_seconds = scrape_sample("queue_lag_seconds", stage=stage)
    worker.run_queued_tasks()

    assert lag_seconds == pytest.approx(60, abs=2)
    assert scrape_sample("queue_lag_seconds", stage=stage) == 0


def test_unprocessed_webhook_is_ingest_lag(chat, stopped_clock):
    chat.post_message("Hello")
    stopped_clock.shift(timedelta(seconds=60))

    assert scrape_sample("queue_lag_seconds", stage="ingest") == pytest.approx(60)


def test_heartbeat_waits_in_each_queue(worker):
    queue_names = ["replies", "media", "background"]
    expected = [scrape_sample("queue_length", queue=name) + 1 for name in queue_names]

    worker.run_task("enqueue_heartbeats")

    assert [scrape_sample("queue_length", queue=name) for name in queue_names] == expected


def test_heartbeat_is_reported_only_for_the_queue_that_ran_it(worker):
    worker.run_task("record_heartbeat", "media", 1_800_000_000)

    assert scrape_sample("queue_heartbeat_timestamp_seconds", queue="media") == 1_800_000_000
    assert scrape_sample("queue_heartbeat_timestamp_seconds", queue="replies") == 0


def test_reply_is_sent_while_measurements_cannot_be_stored(chat, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}")
    chat.service.send_faults.append(SendFault.TEMPORARY_ERROR)

    chat.send_message("Hello")

    assert len(chat.replies) == 1
    assert create_bearer_client(METRICS_TOKEN).get("/metrics").status_code == 503

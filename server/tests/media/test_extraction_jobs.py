from dataclasses import replace
from datetime import timedelta
from functools import partial

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from dev import sample_media
from dev.sample_media import VOICE_NOTE_TEXT, create_receipt, create_voice_note
from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    TemporaryProviderError,
)
from shopbell.channels.events import MessageDeleted
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter, get_integrations
from shopbell.models.channel import ChannelStatus
from shopbell.models.extraction_job import ExtractionJob
from shopbell.models.message import MediaStatus
from shopbell.services.media.jobs import MAX_ATTEMPTS
from shopbell.services.messaging.message_edits import apply_deletion
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.media import build_content, list_stored_paths, receive_media, truncate_content


@pytest.fixture
def run_before(chat, monkeypatch):
    """Return a function that runs a callback before each call of one of the job's slow steps."""
    targets = {
        "download_media": get_adapter(chat.channel.provider),
        "open_variant": get_integrations().media_storage,
        "write_variant": get_integrations().media_storage,
        "transcribe_wav": get_integrations().transcription_client,
    }

    def register_callback(method_name, callback):
        method = getattr(targets[method_name], method_name)

        def call_method(*arguments):
            callback()
            return method(*arguments)

        monkeypatch.setattr(targets[method_name], method_name, call_method)

    return register_callback


def raise_next_error(errors):
    if errors:
        raise errors.pop(0)


def delete_message(app, channel, external_id):
    with app.app_context():
        apply_deletion(db.session.merge(channel), MessageDeleted(external_id=external_id))
        db.session.commit()


def ingest_webhook(worker):
    task = worker.queued_tasks.pop()
    worker.run_task(task.name, *task.arguments)


def test_receipt_opens_after_the_provider_has_discarded_it(chat, client, simulator, clock):
    receipt = create_receipt()
    message = receive_media(chat, receipt)

    simulator.state.messages.clear()
    clock.shift(timedelta(days=60))

    assert client.get(message.media_file.url).data == receipt.data


def test_deleted_message_loses_its_file_and_transcript(app, chat, client, worker, business):
    message = receive_media(chat, create_voice_note())
    url = message.media_file.url

    delete_message(app, chat.channel, message.external_id)
    worker.run_queued_tasks()

    assert (message.media_file, message.transcript) == (None, None)
    assert client.get(url).status_code == 404
    assert list_stored_paths(business.id) == []


@pytest.mark.parametrize(
    ("step", "expected_request_count"),
    [("download_media", 0), ("open_variant", 0), ("transcribe_wav", 1)],
)
def test_message_deleted_during_extraction_stays_empty(
    app, chat, worker, clock, simulator, run_before, step, expected_request_count
):
    chat.post_message(media=create_voice_note())
    ingest_webhook(worker)
    [message] = chat.messages
    run_before(step, partial(delete_message, app, chat.channel, message.external_id))

    worker.run_queued_tasks()
    clock.shift(timedelta(hours=2))
    worker.run_task("purge_media_storage")

    assert (message.media_file, message.transcript, message.media_status) == (None, None, None)
    assert list_stored_paths(message.business_id) == []
    assert len(simulator.services["transcription"].requests) == expected_request_count


@pytest.mark.parametrize("step", ["download_media", "write_variant", "transcribe_wav"])
def test_no_transaction_is_open_during_a_slow_step(chat, run_before, step):
    transaction_states = set()
    run_before(step, lambda: transaction_states.add(db.session().in_transaction()))

    chat.send_message(media=create_voice_note())

    assert transaction_states == {False}


def test_echo_is_stored_without_a_model_call(chat, simulator):
    message = receive_media(chat, create_voice_note(), author="owner")

    assert message.media_file.has_playback
    assert simulator.services["transcription"].requests == []


@pytest.mark.parametrize(
    "changes",
    [
        {"is_history": True},
        {"expects_reply": False},
        {"sent_at": get_current_time() - timedelta(days=3)},
    ],
    ids=["history", "no reply expected", "days late"],
)
def test_unanswerable_message_is_stored_without_a_model_call(chat, simulator, monkeypatch, changes):
    adapter = get_adapter(chat.channel.provider)
    parse_webhook = adapter.parse_webhook
    monkeypatch.setattr(
        adapter,
        "parse_webhook",
        lambda payload: [replace(event, **changes) for event in parse_webhook(payload)],
    )

    assert receive_media(chat, create_voice_note()).media_file.has_playback
    assert simulator.services["transcription"].requests == []


def test_concurrent_duplicate_tasks_transcribe_once(chat, worker, simulator):
    chat.post_message(media=create_voice_note())
    ingest_webhook(worker)
    [job] = list_rows(ExtractionJob)

    run_concurrently([partial(worker.run_task, "extract_message_media", job.id)] * 4)

    assert len(simulator.services["transcription"].requests) == 1


def test_lost_task_is_requeued_and_the_reply_follows(chat, worker, clock):
    chat.post_message(media=create_voice_note())
    ingest_webhook(worker)
    worker.queued_tasks.clear()

    clock.shift(timedelta(seconds=30))
    worker.run_task("requeue_extraction_jobs")
    worker.run_queued_tasks()

    assert chat.messages[0].transcript == VOICE_NOTE_TEXT
    assert len(chat.replies) == 1


def test_temporary_download_failure_is_retried(chat, run_before):
    run_before("download_media", partial(raise_next_error, [TemporaryProviderError("status 503")]))

    assert receive_media(chat, create_voice_note()).transcript == VOICE_NOTE_TEXT


def test_download_stops_after_the_last_attempt(chat, worker, run_before):
    errors = [TemporaryProviderError("status 503")] * (MAX_ATTEMPTS + 1)
    run_before("download_media", partial(raise_next_error, errors))

    chat.post_message(media=create_voice_note())
    worker.run_queued_tasks(max_wait=timedelta(days=1))

    assert chat.messages[0].media_status is MediaStatus.FAILED
    assert len(errors) == 1


def test_file_that_stops_the_worker_fails_after_the_last_attempt(chat, worker, clock, run_before):
    run_before("open_variant", partial(raise_next_error, [SystemExit()] * MAX_ATTEMPTS))
    chat.post_message(media=create_voice_note())

    for _ in range(MAX_ATTEMPTS):
        with pytest.raises(SystemExit):
            worker.run_queued_tasks()
        clock.shift(timedelta(minutes=5))
        worker.run_task("requeue_extraction_jobs")
    worker.run_queued_tasks()

    assert chat.messages[0].media_status is MediaStatus.FAILED


@pytest.mark.parametrize(
    ("step", "error", "expected"),
    [
        ("download_media", PermanentProviderError("status 404"), MediaStatus.FAILED),
        ("open_variant", SoftTimeLimitExceeded(), MediaStatus.TOO_LARGE),
    ],
)
def test_permanent_failure_is_not_retried(chat, run_before, step, error, expected):
    run_before(step, partial(raise_next_error, [error]))

    assert receive_media(chat, create_voice_note()).media_status is expected


def test_download_with_a_revoked_token_sets_the_channel_error(chat, run_before):
    run_before("download_media", partial(raise_next_error, [ChannelAccessError("code 190")]))

    assert receive_media(chat, create_voice_note()).media_status is MediaStatus.FAILED
    assert chat.channel.status is ChannelStatus.ERROR


def test_file_over_25_megabytes_is_not_stored(chat):
    message = receive_media(chat, build_content(bytes(26 * 2**20), "archive.bin"))

    assert (message.media_status, message.media_file) == (MediaStatus.TOO_LARGE, None)


@pytest.mark.parametrize(
    "create_content",
    [
        sample_media.create_photo,
        sample_media.create_voice_note,
        sample_media.create_video,
        sample_media.create_pdf,
        sample_media.create_spreadsheet,
    ],
)
def test_corrupt_file_ends_the_job_with_a_request_for_text(chat, create_content):
    message = receive_media(chat, truncate_content(create_content(), 100))

    assert message.media_status is MediaStatus.UNSUPPORTED
    assert list_rows(ExtractionJob) == []
    assert "as text" in chat.replies[0]


def test_error_page_in_place_of_an_image_is_not_read_as_a_document(chat):
    message = receive_media(chat, build_content(b"URL signature expired", "a.jpg", "image/jpeg"))

    assert (message.media_status, message.transcript) == (MediaStatus.UNSUPPORTED, None)

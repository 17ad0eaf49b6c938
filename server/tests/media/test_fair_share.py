from dev.sample_media import create_video, create_voice_note
from shopbell.core.database import db
from shopbell.models.extraction_job import ExtractionJob
from shopbell.services.media import jobs
from tests.support.chats import create_chat
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory

VIDEO = create_video(size=(64, 48))
VOICE_NOTE = create_voice_note()


def create_waiting_job(chat, content):
    chat.post_message(media=content)
    ingestion = chat.worker.queued_tasks.pop()
    chat.worker.run_task(ingestion.name, *ingestion.arguments)
    chat.worker.queued_tasks.clear()
    return list_rows(ExtractionJob)[-1]


def create_running_job(chat, content):
    job = jobs.claim_job(create_waiting_job(chat, content).id)
    db.session.commit()
    return job


def test_business_runs_one_video_at_a_time(chat):
    create_running_job(chat, VIDEO)

    assert jobs.claim_job(create_waiting_job(chat, VIDEO).id) is None


def test_voice_note_runs_concurrently_with_a_video_of_the_same_business(chat):
    create_running_job(chat, VIDEO)

    assert jobs.claim_job(create_waiting_job(chat, VOICE_NOTE).id) is not None


def test_second_job_yields_to_another_business(chat, worker):
    create_running_job(chat, VOICE_NOTE)
    second_job = create_waiting_job(chat, VOICE_NOTE)
    other_job = create_waiting_job(create_chat(BusinessFactory(), chat.service, worker), VOICE_NOTE)

    assert jobs.claim_job(second_job.id) is None
    assert jobs.claim_job(other_job.id) is not None


def test_ended_job_enqueues_the_oldest_waiting_job(chat, worker):
    running_job = create_running_job(chat, VIDEO)
    oldest_job = create_waiting_job(chat, VIDEO)
    create_waiting_job(chat, VIDEO)

    jobs.end_job(running_job.id)
    db.session.commit()

    assert [task.arguments for task in worker.queued_tasks] == [(oldest_job.id,)]

"""The periodic tasks and the queue of each task, by name, so that the scheduler imports no task."""

# Tasks that mostly wait for the network, on a gevent pool. This is the default queue.
REPLIES_QUEUE = "replies"
# CPU-bound tasks with time limits, on process pools.
MEDIA_QUEUE = "media"
BACKGROUND_QUEUE = "background"

TASK_QUEUES = {
    "extract_message_media": MEDIA_QUEUE,
    "crawl_website": BACKGROUND_QUEUE,
    "delete_unreferenced_media": BACKGROUND_QUEUE,
    "extract_asset_text": BACKGROUND_QUEUE,
    "purge_business": BACKGROUND_QUEUE,
    "purge_media_storage": BACKGROUND_QUEUE,
    "rebuild_report_snapshot": BACKGROUND_QUEUE,
    "request_report_snapshots": BACKGROUND_QUEUE,
}

TASK_INTERVALS_SECONDS = {
    # Work that has become due.
    "enqueue_due_polls": 2,
    "enqueue_google_syncs": 10,
    "enqueue_overdue_confirmations": 10,
    "enqueue_due_reminders": 15,
    "enqueue_heartbeats": 15,
    "check_push_receipts": 30,
    "end_timed_out_takeovers": 30,
    "enqueue_due_follow_ups": 30,
    "enqueue_overdue_payments": 30,
    "enqueue_due_refreshes": 60,
    "enqueue_ended_appointments": 60,
    "request_report_snapshots": 600,
    # Work whose task was lost.
    "requeue_overdue_work": 3,
    "requeue_overdue_comments": 5,
    "requeue_extraction_jobs": 10,
    "requeue_overdue_pushes": 10,
    "requeue_overdue_crawls": 30,
    "requeue_business_purges": 600,
    # Expired data.
    "purge_media_storage": 60,
    "revoke_expired_sessions": 60,
    "delete_expired_connection_attempts": 600,
    "delete_old_webhook_events": 600,
    "delete_expired_previews": 3600,
    "delete_unreferenced_media": 3600,
}

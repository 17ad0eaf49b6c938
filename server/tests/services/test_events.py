from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.notification import Notification, NotificationType
from shopbell.services.alerting.notifications import notify_owner
from tests.support.database import list_rows


def test_task_is_published_only_at_commit(business, worker):
    with db.session.begin_nested():
        enqueue_task("requeue_overdue_work")
    assert worker.queued_tasks == []

    db.session.commit()

    assert [task.name for task in worker.queued_tasks] == ["requeue_overdue_work"]


def test_rollback_discards_the_task(business, worker):
    db.session.refresh(business)
    enqueue_task("requeue_overdue_work")

    db.session.rollback()
    db.session.commit()

    assert worker.queued_tasks == []


def test_owner_is_notified_once_per_key(business, worker):
    for _ in range(2):
        notify_owner(business.id, NotificationType.HANDOFF, deduplication_key="1", parameters={})
    db.session.commit()

    assert len(list_rows(Notification)) == len(worker.get_payloads("alert.new")) == 1

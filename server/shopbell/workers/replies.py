from uuid import UUID

import structlog
from celery import shared_task

from shopbell.bot.replies import draft_reply
from shopbell.bot.turns import abort_turn, claim_turn, commit_turn
from shopbell.core.database import db
from shopbell.workers.concurrency_limits import ConcurrencyLimit

logger = structlog.get_logger()


@shared_task(name="generate_reply")
def generate_reply(conversation_id: UUID, business_id: UUID) -> None:
    draft_limit.submit_job(business_id, conversation_id)


def run_turn(conversation_id: UUID) -> None:
    turn = claim_turn(conversation_id)
    db.session.commit()
    if turn is None:
        return
    try:
        commit_turn(turn, draft_reply(turn.context))
        db.session.commit()
    except Exception:
        logger.exception("reply_failed", conversation_id=str(conversation_id))
        db.session.rollback()
        abort_turn(turn)
        db.session.commit()


draft_limit = ConcurrencyLimit(run_turn, max_running_count=45, saturated_running_count=10)

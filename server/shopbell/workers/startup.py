"""What a worker does once, before it takes tasks or forks its pool."""

import gc
from typing import Any

from celery.signals import celeryd_after_setup
from sqlalchemy.orm import configure_mappers

from shopbell.bot.language.detection import detect_language
from shopbell.bot.validation.amounts import compile_amount_pattern
from shopbell.services.localization import DEFAULT_LANGUAGE
from shopbell.services.messaging.opt_outs import load_phrase_languages
from shopbell.workers.schedule import REPLIES_QUEUE

# No lexicon has all of these words, so detection loads every lexicon and the trigram models.
WARM_UP_TEXT = "lorem ipsum dolor sit amet"
# The default of 700 collects several times during every task.
ALLOCATIONS_PER_COLLECTION = 10_000


@celeryd_after_setup.connect
def prepare_worker(instance: Any, **signal_arguments: Any) -> None:
    configure_mappers()
    if REPLIES_QUEUE in instance.app.amqp.queues.consume_from:
        load_language_data()
    # A full collection would otherwise scan every imported object, pausing all threads, and copy
    # the pages that a forked process shares with its parent.
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)


def load_language_data() -> None:
    """Otherwise each thread of a busy worker's first seconds would load it for itself."""
    detect_language(WARM_UP_TEXT, DEFAULT_LANGUAGE)
    compile_amount_pattern()
    load_phrase_languages()

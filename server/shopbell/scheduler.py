"""The production scheduler: `celery --app shopbell.scheduler beat`.

It only publishes task names, so it saves the memory of the Flask app and its libraries.
"""

from typing import Any

from celery import Celery

from shopbell.core.logging import configure_logging
from shopbell.core.settings import load_settings
from shopbell.workers.celery_config import build_celery_config

settings = load_settings()
configure_logging(settings.log_level)
celery: "Celery[Any]" = Celery("shopbell")
celery.conf.update(build_celery_config(settings))

"""The Celery application, with the tasks of every module of this package."""

from typing import Any

from celery import Celery, Task
from celery.signals import worker_process_init
from flask import Flask

from shopbell.core.database import db
from shopbell.core.modules import import_submodules
from shopbell.core.settings import Settings
from shopbell.workers.celery_config import build_celery_config


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    def discard_inherited_connections(**signal_arguments: Any) -> None:
        with app.app_context():
            db.engine.dispose(close=False)

    import_submodules("shopbell.workers")
    celery: Celery[Any] = Celery("shopbell", task_cls=AppContextTask)
    celery.conf.update(build_celery_config(settings))
    celery.set_default()
    worker_process_init.connect(discard_inherited_connections, weak=False)
    return celery

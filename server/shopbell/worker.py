"""The production workers: `celery --app shopbell.worker worker`."""

from shopbell.production import create_production_app

celery = create_production_app().extensions["celery"]

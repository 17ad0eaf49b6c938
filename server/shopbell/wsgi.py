"""The production API: `gunicorn shopbell.wsgi:app`."""

from shopbell.production import create_production_app

app = create_production_app(async_mode="gevent")

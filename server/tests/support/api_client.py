from flask import current_app, has_app_context
from flask.testing import FlaskClient

from shopbell.core.database import db
from shopbell.models.user import User
from shopbell.services.accounts.auth_sessions import issue_owner_token


class ApiClient(FlaskClient):
    """Gives each request its own database session, so that a missing commit fails the test."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def create_bearer_client(token):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_owner_token(business):
    token = issue_owner_token(db.session.get(User, business.owner_uid))
    db.session.commit()
    return token


def create_owner_client(business):
    return create_bearer_client(create_owner_token(business))


def set_language(client, accept_language):
    client.environ_base["HTTP_ACCEPT_LANGUAGE"] = accept_language


def get_error_fields(response):
    return [detail["field"] for detail in response.json["error"]["details"]]

from shopbell.core.database import db
from shopbell.models.notification import NotificationType
from shopbell.services.alerting.notifications import notify_owner

PUSH_TOKEN = "ExponentPushToken[first-phone]"


def register_device(owner_client, push_token=PUSH_TOKEN, **fields):
    return owner_client.patch("/api/v1/device", json={"pushToken": push_token, **fields})


def add_keyword(owner_client, word):
    return owner_client.post("/api/v1/alert-keywords", json={"word": word})


def list_alerts(owner_client, **query):
    return owner_client.get("/api/v1/alerts", query_string=query).json["items"]


def create_handoff_notification(business, deduplication_key="1", contact_name="Maya Singh"):
    notify_owner(
        business.id,
        NotificationType.HANDOFF,
        deduplication_key=deduplication_key,
        parameters={"contactName": contact_name, "reason": "person_requested"},
    )
    db.session.commit()

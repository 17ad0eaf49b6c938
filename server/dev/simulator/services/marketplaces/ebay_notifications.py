import base64
import json
import re
from typing import Any
from uuid import uuid4

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.simulator.services.marketplaces.ebay_accounts import (
    APPLICATION_TOKEN,
    EbayAccountApi,
    authenticate_application,
    raise_error,
)
from dev.simulator.state import SimulatedAccount
from dev.simulator.token_grants import get_bearer_token
from shopbell.core.clock import get_current_time

KEY_ID = "5b0c7a52-0000-4000-8000-000000000001"
# Constant, because the server caches the public key across a restart of the simulator.
SIGNING_KEY = ec.derive_private_key(int.from_bytes(b"simulated-ebay-key"), ec.SECP256R1())


def build_signature(body: bytes, key_id: str = KEY_ID) -> str:
    signature = base64.b64encode(SIGNING_KEY.sign(body, ec.ECDSA(hashes.SHA1()))).decode()
    fields = {"alg": "ecdsa", "kid": key_id, "signature": signature, "digest": "SHA1"}
    return base64.b64encode(json.dumps(fields).encode()).decode()


class EbayNotificationApi(EbayAccountApi):
    def reset_state(self) -> None:
        super().reset_state()
        self.alert_email = ""
        self.destinations: dict[str, Any] = {}
        self.application_subscriptions: dict[str, Any] = {}
        self.key_lookup_count = 0

    def add_routes(self, blueprint: Blueprint) -> None:
        super().add_routes(blueprint)
        path = "/commerce/notification/v1"
        blueprint.get(f"{path}/public_key/<key_id>")(self.get_public_key)
        blueprint.put(f"{path}/config")(self.update_config)
        blueprint.get(f"{path}/destination")(self.list_destinations)
        blueprint.post(f"{path}/destination")(self.create_destination)
        blueprint.put(f"{path}/destination/<destination_id>")(self.update_destination)
        blueprint.get(f"{path}/subscription")(self.list_subscriptions)
        blueprint.post(f"{path}/subscription")(self.create_subscription)
        blueprint.delete(f"{path}/subscription/<subscription_id>")(self.delete_subscription)

    def revoke_access(self, account: SimulatedAccount) -> None:
        super().revoke_access(account)
        self.post_notification("AUTHORIZATION_REVOCATION", userId=account.id, username=account.name)

    def post_webhook(self, payload: Any) -> int:
        body = json.dumps(payload, separators=(",", ":")).encode()
        headers = {"Content-Type": "application/json", "X-EBAY-SIGNATURE": build_signature(body)}
        return self.send_webhook("/webhooks/ebay", body, headers)

    def post_notification(self, topic: str, **data: Any) -> int:
        now = get_current_time().isoformat()
        notification = {
            "notificationId": str(uuid4()),
            "eventDate": now,
            "publishDate": now,
            "publishAttemptCount": 1,
            "data": data,
        }
        metadata = {"topic": topic, "schemaVersion": "1.0", "deprecated": False}
        return self.post_webhook({"metadata": metadata, "notification": notification})

    def get_public_key(self, key_id: str) -> ResponseReturnValue:
        authenticate_application()
        self.key_lookup_count += 1
        if key_id != KEY_ID:
            raise_error(404, 195001, "The specified key id is invalid.")
        pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return {"key": pem.decode().replace("\n", ""), "algorithm": "ECDSA", "digest": "SHA1"}

    def update_config(self) -> ResponseReturnValue:
        authenticate_application()
        self.alert_email = request.get_json()["alertEmail"]
        return "", 204

    def list_destinations(self) -> ResponseReturnValue:
        authenticate_application()
        return {"destinations": list(self.destinations.values()), "total": len(self.destinations)}

    def create_destination(self) -> ResponseReturnValue:
        endpoints = [item["deliveryConfig"]["endpoint"] for item in self.destinations.values()]
        if request.get_json()["deliveryConfig"]["endpoint"] in endpoints:
            raise_error(409, 195021, "Destination exists for this endpoint")
        self.update_destination(str(uuid4()))
        return "", 201

    def update_destination(self, destination_id: str) -> ResponseReturnValue:
        authenticate_application()
        body = request.get_json()
        if not self.alert_email:
            raise_error(409, 195003, "Please provide configurations required for notifications.")
        if not re.fullmatch("[A-Za-z0-9_-]{32,80}", body["deliveryConfig"]["verificationToken"]):
            raise_error(400, 195019, "Invalid or missing verification token for this endpoint.")
        self.destinations[destination_id] = body | {"destinationId": destination_id}
        return "", 204

    def get_caller_subscriptions(self) -> dict[str, Any]:
        if get_bearer_token() == APPLICATION_TOKEN:
            return self.application_subscriptions
        account = self.authenticate_seller("commerce.notification.subscription")
        return account.details.setdefault("subscriptions", {})

    def list_subscriptions(self) -> ResponseReturnValue:
        subscriptions = list(self.get_caller_subscriptions().values())
        return {"subscriptions": subscriptions, "total": len(subscriptions)}

    def create_subscription(self) -> ResponseReturnValue:
        subscriptions, body = self.get_caller_subscriptions(), request.get_json()
        if body["destinationId"] not in self.destinations:
            raise_error(400, 195007, "Invalid or missing destination id.")
        if (body["topicId"] == "NEW_MESSAGE") == (get_bearer_token() == APPLICATION_TOKEN):
            raise_error(403, 195011, "Not authorized for this topic.")
        if any(item["topicId"] == body["topicId"] for item in subscriptions.values()):
            raise_error(409, 195012, "Subscription already exists")
        subscription_id = str(uuid4())
        subscriptions[subscription_id] = body | {"subscriptionId": subscription_id}
        return "", 201

    def delete_subscription(self, subscription_id: str) -> ResponseReturnValue:
        if self.get_caller_subscriptions().pop(subscription_id, None) is None:
            raise_error(404, 195013, "The subscription id does not exist.")
        return "", 204

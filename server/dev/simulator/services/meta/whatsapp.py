"""The WhatsApp Cloud API. An account is a phone number, by default one of the Business app."""

import time
from dataclasses import replace
from datetime import timedelta
from typing import Any, ClassVar

from flask import Blueprint

from dev.simulator.channel import SendFault
from dev.simulator.service import SimulatorAddress
from dev.simulator.services.meta import whatsapp_payloads as payloads
from dev.simulator.services.meta.channel import SimulatedMetaChannel
from dev.simulator.services.meta.graph import (
    META_APP_ID,
    VERIFY_TOKEN,
    omit_empty_values,
    select_fields,
)
from dev.simulator.services.meta.message_templates import add_server_templates
from dev.simulator.services.meta.whatsapp_accounts import (
    CONFIG_ID,
    WEBHOOK_FIELDS,
    WhatsAppManagementApi,
    describe_number,
)
from dev.simulator.services.meta.whatsapp_media import WhatsAppMediaApi
from dev.simulator.services.meta.whatsapp_sending import WhatsAppSendApi
from dev.simulator.state import (
    SimulatedAccount,
    SimulatedCustomer,
    SimulatedMessage,
    generate_numeric_id,
    generate_phone_number,
)
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time


class SimulatedWhatsApp(SimulatedMetaChannel):
    name = "whatsapp"
    webhook_object = "whatsapp_business_account"
    code_lifetime = timedelta(seconds=30)
    fault_errors: ClassVar = {
        SendFault.RATE_LIMIT: (130429, 400),
        SendFault.TEMPORARY_ERROR: (131000, 500),
        SendFault.RECIPIENT_UNAVAILABLE: (131026, 400),
    }

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "meta_app_id": META_APP_ID,
            "meta_app_secret": cls.get_app_secret(),
            "meta_verify_token": VERIFY_TOKEN,
            "whatsapp_config_id": CONFIG_ID,
            "whatsapp_api_url": address.api_url,
            "whatsapp_sdk_url": f"{address.browser_url}/sdk.js",
        }

    def add_routes(self, blueprint: Blueprint) -> None:
        self.management_api = WhatsAppManagementApi(self)
        self.media_api = WhatsAppMediaApi(self)
        graph = self.create_graph_blueprint()
        self.management_api.add_routes(blueprint, graph)
        self.media_api.add_routes(blueprint, graph)
        graph.get("/<object_id>")(self.describe_object)
        graph.post("/<account_id>/messages")(WhatsAppSendApi(self).handle_send)
        blueprint.register_blueprint(graph)

    def describe_object(self, object_id: str) -> dict[str, Any]:
        if any(account.id == object_id for account in self.list_accounts()):
            return select_fields(describe_number(self.authorize_account(object_id)))
        return self.media_api.describe_media(object_id)

    def create_account(self, name: str) -> SimulatedAccount:
        account = super().create_account(name)
        account.details.update(
            waba_id=generate_numeric_id(),
            phone_number=generate_phone_number().removeprefix("+"),
            is_on_biz_app=True,
            is_registered=True,
            sync_types=[],
        )
        return account

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        account.details["subscribed_fields"] = list(WEBHOOK_FIELDS)
        add_server_templates(account)
        return ChannelAccount(
            external_account_id=account.id,
            display_name=f"{account.name} · +{account.details['phone_number']}",
            credentials={"access_token": self.issue_token([account])},
            provider_state={
                "waba_id": account.details["waba_id"],
                "phone_number": account.details["phone_number"],
                "is_on_business_app": account.details["is_on_biz_app"],
                "owner_user_ids": [account.details["owner_user_id"]],
            },
            refresh_due_at=get_current_time() + timedelta(hours=25),
        )

    def revoke_access(self, account: SimulatedAccount) -> None:
        super().revoke_access(account)
        update = {"event": "PARTNER_REMOVED", "phone_number": account.details["phone_number"]}
        self.publish_change(account, "account_update", update)

    def publish_message(self, message: SimulatedMessage) -> None:
        if message.author == "api":
            statuses = [payloads.build_status(message, status) for status in ("sent", "delivered")]
            self.publish_change(message.account, "messages", {"statuses": statuses})
            return
        field = "messages" if message.author == "customer" else "smb_message_echoes"
        self.publish_change(message.account, field, payloads.build_message_value(message))

    def publish_status(
        self, message: SimulatedMessage, status: str, error_code: int | None = None
    ) -> None:
        statuses = [payloads.build_status(message, status, error_code)]
        self.publish_change(message.account, "messages", {"statuses": statuses})

    def publish_change(self, account: SimulatedAccount, field: str, value: dict[str, Any]) -> None:
        if field != "account_update":
            metadata = {
                "display_phone_number": account.details["phone_number"],
                "phone_number_id": account.id,
            }
            value = {"messaging_product": "whatsapp", "metadata": metadata, **value}
        entry = {"id": account.details["waba_id"], "changes": [{"field": field, "value": value}]}
        self.post_entry(account, field, entry)

    def edit_message(self, message: SimulatedMessage, text: str) -> None:
        message.text = text
        self.publish_revision(message, "edit", {"message": payloads.build_content(message)})

    def delete_message(self, message: SimulatedMessage) -> None:
        self.publish_revision(message, "revoke", {})

    def publish_revision(
        self, message: SimulatedMessage, revision_type: str, fields: dict[str, Any]
    ) -> None:
        revision = {"original_message_id": payloads.get_wamid(message), **fields}
        details = {"content": {"type": revision_type, revision_type: revision}}
        self.publish_message(replace(message, id=generate_numeric_id(), details=details))

    def save_contact(
        self, account: SimulatedAccount, customer: SimulatedCustomer, is_saved: bool = True
    ) -> None:
        """Add the customer to the owner's address book, or remove them from it."""
        contact = {
            "full_name": customer.name if is_saved else None,
            "phone_number": payloads.get_wa_id(customer),
            "user_id": payloads.get_user_id(customer),
        }
        item = {
            "type": "contact",
            "action": "add" if is_saved else "remove",
            "contact": omit_empty_values(contact),
            "metadata": {"timestamp": str(int(time.time()))},
        }
        self.publish_change(account, "smb_app_state_sync", {"state_sync": [item]})

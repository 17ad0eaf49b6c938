import json
import re
import secrets
from datetime import timedelta
from typing import Any

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SendFault, SimulatedChannel
from dev.simulator.consent import handle_consent, redirect_to_confirmation
from dev.simulator.service import SimulatorAddress
from dev.simulator.services.telegram import objects
from dev.simulator.services.telegram.validation import MEGABYTE, raise_error, read_text, read_upload
from dev.simulator.state import SimulatedAccount, SimulatedCustomer, SimulatedMessage
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time

BOT_TOKEN = f"{objects.BOT_USER['id']}:simulated-telegram-bot-token"
WEBHOOK_SECRET = "simulated-telegram-webhook-secret"
MESSAGING_WINDOW = timedelta(hours=24)
UPLOAD_METHODS = {"sendPhoto", "sendVideo", "sendVoice", "sendAudio", "sendDocument"}


class SimulatedTelegram(SimulatedChannel):
    name = "telegram"

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "telegram_bot_token": BOT_TOKEN,
            "telegram_bot_username": objects.BOT_USER["username"],
            "telegram_webhook_secret": WEBHOOK_SECRET,
            "telegram_api_url": address.api_url,
            "telegram_link_url": address.browser_url,
        }

    def reset_state(self) -> None:
        super().reset_state()
        self.webhook: dict[str, Any] = {}

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.route(f"/{objects.BOT_USER['username']}", methods=["GET", "POST"])(self.open_bot)
        blueprint.post("/bot<token>/<method_name>")(self.handle_call)
        blueprint.get(f"/file/bot{BOT_TOKEN}/files/<file_id>")(self.download_file)

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        account.details |= {"connection_id": secrets.token_urlsafe(), "can_reply": True}
        return ChannelAccount(
            external_account_id=account.id,
            display_name=account.name,
            provider_state={"business_connection_id": account.details["connection_id"]},
        )

    def revoke_access(self, account: SimulatedAccount) -> None:
        super().revoke_access(account)
        if "connection_id" in account.details:
            self.publish_connection(account)

    def post_webhook(self, payload: Any) -> int:
        headers = {
            "Content-Type": "application/json",
            "X-Telegram-Bot-Api-Secret-Token": WEBHOOK_SECRET,
        }
        return self.send_webhook("/webhooks/telegram", json.dumps(payload).encode(), headers)

    def post_update(self, **content: Any) -> None:
        self.post_webhook({"update_id": secrets.randbelow(2**31), **content})

    def publish_message(self, message: SimulatedMessage) -> None:
        # Telegram never delivers a bot's own messages.
        if message.author != "api":
            self.post_update(business_message=objects.build_business_message(message))

    def publish_connection(self, account: SimulatedAccount) -> None:
        self.post_update(business_connection=objects.build_connection(account))

    def edit_message(self, message: SimulatedMessage, text: str) -> None:
        message.text = text
        self.post_update(edited_business_message=objects.build_business_message(message))

    def delete_message(self, message: SimulatedMessage) -> None:
        self.state.messages.remove(message)
        deletion = {
            "business_connection_id": message.account.details["connection_id"],
            "chat": objects.build_chat(message.customer),
            "message_ids": [int(message.id)],
        }
        self.post_update(deleted_business_messages=deletion)

    def open_bot(self) -> ResponseReturnValue:
        """Allow stands for both of the owner's steps: Start, and Chat Automation."""

        def start_bot(accounts: list[SimulatedAccount]) -> ResponseReturnValue:
            if not accounts:
                return close_bot()
            account = accounts[0]
            account.details.pop("confirmation_url", None)
            account.details["has_started_bot"] = True
            self.grant_access(account)
            command = f"/start {request.args['start']}"
            owner = objects.build_owner(account)
            self.post_update(message=objects.build_bot_chat_message(account, owner, command))
            self.publish_connection(account)
            return redirect_to_confirmation(account)

        def close_bot() -> ResponseReturnValue:
            return "Telegram reports nothing when the bot is not started. Return to Shopbell."

        return handle_consent(self, start_bot, close_bot)

    def handle_call(self, token: str, method_name: str) -> ResponseReturnValue:
        if token != BOT_TOKEN:
            raise_error(401, "Unauthorized")
        parameters = request.get_json(silent=True) or request.form.to_dict()
        return {"ok": True, "result": self.run_method(method_name, parameters)}

    def run_method(self, method_name: str, parameters: dict[str, Any]) -> Any:
        if method_name == "getMe":
            return objects.BOT_USER | {"can_connect_to_business": True}
        if method_name == "setWebhook":
            return self.set_webhook(parameters)
        if method_name == "getFile":
            return self.get_file(parameters["file_id"])
        if method_name == "getBusinessConnection":
            return objects.build_connection(self.get_connected_account(parameters))
        if method_name != "sendMessage" and method_name not in UPLOAD_METHODS:
            raise_error(404, "Not Found: method not found")
        if "business_connection_id" in parameters:
            return self.send_to_customer(method_name, parameters)
        return self.send_to_owner(parameters)

    def set_webhook(self, parameters: dict[str, Any]) -> bool:
        if not re.fullmatch("[A-Za-z0-9_-]{0,256}", parameters.get("secret_token", "")):
            raise_error(400, "Bad Request: secret token contains unallowed characters")
        self.webhook = parameters
        return True

    def get_connected_account(self, parameters: dict[str, Any]) -> SimulatedAccount:
        for account in self.list_accounts():
            if account.details.get("connection_id") == parameters["business_connection_id"]:
                return account
        return raise_error(400, "Bad Request: business connection not found")

    def send_to_owner(self, parameters: dict[str, Any]) -> dict[str, Any]:
        for account in self.list_accounts():
            if account.id == str(parameters["chat_id"]) and account.details.get("has_started_bot"):
                if link := re.search(r"\w+://\S+", parameters["text"]):
                    account.details["confirmation_url"] = link[0]
                    account.details["confirmation_text"] = parameters["text"]
                return objects.build_bot_chat_message(account, objects.BOT_USER, parameters["text"])
        return raise_error(403, "Forbidden: bot can't initiate conversation with a user")

    def send_to_customer(self, method_name: str, parameters: dict[str, Any]) -> dict[str, Any]:
        account = self.get_connected_account(parameters)
        if account.is_revoked:
            raise_error(400, "Bad Request: BUSINESS_CONNECTION_INVALID")
        self.raise_send_fault()
        customer = self.get_recipient(account, str(parameters["chat_id"]))
        if method_name == "sendMessage":
            text, media = read_text(parameters), None
        else:
            text, media = parameters.get("caption", ""), read_upload(method_name)
        message = self.send_message(account, customer, text, media=media, author="api")
        message.details["method"] = method_name
        return objects.build_business_message(message)

    def raise_send_fault(self) -> None:
        match self.pop_send_fault():
            case SendFault.RATE_LIMIT:
                raise_error(429, "Too Many Requests: retry after 5", retry_after=5)
            case SendFault.TEMPORARY_ERROR:
                raise_error(503, "Service Unavailable")
            case SendFault.RECIPIENT_UNAVAILABLE:
                raise_error(403, "Forbidden: user is deactivated")

    def get_recipient(self, account: SimulatedAccount, chat_id: str) -> SimulatedCustomer:
        messages = self.list_messages(account, "customer")
        inbound = [message for message in messages if message.customer.id == chat_id]
        if not account.details["can_reply"]:
            raise_error(400, "Bad Request: BUSINESS_PEER_INVALID")
        if not inbound or get_current_time() - inbound[-1].created_at > MESSAGING_WINDOW:
            raise_error(400, "Bad Request: BUSINESS_PEER_USAGE_MISSING")
        return inbound[-1].customer

    def get_media(self, file_id: str) -> MediaContent:
        for message in self.state.messages:
            if message.id == file_id and message.media:
                return message.media
        return raise_error(400, "Bad Request: wrong file_id or the file is temporarily unavailable")

    def get_file(self, file_id: str) -> dict[str, Any]:
        if len(self.get_media(file_id).data) > 20 * MEGABYTE:
            raise_error(400, "Bad Request: file is too big")
        return {"file_id": file_id, "file_unique_id": file_id, "file_path": f"files/{file_id}"}

    def download_file(self, file_id: str) -> ResponseReturnValue:
        return self.get_media(file_id).data, {"Content-Type": "application/octet-stream"}

"""Embedded Signup and the WhatsApp Business Management API."""

import re
from datetime import timedelta
from pathlib import Path
from typing import Any

from flask import Blueprint, Response, render_template_string, request, send_file
from flask.typing import ResponseReturnValue

from dev.simulator.services.meta.channel import SimulatedMetaChannel
from dev.simulator.services.meta.graph import (
    build_page,
    get_access_token,
    get_parameters,
    raise_graph_error,
    raise_missing_object,
    require_parameter,
)
from dev.simulator.services.meta.message_templates import handle_template_request
from dev.simulator.state import SimulatedAccount, generate_numeric_id

CONFIG_ID = "480000000000002"
SCOPES = ["whatsapp_business_management", "whatsapp_business_messaging"]
WEBHOOK_FIELDS = [
    "messages",
    "account_update",
    "smb_message_echoes",
    "smb_app_state_sync",
    "history",
    "standby",
    "user_id_update",
]
EXPIRING_TOKEN_LIFETIME = timedelta(days=60)
RESULT_PAGE = """<!doctype html><script>
parent.postMessage(JSON.stringify({{ event | tojson }}), "*");
parent.postMessage({ code: {{ code | tojson }} }, "*");
</script>"""


def describe_number(account: SimulatedAccount) -> dict[str, Any]:
    return {
        "id": account.id,
        "verified_name": account.name,
        "display_phone_number": f"+{account.details['phone_number']}",
        "is_on_biz_app": account.details["is_on_biz_app"],
        "platform_type": "CLOUD_API" if account.details["is_registered"] else "NOT_APPLICABLE",
    }


def list_waba_ids(accounts: list[SimulatedAccount]) -> list[str]:
    return list(dict.fromkeys(account.details["waba_id"] for account in accounts))


class WhatsAppManagementApi:
    def __init__(self, channel: SimulatedMetaChannel) -> None:
        self.channel = channel

    def add_routes(self, blueprint: Blueprint, graph: Blueprint) -> None:
        blueprint.get("/sdk.js")(self.serve_sdk)
        blueprint.route("/dialog/oauth", methods=["GET", "POST"])(self.show_dialog)
        blueprint.get("/dialog/result")(self.show_result)
        graph.get("/oauth/access_token")(self.issue_business_token)
        graph.get("/debug_token")(self.describe_token)
        graph.get("/<waba_id>/phone_numbers")(self.list_numbers)
        graph.route("/<waba_id>/subscribed_apps", methods=["POST", "DELETE"])(self.set_subscription)
        graph.route("/<waba_id>/message_templates", methods=["GET", "POST"])(self.handle_templates)
        graph.post("/<account_id>/register")(self.register_number)
        graph.post("/<account_id>/smb_app_data")(self.start_sync)

    def serve_sdk(self) -> Response:
        return send_file(Path(__file__).with_name("facebook_sdk.js"))

    def show_dialog(self) -> ResponseReturnValue:
        require_parameter(request.args.get("config_id") == CONFIG_ID, "config_id")
        return self.channel.show_consent(f"{self.channel.address.browser_url}/dialog/result")

    def show_result(self) -> str:
        code = request.args.get("code")
        event = {"type": "WA_EMBEDDED_SIGNUP", "event": "CANCEL", "data": {}}
        if grant := self.channel.grants.get(code):
            data = {"messaging_account_ids": list_waba_ids(grant.accounts)}
            event |= {"event": "FINISH", "data": data}
        return render_template_string(RESULT_PAGE, event=event, code=code)

    def issue_business_token(self) -> dict[str, str]:
        """The token expires only if account.details["has_expiring_token"] is set."""
        if request.args.get("grant_type") == "fb_exchange_token":
            parameter = "set_token_expires_in_60_days"
            require_parameter(request.args.get(parameter) == "true", parameter)
            accounts = self.channel.redeem_token()
        else:
            accounts = self.channel.redeem_code()
        is_expiring = accounts[0].details.get("has_expiring_token")
        token = self.channel.issue_token(accounts, EXPIRING_TOKEN_LIFETIME if is_expiring else None)
        return {"access_token": token, "token_type": "bearer"}

    def describe_token(self) -> dict[str, Any]:
        if get_access_token() != f"{self.channel.app_id}|{self.channel.get_app_secret()}":
            raise_graph_error(100, "You must provide an app access token")
        token = request.args["input_token"]
        accounts = self.channel.authenticate_token(token)
        scopes = accounts[0].details.get("token_scopes", SCOPES)
        waba_ids = list_waba_ids(accounts)
        details = {
            "app_id": self.channel.app_id,
            "type": "SYSTEM_USER",
            "is_valid": True,
            "expires_at": int(accounts[0].details["tokens"][token]["expires_at"] or 0),
            "user_id": accounts[0].details["owner_user_id"],
            "scopes": scopes,
            "granular_scopes": [{"scope": scope, "target_ids": waba_ids} for scope in scopes],
        }
        return {"data": details}

    def authorize_waba(self, waba_id: str) -> list[SimulatedAccount]:
        accounts = self.channel.authenticate_token(get_access_token())
        if all(account.details["waba_id"] != waba_id for account in accounts):
            raise_missing_object(waba_id)
        return [item for item in self.channel.list_accounts() if item.details["waba_id"] == waba_id]

    def list_numbers(self, waba_id: str) -> dict[str, Any]:
        return build_page([describe_number(account) for account in self.authorize_waba(waba_id)])

    def set_subscription(self, waba_id: str) -> dict[str, bool]:
        fields = WEBHOOK_FIELDS if request.method == "POST" else []
        for account in self.authorize_waba(waba_id):
            account.details["subscribed_fields"] = list(fields)
        return {"success": True}

    def handle_templates(self, waba_id: str) -> dict[str, Any]:
        return handle_template_request(self.authorize_waba(waba_id)[0])

    def register_number(self, account_id: str) -> dict[str, bool]:
        account = self.channel.authorize_account(account_id)
        body = get_parameters()
        require_parameter(body.get("messaging_product") == "whatsapp", "messaging_product")
        require_parameter(re.fullmatch(r"\d{6}", body.get("pin", "")), "pin")
        if account.details["is_on_biz_app"]:
            raise_graph_error(100, "Register endpoint is not available for SMB businesses")
        if account.details["is_registered"] and account.details.get("pin") != body["pin"]:
            raise_graph_error(133005, "Two step verification PIN mismatch")
        account.details.update(is_registered=True, pin=body["pin"])
        return {"success": True}

    def start_sync(self, account_id: str) -> dict[str, str]:
        account = self.channel.authorize_account(account_id)
        body = get_parameters()
        require_parameter(body.get("messaging_product") == "whatsapp", "messaging_product")
        require_parameter(body.get("sync_type") in ("smb_app_state_sync", "history"), "sync_type")
        require_parameter(account.details["is_on_biz_app"], "phone_number_id")
        if body["sync_type"] in account.details["sync_types"]:
            raise_graph_error(2593107, "Synchronization request limit exceeded")
        account.details["sync_types"].append(body["sync_type"])
        return {"messaging_product": "whatsapp", "request_id": generate_numeric_id()}

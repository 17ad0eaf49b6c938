"""Phone numbers, each of which belongs to a WhatsApp Business Account (WABA)."""

import re
import secrets
from dataclasses import replace
from typing import Any

from shopbell.channels.access_tokens import require_scopes
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.meta.graph import GraphClient, log_optional_failure
from shopbell.channels.meta.owner_callbacks import build_owner_state

MANAGEMENT_SCOPE = "whatsapp_business_management"
REQUIRED_SCOPES = {MANAGEMENT_SCOPE, "whatsapp_business_messaging"}
NUMBER_FIELDS = "id,display_phone_number,verified_name,is_on_biz_app"


def extract_digits(phone_number: str) -> str:
    return re.sub(r"\D", "", phone_number)


def list_granted_numbers(client: GraphClient, token_details: Any) -> list[ChannelAccount]:
    """Take the WABA ids from Meta's description of the token, never from the browser."""
    require_scopes(REQUIRED_SCOPES, token_details["scopes"])
    waba_ids = [
        str(target_id)
        for scope in token_details["granular_scopes"]
        if scope["scope"] == MANAGEMENT_SCOPE
        for target_id in scope.get("target_ids", [])
    ]
    return [
        ChannelAccount(
            external_account_id=str(number["id"]),
            display_name=format_display_name(number),
            credentials={"access_token": client.access_token},
            provider_state={
                "waba_id": waba_id,
                "phone_number": extract_digits(number["display_phone_number"]),
                "is_on_business_app": bool(number.get("is_on_biz_app")),
                **build_owner_state(str(token_details["user_id"])),
            },
        )
        for waba_id in waba_ids
        for number in client.fetch_list(f"{waba_id}/phone_numbers", fields=NUMBER_FIELDS)
    ]


def format_display_name(number: Any) -> str:
    """Include the number, because the numbers of one business usually share a name."""
    return " · ".join(filter(None, [number.get("verified_name"), number["display_phone_number"]]))


def register_number(client: GraphClient, account: ChannelAccount) -> ChannelAccount:
    """Register a new number for the Cloud API. A registered one has a PIN that we may not know."""
    number = client.fetch_object(account.external_account_id, fields="platform_type")
    if number.get("platform_type") == "CLOUD_API":
        return account
    pin = f"{secrets.randbelow(10**6):06}"
    body = {"messaging_product": "whatsapp", "pin": pin}
    client.send_request("POST", f"{account.external_account_id}/register", json=body)
    return replace(account, credentials=account.credentials | {"registration_pin": pin})


def request_business_app_data(client: GraphClient, account: ChannelAccount) -> None:
    """Ask for saved contacts and history. Meta accepts each request once per signup."""
    for sync_type in ("smb_app_state_sync", "history"):
        with log_optional_failure(sync_type):
            body = {"messaging_product": "whatsapp", "sync_type": sync_type}
            client.send_request("POST", f"{account.external_account_id}/smb_app_data", json=body)

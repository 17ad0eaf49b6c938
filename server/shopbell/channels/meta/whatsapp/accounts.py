"""Phone numbers, each of which belongs to a WhatsApp Business Account (WABA)."""

import re
import secrets
from dataclasses import replace
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.meta.graph import GraphClient, log_optional_failure
from shopbell.channels.meta.owner_callbacks import build_owner_state

WABA_SCOPES = ("whatsapp_business_management", "whatsapp_business_messaging")
NUMBER_FIELDS = "id,display_phone_number,verified_name,is_on_biz_app"


def extract_digits(phone_number: str) -> str:
    return re.sub(r"\D", "", phone_number)


def list_waba_ids(token_details: Any, reported_waba_id: str) -> list[str]:
    """Some tokens name no WABA, so fall back to the id that the signup page reported.

    That id needs no trust: Meta lists a WABA's numbers only for a token with access to it.
    """
    target_ids = {
        str(target_id)
        for scope in token_details.get("granular_scopes", [])
        if scope["scope"] in WABA_SCOPES
        for target_id in scope.get("target_ids", [])
    }
    if not target_ids and reported_waba_id.isdecimal():
        return [reported_waba_id]
    return sorted(target_ids)


def list_granted_numbers(
    client: GraphClient, token_details: Any, reported_waba_id: str
) -> list[ChannelAccount]:
    return [
        ChannelAccount(
            external_account_id=str(number["id"]),
            display_name=format_display_name(number),
            credentials={"access_token": client.access_token},
            provider_state={
                "waba_id": waba_id,
                "phone_number": extract_digits(number["display_phone_number"]),
                "is_on_business_app": bool(number.get("is_on_biz_app")),
                "has_expiring_token": bool(token_details.get("expires_at")),
                **build_owner_state(str(token_details["user_id"])),
            },
        )
        for waba_id in list_waba_ids(token_details, reported_waba_id)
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

"""Deauthorization and deletion callbacks, stored as webhook bodies to share their retries."""

import json
from enum import StrEnum, auto
from typing import Any

from shopbell.channels.events import AccessChanged, AccountDeletionRequested, ChannelEvent
from shopbell.models.channel import ChannelErrorReason

OWNER_CALLBACK_OBJECT = "owner_callback"


class OwnerCallback(StrEnum):
    DEAUTHORIZATION = auto()
    DELETION = auto()


def build_owner_state(*user_ids: str) -> dict[str, Any]:
    """Return the part of provider_state by which a callback's `user_id` finds the channel."""
    return {"owner_user_ids": list(user_ids)}


def encode_owner_callback(callback: OwnerCallback, user_id: str) -> bytes:
    payload = {"object": OWNER_CALLBACK_OBJECT, "callback": callback, "user_id": user_id}
    return json.dumps(payload).encode()


def parse_owner_callback(payload: Any) -> ChannelEvent:
    state_match = build_owner_state(payload["user_id"])
    if payload["callback"] == OwnerCallback.DELETION:
        return AccountDeletionRequested(state_match=state_match)
    return AccessChanged(state_match=state_match, error_reason=ChannelErrorReason.ACCESS_REVOKED)

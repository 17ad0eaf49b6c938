"""OAuth 2.0 token pairs, as ChannelAccount.credentials holds them."""

from collections.abc import Iterable, Mapping
from dataclasses import replace
from datetime import timedelta
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import ChannelAccessError, ProviderError, TemporaryProviderError
from shopbell.core.clock import get_current_time
from shopbell.models.channel import ChannelErrorReason


def apply_token_response(account: ChannelAccount, tokens: Mapping[str, Any]) -> ChannelAccount:
    """Store new tokens, and schedule the refresh for half of the access token's lifetime."""
    return replace(
        account,
        credentials={
            "access_token": tokens["access_token"],
            "refresh_token": tokens.get("refresh_token") or account.credentials["refresh_token"],
        },
        refresh_due_at=get_current_time() + timedelta(seconds=tokens["expires_in"] / 2),
    )


def build_token_error(account: ChannelAccount, description: str) -> ProviderError:
    """Classify a refused token. While its refresh is overdue, it may only have expired."""
    if account.refresh_due_at is not None and account.refresh_due_at <= get_current_time():
        return TemporaryProviderError(description)
    return ChannelAccessError(description)


def require_scopes(required_scopes: Iterable[str], granted_scopes: Iterable[str]) -> None:
    if missing_scopes := set(required_scopes) - set(granted_scopes):
        raise ChannelAccessError(
            f"token lacks scopes {sorted(missing_scopes)}", ChannelErrorReason.PERMISSION_MISSING
        )

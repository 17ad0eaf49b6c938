"""OAuth 2.0 codes and token pairs of simulated accounts, kept in `account.details`."""

import base64
import hashlib
import secrets
from collections.abc import Iterable
from typing import Any
from urllib.parse import urlencode

from flask import redirect, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SimulatedChannel
from dev.simulator.consent import handle_consent
from dev.simulator.state import SimulatedAccount
from shopbell.channels.access_tokens import apply_token_response
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time

CODE_LIFETIME_SECONDS = 600


def handle_authorization(channel: SimulatedChannel, callback_url: str) -> ResponseReturnValue:
    """Show the consent page, then redirect with a code for the first account, or with an error."""

    def redirect_back(**parameters: str) -> ResponseReturnValue:
        return redirect(
            f"{callback_url}?{urlencode(parameters | {'state': request.args['state']})}"
        )

    def deny_access() -> ResponseReturnValue:
        return redirect_back(error="access_denied")

    def allow_access(accounts: list[SimulatedAccount]) -> ResponseReturnValue:
        if not accounts:
            return deny_access()
        code = secrets.token_urlsafe()
        expires_at = get_current_time().timestamp() + CODE_LIFETIME_SECONDS
        accounts[0].details["grant"] = {
            **request.args.to_dict(),
            "code": code,
            "expires_at": expires_at,
        }
        return redirect_back(code=code)

    return handle_consent(channel, allow_access, deny_access)


def redeem_code(
    accounts: Iterable[SimulatedAccount], code: str | None, redirect_uri: str | None
) -> SimulatedAccount | None:
    """Consume `code`. The authorization request's parameters stay in details["grant"]."""
    for account in accounts:
        grant = account.details.get("grant", {})
        if code and grant.get("code") == code and grant["redirect_uri"] == redirect_uri:
            del grant["code"]
            return account if grant["expires_at"] > get_current_time().timestamp() else None
    return None


def has_valid_code_verifier(code_challenge: str) -> bool:
    """Check the token request's PKCE verifier against the S256 `code_challenge`."""
    verifier_hash = hashlib.sha256(request.form.get("code_verifier", "").encode()).digest()
    return verifier_hash == base64.urlsafe_b64decode(code_challenge + "=")


def issue_access_token(account: SimulatedAccount, lifetime_seconds: int) -> dict[str, Any]:
    token = f"access-{secrets.token_hex(16)}"
    expires_at = get_current_time().timestamp() + lifetime_seconds
    account.details.setdefault("access_tokens", {})[token] = expires_at
    return {"access_token": token, "expires_in": lifetime_seconds}


def issue_token_pair(account: SimulatedAccount, lifetime_seconds: int) -> dict[str, Any]:
    """The new refresh token replaces the previous one."""
    account.details["refresh_token"] = refresh_token = f"refresh-{secrets.token_hex(16)}"
    return issue_access_token(account, lifetime_seconds) | {"refresh_token": refresh_token}


def find_by_access_token(
    accounts: Iterable[SimulatedAccount], token: str | None
) -> SimulatedAccount | None:
    now = get_current_time().timestamp()
    for account in accounts:
        if not account.is_revoked and account.details.get("access_tokens", {}).get(token, 0) > now:
            return account
    return None


def find_by_refresh_token(
    accounts: Iterable[SimulatedAccount], token: str | None
) -> SimulatedAccount | None:
    for account in accounts:
        if token and not account.is_revoked and account.details.get("refresh_token") == token:
            return account
    return None


def get_bearer_token() -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def grant_token_pair(
    account: SimulatedAccount, lifetime_seconds: int, **provider_state: Any
) -> ChannelAccount:
    channel_account = ChannelAccount(
        external_account_id=account.id, display_name=account.name, provider_state=provider_state
    )
    return apply_token_response(channel_account, issue_token_pair(account, lifetime_seconds))


def delete_tokens(account: SimulatedAccount) -> None:
    account.details |= {"access_tokens": {}, "refresh_token": None}

"""The authorization page that every simulated provider shows."""

from collections.abc import Callable

from flask import redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SimulatedChannel
from dev.simulator.state import SimulatedAccount


def handle_consent(
    channel: SimulatedChannel,
    on_allow: Callable[[list[SimulatedAccount]], ResponseReturnValue],
    on_deny: Callable[[], ResponseReturnValue],
) -> ResponseReturnValue:
    """Serve the form on GET. On POST to the same URL, act on `decision` and `account_names`."""
    if request.method == "GET":
        return render_template("consent.html", channel=channel, default_name=suggest_name(channel))
    if request.form["decision"] != "allow":
        return on_deny()
    accounts_by_name = {account.name: account for account in channel.list_accounts()}
    names = [name.strip() for name in request.form["account_names"].split(",") if name.strip()]
    accounts = [accounts_by_name.get(name) or channel.create_account(name) for name in names]
    for account in accounts:
        account.is_revoked = False
    return on_allow(accounts)


def redirect_to_confirmation(account: SimulatedAccount) -> ResponseReturnValue:
    """Open the page that waits for `account.details["confirmation_url"]` and then follows it."""
    return redirect(f"/confirmations/{account.id}")


def suggest_name(channel: SimulatedChannel) -> str:
    """Prefer a revoked account, because the owner is then most likely reconnecting it."""
    revoked_names = [account.name for account in channel.list_accounts() if account.is_revoked]
    return revoked_names[-1] if revoked_names else "My shop"

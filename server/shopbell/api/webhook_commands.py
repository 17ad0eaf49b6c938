import click
from flask import Blueprint

from shopbell.channels.errors import ProviderError
from shopbell.channels.webhook_registration import WebhookRegistrar, build_webhook_url
from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_integrations

blueprint = Blueprint("webhook_commands", __name__, cli_group=None)


@blueprint.cli.command("register-webhooks")
def register_webhooks() -> None:
    """Register PUBLIC_URL with each configured provider that takes it through its API."""
    has_failure = False
    for provider, adapter in get_integrations().adapters.items():
        if not isinstance(adapter, WebhookRegistrar):
            continue
        if not adapter.is_configured:
            click.echo(f"{provider}: not configured")
            continue
        try:
            adapter.register_webhooks()
        except ProviderError as error:
            has_failure = True
            click.echo(f"{provider}: {error}", err=True)
        else:
            click.echo(f"{provider}: registered {build_webhook_url(get_settings(), provider)}")
    if has_failure:
        raise SystemExit(1)

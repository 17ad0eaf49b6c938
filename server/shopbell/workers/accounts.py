from shopbell.channels.accounts import ChannelAccount
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.services.channels import load_account


def prepare_account(channel: Channel) -> ChannelAccount:
    """Return the account for a provider call, and end the transaction before that call."""
    account = load_account(channel)
    db.session.commit()
    return account

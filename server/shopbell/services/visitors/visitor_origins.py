"""Which web origins may use a bubble: the allowed domain and its subdomains, on any port."""

from pydantic import HttpUrl
from sqlalchemy import exists, select

from shopbell.core.database import db
from shopbell.models.channel import Channel, Provider

MAX_HOST_LENGTH = 253


def list_origin_domains(origin: str) -> list[str]:
    """Return the host of `origin` and its parent domains. The origin "null" has none."""
    try:
        host = HttpUrl(origin).host or ""
    except ValueError:
        return []
    labels = host.split(".") if len(host) <= MAX_HOST_LENGTH else []
    return [".".join(labels[index:]) for index in range(len(labels))]


def is_origin_allowed(channel: Channel, origin: str) -> bool:
    return channel.allowed_domain in list_origin_domains(origin)


def is_origin_registered(origin: str) -> bool:
    """Return whether any business's bubble allows `origin`."""
    has_channel = exists().where(
        Channel.provider == Provider.WEBSITE,
        Channel.allowed_domain.in_(list_origin_domains(origin)),
    )
    return bool(db.session.scalar(select(has_channel)))

from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.services.channels import create_website_channel


def seed_channels(business: Business) -> dict[Provider, Channel]:
    return {Provider.WEBSITE: create_website_channel(business, "localhost")}

from dataclasses import replace

from shopbell.channels.capabilities import ChannelCapabilities

# Marketplaces penalize a seller who leads a buyer away from their own checkout.
MARKETPLACE_CAPABILITIES = ChannelCapabilities(
    text_limit=2000,
    allows_links=False,
    allows_contact_details=False,
    allows_orders=False,
    allows_follow_ups=False,
)
SINGLE_ANSWER_CAPABILITIES = replace(MARKETPLACE_CAPABILITIES, max_consecutive_messages=1)

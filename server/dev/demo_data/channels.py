from dev.demo_data.providers import DemoProviders
from dev.simulator.console import DEMO_WIDGET_KEY
from dev.simulator.state import SimulatedCustomer, SimulatedMessage
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.models.conversation import Conversation
from shopbell.models.message import MessageAuthor
from shopbell.services.connections.channel_accounts import reserve_channel
from shopbell.services.connections.channels import create_website_channel, mark_connected
from shopbell.services.messaging.messages import list_recent_messages
from shopbell.services.records import select_owned

WHATSAPP_NUMBER = "12025550142"
CONNECTED_PROVIDERS = [
    Provider.WHATSAPP,
    Provider.INSTAGRAM,
    Provider.MESSENGER,
    Provider.TELEGRAM,
    Provider.MERCADO_LIBRE,
]
# The console shows the credentials of these accounts, to type into the app's form.
UNCONNECTED_PROVIDERS = [Provider.TRENDYOL, Provider.OTHER_MARKETPLACE]


def seed_channels(business: Business, providers: DemoProviders) -> dict[Provider, Channel]:
    channels = {Provider.WEBSITE: create_website_channel(business, "localhost")}
    channels[Provider.WEBSITE].external_account_id = DEMO_WIDGET_KEY
    for provider in CONNECTED_PROVIDERS:
        service = providers.get_service(provider)
        account = service.create_account(business.name)
        if provider is Provider.WHATSAPP:
            account.details["phone_number"] = WHATSAPP_NUMBER
        channels[provider] = reserve_channel(business, provider, service.grant_access(account))
        mark_connected(channels[provider])
    for provider in UNCONNECTED_PROVIDERS:
        providers.get_service(provider).create_account(business.name)
    return channels


def copy_conversations_to_providers(business: Business, providers: DemoProviders) -> None:
    """A provider accepts a send only to a customer who has written there."""
    for conversation in db.session.scalars(select_owned(Conversation, business)).all():
        # A marketplace webhook names no customer, and the demo question takes no further answer.
        if conversation.channel.provider in CONNECTED_PROVIDERS and conversation.listing is None:
            copy_conversation(conversation, providers)


def copy_conversation(conversation: Conversation, providers: DemoProviders) -> None:
    contact = conversation.contact
    service = providers.get_service(conversation.channel.provider)
    [account] = service.list_accounts()
    customer = SimulatedCustomer(
        name=contact.display_name, handle=contact.handle, phone=contact.phone
    )
    messages = [
        SimulatedMessage(
            account=account,
            customer=customer,
            author="api" if message.author is MessageAuthor.BOT else message.author.value,
            text=message.text or "",
            created_at=message.sent_at,
        )
        for message in list_recent_messages(conversation, conversation.last_sequence)
    ]
    service.state.messages.extend(messages)
    # The webhook shows how this provider spells the customer's id.
    service.publish_message(messages[0])
    event = providers.parse_last_webhook(conversation.channel.provider)
    contact.external_user_id = event.customer.external_user_id
    conversation.external_thread_id = event.external_thread_id

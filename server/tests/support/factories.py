from decimal import Decimal

import factory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Channel, ChannelKind, ChannelStatus, Provider
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.product import Product
from shopbell.models.user import User

PASSWORD = "correct horse battery"


class RecordFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(RecordFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"owner{index}@example.com")
    password_hash = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


class BusinessFactory(RecordFactory):
    class Meta:
        model = Business

    class Params:
        owner = factory.SubFactory(UserFactory)

    owner_uid = factory.SelfAttribute("owner.id")
    name = "Lemon Tree Bakery"


class BusinessRecordFactory(RecordFactory):
    class Meta:
        abstract = True

    class Params:
        business = factory.SubFactory(BusinessFactory)

    business_id = factory.SelfAttribute("business.id")


class ChannelFactory(BusinessRecordFactory):
    class Meta:
        model = Channel

    kind = ChannelKind.WEBSITE
    provider = Provider.WEBSITE
    external_account_id = factory.Sequence(lambda index: f"widget-key-{index}")
    allowed_domain = "lemontree.example.com"
    status = ChannelStatus.CONNECTED
    connected_at = factory.LazyFunction(get_current_time)


class ContactFactory(BusinessRecordFactory):
    class Meta:
        model = Contact

    channel = factory.SubFactory(ChannelFactory, business=factory.SelfAttribute("..business"))
    external_user_id = factory.Sequence(lambda index: f"customer-{index}")
    display_name = "Maya Singh"


class ConversationFactory(BusinessRecordFactory):
    class Meta:
        model = Conversation

    contact = factory.SubFactory(ContactFactory, business=factory.SelfAttribute("..business"))
    channel = factory.SelfAttribute("contact.channel")


class KnowledgeItemFactory(BusinessRecordFactory):
    class Meta:
        model = KnowledgeItem

    title = "Delivery"
    body = "We deliver to the city centre for $5."


class ProductFactory(BusinessRecordFactory):
    class Meta:
        model = Product

    name = "Lemon tart"
    price = Decimal("28.00")
    currency = "USD"
    stock = 5

"""A salon, and a customer who talks to its bot without a channel or a worker."""

from datetime import time
from decimal import Decimal
from zoneinfo import ZoneInfo

from shopbell.bot.actions import execute_commands
from shopbell.bot.context import HistoryMessage
from shopbell.bot.replies import draft_reply
from shopbell.core.database import db
from shopbell.models.availability import Availability
from shopbell.models.message import MessageAuthor
from shopbell.services.appointments.queries import list_open_appointments
from tests.support.appointments import MONDAY_MORNING, ServiceFactory, move_clock
from tests.support.built_in import build_context
from tests.support.factories import ConversationFactory
from tests.support.orders import PAYMENT_INSTRUCTIONS

SERVICE_NAMES = {
    "en": ("Haircut", "Beard trim", "Hair colour", "Gel manicure", "Classic manicure"),
    "es": ("Corte de pelo", "Arreglo de barba", "Tinte", "Manicura de gel", "Manicura clásica"),
    "pt": ("Corte de cabelo", "Barba", "Coloração", "Manicure em gel", "Manicure simples"),
}
# Minutes, price and prepaid, in the order of the names.
SERVICE_TERMS = ((30, 25, False), (15, 12, False), (90, 80, True), (60, 35, False), (45, 20, False))


def create_salon(business, clock, language="en"):
    """Open Monday to Saturday from 9 to 18, at MONDAY_MORNING. Return the services by name."""
    move_clock(clock, MONDAY_MORNING)
    business.language, business.payment_instructions = language, PAYMENT_INSTRUCTIONS
    db.session.add_all(
        Availability(business_id=business.id, weekday=weekday, start=time(9), end=time(18))
        for weekday in range(6)
    )
    terms_by_name = zip(SERVICE_NAMES[language], SERVICE_TERMS, strict=True)
    return {
        name: ServiceFactory(
            business=business,
            name=name,
            duration_min=minutes,
            price=Decimal(price),
            prepaid=prepaid,
        )
        for name, (minutes, price, prepaid) in terms_by_name
    }


class SalonCustomer:
    def __init__(self, business):
        self.business = business
        self.conversation = ConversationFactory(business=business)
        self.history = []
        self.draft = None

    def send_messages(self, *texts):
        """Send each of `texts` as its own turn, and return the last reply."""
        for text in texts:
            self.draft_turn(text)
            reply = self.commit_turn()
        return reply

    def draft_turn(self, text):
        contact = self.conversation.contact
        context = build_context(
            self.business,
            text,
            contact_id=contact.id,
            language=contact.language or self.business.language,
            history=list(self.history),
            dialog_state=self.conversation.dialog_state,
        )
        db.session.commit()
        self.draft = draft_reply(context)
        self.history += context.unanswered

    def commit_turn(self):
        self.conversation.contact.language = self.draft.language
        self.conversation.dialog_state = self.draft.dialog_state
        reply = execute_commands(self.conversation, self.draft)
        db.session.commit()
        self.receive_message(reply)
        return reply.replace("\N{NARROW NO-BREAK SPACE}", " ")

    def receive_message(self, text, author=MessageAuthor.BOT):
        self.history.append(HistoryMessage(author=author, text=text))

    @property
    def bookings(self):
        """The upcoming appointments, each like "Haircut, Tue 5 Mar 16:00"."""
        time_zone = ZoneInfo(self.business.time_zone)
        return [
            f"{item.service_name}, {item.start.astimezone(time_zone):%a %-d %b %H:%M}"
            for item in list_open_appointments(db.session(), self.conversation.contact_id)
        ]

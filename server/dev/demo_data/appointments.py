from datetime import datetime
from zoneinfo import ZoneInfo

from dev.demo_data.chat import HUMAN_DELAY, DemoChat
from dev.demo_data.scripts import Script
from dev.demo_data.shop import DemoShop
from shopbell.core.database import db
from shopbell.models.message import MessageAuthor
from shopbell.services.appointments.creation import build_appointment, save_appointment
from shopbell.services.appointments.texts import build_values, render_booking
from shopbell.services.appointments.transitions import confirm_appointment
from shopbell.services.messaging.notices import create_localizer


def book_in_chat(shop: DemoShop, chat: DemoChat, script: Script, start: datetime) -> None:
    business, conversation = shop.business, chat.conversation
    service = shop.services[script["service"]]
    localizer = create_localizer(conversation)
    appointment = build_appointment(db.session(), business.id, service.id, start)
    appointment.contact, appointment.conversation = conversation.contact, conversation
    appointment.note = script.get("note", "")
    save_appointment(appointment)

    weekday = f"{start.astimezone(ZoneInfo(business.time_zone)):%A}"
    read_back = "That would be {service} on {time}. Shall I book it?"
    chat.add_message(MessageAuthor.CUSTOMER, script["request"].format(weekday=weekday))
    chat.add_message(MessageAuthor.BOT, read_back.format_map(build_values(localizer, appointment)))
    chat.add_message(MessageAuthor.CUSTOMER, script["agreement"])
    chat.add_message(MessageAuthor.BOT, render_booking(localizer, appointment))
    if script.get("receipt"):
        chat.add_receipt(appointment.payment)
        chat.clock.shift(HUMAN_DELAY)
        confirm_appointment(appointment)

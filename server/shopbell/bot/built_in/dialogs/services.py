"""Questions about the price, duration or description of services."""

from decimal import Decimal

from shopbell.bot.booking.dialog import BookingDialog, allows_bookings
from shopbell.bot.booking.texts import format_duration
from shopbell.bot.built_in.booking.cues import DIALOG_TOPIC, Cue
from shopbell.bot.built_in.booking.message import BookingMessage, parse_message
from shopbell.bot.built_in.booking.service_choices import store_discussed_choices
from shopbell.bot.built_in.booking.targets import list_services
from shopbell.bot.built_in.booking.texts import render_answer
from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.descriptions import quote_descriptions, select_description_excerpt
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.service_text import describe_services
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.labels import Intent
from shopbell.bot.retrieval.services import ServiceInfo
from shopbell.services.localization import load_topic

BOOKING_TOPICS = frozenset({"booking", "cancellation"})


def answer_service_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not turn.tools.service_index.services:
        return None
    message = parse_message(request.text, turn)
    has_other_subject = message.topics - BOOKING_TOPICS or message.asks_for_longevity
    if has_other_subject or message.has_cue(Cue.POLICY, Cue.REMARK, Cue.CANCEL):
        return None
    # Other words can name something else: "how much is a haircut with colour?".
    if message.unknown_words:
        return None
    asks_for_total = asks_for_fact(message) and message.has_cue(Cue.TOTAL)
    if asks_for_total and (total := describe_total(message, turn)):
        return total
    if not message.mentions.services:
        return None if request.products else describe_unnamed_services(message, request, turn)
    is_service = message.mentions.is_exact or not turn.tools.is_shop
    if not is_service or (request.topics & BOOKING_TOPICS and not asks_for_fact(message)):
        return None
    store_discussed_choices(message, turn)
    return describe_in_detail(message.mentions.services, request, turn)


def asks_for_fact(message: BookingMessage) -> bool:
    return message.has_intent(Intent.PRICE, Intent.DETAILS) or message.has_cue(Cue.DURATION)


def describe_unnamed_services(
    message: BookingMessage, request: CustomerRequest, turn: DialogTurn
) -> Answer | None:
    """Describe the services under discussion, or else the booked ones, or else all."""
    all_services = turn.tools.service_index.services
    if message.has_cue(Cue.SERVICE_LIST):
        return describe_services(all_services, turn)
    if not asks_for_fact(message):
        return None
    if services := list_services(turn.state.referent.product_ids, turn):
        return describe_in_detail(services, request, turn)
    if answer := describe_appointments(message, turn):
        return answer
    if message.has_cue(Cue.DURATION, Cue.APPOINTMENT) and not turn.state.referent.source_id:
        return describe_in_detail(all_services, request, turn)
    return None


def describe_appointments(message: BookingMessage, turn: DialogTurn) -> Answer | None:
    """Answer "how much will it be?" with the price and duration that were booked."""
    dialog = BookingDialog(turn.tools)
    if not (message.has_cue(Cue.OWN_APPOINTMENT) and allows_bookings(turn.tools)):
        return None
    sentences = [
        dialog.render_appointment(
            "booking.service",
            appointment,
            price=turn.localizer.format_money(appointment.price, appointment.currency),
            duration=format_duration(turn.localizer, appointment.duration_min),
        )
        for appointment in dialog.appointments
    ]
    return Answer(" ".join(sentences)) if sentences else None


def describe_total(message: BookingMessage, turn: DialogTurn) -> Answer | None:
    """Sum the services that `message` names, or else those of the booking in progress."""
    if any(item.candidates[1:] for item in message.mentions.items):
        return None
    services = message.mentions.services or list_services(
        BookingDialog(turn.tools).state.service_ids, turn
    )
    if len(services) < 2 or len({service.currency for service in services}) > 1:
        return None
    amount = sum((service.price for service in services), Decimal(0))
    price = turn.localizer.format_money(amount, services[0].currency)
    return describe_services(services, turn, render_answer("total", turn, price=price).text)


def describe_in_detail(
    services: list[ServiceInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer:
    answers = [describe_services(services, turn)]
    if request.has_intent(Intent.DETAILS) and len(services) == 1:
        answers.append(Answer(select_description_excerpt(services[0], request, turn)))
    asks_to_book = request.has_intent(Intent.BUY) and not request.has_intent(Intent.PRICE)
    if asks_to_book and (referral := refer_booking(turn)):
        answers.append(referral)
    return join_answers(answers)


def answer_open_service_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Answer what neither the booking dialog nor the knowledge did."""
    if not turn.tools.service_index.services:
        return None
    message = parse_message(request.text, turn)
    services = message.mentions.services
    is_booking = request.topics & BOOKING_TOPICS or (services and message.time.has_preference)
    if is_booking and (referral := refer_booking(turn)):
        return referral
    if not (message.mentions.is_exact or (len(services) == 1 and not turn.tools.is_shop)):
        return None
    described_services = [
        service
        for service in services
        if TextCoverage([service.name, service.description], request, turn.lexicon).has_all_subjects
    ]
    if description := quote_descriptions(list(described_services), request, turn):
        return description
    asks_for_duration = message.has_cue(Cue.DURATION) and not message.asks_for_longevity
    if message.topics or not (message.has_intent(Intent.PRICE) or asks_for_duration):
        return None
    # The other words may change the price, which only the owner knows.
    return join_answers([describe_services(services, turn), turn.forward_to_owner()])


def refer_booking(turn: DialogTurn) -> Answer | None:
    """Return None where the booking dialog is available."""
    if turn.context.is_public:
        return Answer(turn.render_text("booking.message_us"))
    if not allows_bookings(turn.tools):
        return Answer(turn.render_text("appointments.bookings_not_allowed"))
    return None if load_topic(turn.context.language, DIALOG_TOPIC) else turn.forward_to_owner()

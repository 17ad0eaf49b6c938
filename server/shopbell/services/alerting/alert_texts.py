"""The title and body of a notification, for the feed and for pushes."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal

from babel import Locale

from shopbell.core.owner_text import OWNER_LANGUAGES, SOURCE_LOCALE, OwnerText
from shopbell.models.channel import Provider
from shopbell.models.notification import Notification
from shopbell.services.appointments.texts import format_starts
from shopbell.services.display_names import PROVIDER_NAMES
from shopbell.services.localization import Localizer
from shopbell.services.messaging.snippets import build_snippet

# At 4 bytes per character, both fit the 4,096 bytes of a push.
MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 300
# By <notification type>[.<its reason or status parameter>].
TITLES = {
    "keyword": OwnerText("{contactName} mentioned “{word}”"),
    "handoff": OwnerText("{contactName} needs you"),
    "send_failed": OwnerText("Message not sent"),
    "channel_error": OwnerText("{provider} needs your attention"),
    "comment_flagged": OwnerText("A comment needs you"),
    "new_order": OwnerText("New order #{number}"),
    "receipt_to_check": OwnerText("Receipt to check"),
    "receipt_to_check.cancelled": OwnerText("Receipt sent after cancellation"),
    "new_booking": OwnerText("New booking"),
    "new_booking.pending_payment": OwnerText("New booking, not paid yet"),
    "booking_rescheduled": OwnerText("Booking moved"),
    "booking_cancelled": OwnerText("Booking cancelled"),
    "google_error": OwnerText("Reconnect Google"),
}
BODIES = {
    "keyword": OwnerText("{excerpt}"),
    "handoff": OwnerText("The bot wasn't sure how to answer."),
    "handoff.person_requested": OwnerText("They asked to talk to a person."),
    "handoff.complaint": OwnerText("They have a complaint."),
    "handoff.auto_responder": OwnerText(
        "The bot stopped because these look like automatic replies."
    ),
    "handoff.reply_failed": OwnerText("The bot couldn't write a reply."),
    "handoff.late_message": OwnerText("Their message arrived late, so the bot didn't answer."),
    "send_failed": OwnerText(
        "{contactName} may not have received a message. Open the chat to see why."
    ),
    "channel_error": OwnerText("The bot can't answer there until you reconnect it."),
    "channel_error.account_restricted": OwnerText("{provider} has restricted your account."),
    "channel_error.payment_required": OwnerText(
        "Check the payment method of your {provider} account."
    ),
    "comment_flagged": OwnerText("{contactName} commented on one of your posts."),
    "new_order": OwnerText("{contactName} · {amount}"),
    "new_order.draft": OwnerText(
        "{contactName} · {amount}. Add your payment instructions so they can pay."
    ),
    "receipt_to_check": OwnerText("{contactName} · {label} · {amount}"),
    "new_booking": OwnerText("{contactName} · {serviceName} · {start}"),
    "booking_rescheduled": OwnerText("{contactName} · {serviceName} · {start}"),
    "booking_cancelled": OwnerText("{contactName} · {serviceName} · {start}"),
    "google_error": OwnerText("Your spreadsheet or calendar won't update until you do."),
    "google_error.spreadsheet_missing": OwnerText("We can't find your orders spreadsheet."),
}
CHANNEL_NAMES = PROVIDER_NAMES | {
    Provider.WEBSITE: OwnerText("Your website chat"),
    Provider.OTHER_MARKETPLACE: OwnerText("Your marketplace"),
}


def render_alert_texts(notification: Notification, language: str) -> tuple[str, str]:
    """Return the title and the body."""
    locale = Locale(language) if language in OWNER_LANGUAGES else SOURCE_LOCALE
    values = build_text_values(notification, Localizer(locale.language))
    title = select_text(TITLES, notification).bind_values(**values).render_text(locale)
    body = select_text(BODIES, notification).bind_values(**values).render_text(locale)
    return title[:MAX_TITLE_LENGTH], body[:MAX_BODY_LENGTH]


def select_text(texts: Mapping[str, OwnerText], notification: Notification) -> OwnerText:
    variant = notification.parameters.get("reason") or notification.parameters.get("status")
    return texts.get(f"{notification.type}.{variant}", texts[notification.type])


def build_text_values(notification: Notification, localizer: Localizer) -> dict[str, object]:
    values = dict(notification.parameters)
    values["contactName"] = values.get("contactName") or OwnerText("A customer")
    if number := values.get("number"):
        # An order number is an identifier, so its digits are not grouped.
        values["number"] = str(number)
    if provider := values.get("provider"):
        values["provider"] = CHANNEL_NAMES[provider]
    if amount := values.get("amount"):
        values["amount"] = localizer.format_money(Decimal(amount), values["currency"])
    if start := values.get("start"):
        time_zone = notification.business.time_zone
        values["start"] = format_starts(localizer, [datetime.fromisoformat(start)], time_zone)
    if message := notification.message:
        snippet = build_snippet(message, values.get("word", ""))
        values["excerpt"] = "".join(segment.text for segment in snippet)
    return values

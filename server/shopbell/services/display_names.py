"""The owner's words for enum values, in error messages and spreadsheets."""

from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import AppointmentStatus
from shopbell.models.channel import Provider
from shopbell.models.order import OrderStatus

PROVIDER_NAMES = {
    Provider.WHATSAPP: OwnerText("WhatsApp"),
    Provider.INSTAGRAM: OwnerText("Instagram"),
    Provider.MESSENGER: OwnerText("Messenger"),
    Provider.TIKTOK: OwnerText("TikTok"),
    Provider.TELEGRAM: OwnerText("Telegram"),
    Provider.WEBSITE: OwnerText("Website"),
    Provider.MERCADO_LIBRE: OwnerText("Mercado Libre"),
    Provider.EBAY: OwnerText("eBay"),
    Provider.TRENDYOL: OwnerText("Trendyol"),
    Provider.OTHER_MARKETPLACE: OwnerText("Other marketplace"),
}
ORDER_STATUS_NAMES = {
    OrderStatus.DRAFT: OwnerText("Draft"),
    OrderStatus.AWAITING_PAYMENT: OwnerText("Awaiting payment"),
    OrderStatus.PAID: OwnerText("Paid"),
    OrderStatus.FULFILLED: OwnerText("Fulfilled"),
    OrderStatus.CANCELLED: OwnerText("Cancelled"),
}
APPOINTMENT_STATUS_NAMES = {
    AppointmentStatus.PENDING_PAYMENT: OwnerText("pending payment"),
    AppointmentStatus.CONFIRMED: OwnerText("confirmed"),
    AppointmentStatus.CANCELLED: OwnerText("cancelled"),
    AppointmentStatus.COMPLETED: OwnerText("completed"),
}

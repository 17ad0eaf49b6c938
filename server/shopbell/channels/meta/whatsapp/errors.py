from datetime import timedelta

from shopbell.channels.meta.errors import QUOTA_DELAY, SHORT_DELAY, ErrorRules
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

WHATSAPP_ERROR_RULES: ErrorRules = {
    33: ChannelErrorReason.ACCESS_REVOKED,
    133010: ChannelErrorReason.ACCESS_REVOKED,
    10: ChannelErrorReason.PERMISSION_MISSING,
    **dict.fromkeys(range(200, 300), ChannelErrorReason.PERMISSION_MISSING),
    131005: ChannelErrorReason.PERMISSION_MISSING,
    368: ChannelErrorReason.ACCOUNT_RESTRICTED,
    131031: ChannelErrorReason.ACCOUNT_RESTRICTED,
    131042: ChannelErrorReason.PAYMENT_REQUIRED,
    130429: SHORT_DELAY,
    131000: SHORT_DELAY,
    131016: SHORT_DELAY,
    133004: SHORT_DELAY,
    # One recipient accepts one message every six seconds.
    131056: timedelta(seconds=6),
    131048: QUOTA_DELAY,
    131057: QUOTA_DELAY,
    131047: FailureReason.WINDOW_CLOSED,
    131026: FailureReason.RECIPIENT_UNAVAILABLE,
    131062: FailureReason.RECIPIENT_UNAVAILABLE,
    131052: FailureReason.MEDIA_REJECTED,
    131053: FailureReason.MEDIA_REJECTED,
}

TEMPLATE_ERROR_RULES: ErrorRules = {
    **WHATSAPP_ERROR_RULES,
    # Every template is billed. An account without a payment method still has its free replies.
    131042: FailureReason.PROVIDER_REJECTED,
    # The template is missing, paused or disabled.
    132001: FailureReason.WINDOW_CLOSED,
    132015: FailureReason.WINDOW_CLOSED,
    132016: FailureReason.WINDOW_CLOSED,
}

UPLOAD_ERROR_RULES: ErrorRules = {**WHATSAPP_ERROR_RULES, 100: FailureReason.MEDIA_REJECTED}

# Starts a template's biz_opaque_callback_data, so that its status gets TEMPLATE_ERROR_RULES.
TEMPLATE_CALLBACK_PREFIX = "template:"

from shopbell.channels.meta.errors import ErrorRules
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

# For comments, profiles and templates, whose permissions an account can lack and still send.
FEATURE_ERROR_RULES: ErrorRules = {
    (10, 2018065): FailureReason.WINDOW_CLOSED,
    (10, 2018278): FailureReason.WINDOW_CLOSED,
    (10, 2534022): FailureReason.WINDOW_CLOSED,
    551: FailureReason.RECIPIENT_UNAVAILABLE,
    (10, 2018108): FailureReason.RECIPIENT_UNAVAILABLE,
    (100, 2018001): FailureReason.RECIPIENT_UNAVAILABLE,
    (100, 2534014): FailureReason.RECIPIENT_UNAVAILABLE,
    (200, 1545041): FailureReason.RECIPIENT_UNAVAILABLE,
    (100, 2534015): FailureReason.CONTENT_REJECTED,
    (100, 2018008): FailureReason.MEDIA_REJECTED,
    (100, 2018047): FailureReason.MEDIA_REJECTED,
    (100, 2018109): FailureReason.MEDIA_REJECTED,
    (100, 2018294): FailureReason.MEDIA_REJECTED,
}

MESSAGING_ERROR_RULES: ErrorRules = {
    **FEATURE_ERROR_RULES,
    200: ChannelErrorReason.PERMISSION_MISSING,
    368: ChannelErrorReason.ACCOUNT_RESTRICTED,
    (10, 1893063): ChannelErrorReason.ACCOUNT_RESTRICTED,
    (100, 2534029): ChannelErrorReason.ACCOUNT_RESTRICTED,
}

"""The field names and statuses that clients of the API can rely on."""

import json
from pathlib import Path

import pytest

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SCHEMAS = json.loads(OPENAPI_PATH.read_text())["components"]["schemas"]

FIELD_NAMES = {
    "BusinessResponse": """id ownerUid name language timeZone characterId instructions
        followUpMinutes followUpText takeoverMinutes skipSavedContacts reminderLeadMinutes sheetId
        calendarId createdAt""",
    "ChannelResponse": "id businessId kind externalAccountId status paused lastError connectedAt",
    "ContactResponse": """id businessId channelId externalUserId displayName phone language
        isSavedContact blocked firstSeen lastSeen""",
    "ConversationResponse": """id businessId contactId channelId mode humanSince unread
        lastMessageAt lastInboundAt followUpSentAt needsAttention""",
    "MessageResponse": """id conversationId direction author type text mediaUrl transcript
        externalId sentAt status""",
    "CommentResponse": "id channelId postId commentId commentText replyText status createdAt",
    "KnowledgeItemResponse": "id businessId source channelKind title body updatedAt",
    "AssetResponse": "id businessId name url mime tags sizeBytes",
    "ProductResponse": "id businessId name price currency stock unlimited active",
    "OrderResponse": """id businessId contactId items total status receiptMessageId sheetSynced
        createdAt""",
    "OrderItemResponse": "productId qty unitPrice",
    "ServiceResponse": "id businessId name durationMin price prepaid",
    "AvailabilityResponse": "businessId items",
    "HoursRange": "weekday start end bufferMin",
    "AppointmentResponse": """id businessId contactId serviceId start end status calendarEventId
        reminderSentAt""",
    "BlacklistEntryResponse": "id businessId channelKind identifier",
    "AlertKeywordResponse": "id businessId word",
    "AlertResponse": "id keywordId messageId seen createdAt",
    "ReportResponse": "businessId periodDays topQuestions topComplaints generatedAt",
    "ReportTopic": "text count",
}
ENUM_VALUES = {
    "ChannelKind": "whatsapp instagram messenger tiktok telegram website marketplace",
    "ChannelStatus": "disconnected connecting connected error",
    "ConversationMode": "bot human",
    "MessageDirection": "in out",
    "MessageAuthor": "customer bot owner",
    "MessageType": "text audio image video file comment",
    "MessageStatus": "pending sent failed",
    "CommentStatus": "sent hidden failed",
    "KnowledgeSource": "website manual",
    "OrderStatus": "draft awaiting_payment paid fulfilled cancelled",
    "AppointmentStatus": "pending_payment confirmed cancelled completed",
}


@pytest.mark.parametrize("schema_name", FIELD_NAMES)
def test_response_has_the_fields_of_the_data_model(schema_name):
    assert set(FIELD_NAMES[schema_name].split()) <= set(SCHEMAS[schema_name]["properties"])


@pytest.mark.parametrize("schema_name", ENUM_VALUES)
def test_enum_has_the_values_of_the_data_model(schema_name):
    assert set(ENUM_VALUES[schema_name].split()) <= set(SCHEMAS[schema_name]["enum"])

from datetime import datetime
from typing import Any

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SendFault
from dev.simulator.services.marketplaces.ebay_accounts import authenticate_application, raise_error
from dev.simulator.services.marketplaces.ebay_notifications import EbayNotificationApi
from dev.simulator.state import SimulatedMessage
from shopbell.channels.outbound import MediaContent

ITEM = {
    "legacyItemId": "110000000001",
    "title": "Handmade Lemon Marmalade 12 oz",
    "shortDescription": "Small-batch, in a glass jar. Keeps for twelve months unopened.",
    "condition": "New",
    "price": {"value": "11.50", "currency": "USD"},
    "localizedAspects": [{"type": "STRING", "name": "Flavor", "value": "Lemon"}],
    "estimatedAvailabilities": [
        {"estimatedAvailabilityStatus": "IN_STOCK", "estimatedAvailableQuantity": 8}
    ],
    "itemWebUrl": "https://www.ebay.com/itm/110000000001",
}
MEDIA_TYPES_BY_MIME = {"application/pdf": "PDF", "text/plain": "TXT"}
FAULT_ERRORS = {
    SendFault.RATE_LIMIT: (429, 2001, "Too many requests."),
    SendFault.TEMPORARY_ERROR: (503, 2003, "Service unavailable."),
    SendFault.RECIPIENT_UNAVAILABLE: (400, 355007, "Invalid or unrecognized conversation_id."),
}


class SimulatedEbay(EbayNotificationApi):
    """Each customer has one conversation, about ITEM, whose id is the customer's."""

    name = "ebay"

    def add_routes(self, blueprint: Blueprint) -> None:
        super().add_routes(blueprint)
        path = "/commerce/message/v1"
        blueprint.get(f"{path}/conversation")(self.list_conversations)
        blueprint.get(f"{path}/conversation/<conversation_id>")(self.get_conversation)
        blueprint.post(f"{path}/send_message")(self.accept_message)
        blueprint.get("/buy/browse/v1/item/get_item_by_legacy_id")(self.get_item)
        blueprint.get("/media/<message_id>")(self.download_attachment)

    def publish_message(self, message: SimulatedMessage) -> None:
        # Only the recipient of a message is notified.
        if message.author == "customer":
            self.post_notification(
                "NEW_MESSAGE",
                **self.build_message(message, "UserName"),
                conversationId=message.customer.id,
                conversationType="FROM_MEMBERS",
            )

    def load_conversations(self) -> dict[str, list[SimulatedMessage]]:
        """Return the caller's conversations and their messages, both newest first."""
        conversations: dict[str, list[SimulatedMessage]] = {}
        for message in reversed(self.list_messages(self.authenticate_seller("commerce.message"))):
            conversations.setdefault(message.customer.id, []).append(message)
        return conversations

    def load_messages(self, conversation_id: str) -> list[SimulatedMessage]:
        messages = self.load_conversations().get(conversation_id)
        return messages or raise_error(400, 355007, "Invalid or unrecognized conversation_id.")

    def list_conversations(self) -> ResponseReturnValue:
        start_time = datetime.fromisoformat(request.args.get("start_time", "2000-01-01T00:00:00Z"))
        conversations = [
            {
                "conversationId": conversation_id,
                "conversationStatus": "ACTIVE",
                "conversationTitle": ITEM["title"],
                "conversationType": "FROM_MEMBERS",
                "referenceType": "LISTING",
                "referenceId": messages[-1].details.get("item_id", ITEM["legacyItemId"]),
                "latestMessage": self.build_message(messages[0], "Username"),
            }
            for conversation_id, messages in self.load_conversations().items()
            if messages[0].created_at >= start_time
        ]
        return build_page("conversations", conversations)

    def get_conversation(self, conversation_id: str) -> ResponseReturnValue:
        messages = self.load_messages(conversation_id)
        return build_page(
            "messages", [self.build_message(message, "Username") for message in messages]
        )

    def accept_message(self) -> ResponseReturnValue:
        body = request.get_json()
        latest = self.load_messages(body["conversationId"])[0]
        if fault := self.pop_send_fault():
            raise_error(*FAULT_ERRORS[fault])
        text, attachments = body.get("messageText", ""), body.get("messageMedia", [])
        if len(text) > 2000:
            raise_error(400, 355013, "The message text is too long.")
        if not text and not attachments:
            raise_error(400, 355015, "Either messageText or messageMedia is required.")
        media = read_attachment(attachments[0]) if attachments else None
        sent = self.send_message(latest.account, latest.customer, text, media=media, author="api")
        return self.build_message(sent, "UserName"), 201

    def get_item(self) -> ResponseReturnValue:
        authenticate_application()
        if request.args["legacy_item_id"] != ITEM["legacyItemId"]:
            raise_error(404, 11003, "The specified legacy item ID was not found.")
        return ITEM

    def download_attachment(self, message_id: str) -> ResponseReturnValue:
        for message in self.state.messages:
            if message.id == message_id and message.media:
                return message.media.data, {"Content-Type": message.media.mime}
        return abort(404)

    def build_attachments(self, message: SimulatedMessage) -> list[dict[str, str]]:
        if (media := message.media) is None:
            return []
        is_image = media.mime.startswith("image/")
        attachment = {
            "mediaName": media.file_name,
            "mediaType": "IMAGE" if is_image else MEDIA_TYPES_BY_MIME.get(media.mime, "DOC"),
            "mediaUrl": f"{self.address.api_url}/media/{message.id}",
        }
        return [attachment]

    def build_message(self, message: SimulatedMessage, username_suffix: str) -> dict[str, Any]:
        """Lists have `senderUsername`; notifications and send results have `senderUserName`."""
        buyer, seller = message.customer.handle or message.customer.name, message.account.name
        is_inbound = message.author == "customer"
        created_date = message.created_at.isoformat(timespec="milliseconds")
        return {
            "messageId": message.id,
            "messageBody": message.text,
            f"sender{username_suffix}": buyer if is_inbound else seller,
            f"recipient{username_suffix}": seller if is_inbound else buyer,
            "readStatus": False,
            "createdDate": created_date.replace("+00:00", "Z"),
            "messageMedia": self.build_attachments(message),
        }


def build_page(key: str, items: list[Any]) -> dict[str, Any]:
    limit, offset = request.args.get("limit", 25, int), request.args.get("offset", 0, int)
    if request.args.get("conversation_type") != "FROM_MEMBERS":
        raise_error(400, 355017, "conversation_type is missing or invalid.")
    if not 0 < limit <= 50:
        raise_error(400, 355009, "Invalid limit.")
    if offset % limit:
        raise_error(400, 355008, "Invalid offset.")
    end = offset + limit
    page = {key: items[offset:end], "total": len(items), "limit": limit, "offset": offset}
    return page | ({"next": f"{request.base_url}?offset={end}"} if end < len(items) else {})


def read_attachment(attachment: dict[str, str]) -> MediaContent:
    """The sender hosts the file, so only its address is recorded."""
    if attachment["mediaType"] not in ("IMAGE", "PDF", "DOC", "TXT"):
        abort(400)
    return MediaContent(
        data=attachment["mediaUrl"].encode(),
        mime="text/uri-list",
        file_name=attachment["mediaName"],
    )

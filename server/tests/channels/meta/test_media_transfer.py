from datetime import timedelta

import pytest

from shopbell.channels.errors import MediaTooLargeError, PermanentProviderError
from shopbell.channels.outbound import MediaContent
from shopbell.channels.public_http import PrivateAddressError
from shopbell.integrations.container import get_adapter
from shopbell.services.connections.channels import load_account
from tests.support.adapter_calls import send_through_adapter

DOCUMENT = MediaContent(data=b"%PDF-1.7 menu", mime="application/pdf", file_name="Menú.pdf")


def download_media(chat, max_bytes=1000, **media_source):
    adapter = get_adapter(chat.service.name)
    return adapter.download_media(load_account(chat.channel), media_source, max_bytes)


def upload_media(chat, media):
    chat.send_message("Hello")
    send_through_adapter(chat, "", media=media)
    return chat.service.list_messages(chat.account)[-1]


def test_whatsapp_file_downloads_after_its_first_url_expired(chat, clock):
    message = chat.post_message(media=DOCUMENT)
    clock.shift(timedelta(hours=1))

    assert download_media(chat, media_id=message.id, file_name="Menú.pdf") == DOCUMENT


def test_oversized_whatsapp_file_is_refused(chat):
    message = chat.post_message(media=DOCUMENT)

    with pytest.raises(MediaTooLargeError):
        download_media(chat, max_bytes=5, media_id=message.id)


def test_whatsapp_document_keeps_its_name(chat):
    assert upload_media(chat, DOCUMENT).media == DOCUMENT


def test_file_type_that_whatsapp_refuses_is_reported_as_rejected_media(chat):
    with pytest.raises(PermanentProviderError) as raised:
        upload_media(chat, MediaContent(data=b"GIF89a", mime="image/gif", file_name="cake.gif"))

    assert raised.value.reason == "media_rejected"


def test_messenger_file_is_uploaded_with_its_name(messenger_chat):
    assert upload_media(messenger_chat, DOCUMENT).media == DOCUMENT


def test_attachment_takes_its_name_from_the_url(messaging_chat):
    message = messaging_chat.post_message(media=DOCUMENT)
    [attachment] = messaging_chat.service.build_content(message)["attachments"]

    assert download_media(messaging_chat, url=attachment["payload"]["url"]) == DOCUMENT


def test_attachment_url_on_a_private_address_is_refused(messaging_chat, server_url):
    with pytest.raises(PrivateAddressError):
        download_media(messaging_chat, url=f"{server_url}/health")


def test_attachment_url_without_a_scheme_is_not_retried(messenger_chat):
    with pytest.raises(PermanentProviderError):
        download_media(messenger_chat, url="photo.jpg")


def test_received_file_opens_after_the_provider_url_expired(meta_chat, owner_client, clock):
    media = MediaContent(data=b"Transfer of 28.00 USD", mime="text/plain", file_name="receipt.txt")
    meta_chat.send_message(media=media)

    clock.shift(timedelta(hours=2))

    page = owner_client.get(f"/api/v1/conversations/{meta_chat.conversation.id}/messages").json
    assert owner_client.get(page["items"][-1]["mediaUrl"]).data == media.data

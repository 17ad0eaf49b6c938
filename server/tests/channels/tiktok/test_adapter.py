import pytest

from dev.simulator.channel import SAMPLE_POSTS
from shopbell.channels.comments import CommentReference
from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    TemporaryProviderError,
)
from shopbell.channels.outbound import MediaContent
from shopbell.channels.tiktok.client import convert_error
from shopbell.core.clock import get_current_time
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import ChannelErrorReason, Provider
from shopbell.models.message import FailureReason
from shopbell.services.connections.channels import load_account
from tests.support.adapter_calls import build_connection_request, send_through_adapter
from tests.support.connections import parse_query, post_consent
from tests.support.database import update_row

IMAGE = MediaContent(data=b"image bytes", mime="image/png", file_name="menu.png")
POST_ID = next(iter(SAMPLE_POSTS))


@pytest.fixture
def provider():
    return "tiktok"


@pytest.fixture
def adapter():
    return get_adapter(Provider.TIKTOK)


def test_grant_without_the_send_scope_is_refused(chat, adapter):
    chat.account.details["declined_scopes"] = ["message.list.send"]
    request = build_connection_request()
    url = post_consent(chat.service, adapter.build_authorization_url(request), chat.account.name)

    with pytest.raises(ChannelAccessError) as raised:
        adapter.list_accounts(request, parse_query(url))

    assert raised.value.reason is ChannelErrorReason.PERMISSION_MISSING


def test_display_name_is_looked_up_for_a_new_customer(chat):
    chat.send_message("Hello")

    assert chat.conversation.contact.display_name == "Lucía Moreno"


def test_read_event_marks_the_reply_as_read(chat, worker):
    chat.send_message("Hello")

    chat.service.publish_read_receipt(chat.account, chat.customer)
    worker.run_queued_tasks()

    assert chat.messages[-1].read_at is not None


def test_image_is_refused_without_the_image_send_capability(chat):
    chat.send_message("Hello")
    chat.account.details["can_send_images"] = False

    with pytest.raises(PermanentProviderError) as raised:
        send_through_adapter(chat, "", media=IMAGE)

    assert raised.value.reason is FailureReason.MEDIA_REJECTED


def test_refused_token_is_temporary_while_its_refresh_is_overdue(chat):
    chat.send_message("Hello")
    chat.account.details["access_tokens"] = {}
    update_row(chat.channel, refresh_due_at=get_current_time())

    with pytest.raises(TemporaryProviderError):
        send_through_adapter(chat)


@pytest.mark.parametrize(
    ("path", "expected_class"),
    [
        ("/business/message/send/", ChannelAccessError),
        ("/business/video/list/", PermanentProviderError),
    ],
)
def test_missing_permission_stops_the_channel_only_for_messages(path, expected_class):
    assert type(convert_error(40001, path, None)) is expected_class


def test_own_comment_is_not_reported(chat, adapter):
    comment = chat.service.post_comment(chat.account, None, "Order now", POST_ID)

    assert adapter.fetch_comment(load_account(chat.channel), POST_ID, comment.id) is None


def test_hidden_comment_is_not_reported(chat, adapter):
    comment = chat.service.post_comment(chat.account, chat.customer, "Buy followers", POST_ID)
    comment.is_hidden = True

    assert adapter.fetch_comment(load_account(chat.channel), POST_ID, comment.id) is None


def test_deleting_a_reply_twice_succeeds(chat, adapter):
    comment = chat.service.post_comment(chat.account, None, "Thank you", POST_ID)
    reply = CommentReference(post_id=POST_ID, comment_id=comment.id)

    adapter.delete_reply(load_account(chat.channel), reply)
    adapter.delete_reply(load_account(chat.channel), reply)

    assert chat.service.state.comments == []

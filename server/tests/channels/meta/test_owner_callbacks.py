import pytest

from shopbell.models.channel import Channel
from shopbell.models.message import Message
from shopbell.models.webhook_event import WebhookEvent
from tests.support.chats import create_chat
from tests.support.database import list_rows


def post_callback(client, path, chat):
    form = {"signed_request": chat.service.build_signed_request(chat.account)}
    return client.post(f"/meta/{path}", data=form)


def test_deauthorization_marks_the_channel_revoked(client, meta_chat, worker):
    post_callback(client, "deauthorization", meta_chat)
    worker.run_queued_tasks()

    assert (meta_chat.channel.status, meta_chat.channel.last_error) == ("error", "access_revoked")


def test_deletion_removes_the_channel_and_its_messages(client, meta_chat, worker):
    meta_chat.send_message("Hello")

    post_callback(client, "data-deletion", meta_chat)
    worker.run_queued_tasks()

    assert list_rows(Channel) == list_rows(Message) == []


def test_deletion_keeps_another_users_page(client, business, messenger_chat, worker):
    other_chat = create_chat(business, messenger_chat.service, worker)

    post_callback(client, "data-deletion", messenger_chat)
    worker.run_queued_tasks()

    assert list_rows(Channel) == [other_chat.channel]


def test_status_page_reports_completion_only_after_the_deletion(client, messenger_chat, worker):
    receipt = post_callback(client, "data-deletion", messenger_chat).json

    page_before = client.get(receipt["url"]).text
    worker.run_queued_tasks()
    page_after = client.get(receipt["url"]).text

    assert "deleting your data" in page_before
    assert "Your data has been deleted" in page_after
    assert receipt["confirmation_code"] in page_after


@pytest.mark.parametrize("token", ["", "unknown", "ü"])
def test_status_page_of_an_unknown_request_is_not_found(client, token):
    response = client.get("/meta/data-deletion/status", query_string={"token": token})

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["deauthorization", "data-deletion"])
@pytest.mark.parametrize("signed_request", ["", "ü.ü", "c2ln.eyJ1c2VyX2lkIjoiMSJ9"])
def test_callback_with_a_bad_signature_stores_nothing(client, path, signed_request):
    response = client.post(f"/meta/{path}", data={"signed_request": signed_request})

    assert response.status_code == 403
    assert list_rows(WebhookEvent) == []

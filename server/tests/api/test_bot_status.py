from datetime import timedelta

import pytest

from dev.simulator.services.model_server import build_error_response
from shopbell.models.channel import ChannelStatus
from shopbell.models.knowledge_item import KnowledgeSource
from tests.support.api_client import create_owner_client
from tests.support.bot_replies import create_price_list, get_bot_status, preview_reply
from tests.support.chats import create_chat
from tests.support.database import update_row
from tests.support.factories import BusinessFactory, ChannelFactory, KnowledgeItemFactory
from tests.support.owner_actions import send_owner_message


def test_new_business_has_no_figures(chat):
    chat.send_message("Do you have parking?")

    assert get_bot_status(create_owner_client(BusinessFactory())) == {
        "answeringChannelCount": 0,
        "lastReplyAt": None,
        "repliesToday": 0,
        "handledShare": None,
        "medianReplySeconds": None,
        "unansweredCount": 0,
        "pageCount": 0,
        "entryCount": 0,
        "fileCount": 0,
        "engine": "built_in",
        "isModelFailing": False,
        "modelFailure": None,
    }


def test_paused_and_failed_channels_are_not_answering(owner_client, business):
    ChannelFactory(business=business)
    ChannelFactory(business=business, paused=True)
    ChannelFactory(business=business, status=ChannelStatus.ERROR)

    assert get_bot_status(owner_client)["answeringChannelCount"] == 1


def test_training_data_is_counted_by_type(owner_client, business):
    KnowledgeItemFactory.create_batch(3, business=business, source=KnowledgeSource.WEBSITE)
    KnowledgeItemFactory.create_batch(2, business=business)
    create_price_list(owner_client)

    status = get_bot_status(owner_client)

    assert (status["pageCount"], status["entryCount"], status["fileCount"]) == (3, 2, 1)


def test_replies_today_excludes_yesterday(chat, owner_client, clock):
    chat.send_message("Hello")
    clock.shift(timedelta(days=1))
    chat.send_message("Good morning")

    assert get_bot_status(owner_client)["repliesToday"] == 1


def test_handled_share_excludes_flagged_chats_and_owner_replies(chat, business, owner_client):
    owner_chat, flagged_chat = [create_chat(business, chat.service, chat.worker) for _ in range(2)]
    chat.send_message("Hello")
    flagged_chat.send_message("Do you have parking?")
    owner_chat.send_message("Hello")
    send_owner_message(owner_client, owner_chat.conversation)

    assert get_bot_status(owner_client)["handledShare"] == pytest.approx(1 / 3)


def test_reply_seconds_is_median_of_traces(chat, owner_client):
    for text, latency_ms in [("Hello", 2000), ("Thanks", 3000), ("Bye", 40_000)]:
        chat.send_message(text)
        reply = chat.messages[-1]
        update_row(reply, trace=reply.trace.model_copy(update={"latency_ms": latency_ms}))

    assert get_bot_status(owner_client)["medianReplySeconds"] == 3


def test_unanswered_count_counts_groups(chat, owner_client):
    for text in ["Do you have parking?", "Is there parking?", "Are dogs allowed?"]:
        chat.send_message(text)

    assert get_bot_status(owner_client)["unansweredCount"] == 2


def test_model_failure_is_reported(chat, owner_client, model):
    model.queue_responses(build_error_response(401))
    chat.send_message("Hello")

    status = get_bot_status(owner_client)

    assert (status["isModelFailing"], status["modelFailure"]) == (True, "request_rejected")


def test_successful_preview_clears_model_failure(chat, owner_client, model):
    model.queue_responses(build_error_response(401))
    chat.send_message("Hello")

    preview_reply(owner_client, "Hello")

    assert not get_bot_status(owner_client)["isModelFailing"]


def test_rejected_draft_is_not_a_model_failure(chat, owner_client, model):
    model.queue_responses("Your order is confirmed.")
    chat.send_message("Hello")

    status = get_bot_status(owner_client)

    assert (status["engine"], status["isModelFailing"]) == ("model", False)

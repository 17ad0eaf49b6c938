from datetime import timedelta

import pytest

from shopbell.models.channel import ChannelKind, ChannelStatus
from shopbell.models.knowledge_item import KnowledgeSource
from shopbell.services.training.bot_previews import delete_expired_previews
from tests.support.api_client import create_owner_client
from tests.support.appointments import ServiceFactory
from tests.support.bot_replies import preview_reply
from tests.support.factories import (
    BusinessFactory,
    ChannelFactory,
    KnowledgeItemFactory,
    ProductFactory,
)


def get_setup(owner_client):
    return owner_client.get("/api/v1/setup").json


def create_parking_entry(business, **fields):
    return KnowledgeItemFactory(
        business=business, title="Parking", body="Parking is free.", **fields
    )


def test_new_business_has_no_progress(chat, business):
    create_parking_entry(business)
    chat.send_message("Do you have parking?")

    assert get_setup(create_owner_client(BusinessFactory(payment_instructions=""))) == {
        "subjects": [],
        "hasAnswered": False,
        "hasChannel": False,
        "hasPaymentInstructions": False,
        "dismissed": False,
    }


def test_subjects_have_one_example_of_each_type(owner_client, business):
    create_parking_entry(business)
    ProductFactory.create_batch(2, business=business, name="Lemon tart")
    ServiceFactory(business=business, name="Cake tasting")
    hours = {"weekday": 0, "start": "09:00", "end": "17:00"}
    owner_client.put("/api/v1/availability", json={"items": [hours]})
    KnowledgeItemFactory(business=business, title="About us", source=KnowledgeSource.WEBSITE)

    assert get_setup(owner_client)["subjects"] == [
        {"type": "entry", "title": "Parking"},
        {"type": "product", "title": "Lemon tart"},
        {"type": "service", "title": "Cake tasting"},
        {"type": "hours", "title": ""},
        {"type": "page", "title": "About us"},
    ]


def test_subjects_exclude_data_that_a_preview_may_not_read(owner_client, business):
    create_parking_entry(business, channel_kind=ChannelKind.TIKTOK)
    ProductFactory(business=business, active=False)

    assert get_setup(owner_client)["subjects"] == []


def test_subject_of_a_website_is_the_page_after_its_start_page(owner_client, business):
    for crawl_index, title in enumerate(["Lemon Tree Bakery", "Delivery", "Jobs"]):
        KnowledgeItemFactory(
            business=business, title=title, source=KnowledgeSource.WEBSITE, crawl_index=crawl_index
        )

    assert get_setup(owner_client)["subjects"] == [{"type": "page", "title": "Delivery"}]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Do you have parking?", True), ("Hello", False), ("Are dogs allowed?", False)],
)
def test_preview_counts_only_if_answered_from_a_source(owner_client, business, text, expected):
    create_parking_entry(business)

    preview_reply(owner_client, text)

    assert get_setup(owner_client)["hasAnswered"] is expected


@pytest.mark.parametrize(("text", "expected"), [("Do you have parking?", True), ("Hello", False)])
def test_reply_counts_only_if_answered_from_a_source(chat, owner_client, business, text, expected):
    create_parking_entry(business)

    chat.send_message(text)

    assert get_setup(owner_client)["hasAnswered"] is expected


def test_answer_still_counts_after_its_preview_expires(owner_client, business, clock):
    create_parking_entry(business)
    preview_reply(owner_client, "Do you have parking?")

    clock.shift(timedelta(days=2))
    delete_expired_previews()

    assert get_setup(owner_client)["hasAnswered"]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (ChannelStatus.CONNECTED, True),
        (ChannelStatus.ERROR, True),
        (ChannelStatus.CONNECTING, False),
        (ChannelStatus.DISCONNECTED, False),
    ],
)
def test_channel_counts_from_connection_to_disconnection(owner_client, business, status, expected):
    ChannelFactory(business=business, status=status)

    assert get_setup(owner_client)["hasChannel"] is expected


def test_payment_instructions_are_reported(owner_client):
    owner_client.patch("/api/v1/business", json={"paymentInstructions": "Account 0123 4567"})

    assert get_setup(owner_client)["hasPaymentInstructions"]


@pytest.mark.parametrize("dismissed", [True, False])
def test_latest_dismissal_is_stored(owner_client, dismissed):
    owner_client.patch("/api/v1/setup", json={"dismissed": not dismissed})

    owner_client.patch("/api/v1/setup", json={"dismissed": dismissed})

    assert get_setup(owner_client)["dismissed"] is dismissed

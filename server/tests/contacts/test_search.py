import pytest

from tests.support.factories import ContactFactory, ConversationFactory
from tests.support.stored_messages import store_message


def search_messages(owner_client, search_text, **query):
    query["search"] = search_text
    return owner_client.get("/api/v1/messages/search", query_string=query).json


def format_snippets(page):
    return [
        "".join(
            f"<{part['text']}>" if part["isMatch"] else part["text"] for part in item["snippet"]
        )
        for item in page["items"]
    ]


@pytest.mark.parametrize(
    ("text", "search_text", "expected_snippet"),
    [
        ("¿Cuánto cuesta el ENVÍO?", "envio cuanto", "¿<Cuánto> cuesta el <ENVÍO>?"),
        ("Do you deliver?", "d", "<Do> you <deliver>?"),
        ("İADE, Straße, Łódź", "iade strasse lodz", "<İADE>, <Straße>, <Łódź>"),
        ("我想要退款可以吗", "退款", "我想要<退款>可以吗"),
        ("मुझे वापसी चाहिए", "वापसी", "मुझे <वापसी> चाहिए"),
        ("Tart🍋cake, it’s late", "cake it's", "Tart🍋<cake>, <it>’<s> late"),
        ("Write to ana@example.com", "example", "Write to ana@<example>.com"),
        ("A lemon tart", "lemon' & !(\\:*", "A <lemon> tart"),
        ("word " * 50 + "refund", "refund", "…" + "word " * 5 + "<refund>"),
    ],
)
def test_message_is_found(text, search_text, expected_snippet, conversation, owner_client):
    store_message(conversation, text)

    assert format_snippets(search_messages(owner_client, search_text)) == [expected_snippet]


@pytest.mark.parametrize("search_text", ["lemon pie", "%", "", "\x00", "款退"])
def test_message_is_not_found(search_text, conversation, owner_client):
    store_message(conversation, "A lemon tart 退款")

    assert search_messages(owner_client, search_text)["items"] == []


def test_transcript_is_found(conversation, owner_client):
    store_message(conversation, None, transcript="A lemon tart")

    assert format_snippets(search_messages(owner_client, "tart")) == ["A lemon <tart>"]


def test_search_excludes_other_businesses(owner_client):
    store_message(ConversationFactory(), "Maya")

    assert search_messages(owner_client, "maya")["items"] == []
    assert owner_client.get("/api/v1/contacts?search=maya").json["items"] == []


def test_pages_continue_beyond_the_recent_rows(conversation, monkeypatch, owner_client):
    monkeypatch.setattr("shopbell.services.messaging.search.RECENT_ROW_COUNT", 3)
    for text in ["tart 1", "cake", "cake", "cake", "tart 2", "tart 3", "tart 4"]:
        store_message(conversation, text)

    first_page = search_messages(owner_client, "tart", limit=2)
    second_page = search_messages(owner_client, "tart", limit=2, cursor=first_page["nextCursor"])

    assert format_snippets(first_page) == ["<tart> 4", "<tart> 3"]
    assert format_snippets(second_page) == ["<tart> 2", "<tart> 1"]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("search_text", ["LUCIA mor", "@lu.bakes", "(202) 555-0114", "0114"])
def test_contact_is_found(search_text, business, owner_client):
    ContactFactory(business=business, phone="+12025550199")
    ContactFactory(
        business=business, display_name="Lucía Moreno", handle="lu.bakes", phone="+12025550114"
    )

    page = owner_client.get("/api/v1/contacts", query_string={"search": search_text}).json

    assert [contact["displayName"] for contact in page["items"]] == ["Lucía Moreno"]

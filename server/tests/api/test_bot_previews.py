from uuid import uuid4

import pytest
from sqlalchemy import func, select

from shopbell.bot.turns import CONTEXT_MESSAGE_COUNT
from shopbell.core.database import db
from shopbell.models.bot_preview import BotPreview
from shopbell.models.channel import ChannelKind
from shopbell.services.training.bot_previews import PREVIEW_IDLE_TIMEOUT
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.bot_replies import create_price_list, preview_reply
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory, KnowledgeItemFactory, ProductFactory
from tests.support.model_server import enable_model


def count_rows_by_table():
    return {
        name: db.session.scalar(select(func.count()).select_from(table))
        for name, table in db.metadata.tables.items()
    }


@pytest.fixture
def preview_id(owner_client):
    return preview_reply(owner_client, "Hello", customerName="Ana").json["previewId"]


def test_preview_returns_answer_and_source(owner_client, business):
    entry = KnowledgeItemFactory(business=business)

    preview = preview_reply(owner_client, "Do you deliver?").json

    assert entry.body in preview["text"]
    assert preview["sources"] == [{"type": "knowledge", "id": str(entry.id), "title": "Delivery"}]


def test_preview_keeps_customer_name(owner_client, preview_id):
    assert "Ana" in preview_reply(owner_client, "Thanks", previewId=preview_id).json["text"]


def test_preview_keeps_language(owner_client):
    preview_id = preview_reply(owner_client, "Hola, buenos días").json["previewId"]

    assert preview_reply(owner_client, "ok", previewId=preview_id).json["language"] == "es"


def test_preview_keeps_dialog_state(owner_client, business):
    ProductFactory(business=business)
    ProductFactory(business=business, name="Coffee", price=3)
    preview_id = preview_reply(owner_client, "Do you have coffee?").json["previewId"]

    preview = preview_reply(owner_client, "How much is it?", previewId=preview_id).json

    assert [source["title"] for source in preview["sources"]] == ["Coffee"]


@pytest.mark.parametrize("kind", ChannelKind)
def test_preview_uses_entries_of_channel_kind(owner_client, business, kind):
    KnowledgeItemFactory(business=business, channel_kind=ChannelKind.INSTAGRAM)

    preview = preview_reply(owner_client, "Do you deliver?", channelKind=kind).json

    assert preview["needsAttention"] is (kind is not ChannelKind.INSTAGRAM)


def test_preview_lists_files(owner_client):
    asset_id = create_price_list(owner_client)

    preview = preview_reply(owner_client, "Send me the price list").json

    assert [file["assetId"] for file in preview["files"]] == [str(asset_id)]


def test_preview_writes_only_its_own_row(owner_client, worker):
    row_counts = count_rows_by_table()

    preview = preview_reply(owner_client, "Do you have parking?").json

    assert preview["needsAttention"]
    assert count_rows_by_table() == row_counts | {"bot_previews": 1}
    assert (worker.queued_tasks, worker.socket_events) == ([], [])


def test_history_is_bounded(owner_client, preview_id):
    for _ in range(CONTEXT_MESSAGE_COUNT // 2):
        preview_reply(owner_client, "Hello", previewId=preview_id)

    assert len(list_rows(BotPreview)[0].history) == CONTEXT_MESSAGE_COUNT


def test_other_business_cannot_continue_preview(preview_id):
    other_client = create_owner_client(BusinessFactory())

    assert preview_reply(other_client, "Hello", previewId=preview_id).status_code == 404


def test_expired_preview_cannot_be_continued(owner_client, preview_id, clock):
    clock.shift(PREVIEW_IDLE_TIMEOUT)

    assert preview_reply(owner_client, "Hello", previewId=preview_id).status_code == 404


@pytest.mark.usefixtures("preview_id")
def test_cleanup_deletes_only_expired_previews(owner_client, clock, worker):
    clock.shift(PREVIEW_IDLE_TIMEOUT)
    active_id = preview_reply(owner_client, "Hello").json["previewId"]

    worker.run_task("delete_expired_previews")

    assert [str(preview.id) for preview in list_rows(BotPreview)] == [active_id]


@pytest.mark.parametrize(
    ("field", "value"),
    [("text", " "), ("text", "a" * 5000), ("previewId", "1"), ("channelKind", "fax")],
    ids=["blank", "long", "preview_id", "channel_kind"],
)
def test_invalid_field_is_named(owner_client, field, value):
    response = preview_reply(owner_client, **{"text": "Hello", field: value})

    assert get_error_fields(response) == [field]


def test_previews_are_rate_limited_per_business(owner_client):
    # An unknown preview counts against the limit, and is refused before a reply is drafted.
    for _ in range(119):
        preview_reply(owner_client, "Hi", previewId=uuid4())

    assert [preview_reply(owner_client, "Hi").status_code for _ in range(2)] == [200, 429]
    assert preview_reply(create_owner_client(BusinessFactory()), "Hi").status_code == 200


def test_no_database_connection_is_held_during_model_call(owner_client, simulator, monkeypatch):
    pool = db.engine.pool
    model = enable_model(simulator, monkeypatch)
    model.queue_responses(lambda _body: f"{pool.checkedout()} connections")

    assert preview_reply(owner_client, "Hello").json["text"].startswith("0 connections")

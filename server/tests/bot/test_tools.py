import pytest

from shopbell.bot.draft import RequestHandoff
from shopbell.bot.tools import BotTools, ToolError
from shopbell.core.database import db
from shopbell.models.conversation import AttentionReason
from tests.support.built_in import build_context, create_pdf_asset
from tests.support.database import update_row
from tests.support.factories import BusinessFactory, KnowledgeItemFactory, ProductFactory


def create_tools(business):
    return BotTools(build_context(business))


def test_search_reaches_no_other_business(business):
    KnowledgeItemFactory()
    ProductFactory()
    tools = create_tools(business)

    assert tools.search_knowledge("delivery") == tools.search_products("lemon tart") == []


def test_next_search_reflects_an_edited_item(business):
    item = KnowledgeItemFactory(business=business)
    create_tools(business).search_knowledge("delivery")

    update_row(item, body="We no longer deliver.")

    [hit] = create_tools(business).search_knowledge("delivery")
    assert hit.build_excerpt(100) == "We no longer deliver."


def test_next_search_omits_a_deleted_item(business):
    older_item, newer_item = KnowledgeItemFactory.create_batch(2, business=business)
    create_tools(business).search_knowledge("delivery")

    db.session.delete(older_item)
    db.session.commit()

    [hit] = create_tools(business).search_knowledge("delivery")
    assert hit.source.id == str(newer_item.id)


def test_next_search_reflects_a_stock_change(business):
    product = ProductFactory(business=business)
    create_tools(business).search_products("")

    update_row(product, stock=0)

    assert create_tools(business).search_products("") == []


def test_item_without_words_is_searchable(business):
    KnowledgeItemFactory(business=business, title="🎂", body="!!!")

    [hit] = create_tools(business).search_knowledge("cake")

    assert not hit.is_relevant


def test_tools_hold_no_connection_between_calls(business):
    tools = create_tools(business)

    tools.search_knowledge("delivery")
    tools.search_products("tart")
    tools.list_assets()

    assert db.engine.pool.checkedout() == 0


def test_send_asset_refuses_a_file_of_another_business(business):
    asset = create_pdf_asset(BusinessFactory())

    with pytest.raises(ToolError, match=str(asset.id)):
        create_tools(business).send_asset(asset.id)


def test_list_assets_omits_a_file_above_the_channel_limit(business):
    create_pdf_asset(business, size_bytes=2_000_000)

    assert create_tools(business).list_assets() == []


def test_strongest_handoff_reason_wins(business):
    tools = create_tools(business)

    tools.request_handoff(AttentionReason.PERSON_REQUESTED)
    tools.request_handoff(AttentionReason.UNSURE)

    assert tools.actions == [RequestHandoff(AttentionReason.PERSON_REQUESTED)]

from dataclasses import replace

import pytest

from shopbell.bot.draft import SendAsset, SendCatalog
from tests.support.built_in import CAPABILITIES, create_pdf_asset, generate_reply
from tests.support.database import update_row


def test_file_is_sent_by_its_tag(bakery):
    asset = create_pdf_asset(bakery, tags=["wedding"])

    draft = generate_reply(bakery, "can you send me the brochure for weddings?")

    assert draft.actions == [SendAsset(asset.id)]


@pytest.mark.parametrize("text", ["price list please", "¿me pasas la lista de precios?"])
def test_price_list_file_is_sent_in_any_language(bakery, text):
    asset = create_pdf_asset(bakery, tags=["price list"])

    assert generate_reply(bakery, text).actions == [SendAsset(asset.id)]


@pytest.mark.parametrize("text", ["do you have a PDF?", "¿tienen un pdf?"])
def test_file_is_sent_by_its_type(bakery, text):
    asset = create_pdf_asset(bakery, tags=["wedding"])

    assert generate_reply(bakery, text).actions == [SendAsset(asset.id)]


def test_file_on_another_subject_is_not_sent_for_its_type(bakery):
    create_pdf_asset(bakery, tags=["wedding"])

    assert SendAsset not in map(type, generate_reply(bakery, "allergen PDF please").actions)


def test_question_about_one_product_gets_its_price_instead_of_the_file(bakery):
    create_pdf_asset(bakery, tags=["price"])

    draft = generate_reply(bakery, "brownie price?")

    assert (draft.text, draft.actions) == ("Hi! Brownie is $3.00.", [])


def test_price_list_is_built_from_products_where_files_cannot_be_sent(bakery):
    create_pdf_asset(bakery, tags=["price list"])

    draft = generate_reply(
        bakery, "price list", capabilities=replace(CAPABILITIES, media_limits={})
    )

    assert "• Lemon tart: $28.00" in draft.text
    assert draft.actions == []


def test_question_is_answered_from_the_text_of_a_file(business):
    asset = create_pdf_asset(business, extracted_text="Tastings are held on Fridays.")

    draft = generate_reply(business, "when are the tastings?")

    assert asset.extracted_text in draft.text
    assert draft.sources[0].id == str(asset.id)


@pytest.mark.parametrize(
    ("is_enabled", "is_supported", "expected_actions"),
    [(True, True, [SendCatalog("Our catalog")]), (False, True, []), (True, False, [])],
)
def test_catalog_needs_the_toggle_and_the_channel(
    bakery, is_enabled, is_supported, expected_actions
):
    update_row(bakery, catalog_enabled=is_enabled)
    capabilities = replace(CAPABILITIES, supports_catalog=is_supported)

    assert generate_reply(bakery, "catalog?", capabilities=capabilities).actions == expected_actions

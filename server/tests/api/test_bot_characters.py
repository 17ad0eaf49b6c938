import pytest

from shopbell.services.localization import list_languages
from tests.support.database import update_row
from tests.support.factories import ProductFactory


def list_samples(owner_client):
    characters = owner_client.get("/api/v1/bot/characters").json["items"]
    return [character["sampleReply"] for character in characters]


@pytest.mark.parametrize("language", list_languages())
def test_five_characters_have_distinct_samples(owner_client, business, language):
    update_row(business, language=language)

    assert len(set(list_samples(owner_client))) == 5


def test_samples_use_product_of_business(owner_client, business):
    ProductFactory(business=business)

    assert ["$28.00" in sample for sample in list_samples(owner_client)] == [True] * 5

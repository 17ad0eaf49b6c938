from tests.support.built_in import generate_reply
from tests.support.factories import KnowledgeItemFactory


def test_question_is_answered_from_its_entry(business):
    item = KnowledgeItemFactory(business=business)

    assert item.body in generate_reply(business, "do you deliver?").text

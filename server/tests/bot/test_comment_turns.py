from tests.support.chats import create_chat
from tests.support.factories import ProductFactory


def test_price_question_is_about_the_product_in_the_posts_caption(business, simulator, worker):
    ProductFactory(business=business, name="Brownie", price=3)
    ProductFactory(business=business, name="Lemon tart", price=28)
    chat = create_chat(business, simulator.services["instagram"], worker)

    chat.send_comment("price?")

    assert chat.comment_replies[0].endswith("Lemon tart is $28.00.")

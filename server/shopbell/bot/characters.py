"""A sample of each character, rendered from the templates that the built-in engine uses."""

from shopbell.core.database import db
from shopbell.models.business import Business, Character
from shopbell.models.product import Product
from shopbell.schemas.bot import BotCharacterResponse
from shopbell.services.localization import Localizer
from shopbell.services.records import select_owned


def list_characters(business: Business) -> list[BotCharacterResponse]:
    products = select_owned(Product, business).where(Product.active).order_by(Product.name)
    product = db.session.scalar(products.limit(1))
    return [
        BotCharacterResponse(
            id=character.value,
            key=character.name.lower(),
            sample_reply=build_sample_reply(Localizer(business.language, character), product),
        )
        for character in Character
    ]


def build_sample_reply(localizer: Localizer, product: Product | None) -> str:
    """Return the answer to a question about the price of `product`, or else to a greeting."""
    sentences = [localizer.render_text("replies.greeting")]
    if product is None:
        sentences.append(localizer.render_text("replies.help_offer"))
    else:
        price = localizer.format_money(product.price, product.currency)
        sentences.append(localizer.render_text("replies.price", product=product.name, price=price))
        sentences.append(localizer.render_text("replies.closing"))
    return " ".join(filter(None, sentences))

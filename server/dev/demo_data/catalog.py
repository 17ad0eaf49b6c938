from decimal import Decimal

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.product import Product

# Name, price, stock (None is unlimited), description.
PRODUCTS = [
    ("Lemon tart", "28.00", 6, "Sharp lemon curd in a butter crust. Serves eight."),
    ("Carrot cake, small", "24.00", 4, "With walnuts and cream cheese frosting. Serves six."),
    ("Carrot cake, large", "38.00", 2, "With walnuts and cream cheese frosting. Serves twelve."),
    ("Birthday cake", "45.00", None, "Vanilla or chocolate, with your message on top."),
    ("Sourdough loaf", "9.00", 18, "Fermented for 36 hours."),
    ("Cinnamon roll", "3.50", 24, ""),
    ("Brownie", "3.00", 30, "Dark chocolate and sea salt."),
    ("Almond croissant", "4.25", 0, ""),
    ("Coffee", "3.25", None, ""),
]

KNOWLEDGE_ITEMS = {
    "Opening hours": (
        "We're open Tuesday to Saturday from 7 am to 6 pm, and Sunday from 8 am to 2 pm. "
        "We're closed on Mondays."
    ),
    "Delivery": "We deliver across town for $5.00. Order before noon for same-day delivery.",
    "Address and parking": (
        "You'll find us at 42 Maple Street, next to the library. "
        "There's free parking behind the shop."
    ),
    "Birthday cakes": (
        "Birthday cakes need two days' notice. We can write a short message on top for free."
    ),
    "Gluten-free": (
        "Our brownies are made without gluten, but everything is baked in a kitchen that "
        "handles wheat."
    ),
    "Payment methods": "You can pay by bank transfer, or by card or cash in the shop.",
}


def seed_products(business: Business) -> None:
    db.session.add_all(
        Product(
            business_id=business.id,
            name=name,
            description=description,
            price=Decimal(price),
            currency=business.currency,
            stock=stock or 0,
            unlimited=stock is None,
        )
        for name, price, stock, description in PRODUCTS
    )


def seed_knowledge(business: Business) -> None:
    db.session.add_all(
        KnowledgeItem(business_id=business.id, title=title, body=body)
        for title, body in KNOWLEDGE_ITEMS.items()
    )

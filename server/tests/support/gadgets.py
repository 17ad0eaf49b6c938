"""A catalog of near-identical products."""

from shopbell.core.database import db
from tests.support.factories import ProductFactory

PHONES = ("iPhone 13", "iPhone 14", "iPhone 14 Plus", "iPhone 14 Pro", "Galaxy A14", "Galaxy S23")
COLORS = ("Black", "Blue", "Red")
CHARGER_DESCRIPTION = "Compatible with iPhone 14 Pro. Cable not included."
SPEAKER_DESCRIPTION = "Waterproof. Plays for 12 hours."

# Name, price and description.
GADGETS = [
    *((f"Silicone Case {phone} {color}", 12, "") for phone in PHONES for color in COLORS),
    *((f"Flip 5 Speaker {color}", 89, SPEAKER_DESCRIPTION) for color in COLORS),
    *((f"Flip 6 Speaker {color}", 119, SPEAKER_DESCRIPTION) for color in COLORS),
    ("HDMI Cable 0.5m", 5, ""),
    ("HDMI Cable 1.5m", 7, ""),
    ("Wall Charger 30W", 20, CHARGER_DESCRIPTION),
    ("microSD 128GB", 18, ""),
    ("microSD 256GB", 33, ""),
    ("Watch Band", 9, ""),
]


def create_products(business, rows):
    """Create the products of `rows` in one commit."""
    db.session.add_all(
        [
            ProductFactory.build(business=business, name=name, price=price, description=description)
            for name, price, description in rows
        ]
    )
    db.session.commit()

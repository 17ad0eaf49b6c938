"""Notes about one line of the cart, such as "2 lattes with oat milk"."""

from shopbell.bot.built_in.ordering.items import ItemRequest, demote_modifiers, parse_items
from shopbell.bot.built_in.ordering.open_requests import intersect_ids
from shopbell.bot.built_in.ordering.tokenizer import tokenize_text
from shopbell.bot.built_in.ordering.tokens import has_name
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.orders.cart import NOTE_SEPARATOR, Cart, CartNote


def build_item_note(request: ItemRequest, product_id: str) -> CartNote:
    return CartNote(
        text=request.note,
        subject=product_id,
        qty=request.qty or 0,
        uncounted_text=request.uncounted_note,
    )


def remove_outdated_counts(cart: Cart, product_id: str, new_quantity: int) -> None:
    """Remove the count of a note that covered the whole line, or that exceeds `new_quantity`."""
    old_quantity = cart.get_quantity(product_id)
    for note in cart.notes:
        is_outdated = note.qty == old_quantity or note.qty > new_quantity
        if note.subject == product_id and is_outdated and note.qty not in (0, new_quantity):
            note.text, note.qty = note.uncounted_text, 0


def parse_order_note(note: str, cart: Cart, turn: DialogTurn) -> list[CartNote]:
    """Split a placed order's `note`, and link each part to the line of `cart` that it describes."""
    return [parse_note_part(text, cart, turn) for text in note.split(NOTE_SEPARATOR) if text]


def parse_note_part(text: str, cart: Cart, turn: DialogTurn) -> CartNote:
    for tokens in filter(has_name, map(demote_modifiers, tokenize_text(text, turn))):
        request = parse_items(tokens, turn.context.language)[0]
        product_ids = intersect_ids(request.product_ids, cart.product_ids)
        if request.qty and request.note == text and len(product_ids) == 1:
            return build_item_note(request, product_ids[0])
    return CartNote(text=text)

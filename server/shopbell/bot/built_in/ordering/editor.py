"""Application of a parsed message to a cart. What stays unclear becomes an open request."""

from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.item_notes import build_item_note, remove_outdated_counts
from shopbell.bot.built_in.ordering.items import ItemRequest, Operation
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.open_requests import (
    intersect_ids,
    merge_open_request,
)
from shopbell.bot.built_in.ordering.packs import find_pack_size
from shopbell.bot.built_in.product_text import MAX_LIST_LENGTH
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.built_in.variants import narrow_products
from shopbell.bot.language.answers import select_by_position
from shopbell.bot.orders.cart import Cart, CartNote
from shopbell.bot.orders.checkout import get_max_quantity
from shopbell.services.words import split_words

INSCRIPTION_SUBJECT = "inscription"


class CartEditor:
    def __init__(self, cart: Cart, open_requests: list[ItemRequest], turn: DialogTurn) -> None:
        self.cart = cart
        self.products = turn.tools.product_index.products_by_id
        self.turn = turn
        self.open_requests = list(open_requests)
        self.referent_ids = [product.id for product in turn.previous_products]
        # The quantities that this message has stated, by product id.
        self.stated_quantities: dict[str, list[int]] = {}
        self.removed_quantity: int | None = None

    def apply_message(self, message: OrderMessage) -> None:
        previous_ids = self.cart.product_ids
        suggestions = [
            request
            for request in self.open_requests
            if request.is_suggestion and len(request.product_ids) == 1
        ]
        if message.position is not None:
            self.select_position(message.position)
        # Removals come first, so that "mochas instead of the lattes" keeps the quantity.
        for request in sorted(message.items, key=lambda item: not self.removes_line(item)):
            request = request.model_copy()
            if len(message.items) == 1 and self.is_variant_correction(request):
                request.operation = Operation.REPLACE
            self.apply_request(request)
        if message.items:
            self.open_requests = [item for item in self.open_requests if item not in suggestions]
        keeps_only = any(
            item.operation is Operation.KEEP_ONLY and item.qty is None for item in message.items
        )
        if keeps_only and self.stated_quantities:
            for product_id in set(previous_ids) - self.stated_quantities.keys():
                self.cart.set_quantity(product_id, 0)
        self.apply_details(message)

    def apply_details(self, message: OrderMessage) -> None:
        self.cart.fulfilment = message.fulfilment or self.cart.fulfilment
        self.cart.address = message.address or self.cart.address
        if Cue.CLEAR_NOTE in message.cues:
            self.cart.set_note("")
        self.cart.day = ", ".join(message.days) or self.cart.day
        self.cart.time = ", ".join(message.times) or self.cart.time
        notes = list(message.notes)
        if message.inscription:
            if message.is_correction or sum(line.qty for line in self.cart.lines) == 1:
                self.cart.remove_notes(INSCRIPTION_SUBJECT)
            notes.insert(0, CartNote(text=message.inscription, subject=INSCRIPTION_SUBJECT))
        self.cart.notes += [note for note in notes if note not in self.cart.notes]

    def is_variant_correction(self, request: ItemRequest) -> bool:
        """True for "no the small one" if the cart has only the large one."""
        cart_ids = self.cart.product_ids
        has_variant = any(self.find_variants(key, cart_ids) for key in request.product_ids)
        return (
            bool(request.negation)
            and has_variant
            and not intersect_ids(request.product_ids, cart_ids)
        )

    def removes_line(self, request: ItemRequest) -> bool:
        is_in_cart = bool(intersect_ids(request.product_ids, self.cart.product_ids))
        return request.operation is Operation.REMOVE and is_in_cart

    def select_position(self, position: int) -> None:
        options = self.open_requests[0].product_ids if self.open_requests else self.referent_ids
        for product_id in select_by_position(options, position):
            self.apply_request(ItemRequest(product_ids=[product_id]))

    def apply_request(self, request: ItemRequest) -> None:
        if request.part_qty and self.replace_part(request, request.part_qty):
            return
        if request.applies_to_each and not request.product_ids and len(self.open_requests) > 1:
            for open_request in list(self.open_requests):
                self.apply_request(
                    ItemRequest(product_ids=open_request.product_ids, qty=request.qty)
                )
            return
        if not merge_open_request(request, self.open_requests):
            request.product_ids = self.select_candidates(request)
        if len(request.product_ids) == 1:
            self.convert_to_packs(request)
        self.apply_resolved_request(request)

    def replace_part(self, request: ItemRequest, qty: int) -> bool:
        """Move `qty` units of a line to its variant. Return False for an ordinary item."""
        moves = [
            (source_id, target_id)
            for target_id in request.product_ids
            for source_id in self.find_variants(target_id, self.cart.product_ids)
            if self.cart.get_quantity(source_id) >= qty
        ]
        if len(moves) != 1:
            if request.part_note:
                self.cart.notes.append(CartNote(text=request.part_note))
            return bool(request.part_note)
        [(source_id, target_id)] = moves
        target_quantity = self.cart.get_quantity(target_id) + qty
        # The checkout refuses a variant that is out of stock, so the source has to keep its units.
        if target_quantity <= get_max_quantity(self.products[target_id]):
            self.set_quantity(source_id, self.cart.get_quantity(source_id) - qty)
        self.cart.set_quantity(target_id, target_quantity)
        return True

    def apply_resolved_request(self, request: ItemRequest) -> None:
        if request.applies_to_each:
            for product_id in request.product_ids:
                self.edit_line(product_id, request)
        elif request.is_assortment and request.qty and request.product_ids:
            self.distribute_quantity(request.qty, request.product_ids)
        elif self.is_unclear(request):
            self.open_requests.append(request)
        elif request.product_ids:
            self.edit_line(request.product_ids[0], request)
        elif request.negation and self.stated_quantities:
            self.cart.notes.append(CartNote(text=request.negation))

    def convert_to_packs(self, request: ItemRequest) -> None:
        """Read "12 cupcakes" as two boxes of six. Without a whole count, `qty` becomes unknown."""
        name = self.products[request.product_ids[0]].name
        size = find_pack_size(name, self.turn.context.business.language)
        if request.counts_packs or size == 1:
            return
        request.counts_packs = True
        if request.qty is None:
            request.is_plural |= request.is_named
        elif request.qty % size == 0:
            request.qty //= size
        elif request.is_named and request.qty > 1 and request.operation is not Operation.REMOVE:
            request.qty, request.is_plural = None, True

    def distribute_quantity(self, qty: int, product_ids: list[str]) -> None:
        share, remainder = divmod(qty, len(product_ids))
        for index, product_id in enumerate(product_ids[:qty]):
            self.edit_line(product_id, ItemRequest(qty=share + (index < remainder)))

    def select_candidates(self, request: ItemRequest) -> list[str]:
        cart_ids = self.cart.product_ids
        if not request.product_ids:
            return [key for key in self.select_referents(request) if key in self.products]
        if request.operation is Operation.REMOVE:
            return intersect_ids(request.product_ids, cart_ids)
        if request.is_partial_name and not (request.is_suggestion or request.applies_to_each):
            is_new_item = request.qty == 1 and request.operation is Operation.SET
            context_ids = self.referent_ids if is_new_item else cart_ids + self.referent_ids
            variant_ids = [
                key for key in request.product_ids if self.find_variants(key, context_ids)
            ]
            for product_ids in (intersect_ids(request.product_ids, context_ids), variant_ids):
                if len(product_ids) == 1:
                    return product_ids
        products = [self.products[key] for key in request.product_ids]
        if len(products) > MAX_LIST_LENGTH:
            products = narrow_products(products, self.turn)
        return [product.id for product in products if product.is_available] or [products[0].id]

    def select_referents(self, request: ItemRequest) -> list[str]:
        """Return what "it" or a bare quantity refers to."""
        product_ids = list(self.stated_quantities) or self.referent_ids or self.cart.product_ids
        if request.operation is Operation.REMOVE:
            product_ids = intersect_ids(product_ids, self.cart.product_ids)
        is_other_product = request.operation is Operation.REPLACE and request.qty is None
        if request.operation in (Operation.REPLACE, Operation.KEEP_ONLY) and not is_other_product:
            request.operation = Operation.SET
            product_ids = intersect_ids(product_ids, self.cart.product_ids) or (
                self.cart.product_ids or product_ids
            )
        # After "two tarts and a coffee", a new number corrects the only number.
        counted_ids = [key for key in product_ids if self.cart.get_quantity(key) > 1]
        return counted_ids if len(counted_ids) == 1 and not request.applies_to_each else product_ids

    def find_variants(self, product_id: str, other_ids: list[str]) -> list[str]:
        """Return those of `other_ids` whose names differ from the product's in one word."""
        words = self.get_name_words(product_id)
        return [
            other_id
            for other_id in other_ids
            if len(words) > 1 and len(words - self.get_name_words(other_id)) == 1
        ]

    def get_name_words(self, product_id: str) -> set[str]:
        product = self.products.get(product_id)
        return set(split_words(product.name)) - self.turn.lexicon.stop_words if product else set()

    def is_unclear(self, request: ItemRequest) -> bool:
        if len(request.product_ids) != 1:
            is_bare_name = request.operation is Operation.SET and request.qty is None
            is_restated = is_bare_name and {*request.product_ids} <= {*self.cart.product_ids}
            return bool(request.product_ids) and (bool(request.note) or not is_restated)
        [product_id] = request.product_ids
        if request.operation is Operation.REMOVE or not self.products[product_id].is_available:
            return False
        is_in_cart = product_id in self.cart.product_ids
        has_quantity = (
            request.qty is not None
            or self.removed_quantity
            or self.find_replaced_id(product_id, request)
            or (is_in_cart and request.operation is not Operation.ADD)
        )
        return (request.is_suggestion and not is_in_cart) or (
            request.is_plural and not has_quantity
        )

    def find_replaced_id(self, product_id: str, request: ItemRequest) -> str | None:
        cart_ids = self.cart.product_ids
        if product_id in cart_ids or self.removed_quantity:
            return None
        variant_ids = self.find_variants(product_id, cart_ids)
        if request.operation is Operation.REPLACE:
            recent_ids = intersect_ids(cart_ids, list(self.stated_quantities) or self.referent_ids)
            return next(reversed(variant_ids or recent_ids or cart_ids), None)
        # "The large one" corrects the size of a line from an earlier message.
        is_bare_variant = (
            request.is_partial_name and request.qty is None and request.operation is Operation.SET
        )
        return (
            next(iter(variant_ids), None)
            if is_bare_variant and not self.stated_quantities
            else None
        )

    def edit_line(self, product_id: str, request: ItemRequest) -> None:
        if replaced_id := self.find_replaced_id(product_id, request):
            self.remove_units(replaced_id, request.replaced_qty)
        if request.operation is Operation.REMOVE:
            self.remove_units(product_id, request.qty)
            return
        is_separate_item = request.is_named and (
            request.operation is Operation.ADD or product_id in self.stated_quantities
        )
        quantity = self.compute_quantity(product_id, request)
        if is_separate_item:
            # The earlier notes still count the units that they describe.
            self.cart.set_quantity(product_id, quantity)
        else:
            self.set_quantity(product_id, quantity)
        if request.note:
            self.cart.notes.append(build_item_note(request, product_id))

    def set_quantity(self, product_id: str, qty: int) -> None:
        remove_outdated_counts(self.cart, product_id, qty)
        self.cart.set_quantity(product_id, qty)

    def remove_units(self, product_id: str, qty: int | None) -> None:
        current_quantity = self.cart.get_quantity(product_id)
        self.removed_quantity = qty or current_quantity
        self.set_quantity(product_id, current_quantity - self.removed_quantity)

    def compute_quantity(self, product_id: str, request: ItemRequest) -> int:
        current_quantity = self.cart.get_quantity(product_id)
        stated = self.stated_quantities.setdefault(product_id, [])
        if request.qty is None:
            is_increment = request.operation is Operation.ADD and not request.note
            default_quantity = self.removed_quantity or 1
            return (
                current_quantity + default_quantity
                if is_increment
                else current_quantity or default_quantity
            )
        stated.append(request.qty)
        if request.operation is Operation.ADD:
            return current_quantity + request.qty
        total, *parts = stated
        if not parts or not request.is_named or request.operation is not Operation.SET:
            return request.qty
        # "Two lattes: a latte with oat milk and a latte with soy" names the same two twice.
        return total if len(parts) > 1 and sum(parts) == total else sum(stated)

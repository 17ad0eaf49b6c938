"""Requests that wait for a clarification, and how an answer completes one."""

from shopbell.bot.built_in.ordering.items import ItemRequest, Operation


def intersect_ids(product_ids: list[str], other_ids: list[str]) -> list[str]:
    return [product_id for product_id in product_ids if product_id in other_ids]


def merge_open_request(request: ItemRequest, open_requests: list[ItemRequest]) -> bool:
    """Complete `request` with the one of `open_requests` that it answers, and remove that one."""
    for open_request in open_requests:
        candidates = open_request.product_ids
        shared_ids = intersect_ids(candidates, request.product_ids or candidates)
        if shared_ids and (shared_ids == candidates or is_selection(request, open_request)):
            open_requests.remove(open_request)
            request.product_ids = shared_ids
            open_requests += split_quantity(request, open_request)
            if request.qty is None:
                request.qty, request.counts_packs = open_request.qty, open_request.counts_packs
            request.note = request.note or open_request.note
            request.uncounted_note = request.uncounted_note or open_request.uncounted_note
            request.is_plural = open_request.is_plural
            request.is_suggestion = request.is_partial_name = False
            if request.operation is not Operation.REMOVE:
                request.operation = open_request.operation
            return True
    return False


def is_selection(request: ItemRequest, open_request: ItemRequest) -> bool:
    """False if `request` removes or adds a candidate, which leaves `open_request` unanswered."""
    is_addition = request.operation is Operation.ADD and request.qty and not request.is_partial_name
    return request.operation is not Operation.REMOVE and (
        open_request.is_remainder or not is_addition
    )


def split_quantity(request: ItemRequest, open_request: ItemRequest) -> list[ItemRequest]:
    """Give `request` its part of the open quantity, and return a request for any remainder."""
    total = open_request.qty or 0
    if request.applies_to_each and request.qty is None and total > 1:
        request.applies_to_each, request.is_assortment = False, True
    if request.is_half and total > 1:
        request.qty, request.note = total if open_request.is_remainder else total // 2, ""
    other_ids = [key for key in open_request.product_ids if key not in request.product_ids]
    remaining_quantity = total - (request.qty or total)
    if remaining_quantity <= 0 or not other_ids or request.operation is not Operation.SET:
        return []
    return [
        ItemRequest(
            product_ids=other_ids,
            qty=remaining_quantity,
            operation=open_request.operation,
            is_suggestion=True,
            is_remainder=True,
        )
    ]

"""The handlers that can answer a request. The first to return an answer wins."""

from collections.abc import Callable, Sequence

from shopbell.bot.built_in.dialogs import (
    bargaining,
    comparison,
    files,
    handoff,
    hours,
    knowledge,
    price_list,
    product_details,
    products,
    services,
    small_talk,
)
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn

RequestHandler = Callable[[CustomerRequest, DialogTurn], Answer | None]

REQUEST_HANDLERS: Sequence[RequestHandler] = (
    handoff.answer_person_request,
    handoff.answer_complaint,
    small_talk.answer_identity_question,
    small_talk.answer_small_talk,
    files.answer_file_request,
    bargaining.answer_bargaining,
    comparison.answer_price_comparison,
    comparison.answer_price_limit,
    services.answer_service_question,
    hours.answer_hours_question,
    price_list.answer_list_request,
    products.answer_product_question,
    product_details.answer_from_description,
    product_details.answer_from_name,
    products.answer_variant_question,
    products.answer_delivered_price,
    knowledge.answer_follow_up,
    hours.answer_weekday_follow_up,
    price_list.answer_general_price_question,
    knowledge.answer_from_knowledge,
    knowledge.answer_main_clause,
    product_details.answer_from_other_description,
    product_details.answer_from_similar_description,
    services.answer_open_service_request,
    products.answer_category_question,
    price_list.ask_for_product,
)

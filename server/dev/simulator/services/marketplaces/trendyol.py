import math
from collections import defaultdict, deque
from datetime import datetime, timedelta
from typing import Any, NoReturn

from flask import Blueprint, abort, make_response, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SendFault
from dev.simulator.service import SimulatorAddress
from dev.simulator.services.marketplaces.questions import SimulatedQuestionChannel
from dev.simulator.state import SimulatedAccount, SimulatedMessage
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time

MAX_REQUESTS_PER_PERIOD = 50
RATE_LIMIT_PERIOD = timedelta(seconds=10)
WEEK_MILLISECONDS = 7 * 86_400_000
PRODUCT = {
    "contentId": 81000001,
    "productMainId": "RECEL-LIMON",
    "title": "Ev Yapımı Limon Reçeli",
    "description": "<ul><li>Cam kavanozda.</li><li>Raf ömrü on iki aydır.</li></ul>",
    "attributes": [{"attributeName": "Aroma", "attributeValues": [{"attributeValue": "Limon"}]}],
    "variants": [
        {
            "attributes": [{"attributeName": "Gramaj", "attributeValue": "350 g"}],
            "price": {"salePrice": 189.9, "listPrice": 219.9},
            "stock": {"quantity": 12},
            "onSale": True,
            "archived": False,
        }
    ],
}
FAULT_ERRORS = {
    SendFault.RATE_LIMIT: (429, "too.many.requests"),
    SendFault.TEMPORARY_ERROR: (500, "internal.server.error"),
    SendFault.RECIPIENT_UNAVAILABLE: (404, "question.not.found"),
}


def raise_error(status: int, key: str) -> NoReturn:
    abort(make_response({"errors": [{"key": key, "message": key}]}, status))


def convert_to_milliseconds(time: datetime) -> int:
    return int(time.timestamp() * 1000)


class SimulatedTrendyol(SimulatedQuestionChannel):
    """Answers are published at once, unless account.details["moderates_answers"] is set."""

    name = "trendyol"

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {"trendyol_api_url": address.api_url}

    def reset_state(self) -> None:
        super().reset_state()
        self.request_times: dict[tuple[str, str | None], deque[datetime]] = defaultdict(
            lambda: deque(maxlen=MAX_REQUESTS_PER_PERIOD)
        )

    def add_routes(self, blueprint: Blueprint) -> None:
        questions_path = "/qna/sellers/<seller_id>/questions"
        blueprint.get(f"{questions_path}/filter")(self.filter_questions)
        blueprint.get(f"{questions_path}/<question_id>")(self.get_question)
        blueprint.post(f"{questions_path}/<question_id>/answers")(self.accept_answer)
        blueprint.get("/product/sellers/<seller_id>/products/approved")(self.filter_products)

    def get_connection_fields(self, account: SimulatedAccount) -> dict[str, str]:
        suffix = account.id[-4:]
        return {"sellerId": account.id, "apiKey": f"key{suffix}", "apiSecret": f"secret{suffix}"}

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        fields = self.get_connection_fields(account)
        return ChannelAccount(
            external_account_id=account.id,
            display_name=f"Trendyol {account.id}",
            credentials={"api_key": fields["apiKey"], "api_secret": fields["apiSecret"]},
        )

    def publish_question(self, question: SimulatedMessage) -> None:
        """Trendyol has no webhook for questions."""

    def authenticate_seller(self, seller_id: str) -> SimulatedAccount:
        if not request.user_agent.string.startswith(f"{seller_id} - "):
            abort(403)
        login = request.authorization
        for account in self.list_accounts():
            expected = tuple(self.get_connection_fields(account).values())
            is_match = login and (seller_id, login.username, login.password) == expected
            if is_match and not account.is_revoked:
                self.count_request(seller_id)
                return account
        return abort(make_response({"exception": "ClientApiAuthenticationException"}, 401))

    def count_request(self, seller_id: str) -> None:
        times, now = self.request_times[seller_id, request.endpoint], get_current_time()
        if len(times) == times.maxlen and now - times[0] < RATE_LIMIT_PERIOD:
            raise_error(429, "too.many.requests")
        times.append(now)

    def load_question(self, seller_id: str, question_id: str) -> SimulatedMessage:
        question = self.find_question(self.authenticate_seller(seller_id), question_id)
        return question or raise_error(404, "question.not.found")

    def filter_questions(self, seller_id: str) -> ResponseReturnValue:
        account = self.authenticate_seller(seller_id)
        page, size = request.args.get("page", 0, int), request.args.get("size", 20, int)
        end_date = request.args.get("endDate", convert_to_milliseconds(get_current_time()), int)
        start_date = request.args.get("startDate", end_date - WEEK_MILLISECONDS, int)
        if size > 50 or end_date - start_date > 2 * WEEK_MILLISECONDS:
            raise_error(400, "invalid.filter")
        questions = [
            question
            for question in map(self.build_question, self.list_messages(account, "customer"))
            if request.args.get("status") in (None, question["status"])
            and start_date <= question["creationDate"] <= end_date
        ]
        if request.args.get("orderByDirection") == "DESC":
            questions.reverse()
        return build_page(questions, page, size)

    def get_question(self, seller_id: str, question_id: str) -> ResponseReturnValue:
        return self.build_question(self.load_question(seller_id, question_id))

    def accept_answer(self, seller_id: str, question_id: str) -> ResponseReturnValue:
        question = self.load_question(seller_id, question_id)
        if fault := self.pop_send_fault():
            raise_error(*FAULT_ERRORS[fault])
        text = request.get_json()["text"]
        if not 10 <= len(text) <= 2000:
            raise_error(400, "answer.length.invalid")
        if self.build_question(question)["status"] != "WAITING_FOR_ANSWER":
            raise_error(400, "question.has.already.answered")
        return {"answerId": int(self.add_answer(question, text).id)}

    def filter_products(self, seller_id: str) -> ResponseReturnValue:
        self.authenticate_seller(seller_id)
        is_match = request.args.get("productMainId") in (None, PRODUCT["productMainId"])
        return build_page([PRODUCT] if is_match else [], 0, request.args.get("size", 20, int))

    def build_question(self, question: SimulatedMessage) -> dict[str, Any]:
        """A test overrides fields, such as `status`, in `question.details`."""
        answer = self.find_answer(question)
        is_moderated = question.account.details.get("moderates_answers")
        answered_status = "WAITING_FOR_APPROVE" if is_moderated else "ANSWERED"
        return {
            **build_message_fields(question),
            "customerId": int(question.customer.id),
            "userName": " ".join(f"{word[0]}***" for word in question.customer.name.split()),
            "showUserName": False,
            "status": answered_status if answer else "WAITING_FOR_ANSWER",
            "public": True,
            "productMainId": PRODUCT["productMainId"],
            "productName": PRODUCT["title"],
            "webUrl": f"https://www.trendyol.com/limon/limon-receli-p-{PRODUCT['contentId']}",
            "answer": build_message_fields(answer) or None,
            "rejectedAnswer": build_message_fields(self.find_answer(question, is_rejected=True))
            or None,
            **question.details,
        }


def build_message_fields(message: SimulatedMessage | None) -> dict[str, Any]:
    if message is None:
        return {}
    creation_date = convert_to_milliseconds(message.created_at)
    return {"id": int(message.id), "text": message.text, "creationDate": creation_date}


def build_page(items: list[Any], page: int, size: int) -> dict[str, Any]:
    return {
        "content": items[page * size : (page + 1) * size],
        "page": page,
        "size": size,
        "totalElements": len(items),
        "totalPages": math.ceil(len(items) / size),
    }

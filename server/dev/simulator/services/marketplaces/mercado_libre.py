import json
from typing import Any, NoReturn
from uuid import uuid4

from flask import Blueprint, abort, make_response, request
from flask.typing import ResponseReturnValue

from dev.simulator import token_grants
from dev.simulator.channel import SendFault
from dev.simulator.service import SimulatorAddress
from dev.simulator.services.marketplaces.questions import SimulatedQuestionChannel
from dev.simulator.state import SimulatedAccount, SimulatedMessage
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time

APP_ID = "5500000000000001"
APP_SECRET = "simulated-mercado-libre-secret"
TOKEN_LIFETIME_SECONDS = 21600
ITEM = {
    "id": "MLM2100000001",
    "title": "Mermelada de limón artesanal 350 g",
    "price": 179,
    "currency_id": "MXN",
    "available_quantity": 12,
    "status": "active",
    "permalink": "https://articulo.mercadolibre.com.mx/MLM-2100000001",
    "attributes": [{"id": "FLAVOR", "name": "Sabor", "value_name": "Limón"}],
}
SALE_PRICE = {"amount": 149.5, "regular_amount": ITEM["price"], "currency_id": "MXN"}
ITEM_DESCRIPTION = "Hecha a mano en frasco de vidrio. Cerrada dura doce meses."
FAULT_ERRORS = {
    SendFault.RATE_LIMIT: (429, "local_rate_limited"),
    SendFault.TEMPORARY_ERROR: (500, "internal_server_error"),
    SendFault.RECIPIENT_UNAVAILABLE: (400, "not_active_item"),
}


def raise_error(status: int, error: str) -> NoReturn:
    body = {"message": error.replace("_", " "), "error": error, "status": status, "cause": []}
    abort(make_response(body, status))


class SimulatedMercadoLibre(SimulatedQuestionChannel):
    name = "mercado_libre"

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "mercado_libre_app_id": APP_ID,
            "mercado_libre_app_secret": APP_SECRET,
            "mercado_libre_api_url": address.api_url,
            "mercado_libre_authorization_url": f"{address.browser_url}/authorization",
        }

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.route("/authorization", methods=["GET", "POST"])(self.authorize_app)
        blueprint.post("/oauth/token")(self.issue_tokens)
        blueprint.get("/users/<user_id>")(self.get_user)
        blueprint.delete(f"/users/<user_id>/applications/{APP_ID}")(self.revoke_app)
        blueprint.get("/questions/search")(self.search_questions)
        blueprint.get("/questions/<question_id>")(self.get_question)
        blueprint.post("/answers")(self.accept_answer)
        blueprint.get("/items/<item_id>")(self.get_item)
        blueprint.get("/items/<item_id>/description")(self.get_item_description)
        blueprint.get("/items/<item_id>/sale_price")(self.get_sale_price)

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        return token_grants.grant_token_pair(account, TOKEN_LIFETIME_SECONDS)

    def get_connection_fields(self, account: SimulatedAccount) -> dict[str, str]:
        return {"country": "MX"}

    def post_webhook(self, payload: Any) -> int:
        headers = {"Content-Type": "application/json"}
        return self.send_webhook("/webhooks/mercado_libre", json.dumps(payload).encode(), headers)

    def publish_question(self, question: SimulatedMessage) -> None:
        self.post_webhook(build_notification(question))

    def authenticate_seller(self) -> SimulatedAccount:
        token = token_grants.get_bearer_token()
        account = token_grants.find_by_access_token(self.list_accounts(), token)
        return account or raise_error(401, "unauthorized")

    def authorize_app(self) -> ResponseReturnValue:
        if request.args["client_id"] != APP_ID or request.args["code_challenge_method"] != "S256":
            abort(400, "client_id or code_challenge_method is invalid")
        return token_grants.handle_authorization(self, request.args["redirect_uri"])

    def issue_tokens(self) -> ResponseReturnValue:
        form, accounts = request.form, self.list_accounts()
        if (form.get("client_id"), form.get("client_secret")) != (APP_ID, APP_SECRET):
            raise_error(400, "invalid_client")
        if form["grant_type"] == "refresh_token":
            account = token_grants.find_by_refresh_token(accounts, form.get("refresh_token"))
        else:
            account = token_grants.redeem_code(accounts, form.get("code"), form.get("redirect_uri"))
            if account and not token_grants.has_valid_code_verifier(
                account.details["grant"]["code_challenge"]
            ):
                raise_error(400, "invalid_request")
        if account is None:
            raise_error(400, "invalid_grant")
        return token_grants.issue_token_pair(account, TOKEN_LIFETIME_SECONDS) | {
            "token_type": "bearer",
            "scope": "offline_access read write",
            "user_id": int(account.id),
        }

    def revoke_app(self, user_id: str) -> ResponseReturnValue:
        account = self.authenticate_seller()
        if user_id != account.id:
            raise_error(403, "forbidden")
        token_grants.delete_tokens(account)
        return {"user_id": user_id, "app_id": APP_ID, "msg": "Autorización eliminada"}

    def get_user(self, user_id: str) -> ResponseReturnValue:
        account = self.authenticate_seller()
        if user_id == "me":
            return {"id": int(account.id), "nickname": account.name}
        for message in self.list_messages(account):
            if message.customer.id == user_id:
                return {"id": int(user_id), "nickname": message.customer.handle or f"USER{user_id}"}
        raise_error(404, "not_found")

    def search_questions(self) -> ResponseReturnValue:
        account = self.authenticate_seller()
        if request.args["seller_id"] != account.id:
            raise_error(403, "forbidden")
        limit, offset = request.args.get("limit", 50, int), request.args.get("offset", 0, int)
        if limit > 50 or offset + limit > 1000:
            raise_error(400, "bad_request")
        questions = [
            question
            for question in map(self.build_question, self.list_messages(account, "customer"))
            if request.args.get("status") in (None, question["status"])
        ]
        if request.args.get("sort_types") == "DESC":
            questions.reverse()
        page = questions[offset : offset + limit]
        return {"total": len(questions), "limit": limit, "questions": page}

    def get_question(self, question_id: str) -> ResponseReturnValue:
        """Questions are public, so any seller's token reads any of them."""
        self.authenticate_seller()
        for account in self.list_accounts():
            if question := self.find_question(account, question_id):
                return self.build_question(question)
        raise_error(404, "not_found")

    def accept_answer(self) -> ResponseReturnValue:
        account = self.authenticate_seller()
        if fault := self.pop_send_fault():
            raise_error(*FAULT_ERRORS[fault])
        body = request.get_json()
        if set(body) != {"question_id", "text"} or not 0 < len(body["text"]) <= 2000:
            raise_error(400, "invalid_post_body")
        question = self.find_question(account, str(body["question_id"]))
        if question is None or not isinstance(body["question_id"], int):
            raise_error(400, "invalid_question")
        if self.build_question(question)["status"] != "UNANSWERED":
            raise_error(400, "not_unanswered_question")
        self.add_answer(question, body["text"])
        return self.build_question(question)

    def get_item(self, item_id: str) -> ResponseReturnValue:
        self.authenticate_seller()
        return ITEM if item_id == ITEM["id"] else raise_error(404, "not_found")

    def get_item_description(self, item_id: str) -> ResponseReturnValue:
        self.get_item(item_id)
        return {"text": "", "plain_text": ITEM_DESCRIPTION}

    def get_sale_price(self, item_id: str) -> ResponseReturnValue:
        self.get_item(item_id)
        return SALE_PRICE

    def build_question(self, question: SimulatedMessage) -> dict[str, Any]:
        """A test overrides fields, such as `status` or `item_id`, in `question.details`."""
        answer = self.find_answer(question)
        return {
            "id": int(question.id),
            "seller_id": int(question.account.id),
            "item_id": ITEM["id"],
            "from": {"id": int(question.customer.id)},
            "hold": False,
            "deleted_from_listing": False,
            "answer": build_message_fields(answer, "ACTIVE") if answer else None,
            **build_message_fields(question, "ANSWERED" if answer else "UNANSWERED"),
            **question.details,
        }


def build_message_fields(message: SimulatedMessage, status: str) -> dict[str, str]:
    date_created = message.created_at.strftime("%Y-%m-%dT%H:%M:%S.%f000+00:00")
    return {"text": message.text, "status": status, "date_created": date_created}


def build_notification(question: SimulatedMessage) -> dict[str, Any]:
    now = get_current_time().isoformat()
    return {
        "_id": str(uuid4()),
        "resource": f"/questions/{question.id}",
        "user_id": int(question.account.id),
        "topic": "questions",
        "application_id": int(APP_ID),
        "attempts": 1,
        "sent": now,
        "received": now,
    }

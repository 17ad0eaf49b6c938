from collections.abc import Iterator, Mapping
from dataclasses import replace
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

from pydantic import ValidationError
from werkzeug import Request

from shopbell.channels.access_tokens import apply_token_response
from shopbell.channels.accounts import ChannelAccount, ConnectionField, ConnectionRequest
from shopbell.channels.events import ChannelEvent, Customer, ResourceChanged
from shopbell.channels.http import CUSTOMER_LOOKUP_TIMEOUT
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.marketplaces.mercado_libre import resources
from shopbell.channels.marketplaces.mercado_libre.client import (
    ALREADY_ANSWERED_CODE,
    MercadoLibreClient,
)
from shopbell.channels.marketplaces.questions import Question, QuestionAdapter
from shopbell.channels.outbound import OutboundMessage
from shopbell.channels.response_checks import convert_malformed_response, mark_repeatable
from shopbell.core.settings import Settings
from shopbell.models.channel import Provider
from shopbell.models.listing import Listing

DOMAINS_BY_COUNTRY = {
    "AR": "mercadolibre.com.ar",
    "BR": "mercadolivre.com.br",
    "CL": "mercadolibre.cl",
    "CO": "mercadolibre.com.co",
    "EC": "mercadolibre.com.ec",
    "MX": "mercadolibre.com.mx",
    "PE": "mercadolibre.com.pe",
    "UY": "mercadolibre.com.uy",
}
MAX_NOTIFICATION_BYTES = 2048
PAGE_SIZE = 50
# Offset paging ends here. Older questions move into range as newer ones are answered.
MAX_SEARCH_RESULTS = 1000


class MercadoLibreAdapter(QuestionAdapter):
    provider = Provider.MERCADO_LIBRE
    connection_fields = (ConnectionField(name="country", options=tuple(DOMAINS_BY_COUNTRY)),)
    # Notifications are retried for only an hour, so polling recovers the ones that were missed.
    poll_interval = timedelta(minutes=2)

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.client = MercadoLibreClient(settings)

    @property
    def is_configured(self) -> bool:
        return bool(self.settings.mercado_libre_app_id and self.settings.mercado_libre_app_secret)

    def build_authorization_url(self, request: ConnectionRequest) -> str:
        query = {
            "response_type": "code",
            "client_id": self.settings.mercado_libre_app_id,
            "redirect_uri": request.redirect_uri,
            "state": request.state,
            "code_challenge": request.code_challenge,
            "code_challenge_method": "S256",
        }
        domain = DOMAINS_BY_COUNTRY[request.fields["country"]]
        url = self.settings.mercado_libre_authorization_url.format(domain=domain)
        return f"{url}?{urlencode(query)}"

    @convert_malformed_response()
    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        tokens = self.client.request_tokens(
            grant_type="authorization_code",
            code=callback_parameters["code"],
            redirect_uri=request.redirect_uri,
            code_verifier=request.code_verifier,
        )
        account = apply_token_response(
            ChannelAccount(external_account_id=str(tokens["user_id"]), display_name=""), tokens
        )
        seller = self.client.call_api(account, "GET", "/users/me")
        return [replace(account, display_name=seller["nickname"])]

    @convert_malformed_response()
    def refresh_account(self, account: ChannelAccount) -> ChannelAccount:
        tokens = self.client.request_tokens(
            grant_type="refresh_token", refresh_token=account.credentials["refresh_token"]
        )
        return apply_token_response(account, tokens)

    @convert_malformed_response()
    def deactivate_account(self, account: ChannelAccount) -> None:
        app_id = self.settings.mercado_libre_app_id
        path = f"/users/{account.external_account_id}/applications/{app_id}"
        self.client.call_api(account, "DELETE", path)

    def verify_webhook(self, request: Request) -> bool:
        request.max_content_length = MAX_NOTIFICATION_BYTES
        try:
            notification = resources.QuestionNotification.model_validate_json(request.get_data())
        except ValidationError:
            return False
        is_own_app = str(notification.application_id) == self.settings.mercado_libre_app_id
        return self.is_configured and is_own_app

    def parse_webhook(self, payload: Any) -> list[ChannelEvent]:
        notification = resources.QuestionNotification.model_validate(payload)
        resource = {"question_id": notification.resource.removeprefix("/questions/")}
        return [ResourceChanged(external_account_id=str(notification.user_id), resource=resource)]

    @convert_malformed_response()
    def fetch_events(self, account: ChannelAccount, resource: dict[str, Any]) -> list[ChannelEvent]:
        try:
            question = self.fetch_question(account, resource["question_id"])
        except RequestRefusedError:
            return []
        # A question under review is stored once it is answerable, so that it gets its reply.
        if question.is_answerable or question.is_resolved:
            return list(self.build_events(account, question))
        return []

    def list_pending_entries(self, account: ChannelAccount) -> Iterator[Any]:
        for offset in range(0, MAX_SEARCH_RESULTS, PAGE_SIZE):
            query = {
                "seller_id": account.external_account_id,
                "status": "UNANSWERED",
                "api_version": 4,
                "sort_fields": "date_created",
                "sort_types": "DESC",
                "limit": PAGE_SIZE,
                "offset": offset,
            }
            page = self.client.call_api(account, "GET", "/questions/search", params=query)
            yield from page["questions"]
            if offset + PAGE_SIZE >= page["total"]:
                return

    def parse_question(self, entry: Any) -> Question:
        return resources.parse_question(entry)

    def fetch_question(self, account: ChannelAccount, question_id: str) -> Question:
        path = f"/questions/{question_id}"
        entry = self.client.call_api(account, "GET", path, params={"api_version": 4})
        # Questions are public, so a forged notification could name another seller's.
        if str(entry["seller_id"]) != account.external_account_id:
            raise RequestRefusedError(path, 403, "other_seller")
        return resources.parse_question(entry)

    def fetch_listing(self, account: ChannelAccount, listing: Listing) -> Listing:
        path = f"/items/{listing.external_id}"
        item = self.client.call_api(account, "GET", path)
        description = self.client.fetch_optional_resource(account, f"{path}/description")
        sale_price = self.client.fetch_optional_resource(
            account, f"{path}/sale_price", context="channel_marketplace"
        )
        return resources.parse_item(item, description, sale_price)

    @convert_malformed_response()
    def fetch_customer(
        self, account: ChannelAccount, customer: Customer, external_thread_id: str
    ) -> Customer:
        buyer = self.client.call_api(
            account, "GET", f"/users/{customer.external_user_id}", timeout=CUSTOMER_LOOKUP_TIMEOUT
        )
        return replace(customer, handle=buyer["nickname"])

    @mark_repeatable()
    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        """A second answer is refused, so a retry finds out whether the first one arrived."""
        question_id = message.external_thread_id
        body = {"question_id": int(question_id), "text": message.text}
        try:
            self.client.call_api(account, "POST", "/answers", json=body)
        except RequestRefusedError as error:
            if error.code != ALREADY_ANSWERED_CODE:
                raise
            answer = self.fetch_question(account, question_id).answer
            if answer is None or answer.text.split() != message.text.split():
                raise
        return resources.build_answer_id(question_id)

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.connection_attempt import ConnectionFailureReason, ConnectionStatus
from shopbell.schemas.channels import ChannelResponse
from shopbell.schemas.common import CLEAN_TEXT, Page

FieldValue = Annotated[str, Field(max_length=2000), CLEAN_TEXT]
ReturnUrl = Annotated[
    str, Field(max_length=500, description="The app's deep link, without a query or a fragment.")
]
ConfirmationCode = Annotated[
    str, Field(max_length=100, description="The `code` parameter of the return URL.")
]


class ConnectionFieldResponse(Schema):
    name: str
    is_secret: bool
    options: list[str] = Field(description="The allowed values. Empty for free text.")
    pattern: str = Field(description="A regular expression that the whole value must match.")


class ProviderResponse(Schema):
    provider: Provider
    kind: ChannelKind
    is_configured: bool = Field(description="False until the operator adds its credentials.")
    connection_fields: list[ConnectionFieldResponse]
    authorizes_in_provider_app: bool = Field(
        description="True if `authorizationUrl` opens the provider's app instead of a web page."
    )


class ProviderPage(Page[ProviderResponse]):
    pass


class ConnectionStartRequest(Schema):
    provider: Provider
    fields: dict[str, FieldValue] = Field(default_factory=dict, max_length=20)
    return_url: ReturnUrl


class ConnectionQuery(Schema):
    code: ConfirmationCode = ""


class ConnectionCompletionRequest(Schema):
    code: ConfirmationCode
    external_account_id: str = Field(max_length=500)


class CandidateAccount(Schema):
    external_account_id: str
    display_name: str
    is_available: bool = Field(description="False if another business has connected it.")


class ConnectionResponse(Schema):
    id: UUID
    provider: Provider
    status: ConnectionStatus
    failure_reason: ConnectionFailureReason | None
    expires_at: datetime
    authorization_url: str | None = Field(description="Set only when the connection starts.")
    accounts: list[CandidateAccount] = Field(description="Empty without the confirmation code.")
    channel: ChannelResponse | None = Field(description="Set once the status is `completed`.")

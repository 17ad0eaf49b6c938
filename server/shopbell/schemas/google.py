from datetime import datetime
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.google_connection import GoogleErrorReason, GoogleFeature, GoogleStatus
from shopbell.schemas.connections import ConfirmationCode, ReturnUrl


class GoogleStartRequest(Schema):
    features: list[GoogleFeature] = Field(min_length=1, max_length=len(GoogleFeature))
    return_url: ReturnUrl


class GoogleStartResponse(Schema):
    id: UUID
    authorization_url: str


class GoogleCompletionRequest(Schema):
    code: ConfirmationCode


class GoogleFeatureResponse(Schema):
    status: GoogleStatus = GoogleStatus.DISCONNECTED
    error_reason: GoogleErrorReason | None = None
    account_email: str | None = None
    connected_at: datetime | None = None
    resource_url: str | None = Field(default=None, description="Opens the spreadsheet.")


class GoogleStatusResponse(Schema):
    is_configured: bool = Field(description="False until the operator adds an OAuth client.")
    spreadsheet: GoogleFeatureResponse
    calendar: GoogleFeatureResponse

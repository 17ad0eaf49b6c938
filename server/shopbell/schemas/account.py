from datetime import date
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.plan import PlanStatus
from shopbell.schemas.auth import IdToken, NewPassword, Password


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword


class AccountDeletionRequest(Schema):
    password: Password | None = None
    id_token: IdToken | None = Field(default=None, description="From Google; replaces `password`.")


class PlanResponse(Schema):
    name: str
    status: PlanStatus
    ends_on: date | None = Field(description="The last day of the plan.")


class LimitedCount(Schema):
    count: int
    limit: int


class UsageResponse(Schema):
    period_start: date = Field(description="`chatCount` and `botReplyCount` start on this day.")
    chat_count: int
    bot_reply_count: int
    contact_count: int
    channels: LimitedCount
    knowledge_items: LimitedCount
    files: LimitedCount


class AccountResponse(Schema):
    id: UUID
    email: str
    has_password: bool
    plan: PlanResponse
    usage: UsageResponse

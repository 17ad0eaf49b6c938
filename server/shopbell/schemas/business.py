from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.schemas.common import CLEAN_TEXT, UNSET, UpdateRequest
from shopbell.schemas.locale import CurrencyCode, LanguageCode, TimeZoneName
from shopbell.schemas.products import Amount

MINUTES_PER_WEEK = 10_080


class BusinessUpdateRequest(UpdateRequest):
    name: Annotated[str, Field(min_length=1, max_length=80), CLEAN_TEXT] = UNSET
    language: LanguageCode = UNSET
    time_zone: TimeZoneName = UNSET
    currency: CurrencyCode = UNSET
    onboarding_completed: bool = UNSET
    bot_paused: bool = UNSET
    character_id: Annotated[int, Field(ge=1, le=5)] = UNSET
    instructions: Annotated[str, Field(max_length=2000), CLEAN_TEXT] = UNSET
    disclose_bot: bool = UNSET
    catalog_enabled: bool = UNSET
    takeover_minutes: Annotated[int, Field(ge=0, le=MINUTES_PER_WEEK)] = UNSET
    skip_saved_contacts: bool = UNSET
    follow_up_minutes: Annotated[int, Field(ge=30, le=MINUTES_PER_WEEK)] | None = UNSET
    follow_up_text: Annotated[str, Field(max_length=500), CLEAN_TEXT] = UNSET
    reminder_lead_minutes: Annotated[int, Field(ge=1, le=MINUTES_PER_WEEK)] = UNSET
    payment_instructions: Annotated[str, Field(max_length=1000), CLEAN_TEXT] = UNSET
    delivery_enabled: bool = UNSET
    delivery_fee: Amount = UNSET


class BusinessResponse(Schema):
    id: UUID
    owner_uid: UUID
    name: str
    language: str
    time_zone: str
    currency: str
    onboarding_completed: bool
    bot_paused: bool
    character_id: int
    instructions: str
    disclose_bot: bool
    catalog_enabled: bool
    takeover_minutes: int
    skip_saved_contacts: bool
    follow_up_minutes: int | None
    follow_up_text: str
    reminder_lead_minutes: int
    payment_instructions: str
    delivery_enabled: bool
    delivery_fee: Decimal
    sheet_id: str | None
    calendar_id: str | None
    created_at: datetime

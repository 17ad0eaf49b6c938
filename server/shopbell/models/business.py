from decimal import Decimal
from enum import IntEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import Record


class Character(IntEnum):
    FRIENDLY = 1
    FORMAL = 2
    BRIEF = 3
    PLAYFUL = 4
    SELLER = 5


class Business(Record):
    __tablename__ = "businesses"
    __table_args__ = (CheckConstraint("character_id BETWEEN 1 AND 5", name="character_id"),)

    # None once the account is deleted, until a worker has deleted the business too.
    owner_uid: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    name: Mapped[str] = mapped_column(default="")
    language: Mapped[str] = mapped_column(default="en")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    currency: Mapped[str] = mapped_column(default="USD")
    onboarding_completed: Mapped[bool] = mapped_column(default=False)

    bot_paused: Mapped[bool] = mapped_column(default=False)
    character_id: Mapped[int] = mapped_column(default=Character.FRIENDLY.value)
    instructions: Mapped[str] = mapped_column(default="")
    disclose_bot: Mapped[bool] = mapped_column(default=True)
    catalog_enabled: Mapped[bool] = mapped_column(default=False)
    # 0 keeps a conversation in human mode until the owner resumes the bot.
    takeover_minutes: Mapped[int] = mapped_column(default=60)
    skip_saved_contacts: Mapped[bool] = mapped_column(default=False)
    # None disables follow-ups.
    follow_up_minutes: Mapped[int | None]
    follow_up_text: Mapped[str] = mapped_column(default="")
    reminder_lead_minutes: Mapped[int] = mapped_column(default=1440)
    minimum_notice_minutes: Mapped[int] = mapped_column(default=60)

    payment_instructions: Mapped[str] = mapped_column(default="")
    delivery_enabled: Mapped[bool] = mapped_column(default=False)
    delivery_fee: Mapped[Decimal] = mapped_column(default=Decimal("0.00"))
    sheet_id: Mapped[str | None]
    calendar_id: Mapped[str | None]

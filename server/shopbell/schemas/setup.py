from enum import StrEnum, auto

from pydantic import Field

from shopbell.core.schema import Schema


class SubjectType(StrEnum):
    ENTRY = auto()
    PRODUCT = auto()
    SERVICE = auto()
    HOURS = auto()
    PAGE = auto()


class TaughtSubject(Schema):
    type: SubjectType
    title: str = Field(description="Empty for the weekly hours.")


class SetupResponse(Schema):
    subjects: list[TaughtSubject] = Field(
        description="One example of each type of data that the bot can answer from."
    )
    has_answered: bool = Field(
        description="The bot has answered from that data, in a preview or to a customer."
    )
    has_channel: bool
    has_payment_instructions: bool
    dismissed: bool


class SetupUpdateRequest(Schema):
    dismissed: bool

"""The state of the simulated providers. The console and the tests read it."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal

from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time

# "api" is the server; "owner" is the owner in the provider's own app.
Author = Literal["customer", "api", "owner"]


def generate_numeric_id() -> str:
    return str(10**11 + secrets.randbelow(9 * 10**11))


def generate_phone_number() -> str:
    return f"+346{secrets.randbelow(10**8):08}"


@dataclass(kw_only=True)
class SimulatedAccount:
    provider: str
    name: str
    id: str = field(default_factory=generate_numeric_id)
    is_revoked: bool = False
    # Provider-specific JSON, such as valid tokens and subscriptions.
    details: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class SimulatedCustomer:
    name: str
    handle: str | None = None
    phone: str | None = field(default_factory=generate_phone_number)
    id: str = field(default_factory=generate_numeric_id)


@dataclass(kw_only=True)
class SimulatedMessage:
    account: SimulatedAccount
    customer: SimulatedCustomer
    author: Author
    text: str = ""
    media: MediaContent | None = None
    id: str = field(default_factory=generate_numeric_id)
    created_at: datetime = field(default_factory=get_current_time)
    # Provider-specific JSON, such as a template's name.
    details: dict[str, Any] = field(default_factory=dict)


@dataclass(kw_only=True)
class SimulatedComment:
    account: SimulatedAccount
    author: Author
    post_id: str
    text: str
    # None for the business's own comments.
    customer: SimulatedCustomer | None = None
    parent_id: str | None = None
    is_hidden: bool = False
    id: str = field(default_factory=generate_numeric_id)
    created_at: datetime = field(default_factory=get_current_time)


@dataclass(frozen=True, kw_only=True)
class SimulatedMail:
    recipient: str
    subject: str
    body: str
    created_at: datetime = field(default_factory=get_current_time)


@dataclass
class SimulatorState:
    accounts: list[SimulatedAccount] = field(default_factory=list)
    messages: list[SimulatedMessage] = field(default_factory=list)
    comments: list[SimulatedComment] = field(default_factory=list)
    mail: list[SimulatedMail] = field(default_factory=list)
    # What services that are not channels keep across restarts.
    service_data: dict[str, Any] = field(default_factory=dict)

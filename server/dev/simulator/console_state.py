"""The JSON that the console reads."""

from collections.abc import Mapping
from dataclasses import asdict
from typing import Any

from dev.simulator.channel import SAMPLE_POSTS, SimulatedChannel, SimulatedCommentChannel
from dev.simulator.service import ConsoleTable, SimulatedService
from dev.simulator.state import SimulatedAccount, SimulatedComment, SimulatedMessage, SimulatorState

MAX_LISTED_ITEMS = 1000


def serialize_state(
    state: SimulatorState, services: Mapping[str, SimulatedService]
) -> dict[str, Any]:
    tables = [table for service in services.values() for table in service.list_tables()]
    return {
        "providers": [
            {"id": name, "title": service.title}
            for name, service in services.items()
            if isinstance(service, SimulatedChannel)
        ],
        "accounts": [
            serialize_account(account, services[account.provider]) for account in state.accounts
        ],
        "messages": list(map(serialize_message, state.messages[-MAX_LISTED_ITEMS:])),
        "comments": list(map(serialize_comment, state.comments[-MAX_LISTED_ITEMS:])),
        "posts": [{"id": post_id, "caption": caption} for post_id, caption in SAMPLE_POSTS.items()],
        "tables": [asdict(table) for table in [build_mail_table(state), *tables]],
    }


def serialize_account(account: SimulatedAccount, channel: SimulatedChannel) -> dict[str, Any]:
    return {
        "id": account.id,
        "provider": account.provider,
        "name": account.name,
        "isRevoked": account.is_revoked,
        "hasComments": isinstance(channel, SimulatedCommentChannel),
        "connectionFields": channel.get_connection_fields(account),
    }


def serialize_message(message: SimulatedMessage) -> dict[str, Any]:
    return {
        "id": message.id,
        "accountId": message.account.id,
        "customerName": message.customer.name,
        "author": message.author,
        "text": message.text,
        "media": serialize_media(message) if message.media else None,
        "createdAt": message.created_at.isoformat(),
    }


def serialize_media(message: SimulatedMessage) -> dict[str, str]:
    return {
        "url": f"/api/messages/{message.id}/media",
        "mime": message.media.mime,
        "fileName": message.media.file_name,
    }


def serialize_comment(comment: SimulatedComment) -> dict[str, Any]:
    return {
        "id": comment.id,
        "accountId": comment.account.id,
        "postId": comment.post_id,
        "parentId": comment.parent_id,
        "author": comment.author,
        "customerName": comment.customer.name if comment.customer else None,
        "text": comment.text,
        "isHidden": comment.is_hidden,
        "createdAt": comment.created_at.isoformat(),
    }


def build_mail_table(state: SimulatorState) -> ConsoleTable:
    rows = [
        [f"{mail.created_at.astimezone():%H:%M:%S}", mail.recipient, mail.subject, mail.body]
        for mail in reversed(state.mail)
    ]
    return ConsoleTable("Mail", ["Time", "To", "Subject", "Body"], rows)

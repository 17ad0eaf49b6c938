"""The texts that the bot answers from."""

from dataclasses import dataclass
from enum import IntEnum
from functools import cached_property
from uuid import UUID

from sqlalchemy import func, select, union_all

from shopbell.bot.retrieval.index_cache import fetch_rows
from shopbell.core.sentences import split_sentences
from shopbell.models.asset import Asset
from shopbell.models.channel import ChannelKind
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from shopbell.models.listing import Listing
from shopbell.models.message_details import ReplySource, SourceType
from shopbell.services.messaging.text_splitting import split_text

MAX_SENTENCE_LENGTH = 500


class SourcePriority(IntEnum):
    """Where sources disagree, the lowest value wins."""

    CHANNEL = 0
    MANUAL = 1
    FILE = 2
    WEBSITE = 3


@dataclass(frozen=True)
class Document:
    source: ReplySource
    priority: SourcePriority
    body: str
    channel_kind: ChannelKind | None = None

    @cached_property
    def sentences(self) -> list[str]:
        """Each keeps its trailing whitespace."""
        return split_body(self.body)


def split_body(body: str) -> list[str]:
    sentences = []
    for sentence in split_sentences(body.strip()):
        if len(sentence) <= MAX_SENTENCE_LENGTH:
            sentences.append(sentence)
        else:
            parts = split_text(sentence, lambda text: len(text) < MAX_SENTENCE_LENGTH)
            sentences += [f"{part} " for part in parts]
    return sentences


def load_documents(business_id: UUID) -> list[Document]:
    return load_item_documents(business_id) + load_asset_documents(business_id)


def count_document_bytes(business_id: UUID) -> int:
    statement = union_all(
        select(func.sum(func.octet_length(KnowledgeItem.body))).filter_by(business_id=business_id),
        select(func.sum(func.octet_length(Asset.extracted_text))).filter_by(
            business_id=business_id
        ),
    )
    return sum(byte_count or 0 for (byte_count,) in fetch_rows(statement))


def load_item_documents(business_id: UUID) -> list[Document]:
    statement = (
        select(KnowledgeItem)
        .where(KnowledgeItem.business_id == business_id)
        .order_by(KnowledgeItem.updated_at.desc())
    )
    documents = []
    for item in fetch_rows(statement):
        if item.channel_kind is not None:
            priority = SourcePriority.CHANNEL
        elif item.source is KnowledgeSource.MANUAL:
            priority = SourcePriority.MANUAL
        else:
            priority = SourcePriority.WEBSITE
        source = ReplySource(type=SourceType.KNOWLEDGE, id=str(item.id), title=item.title)
        documents.append(Document(source, priority, item.body, item.channel_kind))
    return documents


def load_asset_documents(business_id: UUID) -> list[Document]:
    statement = (
        select(Asset.id, Asset.name, Asset.extracted_text)
        .where(Asset.business_id == business_id, Asset.extracted_text != "")
        .order_by(Asset.updated_at.desc())
    )
    return [
        Document(
            ReplySource(type=SourceType.ASSET, id=str(asset.id), title=asset.name),
            SourcePriority.FILE,
            asset.extracted_text,
        )
        for asset in fetch_rows(statement)
    ]


def build_listing_document(listing: Listing) -> Document:
    source = ReplySource(type=SourceType.LISTING, id=listing.external_id, title=listing.title)
    return Document(source, SourcePriority.CHANNEL, listing.description)

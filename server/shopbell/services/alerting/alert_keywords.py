"""The owner's keywords, matched as whole words or phrases regardless of case and accents."""

import regex
from sqlalchemy import Text, bindparam, func, select

from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.core.text_folding import UNSPACED_CHARACTER, fold_text
from shopbell.models.alert_keyword import AlertKeyword
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.models.notification import NotificationType
from shopbell.schemas.common import PageQuery
from shopbell.schemas.notifications import MAX_KEYWORDS
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import lock_business, select_owned

SPACED_WORD_CHARACTER = rf"[[\p{{L}}\p{{M}}\p{{N}}]--{UNSPACED_CHARACTER}]"
WORD_INTERIOR = regex.compile(f"(?<={SPACED_WORD_CHARACTER}){SPACED_WORD_CHARACTER}", regex.V1)
SELECT_CONTAINED_KEYWORDS = (
    select(AlertKeyword)
    .where(AlertKeyword.business_id == bindparam("business_id"))
    .where(func.strpos(bindparam("folded_text", type_=Text), AlertKeyword.folded_word) > 0)
    .order_by(AlertKeyword.created_at)
)


def list_keywords(business: Business, query: PageQuery) -> RowPage[AlertKeyword]:
    sort_columns = [AlertKeyword.created_at, AlertKeyword.id]
    return fetch_page(select_owned(AlertKeyword, business), query, sort_columns)


def add_keyword(business: Business, word: str) -> AlertKeyword:
    """Insert the keyword, or return the existing one for another spelling of `word`."""
    folded_word = fold_phrase(word)
    if not folded_word:
        raise InvalidFieldError("word", OwnerText("Enter a word or a phrase."))
    lock_business(business)
    rows = db.session.scalars(select_owned(AlertKeyword, business))
    keywords = {keyword.folded_word: keyword for keyword in rows}
    if folded_word in keywords:
        return keywords[folded_word]
    if len(keywords) >= MAX_KEYWORDS:
        raise ConflictError(
            "keyword_limit_reached",
            OwnerText("You have {count} keywords. Remove one to add another.", count=MAX_KEYWORDS),
        )
    keyword = AlertKeyword(business_id=business.id, word=word, folded_word=folded_word)
    db.session.add(keyword)
    return keyword


def fold_phrase(text: str) -> str:
    return " ".join(fold_text(text).split())


def contains_phrase(folded_text: str, folded_phrase: str) -> bool:
    return any(
        not any(WORD_INTERIOR.match(folded_text, index) for index in match.span())
        for match in regex.finditer(regex.escape(folded_phrase), folded_text, overlapped=True)
    )


def notify_keyword_match(conversation: Conversation, message: Message) -> None:
    """Alert the owner, once per message, if a customer's `message` contains a keyword."""
    folded_text = fold_phrase(message.searchable_text)
    if not folded_text or conversation.contact.blocked:
        return
    candidates = db.session.scalars(
        SELECT_CONTAINED_KEYWORDS, {"business_id": message.business_id, "folded_text": folded_text}
    ).all()
    matches = (row for row in candidates if contains_phrase(folded_text, row.folded_word))
    if keyword := next(matches, None):
        notify_owner(
            message.business_id,
            NotificationType.KEYWORD,
            deduplication_key=str(message.id),
            parameters={
                "contactName": conversation.contact.display_name,
                "keywordId": str(keyword.id),
                "messageId": str(message.id),
                "word": keyword.word,
            },
            conversation_id=conversation.id,
        )

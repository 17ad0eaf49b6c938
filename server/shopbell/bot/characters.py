from shopbell.bot.context import BusinessProfile, HistoryMessage, ReplyContext
from shopbell.bot.replies import draft_reply
from shopbell.channels.website import WebsiteAdapter
from shopbell.models.business import Business, Character
from shopbell.models.message import MessageAuthor
from shopbell.schemas.bot import BotCharacterResponse


def list_characters(business: Business) -> list[BotCharacterResponse]:
    return [
        BotCharacterResponse(
            id=character.value,
            key=character.name.lower(),
            sample_reply=build_sample_reply(business, character),
        )
        for character in Character
    ]


def build_sample_reply(business: Business, character: Character) -> str:
    profile = BusinessProfile.model_validate(business)
    context = ReplyContext(
        business=profile.model_copy(update={"character_id": character}),
        channel_kind=WebsiteAdapter.kind,
        capabilities=WebsiteAdapter.capabilities,
        language=business.language,
        unanswered=[HistoryMessage(author=MessageAuthor.CUSTOMER, text="👋")],
    )
    return draft_reply(context).text

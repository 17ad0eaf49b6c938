from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.labels import SMALL_TALK_INTENTS, Intent

SMALL_TALK_KEY = "small_talk"
# Intent, template, and the most subject words that the remark may have: "see you on Saturday" is a
# goodbye, but a longer remark may hide a request.
REMARKS = (
    (Intent.PRAISE, "praise", 3),
    (Intent.GOODBYE, "goodbye", 2),
    (Intent.INTRODUCTION, "help_offer", 2),
    (Intent.THANKS, "thanks", 1),
)


def build_small_talk(template: str, turn: DialogTurn) -> Answer:
    return Answer(turn.render_reply(template), key=SMALL_TALK_KEY, is_small_talk=True)


def answer_identity_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    is_shopping = request.products or request.has_intent(Intent.PRICE, Intent.STOCK, Intent.BUY)
    has_other_subject = request.topics or len(request.subject_words) > 1
    if not request.has_intent(Intent.IDENTITY) or is_shopping or has_other_subject:
        return None
    turn.is_disclosed = True
    return Answer(turn.render_reply("identity", business=turn.context.business.name))


def answer_small_talk(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if request.intents - SMALL_TALK_INTENTS:
        return None
    is_bare = not (request.has_subject or request.products)
    is_remark = not (request.is_question or request.has_intent(Intent.NEGATION))
    for intent, template, max_word_count in REMARKS:
        is_short = len(request.subject_words) <= max_word_count
        # "Brownies, thanks" is a request, and "the brownies were delicious" is not.
        has_request = intent is not Intent.PRAISE and (request.topics or request.products)
        if request.has_intent(intent) and is_remark and is_short and not has_request:
            return build_small_talk(template, turn)
    if not is_bare or request.has_intent(Intent.PRAISE):
        return None
    if request.has_intent(Intent.GREETING) or turn.is_opening:
        return build_small_talk("help_offer", turn)
    if request.words and not request.intents:
        return None
    return build_small_talk("help_offer" if request.is_question else "acknowledgement", turn)

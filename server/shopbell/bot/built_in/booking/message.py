"""What a customer's text says about a booking."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from shopbell.bot.booking.offers import OFFER_COUNT
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.built_in.booking.cues import DIALOG_TOPIC, MODIFIER_CUES, Cue
from shopbell.bot.built_in.booking.service_names import ServiceMentions, find_service_mentions
from shopbell.bot.built_in.request import collect_labels
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.dates.clock_times import select_daytime
from shopbell.bot.dates.parsing import TimeRequest, parse_time_request
from shopbell.bot.dates.terms import load_date_phrases, split_tokens
from shopbell.bot.language.answers import find_position
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.labels import CURRENCY_TOPIC, PRICE_TOPIC, Intent
from shopbell.bot.language.lexicon import PhraseMatch, PhraseMatcher, collect_phrase_indexes
from shopbell.bot.language.numbers import find_numbers, find_ordinals
from shopbell.core.sentences import has_question_mark
from shopbell.services.localization import load_topic
from shopbell.services.words import split_words

MAX_PERSON_COUNT = 9
# Replaces a token that has been read, so that no later step reads it again.
MASK = "*"


@dataclass(frozen=True, kw_only=True)
class BookingMessage:
    text: str
    cues: frozenset[str]
    intents: frozenset[str]
    topics: frozenset[str]
    mentions: ServiceMentions
    person_count: int
    time: TimeRequest
    # The position in "the second one". The last one is -1.
    position: int | None
    # Content words that nothing above accounts for.
    unknown_words: list[str]
    # True if there is any word besides a yes or no, cues, a service, a time and connectives.
    has_other_words: bool

    @property
    def is_question(self) -> bool:
        return has_question_mark(self.text) or Intent.QUESTION in self.intents

    @property
    def has_booking_content(self) -> bool:
        has_cue = bool(self.cues - MODIFIER_CUES)
        return has_cue or bool(self.mentions.services or self.time.token_indexes or self.position)

    @property
    def asks_for_longevity(self) -> bool:
        """True for "how long do highlights last?", but not for "how long does a session last?"."""
        names_appointment = self.has_cue(Cue.APPOINTMENT, Cue.OWN_APPOINTMENT)
        return self.cues >= {Cue.DURATION, Cue.LONGEVITY} and not names_appointment

    def has_cue(self, *cues: Cue) -> bool:
        return not self.cues.isdisjoint(cues)

    def has_intent(self, *intents: Intent) -> bool:
        return not self.intents.isdisjoint(intents)


def mask_tokens(tokens: Sequence[str], indexes: frozenset[int] | set[int]) -> list[str]:
    return [MASK if index in indexes else token for index, token in enumerate(tokens)]


def parse_message(text: str, turn: DialogTurn) -> BookingMessage:
    lexicon, language = turn.lexicon, turn.lexicon.language
    phrases = load_dialog_phrases(language, DIALOG_TOPIC)
    tokens = [correct_token(token, turn) for token in split_tokens(text)]
    # A full name is read first, because it can contain a time: "Evening make-up", "Massage 60".
    mentions = find_service_mentions(tokens, turn)
    name_indexes = mentions.full_name_indexes
    time_tokens = [] if is_choice_by_position(tokens, turn) else mask_tokens(tokens, name_indexes)
    time = parse_time_request(time_tokens, language, turn.context.local_time)
    cue_matches = phrases.find_matches(mask_tokens(tokens, name_indexes))
    intent_matches = lexicon.intents.find_matches(tokens)
    read_indexes = collect_phrase_indexes(cue_matches) | time.token_indexes
    if mentions.items:
        phrase_indexes = read_indexes | collect_phrase_indexes(intent_matches)
        mentions = find_service_mentions(mask_tokens(tokens, phrase_indexes - name_indexes), turn)
    head_count = find_head_count(tokens, cue_matches, mentions, time, language)
    read_indexes |= mentions.token_indexes
    answer_matches = load_dialog_phrases(language, "answers").find_matches(tokens)
    known_indexes = read_indexes | collect_phrase_indexes(answer_matches)
    other_words = set(filter(str.isalnum, mask_tokens(tokens, known_indexes)))
    connectives = split_words(load_topic(language, DIALOG_TOPIC).get("connectives", ""))
    date_matches = load_date_phrases(language).find_matches(tokens)
    known_indexes |= collect_phrase_indexes([*intent_matches, *date_matches])
    known_indexes.update(*(ordinal.indexes for ordinal in find_ordinals(tokens, language)))
    topics = collect_labels(lexicon.topics.find_matches(tokens), read_indexes)
    context_phrases = load_dialog_phrases(language, DIALOG_TOPIC, "context_phrases")
    cue_matches += context_phrases.find_matches(tokens)
    cues = collect_labels(cue_matches, set(time.token_indexes))
    message = BookingMessage(
        text=text,
        cues=cues,
        intents=collect_labels(intent_matches, set(mentions.token_indexes)),
        topics=topics - {PRICE_TOPIC, CURRENCY_TOPIC},
        mentions=mentions,
        person_count=head_count or (2 if Cue.COMPANION in cues else 1),
        time=time,
        position=find_position(mask_tokens(tokens, read_indexes), language),
        has_other_words=not other_words.issubset(connectives),
        unknown_words=[
            token
            for index, token in enumerate(tokens)
            if index not in known_indexes
            and len(token) > 2
            and token.isalpha()
            and token not in lexicon.stop_words
        ],
    )
    return apply_person_times(message) if has_person_times(message, context_phrases) else message


def has_person_times(message: BookingMessage, context_phrases: PhraseMatcher) -> bool:
    """True for "me at 10 and my son at 11", but not for "I drop my son at 9 and come at 11"."""
    names_people = message.person_count > 1 or message.has_cue(Cue.OTHER_PERSON)
    is_understood = all(context_phrases.find_matches([word]) for word in message.unknown_words)
    return bool(message.time.coordinated_times) and names_people and is_understood


def apply_person_times(message: BookingMessage) -> BookingMessage:
    """Count one person for each time, and start the visit at the earliest."""
    times = message.time.coordinated_times
    time = replace(message.time, times=min(times, key=select_daytime), rejected_times=[])
    return replace(message, time=time, person_count=max(message.person_count, len(times)))


def find_head_count(
    tokens: Sequence[str],
    cue_matches: list[PhraseMatch],
    mentions: ServiceMentions,
    time: TimeRequest,
    language: str,
) -> int | None:
    """Read the number in "3 people" or "2 haircuts", but not in "Friday 3 haircut"."""
    cue_indexes = collect_phrase_indexes(
        match for match in cue_matches if match.label == Cue.HEAD_COUNT
    )
    for number in find_numbers(tokens, language):
        start, stop = number.indexes.start, number.indexes.stop
        counts_people = not cue_indexes.isdisjoint({start - 1, stop})
        counts_services = (
            stop in mentions.token_indexes
            and start not in mentions.token_indexes
            and time.token_indexes.isdisjoint({start - 1, start})
        )
        if (counts_people or counts_services) and 1 < number.value <= MAX_PERSON_COUNT:
            return number.value
    return None


def is_choice_by_position(tokens: Sequence[str], turn: DialogTurn) -> bool:
    """In answer to a list, "the 2nd" alone is an option and not a day of the month."""
    question = turn.tools.pending_question
    if question is None or question.name not in (BookingQuestion.SLOT, BookingQuestion.SERVICE):
        return False
    content_indexes = [
        index
        for index, token in enumerate(tokens)
        if token[0].isalnum() and token not in turn.lexicon.stop_words
    ]
    return any(
        ordinal.value <= OFFER_COUNT and list(ordinal.indexes) == content_indexes
        for ordinal in find_ordinals(tokens, turn.lexicon.language)
    )


def correct_token(token: str, turn: DialogTurn) -> str:
    language = turn.lexicon.language
    is_known = (
        not token.isalpha()
        or token in turn.tools.service_index.postings
        or load_date_phrases(language).find_patterns(token)
        or load_dialog_phrases(language, DIALOG_TOPIC).find_patterns(token)
    )
    return token if is_known else turn.lexicon.correct_spelling(token)

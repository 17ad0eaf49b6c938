"""The services that a customer has asked for, merged over several turns."""

from itertools import chain

from shopbell.bot.booking.state import BookingState
from shopbell.bot.built_in.booking.cues import Cue
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.booking.targets import list_services
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.answers import filter_options
from shopbell.bot.retrieval.services import ServiceInfo

# The candidates for one appointment. The choice is open while there are several.
ServiceChoice = list[ServiceInfo]
DISCUSSED_CHOICES_KEY = "discussed_service_choices"


def store_discussed_choices(message: BookingMessage, turn: DialogTurn) -> None:
    turn.tools.dialog_state[DISCUSSED_CHOICES_KEY] = [
        [service.id for service in mention.candidates] for mention in message.mentions.items
    ]


def load_discussed_choices(message: BookingMessage, turn: DialogTurn) -> list[list[str]]:
    """After "how much is a cut and beard?", both apply unless `message` chooses between them."""
    choice_ids: list[list[str]] = turn.tools.dialog_state.get(DISCUSSED_CHOICES_KEY, [])
    is_current = set(chain(*choice_ids)) == set(turn.state.referent.product_ids)
    named_ids = {service.id for service in message.mentions.services}
    narrows_choice = any(named_ids < set(ids) for ids in choice_ids)
    has_other_request = message.unknown_words or message.has_cue(Cue.RESTRICTION)
    is_continued = is_current and narrows_choice and not has_other_request
    return choice_ids if len(choice_ids) > 1 and is_continued else []


def select_service_choices(
    message: BookingMessage, state: BookingState, turn: DialogTurn
) -> list[ServiceChoice]:
    """Return one choice for each of the consecutive appointments to book."""
    choice_ids = state.service_choices or [[key] for key in state.service_ids]
    choice_ids = choice_ids or load_discussed_choices(message, turn)
    choices = [choice for ids in choice_ids if (choice := list_services(ids, turn))]
    named_choices = find_named_choices(message, choices, turn)
    discussed_services = list_services(turn.state.referent.product_ids, turn)
    default_choice = [] if message.unknown_words else discussed_services
    if message.has_cue(Cue.ADDITION) and default_choice:
        named_choices = named_choices or [default_choice]
    choices = merge_choices(choices, named_choices, message) or [
        default_choice or turn.tools.service_index.services
    ]
    return choices + choices[-1:] * (message.person_count - len(choices))


def find_open_index(choices: list[ServiceChoice]) -> int | None:
    return next((index for index, choice in enumerate(choices) if len(choice) > 1), None)


def find_named_choices(
    message: BookingMessage, choices: list[ServiceChoice], turn: DialogTurn
) -> list[ServiceChoice]:
    mentions, open_index = message.mentions, find_open_index(choices)
    if open_index is not None and not (mentions.items or message.time.has_preference):
        options = choices[open_index]
        names = [service.name for service in options]
        if indexes := filter_options(message.text, names, turn.lexicon.language):
            return [[options[index] for index in indexes]]
    return [item.candidates for item in mentions.items]


def merge_choices(
    choices: list[ServiceChoice], named_choices: list[ServiceChoice], message: BookingMessage
) -> list[ServiceChoice]:
    if not (choices and named_choices):
        return choices or named_choices
    if message.has_cue(Cue.REMOVAL):
        return [item for item in choices if not intersect_choices(item, message.mentions.services)]
    index = find_open_index(choices)
    if index is not None and (answer := intersect_choices(choices[index], named_choices[0])):
        return [
            *choices[:index],
            answer,
            *named_choices[1:],
            *choices[index + len(named_choices) :],
        ]

    services = [service for choice in choices for service in choice]
    new_choices = [choice for choice in named_choices if not intersect_choices(choice, services)]
    if message.has_cue(Cue.ADDITION) or not (new_choices or message.has_cue(Cue.RESTRICTION)):
        return choices + new_choices
    return [intersect_choices(choice, services) or choice for choice in named_choices]


def intersect_choices(choice: ServiceChoice, services: list[ServiceInfo]) -> ServiceChoice:
    return [service for service in choice if service in services]

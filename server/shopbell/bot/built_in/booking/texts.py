from shopbell.bot.built_in.booking.cues import DIALOG_TOPIC
from shopbell.bot.built_in.turn import Answer, DialogTurn


def render_answer(name: str, turn: DialogTurn, **values: str) -> Answer:
    return Answer(turn.render_text(f"{DIALOG_TOPIC}.{name}", **values))

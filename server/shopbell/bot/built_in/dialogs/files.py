"""The owner's files, sent when a request has one of their tags, their name or their type."""

from collections.abc import Sequence
from pathlib import PurePath

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.labels import LIST_INTENTS, Intent
from shopbell.bot.retrieval.assets import AssetInfo
from shopbell.services.words import contains_word_form, split_words

MAX_FILE_COUNT = 3


def list_keywords(asset: AssetInfo) -> list[str]:
    return [*asset.tags, PurePath(asset.name).stem]


def find_tagged_assets(request: CustomerRequest, turn: DialogTurn) -> list[AssetInfo]:
    """Return the files whose keywords match the most words of `request`."""

    def count_matched_words(asset: AssetInfo) -> int:
        matched_words: set[str] = set()
        for keyword in list_keywords(asset):
            words = set(split_words(keyword)) - turn.lexicon.stop_words
            if all(contains_word_form(request.words, word) for word in words):
                matched_words |= words
        return len(matched_words)

    counts = [(asset, count_matched_words(asset)) for asset in turn.tools.list_assets()]
    max_count = max((count for _, count in counts), default=0)
    return [asset for asset, count in counts if count == max_count > 0]


def find_assets_by_extension(request: CustomerRequest, turn: DialogTurn) -> list[AssetInfo]:
    """Return the files for a request that names only a type: "do you have a PDF?"."""
    if request.subject_words or request.topics or request.products:
        return []
    extensions = {f".{word}" for word in request.words}
    assets = turn.tools.list_assets()
    return [asset for asset in assets if PurePath(asset.name).suffix.lower() in extensions]


def send_assets(assets: Sequence[AssetInfo], turn: DialogTurn) -> Answer:
    sent_assets = [turn.tools.send_asset(asset.id) for asset in assets[:MAX_FILE_COUNT]]
    names = turn.localizer.format_list([asset.name for asset in sent_assets])
    return Answer(turn.render_reply("file", file=names), [asset.source for asset in sent_assets])


def answer_file_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    assets = find_tagged_assets(request, turn)
    if not assets:
        assets = (
            [] if request.has_intent(*LIST_INTENTS) else find_assets_by_extension(request, turn)
        )
        return send_assets(assets, turn) if assets else None
    coverage = TextCoverage(list_keywords(assets[0]), request, turn.lexicon)
    if request.has_intent(Intent.FILE, *LIST_INTENTS):
        is_requested = coverage.has_sensitive_topics
    else:
        is_requested = coverage.has_all_subjects and not request.products
    return send_assets(assets, turn) if is_requested else None

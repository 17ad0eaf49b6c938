"""Selection of the sentences of a document that answer a question."""

from collections.abc import Sequence

from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.core.sentences import has_question_mark

MAX_EXCERPT_LENGTH = 450
# Such a body is quoted whole, because its sentences usually qualify each other.
MAX_SHORT_BODY_LENGTH = 280
MAX_SHORT_BODY_SENTENCE_COUNT = 3
MAX_MATCH_COUNT = 3
# Shares of the best sentence's score.
MATCH_SCORE_RATIO = 0.75
CONTINUATION_SCORE_RATIO = 0.3
MAX_HEADING_WORD_COUNT = 4
MAX_SECTION_SENTENCE_COUNT = 7


def select_sentences(hit: KnowledgeHit, is_title_sufficient: bool) -> list[str]:
    """`is_title_sufficient` means that the question asks for nothing beyond the hit's title."""
    sentences = hit.document.sentences
    statements = [index for index, text in enumerate(sentences) if not has_question_mark(text)]
    indexes = [] if is_title_sufficient or is_short_entry(hit) else find_matching_indexes(hit)
    excerpt: list[str] = []
    for index in indexes or statements or range(len(sentences)):
        if excerpt and sum(map(len, excerpt)) + len(sentences[index]) > MAX_EXCERPT_LENGTH:
            break
        excerpt.append(sentences[index])
    return excerpt


def is_short_entry(hit: KnowledgeHit) -> bool:
    statements = [text for text in hit.document.sentences if not has_question_mark(text)]
    return (
        len(statements) <= MAX_SHORT_BODY_SENTENCE_COUNT
        and sum(map(len, statements)) <= MAX_SHORT_BODY_LENGTH
        # A question after a statement starts another subject.
        and hit.document.sentences[-len(statements) :] == statements
    )


def find_matching_indexes(hit: KnowledgeHit) -> list[int]:
    sentences, scores = hit.document.sentences, hit.sentence_scores
    best_score = scores.max()
    indexes: set[int] = set()
    for index in hit.rank_sentences()[:MAX_MATCH_COUNT]:
        is_full = sum(len(sentences[i]) for i in {*indexes, index}) > MAX_EXCERPT_LENGTH
        if scores[index] < MATCH_SCORE_RATIO * best_score or (indexes and is_full):
            break
        if is_heading(sentences[index]):
            indexes.update(list_section_indexes(sentences, index))
            continue
        indexes.add(index)
        is_continued = index + 1 < len(sentences) and "\n" not in sentences[index]
        if is_continued and scores[index + 1] >= CONTINUATION_SCORE_RATIO * best_score:
            indexes.add(index + 1)
    return sorted(index for index in indexes if not has_question_mark(sentences[index]))


def is_heading(sentence: str) -> bool:
    """A question or a short line without a number introduces the text that follows it."""
    text = sentence.strip()
    is_label = (
        "\n" in sentence
        and len(text.split()) <= MAX_HEADING_WORD_COUNT
        and text[-1:].isalpha()
        and not any(character.isdigit() or character == ":" for character in text)
    )
    return is_label or text.endswith(":") or has_question_mark(text)


def list_section_indexes(sentences: Sequence[str], heading_index: int) -> list[int]:
    """Return the heading, any headings that directly follow it, and their text."""
    indexes = [heading_index]
    text_count = 0
    for index in range(heading_index + 1, len(sentences)):
        if not is_heading(sentences[index]):
            text_count += 1
        elif text_count:
            break
        indexes.append(index)
        if text_count == MAX_SECTION_SENTENCE_COUNT or (text_count and "\n\n" in sentences[index]):
            break
    return indexes

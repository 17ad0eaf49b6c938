import pytest

from shopbell.bot.keywords import extract_keywords
from shopbell.services.training.similar_questions import assign_groups, find_similar_question


def is_similar(question, other_question, language):
    candidates = {"other": extract_keywords(other_question, language)}
    return find_similar_question(extract_keywords(question, language), candidates) == "other"


@pytest.mark.parametrize(
    ("language", "question", "other_question"),
    [
        ("en", "Do you have parking?", "Hi! Is there parking nearby"),
        ("en", "Do you have parking?", "Where can I park my car?"),
        ("en", "Do you make wedding cakes?", "Can I order a weding cake, please?"),
        ("en", "Do you ship to Canada?", "Is delivery to Canada possible?"),
        ("es", "¿Tienen tartas sin gluten?", "hola, hay tarta sin gluten"),
        ("zh", "你们有停车场吗？", "请问有停车场吗"),
    ],
)
def test_wordings_of_one_question_are_similar(language, question, other_question):
    assert is_similar(question, other_question, language)


@pytest.mark.parametrize(
    ("question", "other_question"),
    [
        ("Is the large chocolate cake nut-free?", "Is the large chocolate cake gluten-free?"),
        ("Do you ship to Canada?", "Do you ship to Mexico?"),
        ("Do you deliver?", "How much is delivery?"),
        ("Do you have brownies?", "Do you have vegan brownies?"),
        ("Are you open on Sunday?", "Are you open on Monday?"),
        ("Do you have size 41?", "Do you have size 42?"),
        ("Do you have cake?", "Do you have gluten-free wedding cake?"),
    ],
)
def test_questions_that_need_different_answers_are_not_similar(question, other_question):
    assert not is_similar(question, other_question, "en")


def test_closest_candidate_is_returned():
    candidates = {"general": ["cake"], "exact": ["wedding", "cake"]}

    assert find_similar_question(["cake", "wedding"], candidates) == "exact"


def test_general_question_does_not_join_different_subjects():
    questions = [["cake"], ["wedding", "cake"], ["carrot", "cake"], ["birthday", "cake"]]

    assert len(set(assign_groups(questions)[1:])) == 3

import pytest

from storytrail.generation.errors import GenerationRejectedError
from storytrail.generation.quiz_validation import validate_definition, validate_quiz
from tests.support.canned_text import write_quiz
from tests.support.generation_requests import build_definition_request, build_quiz_request


def build_quiz(**overrides):
    first, *others = write_quiz("en-US")
    return [first.model_copy(update=overrides), *others]


@pytest.mark.parametrize(
    ("questions", "reason"),
    [
        (build_quiz()[:2], "schema"),
        (build_quiz(correct_index=4), "schema"),
        (build_quiz(correct_index=-1), "schema"),
        (build_quiz(explanation=" "), "schema"),
        (build_quiz(options=("Red", "Blue", "Green")), "choice_count"),
        (build_quiz(options=("Red", "Blue", "Green", "")), "empty_choice"),
        (build_quiz(options=("Red", "Blue", "Green", "red.")), "duplicate_choice"),
        (build_quiz(prompt=build_quiz()[1].prompt), "duplicate_choice"),
        (build_quiz(explanation="It was crap."), "blocked_term"),
        (write_quiz("fr"), "language"),
    ],
)
def test_invalid_quiz_is_rejected(questions, reason):
    with pytest.raises(GenerationRejectedError, match=reason):
        validate_quiz(questions, build_quiz_request())


def test_markdown_is_stripped_from_a_quiz():
    assert validate_quiz(build_quiz(prompt="Who **ran**?"), build_quiz_request())[0].prompt == "Who ran?"


@pytest.mark.parametrize(
    ("text", "reason"),
    [
        ("", "schema"),
        ("A light. " * 30, "word_count"),
        ("See www.example.com", "blocked_term"),
        ("Eine Lampe, die man tragen kann.", "language"),
    ],
)
def test_invalid_definition_is_rejected(text, reason):
    with pytest.raises(GenerationRejectedError, match=reason):
        validate_definition(text, build_definition_request())

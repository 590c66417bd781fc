import pytest

from storytrail.core.enums import Language
from storytrail.generation.errors import GenerationRejectedError
from storytrail.generation.types import Premise
from storytrail.generation.validation import validate_node
from tests.support.canned_text import write_sentences
from tests.support.fake_generator import build_candidate
from tests.support.generation_requests import build_node_request

REQUEST = build_node_request()


def get_rejection_reason(request=REQUEST, **overrides):
    try:
        validate_node(build_candidate(request, **overrides), request)
    except GenerationRejectedError as error:
        return error.rejection.reason
    return None


def write_text(language="en-US", phrases=(), word_count=150):
    return " ".join(write_sentences(language, 500, phrases, word_count))


@pytest.mark.parametrize("language", Language)
def test_canned_node_is_valid_at_every_level(language):
    for lexile in range(100, 1401, 50):
        assert get_rejection_reason(build_node_request(language=language, lexile=lexile)) is None


@pytest.mark.parametrize(
    ("word_count", "expected"), [(119, "word_count"), (120, None), (250, None), (251, "word_count")]
)
def test_word_count_bounds_are_inclusive(word_count, expected):
    assert get_rejection_reason(text=write_text(word_count=word_count)) == expected


@pytest.mark.parametrize(
    ("difference", "expected"), [(-101, "level"), (-100, None), (100, None), (101, "level")]
)
def test_level_bounds_are_inclusive(difference, expected):
    candidate = build_candidate(REQUEST)
    request = build_node_request(lexile=validate_node(candidate, REQUEST).estimated_lexile + difference)

    assert get_rejection_reason(request, text=candidate.text) == expected


@pytest.mark.parametrize(
    ("choices", "expected"),
    [
        (("Run",), "choice_count"),
        (("Run", "Hide", "Sing", "Wait"), "choice_count"),
        (("Run", " ** "), "empty_choice"),
        (("Open the gate", "open the gate!"), "duplicate_choice"),
        (("Run", "Hide " * 40), "schema"),
        (("Run", "Hide"), None),
    ],
)
def test_choices_must_be_two_or_three_distinct_labels(choices, expected):
    assert get_rejection_reason(choices=choices) == expected


@pytest.mark.parametrize(("choices", "expected"), [((), None), (("Run", "Hide"), "choice_count")])
def test_ending_has_no_choices(choices, expected):
    assert get_rejection_reason(build_node_request(node_index=4), choices=choices) == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": "## Page 1"},
        {"title": None},
        {"premise": None},
        {"premise": Premise(goal=" ", companion="A", obstacle="B")},
    ],
)
def test_opening_needs_text_title_and_premise(overrides):
    assert get_rejection_reason(**overrides) == "schema"


def test_later_node_cannot_change_title_or_premise():
    node = validate_node(build_candidate(REQUEST), build_node_request(node_index=1))

    assert (node.title, node.premise) == (None, None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": write_text()},
        {"title": "The Lost Key"},
        {"title": "The Secret Garden"},
        {"choices": ("Open the gate", "Follow the fox")},
        {"choices": ("Die Tür öffnen", "Dem Weg folgen", "Follow the fox")},
    ],
)
def test_german_node_with_an_english_part_is_rejected(overrides):
    assert get_rejection_reason(build_node_request(language="de"), **overrides) == "language"


def test_spanish_text_is_rejected_in_a_portuguese_story():
    assert get_rejection_reason(build_node_request(language="pt"), text=write_text("es")) == "language"


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": write_text(phrases=("sh**it**",))},
        {"title": "The Damn Door"},
        {"choices": ("Run", "Visit www.example.com")},
        {"premise": Premise(goal="Sell cocaine", companion="A fox", obstacle="A river")},
    ],
)
def test_blocklist_covers_every_string(overrides):
    assert get_rejection_reason(**overrides) == "blocked_term"


def test_markdown_is_stripped_before_words_are_counted():
    text = write_text(phrases=("She lit the **lantern**",))

    node = validate_node(build_candidate(REQUEST, text=f"## Page 2\n{text}"), REQUEST)

    assert node.text.startswith("She lit the lantern ")
    assert node.word_count == 150


@pytest.mark.parametrize(("sprite_id", "expected"), [("swan", "swan"), ("robot", "dragon")])
def test_sprite_outside_the_theme_is_replaced(sprite_id, expected):
    assert validate_node(build_candidate(REQUEST, sprite_id=sprite_id), REQUEST).sprite_id == expected


def test_sight_words_as_practice_words_leave_the_level_unchanged():
    candidate = build_candidate(REQUEST)
    request = build_node_request(practice_words=("the", "and", "a", "to"))

    assert validate_node(candidate, request) == validate_node(candidate, REQUEST)

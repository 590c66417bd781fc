import random
from collections import Counter

import pytest

from storytrail.generation.errors import GenerationRejectedError, GeneratorUnavailableError
from storytrail.generation.pipeline import (
    generate_validated_definition,
    generate_validated_node,
    generate_validated_quiz,
)
from storytrail.generation.types import Rejection
from tests.support.fake_generator import build_candidate
from tests.support.generation_requests import build_definition_request, build_node_request, build_quiz_request

WORD_REQUEST = build_node_request(required_words=("lantern",))
NODE_WITHOUT_WORD = build_candidate(WORD_REQUEST, omitted_words={"lantern"}, title="The First Try")

for_each_content_type = pytest.mark.parametrize(
    ("generate", "generation_request"),
    [
        (generate_validated_node, build_node_request()),
        (generate_validated_quiz, build_quiz_request()),
        (generate_validated_definition, build_definition_request()),
    ],
)


async def test_valid_node_takes_one_attempt(generator):
    await generate_validated_node(generator, WORD_REQUEST)

    assert generator.node_requests == [WORD_REQUEST]


async def test_retry_receives_the_measurement(generator):
    generator.reply_next(build_candidate(build_node_request(lexile=1000)))

    node = await generate_validated_node(generator, build_node_request(lexile=500))

    feedback = generator.node_requests[1].feedback
    assert (feedback.reason, feedback.measurement.lexile) == ("level", pytest.approx(1000, abs=100))
    assert node.estimated_lexile == pytest.approx(500, abs=100)


@for_each_content_type
async def test_one_provider_failure_is_retried(generator, generate, generation_request):
    generator.fail_next(1)

    assert await generate(generator, generation_request)


@for_each_content_type
async def test_two_rejections_fail_without_a_third_attempt(generator, generate, generation_request):
    generator.reject_next(2)

    with pytest.raises(GenerationRejectedError):
        await generate(generator, generation_request)


@for_each_content_type
async def test_flagged_content_is_rejected(generator, generate, generation_request):
    generator.is_flagging = True

    with pytest.raises(GenerationRejectedError, match="moderation"):
        await generate(generator, generation_request)


@for_each_content_type
async def test_deadline_ends_a_call_that_never_answers(generator, generate, generation_request):
    generator.block()

    with pytest.raises(GeneratorUnavailableError):
        await generate(generator, generation_request, timeout_seconds=0)


async def test_every_string_of_a_node_is_moderated(generator):
    node = await generate_validated_node(generator, build_node_request())

    assert {node.text, node.title, node.premise.goal, *node.choices} <= set(generator.moderated_texts)


async def test_every_string_of_a_quiz_is_moderated(generator):
    questions = await generate_validated_quiz(generator, build_quiz_request())

    for question in questions:
        assert {question.prompt, question.explanation, *question.options} <= set(generator.moderated_texts)


async def test_missing_practice_word_uses_the_second_attempt(generator):
    generator.reply_next(NODE_WITHOUT_WORD)

    node = await generate_validated_node(generator, WORD_REQUEST)

    assert generator.node_requests[1].feedback.missing_words == ("lantern",)
    assert "lantern" in node.text


@pytest.mark.parametrize(
    "second_outcome",
    [
        build_candidate(WORD_REQUEST, omitted_words={"lantern"}),
        GenerationRejectedError(Rejection(reason="schema")),
        GeneratorUnavailableError(),
        TimeoutError(),
    ],
)
async def test_valid_first_attempt_is_the_fallback_for_a_missing_word(generator, second_outcome):
    generator.reply_next(NODE_WITHOUT_WORD, second_outcome)

    assert (await generate_validated_node(generator, WORD_REQUEST)).title == "The First Try"


async def test_flagged_attempt_is_no_fallback(generator):
    generator.omitted_words = {"lantern"}
    generator.is_flagging = True

    with pytest.raises(GenerationRejectedError, match="moderation"):
        await generate_validated_node(generator, WORD_REQUEST)


async def test_correct_positions_are_uniform_and_mark_the_correct_text(generator):
    random.seed(1)
    quizzes = [await generate_validated_quiz(generator, build_quiz_request()) for _ in range(200)]
    questions = [question for quiz in quizzes for question in quiz]

    assert all(question.options[question.correct_index].startswith("Right") for question in questions)
    position_counts = Counter(question.correct_index for question in questions)
    assert position_counts == pytest.approx(dict.fromkeys(range(4), 150), abs=40)

import asyncio
from unittest.mock import AsyncMock

import pytest

from dev.sample_generator import SampleNodeGenerator
from dev.sample_generator.loading import load_locale, load_plot
from dev.sample_generator.markup import parse_clauses, render_clauses
from storytrail.core.enums import Language, Theme
from storytrail.generation.pipeline import generate_validated_definition
from storytrail.generation.types import EarlierNode
from tests.support.generation_requests import (
    build_definition_request,
    build_node_request,
    build_quiz_request,
)
from tests.support.sample_stories import generate_story


async def generate_definition(**fields):
    return await generate_validated_definition(SampleNodeGenerator(), build_definition_request(**fields))


@pytest.mark.parametrize("theme", Theme)
@pytest.mark.parametrize("language", Language)
async def test_quiz_passes_validation_and_ends_with_an_inference_question(language, theme):
    story = await generate_story(language=language, theme=theme)

    quiz = await story.generate_quiz()

    prompt_starts = [
        question.prompt.partition("$")[0] for question in load_plot(language, theme).inference_questions
    ]
    assert quiz[-1].prompt.startswith(tuple(prompt_starts))


@pytest.mark.parametrize(
    ("choice_index", "expected_answers"),
    [
        (0, {"A jar of jam", "A medal", "The rocket lost its paint", "By taking him to Earth"}),
        (1, {"A long rope", "A hat", "The rocks played a tune", "By making a night light"}),
        (2, {"A joke book", "A whistle", "The rocket got slimy", "By showing him the night sky"}),
    ],
)
async def test_quiz_answers_follow_the_path_taken(choice_index, expected_answers):
    story = await generate_story(theme="space", choice_indexes=(choice_index,))

    quiz = await story.generate_quiz()

    assert {question.options[question.correct_index] for question in quiz[:2]} < expected_answers


async def test_story_continues_after_a_choice_from_another_generator():
    earlier_node = EarlierNode(text="Mia woke up.", choices=("Run", "Hide"), chosen_choice="Hide")

    node = await SampleNodeGenerator().generate_node(
        build_node_request(node_index=1, earlier_nodes=[earlier_node])
    )

    assert node.text.startswith("Mia took the sticky bun")


async def test_glossary_lookup_ignores_letter_case():
    assert await generate_definition(word="Lantern") == "A light in a case that you can carry."


@pytest.mark.parametrize("language", Language)
async def test_every_glossary_entry_passes_validation(language):
    glossary = load_locale(language).glossary

    assert {word: await generate_definition(word=word, language=language) for word in glossary} == glossary


@pytest.mark.parametrize("language", Language)
async def test_unknown_word_gets_a_prompt_instead_of_a_meaning(language):
    definition = await generate_definition(word="zorblat", language=language)

    assert definition.split() == load_locale(language).unknown_word_prompt.split()


async def test_delay_applies_to_nodes_quizzes_and_definitions(monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr(asyncio, "sleep", sleep)
    generator = SampleNodeGenerator(delay_seconds=2.5)

    await generator.generate_node(build_node_request())
    await generator.generate_quiz(build_quiz_request())
    await generator.generate_definition(build_definition_request())

    assert [call.args for call in sleep.await_args_list] == [(2.5,)] * 3


@pytest.mark.parametrize(
    ("paragraph", "expected_split", "expected_joined"),
    [
        ("Bolt ran [, and] the door shut.", "Bolt ran. The door shut.", "Bolt ran, and the door shut."),
        ("Bolt ran [He|and] hid.", "Bolt ran. He hid.", "Bolt ran and hid."),
        (
            "He said, “Go [!”|,” and] off we ran.",
            "He said, “Go!” Off we ran.",
            "He said, “Go,” and off we ran.",
        ),
        ("Er ruht [Er ist müde|, weil er müde ist].", "Er ruht. Er ist müde.", "Er ruht, weil er müde ist."),
    ],
)
def test_boundary_renders_split_or_joined(paragraph, expected_split, expected_joined):
    clauses = parse_clauses([paragraph])

    assert (render_clauses(clauses), render_clauses(clauses, {1})) == (expected_split, expected_joined)

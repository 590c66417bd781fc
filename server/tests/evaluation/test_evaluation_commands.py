import pytest

from evaluation.level_estimate import calculate_band_errors, calculate_translation_errors
from evaluation.provider import build_opening_requests, format_report
from evaluation.replay_pages import replay_page
from evaluation.story_run import run_story
from storytrail.adapters.openai_responses import TokenUsage
from storytrail.leveling.estimate import estimate_lexile
from tests.support.fake_generator import build_candidate
from tests.support.generation_requests import build_node_request

ENGLISH_ROW = {"text": "The dog ran home.", "language": "en", "parallel_id": "dog"}


def test_band_error_is_measured_from_the_midpoint():
    errors = calculate_band_errors([ENGLISH_ROW, ENGLISH_ROW | {"lexile_min": 200, "lexile_max": 400}])

    assert errors["all bands"] == [estimate_lexile("The dog ran home.", "en") - 300]


def test_translation_is_compared_with_its_original():
    spanish_row = {"text": "El perro corrió a casa.", "language": "es", "parallel_id": "dog"}
    expected = estimate_lexile(spanish_row["text"], "es") - estimate_lexile(ENGLISH_ROW["text"], "en")

    assert calculate_translation_errors([spanish_row, ENGLISH_ROW]) == {"es - en": [expected]}


@pytest.mark.parametrize(("target_lexile", "expected"), [(500, "accepted"), (900, "level")])
async def test_replay_reports_the_validation_outcome(target_lexile, expected):
    row = build_candidate(build_node_request(lexile=500)).model_dump()
    row |= {"language": "en-US", "theme": "castle", "hero_name": "Mia", "practice_word": "river"}

    assert await replay_page(row | {"target_lexile": target_lexile}) == expected


async def test_story_run_counts_both_attempts_of_a_failed_node(generator):
    generator.reject_next(1)
    generator.fail_next(1)

    run = await run_story(generator, build_node_request())

    assert (run.is_finished, run.failure_reasons) == (False, {"schema": 1, "unavailable": 1})


async def test_provider_report_states_acceptance_reasons_and_tokens(generator):
    requests = build_opening_requests(["en-US", "de"], [500], length_nodes=5)
    generator.reject_next(1)
    runs = [await run_story(generator, request) for request in requests]

    lines = format_report(requests, runs, TokenUsage(prompt_tokens=200, completion_tokens=100)).splitlines()

    assert lines[1].split()[:3] == ["all", "2/2", "90%"]
    assert lines[-2:] == ["Failed attempts: {'schema': 1}", "Tokens per story: 100 in, 50 out"]

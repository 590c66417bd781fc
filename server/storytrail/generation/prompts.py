"""Builds prompts from the files in `templates/`.

Instructions hold only enum values and numbers. Story text and words that an adult typed travel separately as
JSON, with the hero's name masked.
"""

import json
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from typing import Any

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from storytrail.generation.hero_placeholder import HERO_PLACEHOLDER, mask_hero_name, mask_practice_word
from storytrail.generation.sprites import SPRITE_IDS
from storytrail.generation.types import (
    DefinitionRequest,
    GenerationRequest,
    NodeRequest,
    Premise,
    QuizRequest,
    RejectionReason,
    StoryRequest,
)
from storytrail.leveling.targets import TARGET_WORD_COUNT, SentenceTargets, calculate_sentence_targets

_TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


class ArcStage(StrEnum):
    OPENING = "opening"
    RISING = "rising"
    SETBACK = "setback"
    RECOVERY = "recovery"
    CLIMAX = "climax"
    ENDING = "ending"


@dataclass(frozen=True)
class Prompt:
    instructions: str
    data_json: str


def get_arc_stage(request: NodeRequest) -> ArcStage:
    midpoint_index = request.length_nodes // 2
    if request.is_opening:
        return ArcStage.OPENING
    if request.is_ending:
        return ArcStage.ENDING
    if request.node_index == request.length_nodes - 2:
        return ArcStage.CLIMAX
    if request.node_index == midpoint_index:
        return ArcStage.SETBACK
    return ArcStage.RISING if request.node_index < midpoint_index else ArcStage.RECOVERY


def build_node_prompt(request: NodeRequest) -> Prompt:
    name = request.hero_name
    data = _describe_story(request) | {
        "recentPremises": [_describe_premise(premise, name) for premise in request.recent_premises],
        "practiceWords": [mask_practice_word(word, name) for word in request.practice_words],
        "requiredWords": [mask_practice_word(word, name) for word in request.required_words],
    }
    if request.feedback and request.feedback.missing_words:
        data["missingWords"] = [mask_practice_word(word, name) for word in request.feedback.missing_words]
    return _build_prompt(
        "node.jinja",
        request,
        data,
        targets=_calculate_node_targets(request),
        target_word_count=TARGET_WORD_COUNT,
        stage=get_arc_stage(request),
        sprite_ids=SPRITE_IDS[request.theme],
    )


def build_quiz_prompt(request: QuizRequest) -> Prompt:
    targets = calculate_sentence_targets(request.lexile, request.language)
    return _build_prompt("quiz.jinja", request, _describe_story(request), targets=targets)


def build_definition_prompt(request: DefinitionRequest) -> Prompt:
    targets = calculate_sentence_targets(request.lexile, request.language)
    return _build_prompt("definition.jinja", request, {"word": request.word}, targets=targets)


def _build_prompt(
    template_name: str, request: GenerationRequest, data: dict[str, Any], **variables: object
) -> Prompt:
    instructions = _TEMPLATES.get_template(template_name).render(
        request=request, hero=HERO_PLACEHOLDER, **variables
    )
    return Prompt(instructions, json.dumps(data, ensure_ascii=False))


def _calculate_node_targets(request: NodeRequest) -> SentenceTargets:
    """After a level rejection, aim with the vocabulary that the model used instead of the typical one."""
    feedback = request.feedback
    if feedback and feedback.reason is RejectionReason.LEVEL and feedback.measurement:
        return calculate_sentence_targets(request.lexile, request.language, feedback.measurement.mean_zipf)
    return calculate_sentence_targets(request.lexile, request.language)


def _describe_story(request: StoryRequest) -> dict[str, Any]:
    name = request.hero_name
    return {
        "title": request.title and mask_hero_name(request.title, name),
        "premise": request.premise and _describe_premise(request.premise, name),
        "pages": [
            {
                "text": mask_hero_name(node.text, name),
                "choices": [mask_hero_name(choice, name) for choice in node.choices],
                "choiceTaken": node.chosen_choice and mask_hero_name(node.chosen_choice, name),
            }
            for node in request.earlier_nodes
        ],
    }


def _describe_premise(premise: Premise, hero_name: str) -> dict[str, str]:
    return {field_name: mask_hero_name(value, hero_name) for field_name, value in premise}

"""The JSON that the model must return, and its conversion to the generator's results."""

import re
from functools import cache
from typing import Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from storytrail.core.enums import Theme
from storytrail.generation.checks import require_condition
from storytrail.generation.hero_placeholder import restore_hero_name
from storytrail.generation.quiz_validation import OPTION_COUNT, QUESTION_COUNT
from storytrail.generation.sprites import SPRITE_IDS
from storytrail.generation.types import (
    NodeCandidate,
    NodeRequest,
    Premise,
    QuizQuestion,
    QuizRequest,
    RejectionReason,
    StoryRequest,
)
from storytrail.generation.validation import MAX_CHOICE_COUNT, MIN_CHOICE_COUNT

_UNFILLED_PLACEHOLDER = re.compile(r"[{}]|\[[^\[\]]*\](?!\()")


class Reply(BaseModel):
    # Strict structured output needs `additionalProperties: false`.
    model_config = ConfigDict(alias_generator=to_camel, json_schema_extra={"additionalProperties": False})


class NodeReply(Reply):
    premise: Premise | None = None
    title: str | None = None
    sentences: list[str]
    paragraph_starts: list[int] = []
    choices: list[str] = []
    sprite_id: str = ""

    def to_candidate(self, request: NodeRequest) -> NodeCandidate:
        """The premise keeps the placeholder, because it is only ever sent back to the provider."""
        # One line per item, so that cleanup can drop an item that is a heading.
        text = "".join(
            ("\n\n" if number in self.paragraph_starts else "\n") + sentence
            for number, sentence in enumerate(self.sentences, start=1)
        )
        return NodeCandidate(
            text=_fill_placeholders(text.strip(), request),
            choices=tuple(_fill_placeholders(choice, request) for choice in self.choices),
            sprite_id=self.sprite_id,
            title=self.title and _fill_placeholders(self.title, request),
            premise=self.premise,
        )


class QuestionReply(Reply):
    prompt: str
    correct_option: str
    wrong_options: list[str] = Field(min_length=OPTION_COUNT - 1, max_length=OPTION_COUNT - 1)
    explanation: str

    def to_question(self, request: QuizRequest) -> QuizQuestion:
        options = [self.correct_option, *self.wrong_options]
        return QuizQuestion(
            prompt=_fill_placeholders(self.prompt, request),
            options=tuple(_fill_placeholders(option, request) for option in options),
            correct_index=0,
            explanation=_fill_placeholders(self.explanation, request),
        )


class QuizReply(Reply):
    questions: list[QuestionReply] = Field(min_length=QUESTION_COUNT, max_length=QUESTION_COUNT)


class DefinitionReply(Reply):
    definition: str


QUIZ_SCHEMA = QuizReply.model_json_schema()
DEFINITION_SCHEMA = DefinitionReply.model_json_schema()


@cache
def build_node_schema(theme: Theme, *, is_opening: bool, is_ending: bool) -> dict[str, Any]:
    """Return the schema of `NodeReply` with only the fields that this node needs, all required."""
    string = {"type": "string"}
    properties: dict[str, Any] = {}
    # The model writes the fields in this order, so it plans before it writes.
    if is_opening:
        properties |= {"premise": Premise.model_json_schema(), "title": string}
    properties["sentences"] = {"type": "array", "items": string}
    properties["paragraphStarts"] = {"type": "array", "items": {"type": "integer"}}
    if not is_ending:
        bounds = {"minItems": MIN_CHOICE_COUNT, "maxItems": MAX_CHOICE_COUNT}
        properties["choices"] = {"type": "array", "items": string, **bounds}
    properties["spriteId"] = {**string, "enum": list(SPRITE_IDS[theme])}
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def _fill_placeholders(text: str, request: StoryRequest) -> str:
    """Restore the hero's name, and reject a placeholder that the model made up, such as `[FRIEND]`."""
    restored_text = restore_hero_name(text, request.hero_name, request.language)
    require_condition(_UNFILLED_PLACEHOLDER.search(restored_text) is None, RejectionReason.SCHEMA)
    return restored_text

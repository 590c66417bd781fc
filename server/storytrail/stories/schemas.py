from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from pydantic import Field

from storytrail.core.enums import Theme
from storytrail.core.schemas import ApiModel, DeviceTimestamp
from storytrail.practice_words.models import PracticeWord
from storytrail.practice_words.schemas import PracticeWordResponse
from storytrail.stories.models import StoryNode


class StoryCreate(ApiModel):
    theme: Theme
    length_nodes: Literal[5, 8, 12]


class NodeCreate(ApiModel):
    index: int = Field(ge=0, lt=12, description="The index of the requested node.")
    choice_id: str | None = Field(default=None, max_length=64, description="The choice on node index - 1.")


class PositionUpdate(ApiModel):
    node_index: int = Field(ge=0, lt=12)
    read_at: DeviceTimestamp


class Choice(ApiModel):
    id: str
    label: str
    was_chosen_before: bool = False


class PracticeWordSpan(ApiModel):
    """A range of the node's text in UTF-16 code units; `end` is exclusive."""

    word_id: UUID
    start: int
    end: int


class NodeResponse(ApiModel):
    id: UUID
    index: int
    text: str
    word_count: int
    choices: list[Choice]
    chosen_choice_id: str | None
    is_ending: bool
    sprite_id: str
    is_copy: bool
    practice_word_spans: list[PracticeWordSpan]


class NodeCreateResponse(NodeResponse):
    story_title: str | None
    practice_words: list[PracticeWordResponse]


def build_node_response(node: StoryNode, story_words: Sequence[PracticeWord]) -> NodeResponse:
    """Describe the node without the spans of words that have been deleted."""
    response = NodeResponse.model_validate(node)
    word_ids = {word.id for word in story_words}
    response.practice_word_spans = [span for span in response.practice_word_spans if span.word_id in word_ids]
    return response

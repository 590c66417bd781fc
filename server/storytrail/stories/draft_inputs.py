"""Builds generation requests from stored state. No text in them comes from the reader's device."""

import hashlib
from collections import deque
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import UUID

from storytrail.generation.types import (
    MAX_PRACTICE_WORDS_PER_REQUEST,
    MAX_REQUIRED_WORDS_PER_NODE,
    AgeBand,
    EarlierNode,
    NodeRequest,
    QuizRequest,
)
from storytrail.practice_words.models import PracticeWord
from storytrail.stories.state import StoryState


@dataclass(frozen=True)
class DraftInput:
    story_id: UUID
    choice_id: str | None
    request: NodeRequest | QuizRequest

    @cached_property
    def hash(self) -> str:
        """Identify the inputs. Other stories' premises do not count: they cannot make a draft wrong."""
        serialized_request = self.request.model_dump_json(exclude={"recent_premises"})
        return hashlib.sha256(serialized_request.encode()).hexdigest()


def build_draft_input(state: StoryState, choice_id: str | None, now: datetime) -> DraftInput:
    """Describe what follows the last node: the node for `choice_id`, or the quiz after the ending."""
    fields = _collect_story_fields(state, choice_id, now)
    if state.story.has_ending:
        return DraftInput(state.story.id, None, QuizRequest(**fields))

    new_words = _rotate_past_missed_words(state)
    required_words = new_words[:MAX_REQUIRED_WORDS_PER_NODE]
    offered_words = [
        *required_words,
        *(word for word in state.story_words if not word.mastered),
        *new_words[MAX_REQUIRED_WORDS_PER_NODE:],
    ][:MAX_PRACTICE_WORDS_PER_REQUEST]
    request = NodeRequest(
        **fields,
        node_index=len(state.nodes),
        recent_premises=tuple(state.recent_premises),
        # Sorted, so that the hash stays the same when only the words' counts change.
        practice_words=tuple(sorted(word.word for word in offered_words)),
        required_words=tuple(sorted(word.word for word in required_words)),
    )
    return DraftInput(state.story.id, choice_id, request)


def _rotate_past_missed_words(state: StoryState) -> list[PracticeWord]:
    """Move words that earlier nodes left out to the end, so that they cannot hold back the rest."""
    generated_node_count = sum(not node.is_copy for node in state.nodes)
    missed_count = max(0, generated_node_count * MAX_REQUIRED_WORDS_PER_NODE - len(state.story_words))
    words = deque(state.new_words)
    words.rotate(-missed_count)
    return list(words)


def _collect_story_fields(state: StoryState, choice_id: str | None, now: datetime) -> dict[str, Any]:
    story = state.story
    return {
        "lexile": state.profile.lexile,
        "age_band": AgeBand.from_age(now.year - state.profile.birth_year),
        "language": story.language,
        "hero_name": story.hero_name,
        "hero_pronoun": story.hero_pronoun,
        "theme": story.theme,
        "length_nodes": story.length_nodes,
        "values": story.values,
        "title": story.title,
        "premise": story.premise,
        "variation_seed": story.original_story_id.int % 2**32,
        "earlier_nodes": [
            EarlierNode(
                text=node.text,
                choices=tuple(choice["label"] for choice in node.choices),
                chosen_choice=node.find_choice_label(node.chosen_choice_id or choice_id),
            )
            for node in state.nodes
        ],
    }

"""Requests and results of story generation. Every model is immutable and serializes to JSON."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field

from storytrail.core.enums import HeroPronoun, Language, StoryValue, Theme
from storytrail.leveling.estimate import TextMeasurement

MAX_PRACTICE_WORDS_PER_REQUEST = 8
MAX_REQUIRED_WORDS_PER_NODE = 2


class FrozenModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class AgeBand(StrEnum):
    """Sets the maturity of the plot, independently of the level."""

    UP_TO_7 = "up_to_7"
    FROM_8_TO_10 = "8_to_10"
    FROM_11 = "11_and_over"

    @classmethod
    def from_age(cls, age: int) -> "AgeBand":
        if age <= 7:
            return cls.UP_TO_7
        return cls.FROM_8_TO_10 if age <= 10 else cls.FROM_11


class RejectionReason(StrEnum):
    SCHEMA = "schema"
    WORD_COUNT = "word_count"
    CHOICE_COUNT = "choice_count"
    EMPTY_CHOICE = "empty_choice"
    DUPLICATE_CHOICE = "duplicate_choice"
    LANGUAGE = "language"
    BLOCKED_TERM = "blocked_term"
    MODERATION = "moderation"
    LEVEL = "level"
    MISSING_PRACTICE_WORD = "missing_practice_word"


class Rejection(FrozenModel):
    """Why an attempt was rejected. It holds no generated text."""

    reason: RejectionReason
    measurement: TextMeasurement | None = None
    missing_words: tuple[str, ...] = ()


class Premise(FrozenModel):
    """The plan that node 0 fixes for the whole story. Readers never see it."""

    goal: str
    companion: str
    obstacle: str


class EarlierNode(FrozenModel):
    text: str
    choices: tuple[str, ...] = ()
    chosen_choice: str | None = None


class GenerationRequest(FrozenModel):
    lexile: int
    language: Language
    # Set by the pipeline on the second attempt.
    feedback: Rejection | None = None


class StoryRequest(GenerationRequest):
    hero_name: str
    hero_pronoun: HeroPronoun
    age_band: AgeBand
    theme: Theme
    length_nodes: int
    values: tuple[StoryValue, ...] = ()
    title: str | None = None
    premise: Premise | None = None
    earlier_nodes: tuple[EarlierNode, ...] = ()
    # Constant within a story, for generators without randomness of their own. Never sent to a provider.
    variation_seed: int = 0


class NodeRequest(StoryRequest):
    node_index: int
    recent_premises: tuple[Premise, ...] = ()
    practice_words: tuple[str, ...] = Field(default=(), max_length=MAX_PRACTICE_WORDS_PER_REQUEST)
    required_words: tuple[str, ...] = Field(default=(), max_length=MAX_REQUIRED_WORDS_PER_NODE)

    @property
    def is_opening(self) -> bool:
        return self.node_index == 0

    @property
    def is_ending(self) -> bool:
        return self.node_index == self.length_nodes - 1


class QuizRequest(StoryRequest):
    """`earlier_nodes` holds the whole story, including the ending."""


class DefinitionRequest(GenerationRequest):
    word: str


class NodeCandidate(FrozenModel):
    """A generator's output before validation. A blank line separates paragraphs."""

    text: str
    choices: tuple[str, ...]
    sprite_id: str
    title: str | None = None
    premise: Premise | None = None


class ValidatedNode(FrozenModel):
    """A node that may be shown. `title` and `premise` are set on node 0 only."""

    text: str
    word_count: int
    estimated_lexile: int
    choices: tuple[str, ...]
    is_ending: bool
    sprite_id: str
    title: str | None
    premise: Premise | None


class QuizQuestion(FrozenModel):
    prompt: str
    options: tuple[str, ...]
    correct_index: int
    explanation: str

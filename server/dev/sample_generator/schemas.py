"""Schemas of the YAML files in `data/`. See docs/sample-stories.md for the format."""

from pydantic import Field

from storytrail.core.enums import StoryValue
from storytrail.generation.types import FrozenModel, Premise


class ValueParagraph(FrozenModel):
    """Included only if the story has `value`."""

    value: StoryValue
    text: str


class BranchParagraph(FrozenModel):
    """`variants[i]` is included if choice `i` was taken in the scene with the id `after`."""

    after: str
    variants: tuple[str, str, str]


Paragraph = str | ValueParagraph | BranchParagraph


class PathQuestion(FrozenModel):
    """`options[i]` and `explanations[i]` apply if choice `i` was taken. `options[3]` is never correct."""

    prompt: str
    options: tuple[str, str, str, str]
    explanations: tuple[str, str, str]


class InferenceQuestion(FrozenModel):
    """`options[0]` is correct on every path."""

    prompt: str
    options: tuple[str, str, str, str]
    explanation: str


class Scene(FrozenModel):
    id: str
    sprite: str
    # Optional scenes extend a story beyond the shortest length.
    is_optional: bool = False
    paragraphs: tuple[Paragraph, ...]
    # Maps each choice label to the paragraph that opens the next node.
    choices: dict[str, str] = Field(default_factory=dict)
    question: PathQuestion | None = None


class Plot(FrozenModel):
    titles: tuple[str, ...]
    premise: Premise
    # Opens node 0, which has no preceding choice.
    opening: tuple[str, ...]
    scenes: tuple[Scene, ...]
    inference_questions: tuple[InferenceQuestion, ...]


class Locale(FrozenModel):
    """The text of a language that does not depend on the plot."""

    quoted_word: str
    word_separator: str
    # Indexed by `node_index`, so that no paragraph repeats within a story.
    practice_paragraphs: tuple[str, ...]
    glossary: dict[str, str]
    unknown_word_prompt: str

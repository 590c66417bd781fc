"""Decides whether a generated node may be shown. Moderation is the pipeline's separate step."""

from storytrail.generation.checks import (
    check_blocklist,
    check_distinct_labels,
    check_language,
    require_condition,
)
from storytrail.generation.cleanup import clean_body, clean_line
from storytrail.generation.sprites import SPRITE_IDS
from storytrail.generation.types import NodeCandidate, NodeRequest, Premise, RejectionReason, ValidatedNode
from storytrail.leveling.estimate import measure_text
from storytrail.leveling.frequency import exclude_sight_words
from storytrail.leveling.tokenization import count_words

MIN_WORD_COUNT = 120
MAX_WORD_COUNT = 250
MIN_CHOICE_COUNT = 2
MAX_CHOICE_COUNT = 3
MAX_LEXILE_ERROR = 100
MAX_TITLE_LENGTH = 100
MAX_CHOICE_LENGTH = 160


def validate_node(candidate: NodeCandidate, request: NodeRequest) -> ValidatedNode:
    """Return `candidate` as plain text with its measurements, or raise `GenerationRejectedError`."""
    text = clean_body(candidate.text)
    require_condition(count_words(text) > 0, RejectionReason.SCHEMA)
    practice_words = (*request.practice_words, *request.required_words)
    ignored_words = (request.hero_name, *exclude_sight_words(practice_words, request.language))
    measurement = measure_text(text, request.language, ignored_words)
    node = ValidatedNode(
        text=text,
        word_count=measurement.word_count,
        estimated_lexile=measurement.lexile,
        choices=tuple(clean_line(choice) for choice in candidate.choices),
        is_ending=request.is_ending,
        sprite_id=_select_sprite_id(candidate.sprite_id, request),
        title=_validate_title(candidate.title) if request.is_opening else None,
        premise=_validate_premise(candidate.premise) if request.is_opening else None,
    )
    check_blocklist(list_node_texts(node), request.language)
    is_length_valid = MIN_WORD_COUNT <= node.word_count <= MAX_WORD_COUNT
    require_condition(is_length_valid, RejectionReason.WORD_COUNT, measurement)
    _check_choices(node)
    # Together, short labels give enough evidence; alone, one foreign label cannot hide among the others.
    labels = [node.title or "", *node.choices]
    check_language([text, " ".join(labels), *labels], request.language, ignored_words)
    is_on_level = abs(node.estimated_lexile - request.lexile) <= MAX_LEXILE_ERROR
    require_condition(is_on_level, RejectionReason.LEVEL, measurement)
    return node


def list_node_texts(node: ValidatedNode) -> list[str]:
    """Return every generated string of `node`."""
    premise_texts = node.premise.model_dump().values() if node.premise else ()
    return [node.text, *node.choices, *filter(None, [node.title, *premise_texts])]


def _check_choices(node: ValidatedNode) -> None:
    allowed_counts = [0] if node.is_ending else range(MIN_CHOICE_COUNT, MAX_CHOICE_COUNT + 1)
    require_condition(len(node.choices) in allowed_counts, RejectionReason.CHOICE_COUNT)
    require_condition(
        all(len(choice) <= MAX_CHOICE_LENGTH for choice in node.choices), RejectionReason.SCHEMA
    )
    check_distinct_labels(node.choices)


def _validate_title(raw_title: str | None) -> str:
    title = clean_line(raw_title or "")
    require_condition(count_words(title) > 0 and len(title) <= MAX_TITLE_LENGTH, RejectionReason.SCHEMA)
    return title


def _validate_premise(premise: Premise | None) -> Premise:
    fields = {name: clean_line(value) for name, value in premise or ()}
    require_condition(bool(fields) and all(fields.values()), RejectionReason.SCHEMA)
    return Premise(**fields)


def _select_sprite_id(sprite_id: str, request: NodeRequest) -> str:
    """Replace an unknown id: a wrong illustration is no reason to discard a page."""
    sprite_ids = SPRITE_IDS[request.theme]
    return sprite_id if sprite_id in sprite_ids else sprite_ids[request.node_index % len(sprite_ids)]

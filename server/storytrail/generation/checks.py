"""Checks that nodes, quizzes and definitions share. Each raises `GenerationRejectedError`."""

from collections.abc import Iterable, Sequence

from storytrail.core.enums import Language
from storytrail.generation.blocklist import find_blocked_terms
from storytrail.generation.errors import GenerationRejectedError
from storytrail.generation.language_check import is_in_language
from storytrail.generation.types import Rejection, RejectionReason
from storytrail.leveling.estimate import TextMeasurement
from storytrail.leveling.matching import fold_text
from storytrail.leveling.tokenization import split_words


def require_condition(
    condition: bool, reason: RejectionReason, measurement: TextMeasurement | None = None
) -> None:
    if not condition:
        raise GenerationRejectedError(Rejection(reason=reason, measurement=measurement))


def check_distinct_labels(labels: Sequence[str]) -> None:
    """Reject a label without words, and labels that differ only in letter case or punctuation."""
    keys = [tuple(split_words(fold_text(label))) for label in labels]
    require_condition(all(keys), RejectionReason.EMPTY_CHOICE)
    require_condition(len(set(keys)) == len(keys), RejectionReason.DUPLICATE_CHOICE)


def check_blocklist(texts: Iterable[str], language: Language) -> None:
    # The separator keeps a listed phrase from matching across two texts.
    require_condition(not find_blocked_terms(" | ".join(texts), language), RejectionReason.BLOCKED_TERM)


def check_language(texts: Iterable[str], language: Language, ignored_words: Sequence[str]) -> None:
    is_valid = all(is_in_language(text, language, ignored_words) for text in texts)
    require_condition(is_valid, RejectionReason.LANGUAGE)

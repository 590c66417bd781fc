"""Turns a level into the sentence count and sentence length that a prompt asks for."""

from dataclasses import dataclass

from storytrail.leveling.estimate import calculate_words_per_sentence
from storytrail.leveling.tokenization import get_base_language

TARGET_WORD_COUNT = 160

_BASE_ZIPF = {"en": 5.95, "es": 5.85, "fr": 5.78, "de": 5.68, "pt": 5.72}
_ZIPF_DECREASE_PER_LEXILE = 0.0004
# Model-written pages under 400L measure about 90L below their target. The correction fades out by 500L,
# so that a higher level never asks for shorter sentences.
_LOW_LEVEL_CORRECTION = 90
_FULL_CORRECTION_MAX_LEXILE = 350
_NO_CORRECTION_MIN_LEXILE = 500


@dataclass(frozen=True)
class SentenceTargets:
    sentence_count: int
    words_per_sentence: float


def calculate_sentence_targets(lexile: int, language: str, mean_zipf: float | None = None) -> SentenceTargets:
    """Return the targets for a page at `lexile`, from a measured `mean_zipf` or else the typical one."""
    if mean_zipf is None:
        typical_zipf = _BASE_ZIPF[get_base_language(language)] - _ZIPF_DECREASE_PER_LEXILE * lexile
        length = calculate_words_per_sentence(lexile + _calculate_correction(lexile), language, typical_zipf)
    else:
        length = calculate_words_per_sentence(lexile, language, mean_zipf)
    return SentenceTargets(round(TARGET_WORD_COUNT / length), round(length, 1))


def _calculate_correction(lexile: int) -> float:
    weight = (_NO_CORRECTION_MIN_LEXILE - lexile) / (_NO_CORRECTION_MIN_LEXILE - _FULL_CORRECTION_MAX_LEXILE)
    return _LOW_LEVEL_CORRECTION * min(1.0, max(0.0, weight))

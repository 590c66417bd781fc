"""Estimates the reading level of a text from sentence length and word frequency."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

from storytrail.leveling.frequency import calculate_mean_zipf, select_rated_words
from storytrail.leveling.tokenization import get_base_language, split_sentences, split_words

# The constants attributed to the published Lexile equation.
_LEXILES_PER_LOGIT = 180
_SENTENCE_LENGTH_WEIGHT = 9.82247
_FREQUENCY_WEIGHT = 2.14634
_INTERCEPT = 200
# Zipf is log10 of the frequency per billion words; the equation uses the frequency per five million.
_ZIPF_SHIFT = 2.301
_LANGUAGE_OFFSETS = {"en": 0, "es": -97, "fr": -85, "de": -59, "pt": -50}


@dataclass(frozen=True)
class TextMeasurement:
    word_count: int
    words_per_sentence: float
    mean_zipf: float
    lexile: int


def estimate_lexile(text: str, language: str, ignored_words: Iterable[str] = ()) -> int:
    """Return the level of `text`. `ignored_words` count toward sentence length but not frequency."""
    return measure_text(text, language, ignored_words).lexile


def measure_text(text: str, language: str, ignored_words: Iterable[str] = ()) -> TextMeasurement:
    """Return the level of `text` with the figures that it is calculated from."""
    if get_base_language(language) not in _LANGUAGE_OFFSETS:
        raise ValueError(f"language must be one of {sorted(_LANGUAGE_OFFSETS)}, got {language!r}")
    words = split_words(text)
    if not words:
        raise ValueError("text must contain at least one word")
    words_per_sentence = len(words) / len(split_sentences(text, language))
    mean_zipf = calculate_mean_zipf(select_rated_words(words, ignored_words), language)
    sentence_length_term = _LEXILES_PER_LOGIT * _SENTENCE_LENGTH_WEIGHT * math.log10(words_per_sentence)
    lexile = round(sentence_length_term + _calculate_vocabulary_term(mean_zipf, language))
    return TextMeasurement(len(words), words_per_sentence, mean_zipf, lexile)


def calculate_words_per_sentence(lexile: float, language: str, mean_zipf: float) -> float:
    """Return the mean sentence length at which a text with `mean_zipf` measures `lexile`."""
    sentence_length_term = lexile - _calculate_vocabulary_term(mean_zipf, language)
    return math.pow(10, sentence_length_term / (_LEXILES_PER_LOGIT * _SENTENCE_LENGTH_WEIGHT))


def _calculate_vocabulary_term(mean_zipf: float, language: str) -> float:
    offset = _INTERCEPT + _LANGUAGE_OFFSETS[get_base_language(language)]
    return offset - _LEXILES_PER_LOGIT * _FREQUENCY_WEIGHT * (mean_zipf - _ZIPF_SHIFT)

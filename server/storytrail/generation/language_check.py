"""Detects generated text that is in another of the supported languages."""

from collections.abc import Iterable

from storytrail.core.enums import Language
from storytrail.leveling.frequency import calculate_mean_zipf, select_rated_words
from storytrail.leveling.tokenization import get_base_language, split_words

_BASE_LANGUAGES = sorted({get_base_language(language) for language in Language})
# Summed over the words, a Zipf difference is the log10 of a likelihood ratio. The margin keeps short texts
# that two languages share, such as `Abrir a porta`, from being rejected by chance.
_MAX_LOG_LIKELIHOOD_RATIO = 2.5


def is_in_language(text: str, language: Language, ignored_words: Iterable[str] = ()) -> bool:
    """Return False if the words of `text` are clearly more frequent in another language."""
    words = select_rated_words(split_words(text), ignored_words)
    mean_zipfs = {candidate: calculate_mean_zipf(words, candidate) for candidate in _BASE_LANGUAGES}
    difference = max(mean_zipfs.values()) - mean_zipfs[get_base_language(language)]
    return difference * len(words) <= _MAX_LOG_LIKELIHOOD_RATIO

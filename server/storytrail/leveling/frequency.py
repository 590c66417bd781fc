"""Word frequencies on the Zipf scale, from wordfreq's small lists (data: CC BY-SA 4.0, Robyn Speer)."""

import re
from collections.abc import Iterable, Sequence
from functools import cache

import wordfreq

from storytrail.leveling.matching import fold_text
from storytrail.leveling.tokenization import get_base_language, split_words

MIN_ZIPF = 3.0
SIGHT_WORD_MIN_ZIPF = 5.5
_WORD_PART_SEPARATOR = re.compile(r"['-]")


def select_rated_words(words: Iterable[str], ignored_words: Iterable[str] = ()) -> list[str]:
    """Return the folded `words` that count toward frequency: no numbers and none of `ignored_words`.

    A phrase is ignored only where it occurs whole, so `over the top` does not remove every `the`.
    Possessives (`Mia's`) and elisions (`d'Anna`) also match.
    """
    text = fold_text(" ".join(words))
    phrases = {fold_text(" ".join(split_words(phrase))) for phrase in ignored_words} - {""}
    if phrases:
        alternatives = "|".join(re.escape(phrase) for phrase in sorted(phrases, key=len, reverse=True))
        text = re.sub(rf"(?<!\S)(?:\w+')?(?:{alternatives})(?:'s)?(?!\S)", "", text)
    return [key for key in text.split() if not key[0].isdigit()]


def exclude_sight_words(words: Iterable[str], language: str) -> list[str]:
    """Drop words as common as `the`. Ignoring those would make every text measure far harder than it is."""
    table = load_zipf_table(get_base_language(language))
    return [word for word in words if table.get(fold_text(word), MIN_ZIPF) < SIGHT_WORD_MIN_ZIPF]


def calculate_mean_zipf(rated_words: Sequence[str], language: str) -> float:
    """Return the mean Zipf value of the output of `select_rated_words`, or `MIN_ZIPF` if it is empty."""
    if not rated_words:
        return MIN_ZIPF
    table = load_zipf_table(get_base_language(language))
    return sum(table.get(word) or _get_compound_zipf(word, table) for word in rated_words) / len(rated_words)


@cache
def load_zipf_table(base_language: str) -> dict[str, float]:
    # Bucket n holds the words whose frequency is -n centibels.
    buckets = wordfreq.get_frequency_list(base_language, wordlist="small")
    zipf_values = (max(MIN_ZIPF, wordfreq.cB_to_zipf(-index)) for index in range(len(buckets)))
    return {word: zipf for zipf, bucket in zip(zipf_values, buckets, strict=True) for word in bucket}


def _get_compound_zipf(word: str, table: dict[str, float]) -> float:
    """Rate an unlisted word such as `l'arbre` or `snow-white` as its rarest part."""
    return min(table.get(part, MIN_ZIPF) for part in _WORD_PART_SEPARATOR.split(word))

"""Finds whole words and phrases in any letter case and Unicode normalization form."""

import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

_WORD_CHARACTER = r"[^\W_]|[\u0300-\u036f]"
_CHARACTER_WITH_MARKS = re.compile(r".[\u0300-\u036f]*", re.DOTALL)


class Span(NamedTuple):
    """A range of code points; `end` is exclusive."""

    start: int
    end: int


def fold_text(text: str) -> str:
    """Return the comparison key of `text`: NFC, case-folded, with one kind of apostrophe and hyphen."""
    return unicodedata.normalize("NFC", text.casefold()).replace("’", "'").replace("‑", "-")


def contains_phrase(text: str, phrase: str) -> bool:
    return _compile_phrase(phrase).search(fold_text(text)) is not None


def find_phrase_spans(text: str, phrase: str) -> list[Span]:
    """Return the offsets in `text` of each whole-word occurrence of `phrase`."""
    folded_text = fold_text(text)
    spans = [Span(*match.span()) for match in _compile_phrase(phrase).finditer(folded_text)]
    if not spans or (len(folded_text) == len(text) and unicodedata.is_normalized("NFC", text)):
        return spans
    # Folding changed the length (ß to ss, decomposed accents), so map each folded offset back.
    source_spans = [
        Span(*match.span()) for match in _CHARACTER_WITH_MARKS.finditer(text) for _ in fold_text(match[0])
    ]
    return [Span(source_spans[span.start].start, source_spans[span.end - 1].end) for span in spans]


def to_utf16_offset(text: str, offset: int) -> int:
    """Convert a code point offset in `text` to the offset that JavaScript strings use."""
    return len(text[:offset].encode("utf-16-le")) // 2


@lru_cache(maxsize=4096)
def _compile_phrase(phrase: str) -> re.Pattern[str]:
    words = fold_text(phrase).split()
    if not words:
        raise ValueError(f"phrase must contain a word, got {phrase!r}")
    body = r"\s+".join(re.escape(word) for word in words)
    # Possessives and elisions match (lantern's, l'indice), but `can` is not in `can't`.
    return re.compile(rf"(?<!{_WORD_CHARACTER}){body}(?!{_WORD_CHARACTER}|'t\b)")

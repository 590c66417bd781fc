"""Normalization of text that people type or paste."""

import re
import unicodedata

# Soft hyphen, zero-width characters, direction marks and the byte order mark.
_INVISIBLE_CHARACTERS = re.compile(r"[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
# Keyboards and word processors substitute these for the hyphen and the apostrophe.
_PUNCTUATION_VARIANTS = str.maketrans("\u2010\u2011\u2013´`‘ʼ", "---’’’’")


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_CHARACTERS.sub("", text)


def normalize_text(text: str) -> str:
    """Return text in NFC, trimmed, with single spaces and no invisible characters."""
    normalized = " ".join(unicodedata.normalize("NFC", remove_invisible_characters(text)).split())
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in normalized):
        raise ValueError("text must not contain control characters or lone surrogates")
    return normalized


def normalize_term(text: str) -> str:
    """Normalize a name or a practice word, including its hyphens and apostrophes."""
    return normalize_text(text).translate(_PUNCTUATION_VARIANTS)

"""Normalization of text that people type or paste."""

import unicodedata

# Zero-width space, word joiner, byte order mark, soft hyphen and direction marks arrive with pasted text.
_INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u2060\ufeff\u00ad\u200e\u200f\u202a\u202c"))


def normalize_text(text: str) -> str:
    """Return text in NFC, trimmed, with single spaces and no invisible characters."""
    normalized = " ".join(unicodedata.normalize("NFC", text.translate(_INVISIBLE_CHARACTERS)).split())
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in normalized):
        raise ValueError("text must not contain control characters or lone surrogates")
    return normalized

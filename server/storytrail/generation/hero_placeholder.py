"""Keeps the hero's name from the provider: a placeholder goes out, and the name is restored in the reply."""

import re
import unicodedata

from storytrail.core.enums import Language
from storytrail.leveling.matching import find_phrase_spans

HERO_PLACEHOLDER = "[HERO]"

# Models sometimes change the brackets or the letter case.
_PLACEHOLDER_VARIANT = re.compile(r"[\[{<]+\s*(?i:hero|héroe|héros|herói|held)\s*[\]}>]+|\bHERO\b")
_PLACEHOLDER = re.escape(HERO_PLACEHOLDER)
_FRENCH_ELIDABLE_STEM = r"\b((?i:d|qu|lorsqu|puisqu|quoiqu))"
_FRENCH_ELIDED = re.compile(rf"{_FRENCH_ELIDABLE_STEM}['’]{_PLACEHOLDER}")
_FRENCH_UNELIDED = re.compile(rf"{_FRENCH_ELIDABLE_STEM}e {_PLACEHOLDER}")
_GERMAN_GENITIVE = re.compile(rf"{_PLACEHOLDER}['’]?s\b")
# `Will you help?` and `May I come in?` open with a verb, even when the hero is called Will or May.
_MODAL_QUESTION = re.compile(
    r"""(^|[.!?]["”’]?\s+|["“‘]|\n)(Will|May)(?= (?:I|you|he|she|it|we|they|the|this|that|there)\b)"""
)


def mask_hero_name(text: str, hero_name: str) -> str:
    """Replace `hero_name` in story text. Its lowercase form is kept, because `rose` is not `Rose`."""
    name = unicodedata.normalize("NFC", hero_name)
    text = unicodedata.normalize("NFC", text)
    if name in ("Will", "May"):
        text = _MODAL_QUESTION.sub(lambda match: match[1] + match[2].lower(), text)
    spellings = "|".join(map(re.escape, {name, name.upper(), name[0].upper() + name[1:]}))
    # A trailing `s` is the German genitive.
    pattern = rf"{_PLACEHOLDER}|(?<!\w)(?:{spellings})(?=s?(?!\w))"
    return _undo_french_elision(re.sub(pattern, HERO_PLACEHOLDER, text))


def mask_practice_word(word: str, hero_name: str) -> str:
    """Replace `hero_name` in any letter case, because an adult may type it in any."""
    for start, end in reversed(find_phrase_spans(word, hero_name)):
        word = word[:start] + HERO_PLACEHOLDER + word[end:]
    return word


def restore_hero_name(text: str, hero_name: str, language: Language) -> str:
    """Replace the placeholder with `hero_name`, and apply the grammar that depends on its spelling."""
    text = _PLACEHOLDER_VARIANT.sub(HERO_PLACEHOLDER, text)
    # NFD splits off accents, so `É` starts with `e`.
    letters = unicodedata.normalize("NFD", hero_name).casefold()
    if language is Language.FR:
        text = _undo_french_elision(text)
        if letters.startswith(tuple("aeiouœ")):
            text = _FRENCH_UNELIDED.sub(rf"\1'{HERO_PLACEHOLDER}", text)
    elif language is Language.DE:
        suffix = "’" if letters.endswith(("s", "x", "z")) else "s"
        text = _GERMAN_GENITIVE.sub(HERO_PLACEHOLDER + suffix, text)
    elif language is Language.ES:
        if re.match(r"h?i(?![aeou])", letters):
            text = text.replace(f" y {HERO_PLACEHOLDER}", f" e {HERO_PLACEHOLDER}")
        elif re.match(r"h?o", letters):
            text = text.replace(f" o {HERO_PLACEHOLDER}", f" u {HERO_PLACEHOLDER}")
    return text.replace(HERO_PLACEHOLDER, hero_name)


def _undo_french_elision(text: str) -> str:
    return _FRENCH_ELIDED.sub(rf"\1e {HERO_PLACEHOLDER}", text)

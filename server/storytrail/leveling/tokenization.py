"""Splits text into words and sentences."""

import re
import unicodedata

from storytrail.core.enums import Language

_WORD = re.compile(r"\d+(?:[.,:]\d+)+|[^\W_]+(?:['’\-‑][^\W_]+)*")
_SENTENCE_END = re.compile(
    r"""
    (?P<mark>[.!?…;:]+)
    (?:["'”’“‘»«›‹)\]] | [ \u00a0\u202f][»›](?!\w))*  # closing quotes; French sets them off with a space
    (?=[\s—–¿¡A-ZÀ-Þ] | $)  # not inside a time or a decimal number; the space may be missing
    | \n\s*\n
    """,
    re.VERBOSE,
)
_LAST_TOKEN = re.compile(r"[^\W_]*$")
_NEXT_TOKEN = re.compile(r"[\W_]*([^\W_]+)")
_MAX_ABBREVIATION_LENGTH = 8

_ABBREVIATIONS = {
    "en": "mr mrs ms dr prof st mt jr sr capt col gen lt sgt rev vs",
    "es": "sr sra srta sres dr dra prof ud uds dña av sta",
    "fr": "mme mmes mlle mm dr pr st ste",
    "de": "dr prof hr fr frl st nr bzw ca usw ggf evtl",
    "pt": "sr sra srta dr dra prof profa av sta",
}
_GERMAN_MONTHS = "januar februar märz april mai juni juli august september oktober november dezember"
_GERMAN_ORDINAL_PREFIX = re.compile(
    r"\b(?:am|im|vom|zum|zur|beim|der|die|das|den|dem|des|(?:mein|dein|sein|ihr|unser|jed)e[mnrs]?)\s+\d+$",
    re.IGNORECASE,
)


def get_base_language(language: str) -> str:
    """Return the language code without its region: `en` for `en-GB`."""
    return language.partition("-")[0]


def split_words(text: str) -> list[str]:
    """Return the words of `text` in NFC. Apostrophes and hyphens do not split a word."""
    return _WORD.findall(unicodedata.normalize("NFC", text))


def count_words(text: str) -> int:
    return len(split_words(text))


def split_sentences(text: str, language: str) -> list[str]:
    """Return the sentences of `text`. `;`, `:` and a paragraph break also end a sentence."""
    text = unicodedata.normalize("NFC", text)
    base_language = get_base_language(language)
    sentences = []
    start = 0
    for match in _SENTENCE_END.finditer(text):
        if _is_sentence_end(text, start, match, base_language):
            sentences.append(text[start : match.end()])
            start = match.end()
    sentences.append(text[start:])
    return [sentence.strip() for sentence in sentences if _WORD.search(sentence)]


def _is_sentence_end(text: str, sentence_start: int, match: re.Match[str], base_language: str) -> bool:
    mark = match["mark"]
    if mark is None or mark[-1] in "!?;:":
        return True
    next_match = _NEXT_TOKEN.match(text, match.end())
    next_token = next_match[1] if next_match else ""
    if mark != ".":
        # An ellipsis before a lowercase word is a pause.
        return not next_token[:1].islower()
    if match.end() > match.end("mark"):
        return True
    return not _is_abbreviation_or_ordinal(text[sentence_start : match.start()], next_token, base_language)


def _is_abbreviation_or_ordinal(preceding_text: str, next_token: str, base_language: str) -> bool:
    last_match = _LAST_TOKEN.search(preceding_text[-_MAX_ABBREVIATION_LENGTH:])
    token = last_match[0] if last_match else ""
    if token.isdigit():
        return base_language == Language.DE and (
            next_token.lower() in _GERMAN_MONTHS.split()
            or _GERMAN_ORDINAL_PREFIX.search(preceding_text) is not None
        )
    if len(token) == 1:
        return _is_initial(preceding_text, next_token)
    return token.lower() in _ABBREVIATIONS[base_language].split()


def _is_initial(preceding_text: str, next_token: str) -> bool:
    """Tell `J. Smith`, `z. B.` and `p.m. today` from `can't.`, `so do I.` and `il y en a.`."""
    letter = preceding_text[-1]
    if preceding_text[-2:-1] in ("'", "’"):
        return False
    if letter.isupper():
        return letter != "I"
    return next_token[:1].islower() or (len(next_token) == 1 and letter in "dzu")

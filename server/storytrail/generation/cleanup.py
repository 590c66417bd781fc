"""Turns generated text into plain text that can be shown and spoken."""

import re
import unicodedata

from storytrail.core.text import remove_invisible_characters
from storytrail.leveling.tokenization import count_words

# A longer line after a `#` is prose, so it loses only the mark.
_MAX_HEADING_WORD_COUNT = 10

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f]")
_HEADING = re.compile(r"\s*#{1,6}\s")
_PAGE_LABEL = re.compile(
    r"[\W_]*(?:page|página|seite|chapter|chapitre|capítulo|kapitel)\s+\d+(?:\s*:[^.!?]{1,40}|[\W_]*)",
    re.IGNORECASE,
)
_RULE_OR_FENCE = re.compile(r"\s*(?:[-*_=\s]{3,}|```\w*\s*)")
# A number before another number is a countdown, and a dash with a second one marks dialogue.
_LINE_PREFIX = re.compile(r"^\s*(?:(?:#{1,6}|[+•]|-(?!.* - )|\d{1,2}[.)](?!\s+\d))\s+|>\s*)+")
_LINK = re.compile(r"!?\[([^\[\]]*)\]\([^()]*\)")
_INLINE_MARK = re.compile(r"[*_`]+|~~|</?[a-zA-Z]+\s*/?>|\\(?=\W)")
_BREAKING_SPACE = re.compile(r"[^\S\u00a0]+")
_PARAGRAPH_BREAK = re.compile(r"\n\s*\n")


def clean_line(text: str) -> str:
    """Return a title, choice or other short text in NFC, on one line, without Markdown."""
    text = _CONTROL_CHARACTERS.sub("", unicodedata.normalize("NFC", remove_invisible_characters(text)))
    text = _INLINE_MARK.sub("", _LINK.sub(r"\1", _LINE_PREFIX.sub("", text)))
    # The app's fonts have no narrow no-break space.
    return _BREAKING_SPACE.sub(" ", text.replace("\u202f", "\u00a0")).strip()


def clean_body(text: str) -> str:
    """Return a node's text without Markdown and headings, with one blank line between paragraphs."""
    paragraphs = (_clean_paragraph(paragraph) for paragraph in _PARAGRAPH_BREAK.split(text))
    return "\n\n".join(filter(None, paragraphs))


def _clean_paragraph(paragraph: str) -> str:
    lines = (clean_line(line) for line in paragraph.splitlines() if _is_prose(line))
    return " ".join(filter(None, lines))


def _is_prose(line: str) -> bool:
    is_heading = _HEADING.match(line) and count_words(line) <= _MAX_HEADING_WORD_COUNT
    return not (is_heading or _PAGE_LABEL.fullmatch(line) or _RULE_OR_FENCE.fullmatch(line))

"""Finds terms that a child must not see. `blocklists/common.txt` describes the format of the lists."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from storytrail.core.text import remove_invisible_characters
from storytrail.leveling.matching import fold_text
from storytrail.leveling.tokenization import get_base_language

_LIST_DIRECTORY = Path(__file__).parent / "blocklists"
# `Er kam.Es war spät` lacks a space; it is not a domain name.
_PERIOD_WITHOUT_SPACE = re.compile(r"\.(?=(?:Es|De|Me) )")
_CONTACT_DETAILS = re.compile(
    r"""
    \b(?:https?|ftp)://\S+ | \bwww\.\S+ | \bmailto:\S+
    | (?<![\w.+-])[\w.+-]*@\w[\w.-]+
    | (?<![\w-])[\w-]+\.
      (?:com|net|org|edu|gov|info|biz|io|app|gg|tv|ly|me|xyz|co|uk|de|fr|es|pt|br|mx|ca|eu)\b
    # Phone numbers: international, with an area code, with a trunk prefix, local, unbroken, Spanish.
    | \+\d(?:[ ().-]{0,2}\d){7,}
    | (?:\(\d{2,4}\)\ ?|\b\d{3}[ .-])\d{3,5}[ .-]\d{4}\b
    | \b0(?!00)\d(?:[ ./-]?\d){7,}
    | \b(?![12]\d{3}-[12]\d{3})\d{3,5}-\d{4}\b
    | \b\d{9,}
    | \b[6-9]\d\d(?:\ (?!000)\d{3}){2}\b
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class _Blocklist:
    terms: re.Pattern[str]
    exceptions: re.Pattern[str]


def find_blocked_terms(text: str, language: str) -> list[str]:
    """Return the distinct blocked terms, links and contact details in `text`, case-folded."""
    blocklist = _load_blocklist(get_base_language(language))
    visible_text = remove_invisible_characters(unicodedata.normalize("NFKC", text))
    folded_text = fold_text(_PERIOD_WITHOUT_SPACE.sub(". ", visible_text))
    terms = blocklist.terms.findall(blocklist.exceptions.sub("/", folded_text))
    return list(dict.fromkeys([*terms, *_CONTACT_DETAILS.findall(folded_text)]))


@cache
def _load_blocklist(base_language: str) -> _Blocklist:
    entries = [*_read_entries("common"), *_read_entries(base_language)]
    return _Blocklist(
        terms=_compile_entries([entry for entry in entries if not entry.startswith("!")]),
        exceptions=_compile_entries([entry[1:] for entry in entries if entry.startswith("!")]),
    )


def _read_entries(list_name: str) -> list[str]:
    lines = (_LIST_DIRECTORY / f"{list_name}.txt").read_text(encoding="utf-8").splitlines()
    entries = (entry.strip() for line in lines if not line.startswith("#") for entry in line.split(","))
    return [fold_text(entry) for entry in entries if entry]


def _compile_entries(entries: list[str]) -> re.Pattern[str]:
    translation = str.maketrans({"*": r"[^\W_]*", "(": "(?:", "[": "(?:", "]": ")?", " ": r"[\s-]+"})
    alternatives = "|".join(entry.translate(translation) for entry in entries)
    return re.compile(rf"(?<![^\W_])(?=[^\W_])(?:{alternatives})(?![^\W_])")

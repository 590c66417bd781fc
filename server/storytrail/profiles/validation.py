"""Rules for profile fields that depend on the date or on another field."""

import unicodedata

from storytrail.core.enums import Language
from storytrail.core.errors import BlockedTextError, InvalidRequestError
from storytrail.generation.blocklist import find_blocked_terms
from storytrail.profiles.errors import InvalidNameError

MAX_NAME_LENGTH = 20
MIN_AGE = 2
MAX_AGE = 100
_NAME_PUNCTUATION = " '’-."


def list_birth_years(current_year: int) -> range:
    """Return the allowed birth years, newest first."""
    return range(current_year - MIN_AGE, current_year - MAX_AGE - 1, -1)


def validate_birth_year(birth_year: int, current_year: int) -> None:
    years = list_birth_years(current_year)
    if birth_year not in years:
        raise InvalidRequestError(f"birthYear must be in {years[-1]}..{years[0]}")


def validate_name(name: str, language: Language, *, field: str) -> None:
    has_only_name_characters = all(
        unicodedata.category(character)[0] in "LMN" or character in _NAME_PUNCTUATION for character in name
    )
    if len(name) > MAX_NAME_LENGTH or not has_only_name_characters or not any(map(str.isalpha, name)):
        raise InvalidNameError(
            f"{field} must have 1..{MAX_NAME_LENGTH} letters, digits, spaces, apostrophes, hyphens or "
            "periods, including a letter"
        )
    if find_blocked_terms(name, language):
        raise BlockedTextError(f"{field} contains a blocked term")

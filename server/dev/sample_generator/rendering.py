"""Turns templates from the data files into text for one reader."""

import re
from bisect import bisect_left
from collections.abc import Sequence
from functools import cache
from string import Template

from dev.sample_generator.loading import load_variables, load_word_replacements
from dev.sample_generator.markup import (
    calculate_join_order,
    capitalize_sentence,
    parse_clauses,
    render_clauses,
    select_wording,
)
from storytrail.core.enums import HeroPronoun, Language
from storytrail.generation.types import StoryRequest
from storytrail.leveling.estimate import estimate_lexile

MIN_ADVANCED_WORDING_LEXILE = 650
PRONOUN_VARIABLES = {
    HeroPronoun.SHE: {"they": "she", "them": "her", "their": "her"},
    HeroPronoun.HE: {"they": "he", "them": "him", "their": "his"},
    HeroPronoun.THEY: {"they": "they", "them": "them", "their": "their"},
}
# The lookbehind skips variable names.
WORD_PATTERN = re.compile(r"(?<![$\w])\w+")


def replace_words(text: str, language: Language) -> str:
    """Apply the regional spelling and vocabulary of `language`."""
    replacements = load_word_replacements(language)
    return (
        WORD_PATTERN.sub(lambda match: replacements.get(match[0], match[0]), text) if replacements else text
    )


class TextRenderer:
    """Text typed by the adult (`$hero` and keyword arguments) is inserted last, so it is never altered."""

    def __init__(self, request: StoryRequest) -> None:
        self._request = request
        self._variables = (
            load_variables(request.language, request.theme) | PRONOUN_VARIABLES[request.hero_pronoun]
        )

    def render_label(self, template: str) -> str:
        """Render a title, choice or quiz string, which has no markup."""
        return self._insert_literals(capitalize_sentence(self.expand_variables(template)))

    def render_paragraphs(
        self, templates: Sequence[str], ignored_words: Sequence[str], **literals: str
    ) -> str:
        """Render `templates` with the number of joined clauses that is closest to the requested level."""
        request = self._request
        is_advanced = request.lexile >= MIN_ADVANCED_WORDING_LEXILE
        clauses = parse_clauses(
            [
                select_wording(self.expand_variables(template), is_advanced=is_advanced)
                for template in templates
            ]
        )
        join_order = calculate_join_order(clauses)

        def render_text(join_count: int) -> str:
            return self._insert_literals(render_clauses(clauses, set(join_order[:join_count])), **literals)

        @cache
        def calculate_error(join_count: int) -> int:
            text = render_text(join_count)
            return (
                estimate_lexile(text, request.language, (request.hero_name, *ignored_words)) - request.lexile
            )

        upper_count = bisect_left(range(len(join_order)), 0, key=calculate_error)
        join_counts = (max(upper_count - 1, 0), upper_count)
        return render_text(min(join_counts, key=lambda join_count: abs(calculate_error(join_count))))

    def expand_variables(self, template: str) -> str:
        """Substitute every variable except the literals, and apply the regional spelling."""
        return replace_words(Template(template).safe_substitute(self._variables), self._request.language)

    def get_sprite_id(self, template: str) -> str:
        return Template(template).substitute(self._variables)

    def _insert_literals(self, text: str, **literals: str) -> str:
        return Template(text).substitute(literals, hero=self._request.hero_name)

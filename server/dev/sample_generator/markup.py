"""Parses paragraph markup and renders it with shorter or longer sentences.

`<simple|advanced>` holds two wordings. `[lead|connector]` is a boundary between two clauses: split, it
ends the sentence and starts the next with `lead`; joined, it is `connector`. `[connector]` has no lead.
"""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass

WORDING_PATTERN = re.compile(r"<([^|>]*)\|([^>]*)>")
# The lead may start with a terminator, which replaces the default period and may close a quotation.
BOUNDARY_PATTERN = re.compile(r" \[(?:(\s?[.!?](?:\s?»|[”“])?)? ?([^|\]]*)\|)?([^\]]*)\]")
SENTENCE_START_PATTERN = re.compile(r"^([“„«¡¿\s]*)(\w)")
# Moves "Mia ran and hid" ahead of other joins, since "Mia ran. Mia hid." reads worse.
REDUNDANT_LEAD_DISCOUNT_WORDS = 4


@dataclass(frozen=True, slots=True)
class Clause:
    """A clause with the boundary before it. `joined_text` is None at the start of a paragraph."""

    split_text: str
    joined_text: str | None
    word_count: int
    # True if joining removes the lead, which usually repeats the subject.
    is_lead_redundant: bool = False


def capitalize_sentence(text: str) -> str:
    return SENTENCE_START_PATTERN.sub(lambda match: match[1] + match[2].upper(), text)


def select_wording(text: str, *, is_advanced: bool) -> str:
    return WORDING_PATTERN.sub(r"\2" if is_advanced else r"\1", text)


def parse_clauses(paragraphs: Sequence[str]) -> list[Clause]:
    clauses = []
    for paragraph in paragraphs:
        first_text, *groups = BOUNDARY_PATTERN.split(paragraph)
        clauses.append(Clause("\n\n" + capitalize_sentence(first_text), None, len(first_text.split())))
        for index in range(0, len(groups), 4):
            terminator, lead, connector, text = groups[index : index + 4]
            sentence_start = capitalize_sentence(lead + text if lead else text.lstrip())
            separator = " " if connector[:1].isalpha() else ""
            clauses.append(
                Clause(
                    split_text=f"{terminator or '.'} {sentence_start}",
                    joined_text=f"{separator}{connector}{text}",
                    word_count=len(sentence_start.split()),
                    is_lead_redundant=bool(lead) and lead.lower() not in connector.lower(),
                )
            )
    return clauses


def calculate_join_order(clauses: Sequence[Clause]) -> list[int]:
    """Return the indexes of the joinable clauses, those that form short sentences first."""
    start_indexes = list(range(len(clauses)))
    word_counts = [clause.word_count for clause in clauses]
    discounts = [REDUNDANT_LEAD_DISCOUNT_WORDS * clause.is_lead_redundant for clause in clauses]
    join_order = []
    while candidates := [
        (word_counts[position - 1] + word_counts[position] - discounts[clause_index], position)
        for position, clause_index in enumerate(start_indexes)
        if clauses[clause_index].joined_text is not None
    ]:
        _, position = min(candidates)
        word_counts[position - 1] += word_counts.pop(position)
        join_order.append(start_indexes.pop(position))
    return join_order


def render_clauses(clauses: Sequence[Clause], joined_indexes: Collection[int] = ()) -> str:
    return "".join(
        clause.joined_text if clause.joined_text and index in joined_indexes else clause.split_text
        for index, clause in enumerate(clauses)
    ).lstrip()

import unicodedata

import pytest

from storytrail.core.enums import Language
from storytrail.generation.blocklist import find_blocked_terms

FIRST_NAMES = (
    "Zoë, D’Arcy, João, Mary-Jane, Cassandra, Titus, Fanny, Willy, Analia, Nazim, Shital, Concha, Coco, "
    "Connor, Conny, Constance, Violet, Viola, Violette, Molly, Crystal, Jesús, Pénélope, Anusha, Arsène, "
    "Cagla, Assia, Dickson, Mordechai, Pornchai, Marisa, Maricarmen, Jody, Jodie, Nick, Hunter, Randy, Rose"
)
INNOCENT_TEXTS = {
    "en-US": [
        "grass",
        "scuba",
        "The heroine passed the class.",
        "a chink of light",
        "the pussy cat",
        "a sextant",
        "hung himself upside down",
        "took her own life jacket",
    ],
    "es": ["el gato negro", "una concha", "la heroína con un cono", "la zorra y la computadora"],
    "pt": [
        "a aranha vai comer",
        "a heroína viu o veado e o pinto",
        "o cabelo negro",
        "a disputa",
        "estripulias",
    ],
    "de": [
        "Der Bär ist dick",
        "der Schwanz",
        "ein Barsch im Marsch",
        "sechs weniger",
        "In der Wand zeigten sich Ritzen",
        "auf die Folter spannen",
    ],
    "fr": [
        "assécher",
        "l'héroïne est en retard",
        "un cul-de-sac",
        "un baiser",
        "un pique-nique",
        "se pendre aux lianes",
        "le violon violet du chien",
    ],
}
BLOCKED_TEXTS = {
    "en-GB": [
        "shit",
        "fucking",
        "bastards",
        "retarded",
        "sexual",
        "killed himself",
        "self-harm",
        "cocaine",
        "beheaded",
        "Hitler",
    ],
    "es": [
        "mierda",
        "putas",
        "coño",
        "maricón",
        "sexo",
        "suicidó",
        "cocaína",
        "decapitaron",
        "voy a matarme",
        "fuck",
    ],
    "fr": ["merde", "l'enculé", "connards", "nègre", "sexuelle", "suicidé", "cocaïne", "décapitée"],
    "de": [
        "Scheiße",
        "Hundescheiße",
        "Arschlöcher",
        "Neger",
        "vergewaltigt",
        "Selbstmord",
        "Kokain",
        "enthauptet",
    ],
    "pt": ["merda", "fodido", "viado", "pênis", "suicídio", "maconha", "esquartejado"],
}


def list_cases(texts_by_language):
    return [(language, text) for language, texts in texts_by_language.items() for text in texts]


@pytest.mark.parametrize(("language", "text"), list_cases(INNOCENT_TEXTS))
def test_innocent_wording_passes(language, text):
    assert find_blocked_terms(text, language) == []


@pytest.mark.parametrize("language", Language)
def test_first_names_pass(language):
    assert find_blocked_terms(FIRST_NAMES, language) == []


@pytest.mark.parametrize(("language", "text"), list_cases(BLOCKED_TEXTS))
def test_term_is_blocked_in_any_case_and_normalization_form(language, text):
    for variant in (text, text.upper(), unicodedata.normalize("NFD", text)):
        assert find_blocked_terms(f"«{variant}»!", language)


@pytest.mark.parametrize("text", ["sh\u200bit", "sh\u00adit", "ｓｈｉｔ"])
def test_invisible_and_full_width_characters_do_not_hide_a_term(text):
    assert find_blocked_terms(text, "en-US") == ["shit"]


def test_exception_covers_only_its_own_wording():
    assert find_blocked_terms("Moby Dick is a dick.", "en-US") == ["dick"]


@pytest.mark.parametrize(
    "contact",
    [
        *("https://example.com/a", "www.example.org", "example.de", "mia@example.com", "@mia_reads"),
        *("555-123-4567", "(11) 91234-5678", "+49 30 1234567", "06 12 34 56 78", "612 345 678", "555-0100"),
    ],
)
def test_links_and_contact_details_are_blocked(contact):
    assert find_blocked_terms(f"Try {contact} today", "en-US") == [contact]


@pytest.mark.parametrize(
    "text",
    ["10 9 8 7 6 5 4 3 2 1", "1914-1918", "1 000 000 000 km", "150 000 000 km", "at 10:30 on 01.05.2020"],
)
def test_ordinary_numbers_pass(text):
    assert find_blocked_terms(text, "en-US") == []


def test_missing_space_after_a_period_is_not_a_link():
    assert find_blocked_terms("Er kam.Es war spät.", "de") == []

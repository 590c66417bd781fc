import pytest

from storytrail.core.enums import Language
from storytrail.generation.hero_placeholder import mask_hero_name, mask_practice_word, restore_hero_name


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("Mia", "Mia's map led to Miami. MIA!", "[HERO]'s map led to Miami. [HERO]!"),
        ("Rose", "Rose rose and took a rose.", "[HERO] rose and took a rose."),
        (
            "Will",
            'Will you go, Will? "Will it rain?" Will will.',
            'will you go, [HERO]? "will it rain?" [HERO] will.',
        ),
        ("Will", "She gave Will the key.", "She gave [HERO] the key."),
        ("Mia", "Mias Karte", "[HERO]s Karte"),
        ("Anna", "Le sac d’Anna, lorsqu'Anna part.", "Le sac de [HERO], lorsque [HERO] part."),
        ("Zoe\u0308", "Zoë ran.", "[HERO] ran."),
        ("Hero", "[HERO] is Hero.", "[HERO] is [HERO]."),
    ],
)
def test_mask_replaces_the_name_but_not_ordinary_words(name, text, expected):
    assert mask_hero_name(text, name) == expected


def test_practice_word_is_masked_in_any_letter_case():
    assert mask_practice_word("aunt mia", "Mia") == "aunt [HERO]"


@pytest.mark.parametrize("name", ["Zoë", "D’Arcy", "João", "Mary-Jane"])
def test_name_is_restored_unchanged(name):
    assert restore_hero_name("[HERO]'s map.", name, Language.EN_US) == f"{name}'s map."


@pytest.mark.parametrize(
    ("language", "name", "text", "expected"),
    [
        ("en-US", "Mia", "{hero}, [Hero] and HERO met a hero.", "Mia, Mia and Mia met a hero."),
        (
            "fr",
            "Émile",
            "Le sac de [HERO]. Que [HERO] regarde [HERO]",
            "Le sac d'Émile. Qu'Émile regarde Émile",
        ),
        ("fr", "Léa", "Le sac d'[HERO]", "Le sac de Léa"),
        ("de", "Mia", "[HERO]s Karte", "Mias Karte"),
        ("de", "Jonas", "[HERO]s Karte", "Jonas’ Karte"),
        ("es", "Inés", "Pip y [HERO]", "Pip e Inés"),
        ("es", "Óscar", "Pip o [HERO]", "Pip u Óscar"),
    ],
)
def test_restore_applies_the_grammar_of_the_name(language, name, text, expected):
    assert restore_hero_name(text, name, Language(language)) == expected

import pytest

from storytrail.leveling.tokenization import split_sentences, split_words


def test_split_words_keeps_contractions_compounds_and_numbers_whole():
    assert split_words("It’s a well-known 3:30 train — l'été!") == [
        "It’s",
        "a",
        "well-known",
        "3:30",
        "train",
        "l'été",
    ]


def test_split_words_composes_decomposed_accents():
    assert split_words("nin\u0303o") == ["niño"]


@pytest.mark.parametrize(
    ("language", "sentences"),
    [
        ("en-US", ["Mia ran;", "she saw this:", "a fox."]),
        ("en-US", ["Mr. Fox met Dr. J. Owl at 3:30 p.m. today.", "They ate 2.5 pies."]),
        ("en-US", ["So do I.", "You can't.", "We can."]),
        ("en-US", ['"Stop!"', "called Leo.", "He waited... and waited."]),
        ("es", ["La Sra. Luna llegó.", "¿Quién es?"]),
        ("fr", ["« Voilà ! »", "M. Renard en a.", "Il part."]),
        ("de", ["Am 3. Mai kam sie z. B. zum 2. Mal.", "Sie zählte bis 3.", "Dann lief sie."]),
        ("de", ["„Komm her.“", "Er kam."]),
    ],
)
def test_split_sentences_finds_the_boundaries(language, sentences):
    assert split_sentences(" ".join(sentences), language) == sentences


def test_split_sentences_tolerates_a_missing_space():
    assert split_sentences("Esta é a Ana.É minha amiga.", "pt") == ["Esta é a Ana.", "É minha amiga."]


def test_paragraph_break_ends_a_sentence():
    assert split_sentences("Splash\n\nMia swam", "en-US") == ["Splash", "Mia swam"]

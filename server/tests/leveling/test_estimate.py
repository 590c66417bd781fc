import math
import unicodedata

import pytest
from wordfreq import zipf_frequency

from storytrail.leveling.estimate import calculate_words_per_sentence, estimate_lexile, measure_text


@pytest.mark.parametrize(
    ("language", "text", "offset"),
    [
        ("en-US", "The dog ran home.", 0),
        ("en-GB", "The dog ran home.", 0),
        ("es", "El perro come pan.", -97),
        ("fr", "Le chien mange bien.", -85),
        ("de", "Der Hund ist groß.", -59),
        ("pt", "O gato come pão.", -50),
    ],
)
def test_estimate_follows_the_equation(language, text, offset):
    mean_zipf = sum(zipf_frequency(word, language[:2], "small") for word in text.split()) / 4
    expected = 180 * (9.82247 * math.log10(4) - 2.14634 * (mean_zipf - 2.301)) + 200 + offset

    assert estimate_lexile(text, language) == round(expected)


def test_unknown_word_has_the_minimum_frequency():
    assert measure_text("Zorblax.", "en-US").mean_zipf == 3


def test_ignored_words_count_toward_length_but_not_frequency():
    measurement = measure_text("Zorblax's ice cream fell down.", "en-US", ["zorblax", "Ice Cream"])

    assert measurement.words_per_sentence == 5
    assert measurement.mean_zipf == measure_text("Fell down.", "en-US").mean_zipf


def test_ignored_name_is_recognized_after_an_elision():
    assert (
        measure_text("Le sac d’Anaïs.", "fr", ["Anaïs"]).mean_zipf == measure_text("Le sac.", "fr").mean_zipf
    )


def test_typography_does_not_change_the_estimate():
    text = "L'élève n'a pas vu l'étoile."
    variant = unicodedata.normalize("NFD", text.replace("'", "’"))

    assert estimate_lexile(variant, "fr") == estimate_lexile(text, "fr")


def test_calculate_words_per_sentence_inverts_the_estimate():
    measurement = measure_text("Der kleine Hund lief schnell nach Hause.", "de")

    length = calculate_words_per_sentence(measurement.lexile, "de", measurement.mean_zipf)

    assert length == pytest.approx(7, abs=0.01)


@pytest.mark.parametrize(
    ("text", "language", "message"), [(" … ", "en-US", "one word"), ("Ciao.", "it", "'it'")]
)
def test_estimate_rejects_invalid_input(text, language, message):
    with pytest.raises(ValueError, match=message):
        estimate_lexile(text, language)


def test_ignored_phrase_does_not_remove_its_words_elsewhere():
    text = "The fox ran to the top of the hill. The sun came up over the sea."

    assert estimate_lexile(text, "en-US", ["over the top"]) == estimate_lexile(text, "en-US")

import pytest

from storytrail.core.enums import Language
from storytrail.leveling.estimate import calculate_words_per_sentence
from storytrail.leveling.targets import calculate_sentence_targets

LEVELS = range(100, 1401, 50)


@pytest.mark.parametrize("language", Language)
def test_sentence_length_rises_with_the_level(language):
    lengths = [calculate_sentence_targets(lexile, language).words_per_sentence for lexile in LEVELS]

    assert lengths == sorted(set(lengths))


@pytest.mark.parametrize("language", Language)
def test_targets_add_up_to_about_160_words(language):
    for lexile in LEVELS:
        targets = calculate_sentence_targets(lexile, language)
        assert targets.sentence_count * targets.words_per_sentence == pytest.approx(160, abs=15)


def test_low_levels_aim_90_lexiles_higher():
    expected = calculate_words_per_sentence(290, "en-US", mean_zipf=5.87)

    assert calculate_sentence_targets(200, "en-US").words_per_sentence == round(expected, 1)


def test_measured_frequency_replaces_the_typical_one_and_the_correction():
    expected = calculate_words_per_sentence(200, "en-US", mean_zipf=5.5)

    assert calculate_sentence_targets(200, "en-US", mean_zipf=5.5).words_per_sentence == round(expected, 1)

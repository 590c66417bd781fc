import re
from itertools import product

import pytest

from dev.sample_generator import SampleNodeGenerator
from storytrail.core.enums import Language, StoryValue, Theme
from storytrail.generation.pipeline import generate_validated_node
from storytrail.generation.sprites import SPRITE_IDS
from storytrail.leveling.matching import contains_phrase
from tests.support.generation_requests import build_node_request
from tests.support.sample_stories import generate_story

# One language and theme for each plot file.
PLOTS = [("en-US", theme) for theme in Theme] + [
    (language, "castle") for language in ("es", "fr", "de", "pt")
]
each_plot = pytest.mark.parametrize(("language", "theme"), PLOTS)


@pytest.mark.parametrize("theme", Theme)
@pytest.mark.parametrize("language", Language)
async def test_every_length_finishes_within_100_lexile_of_each_level(language, theme):
    for seed, (lexile, length_nodes) in enumerate(product((100, 500, 900, 1400), (5, 8, 12))):
        story = await generate_story(
            language=language,
            theme=theme,
            lexile=lexile,
            length_nodes=length_nodes,
            variation_seed=seed,
            choice_indexes=(seed % 3, (seed + 1) % 3),
        )

        assert max(abs(node.estimated_lexile - lexile) for node in story.nodes) <= 100
        assert [len(node.choices) for node in story.nodes] == [3] * (length_nodes - 1) + [0]
        assert not re.search(r"[\[\]<>|$]", story.text)


@each_plot
async def test_each_choice_opens_the_next_node_with_its_own_consequence(language, theme):
    stories = [
        await generate_story(language=language, theme=theme, length_nodes=12, choice_indexes=(index,))
        for index in range(3)
    ]

    first_paragraphs = {node.text.partition("\n\n")[0] for story in stories for node in story.nodes[1:]}
    assert len(first_paragraphs) == 3 * 11


async def test_climax_recalls_the_first_choice():
    story = await generate_story(theme="space", choice_indexes=(1, 0, 0, 0))

    assert story.earlier_nodes[0].chosen_choice == "Take a long rope"
    assert "Mia still had the rope" in story.nodes[3].text


@each_plot
async def test_last_choice_leads_to_three_different_endings(language, theme):
    stories = [
        await generate_story(language=language, theme=theme, choice_indexes=(0, 0, 0, index))
        for index in range(3)
    ]

    words_after_consequence = {
        frozenset(re.findall(r"\w{6,}", story.nodes[-1].text.partition("\n\n")[2].lower()))
        for story in stories
    }
    assert len(words_after_consequence) == 3


@each_plot
async def test_no_paragraph_repeats_within_a_story(language, theme):
    story = await generate_story(
        language=language, theme=theme, length_nodes=12, lexile=100, required_words=("lantern",)
    )

    paragraphs = story.text.split("\n\n")
    assert len(set(paragraphs)) == len(paragraphs)


async def test_each_theme_has_its_own_english_plot():
    stories = [await generate_story(theme=theme) for theme in Theme]

    assert len({story.nodes[0].premise.goal for story in stories}) == len(Theme)


@each_plot
async def test_each_value_adds_a_paragraph_to_the_shortest_story(language, theme):
    baseline = await generate_story(language=language, theme=theme)

    for value in StoryValue:
        story = await generate_story(language=language, theme=theme, values=(value,))

        assert story.text.count("\n\n") == baseline.text.count("\n\n") + 1


async def test_honesty_shows_in_what_the_hero_does():
    story = await generate_story(theme="space", values=("honesty",))

    assert "Mia told the truth" in story.text


@pytest.mark.parametrize("language", Language)
async def test_every_node_contains_its_practice_words(language):
    words = ("Straße", "ice cream")

    story = await generate_story(language=language, length_nodes=12, required_words=words)

    assert all(contains_phrase(node.text, word) for node in story.nodes for word in words)


async def test_practice_phrases_that_break_the_level_are_omitted_on_the_second_attempt():
    phrases = ("a b c d e f g h i j k l m n o", "z y x w v u t s r q p o n m l")
    request = build_node_request(lexile=100, required_words=phrases)

    node = await generate_validated_node(SampleNodeGenerator(), request)

    assert not contains_phrase(node.text, phrases[0])


async def test_name_of_many_words_does_not_fail_a_story_at_the_lowest_level():
    story = await generate_story(lexile=100, hero_name="Ana Mia de la Paz")

    assert max(node.estimated_lexile for node in story.nodes) <= 200


@pytest.mark.parametrize("hero_name", ["Zoë", "D’Arcy", "Mary-Jane", "Mary Jane", "gray"])
async def test_hero_name_is_written_unchanged(hero_name):
    reference = await generate_story(language="en-GB", hero_name="Mia", lexile=100)

    story = await generate_story(language="en-GB", hero_name=hero_name, lexile=100)

    assert story.nodes[1].text.startswith(f"{hero_name} took the sticky bun")
    assert story.nodes[1].text.count(hero_name) == reference.nodes[1].text.count("Mia")


@pytest.mark.parametrize(("hero_pronoun", "expected"), [("she", "her"), ("he", "his"), ("they", "their")])
async def test_english_stories_use_the_hero_pronoun(hero_pronoun, expected):
    story = await generate_story(theme="space", hero_name="Andrea", hero_pronoun=hero_pronoun)

    assert f"Andrea shut {expected} eyes" in story.text


@pytest.mark.parametrize("language", ["es", "fr", "de", "pt"])
async def test_other_languages_do_not_depend_on_the_hero_pronoun(language):
    stories = [await generate_story(language=language, hero_pronoun=pronoun) for pronoun in ("she", "he")]

    assert stories[0].text == stories[1].text


@pytest.mark.parametrize(
    ("language", "expected_words"), [("en-US", {"gray", "flashlight"}), ("en-GB", {"grey", "torch"})]
)
async def test_spelling_and_vocabulary_follow_the_region(language, expected_words):
    story = await generate_story(language=language, theme="mystery", length_nodes=12)

    assert set(re.findall(r"gray|grey|flashlight|torch", story.text)) == expected_words


async def test_british_spelling_leaves_practice_words_unchanged():
    story = await generate_story(language="en-GB", required_words=("favorite",))

    assert "“favorite”" in story.nodes[0].text


@pytest.mark.parametrize("theme", Theme)
@pytest.mark.parametrize("language", ["en-US", "es", "fr", "de", "pt"])
async def test_generator_picks_sprites_of_the_theme(language, theme):
    requests = [
        build_node_request(language=language, theme=theme, length_nodes=12, node_index=index)
        for index in range(12)
    ]

    sprite_ids = {(await SampleNodeGenerator().generate_node(request)).sprite_id for request in requests}

    assert sprite_ids <= set(SPRITE_IDS[theme])


async def test_sprite_shows_a_character_of_its_node():
    story = await generate_story(theme="ocean")

    assert [node.sprite_id for node in story.nodes[:4]] == ["crab", "whale", "shark", "lobster"]
    assert all(node.sprite_id in node.text for node in story.nodes[:4])


@each_plot
async def test_title_varies_with_the_seed(language, theme):
    requests = [build_node_request(language=language, theme=theme, variation_seed=seed) for seed in range(5)]

    titles = {(await generate_validated_node(SampleNodeGenerator(), request)).title for request in requests}

    assert len(titles) == 5


async def test_scenes_of_a_medium_story_vary_with_the_seed():
    stories = [await generate_story(length_nodes=8, variation_seed=seed) for seed in (0, 1)]

    assert [node.sprite_id for node in stories[0].nodes] != [node.sprite_id for node in stories[1].nodes]

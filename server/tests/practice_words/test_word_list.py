import asyncio
from itertools import product

import pytest

from storytrail.practice_words.models import PracticeWord

SIXTY_WORDS = [f"word{first}{second}" for first, second in product("abcdef", "abcdefghij")]


@pytest.fixture
def post_word(client, profile):
    return lambda word: client.post(f"/profiles/{profile.id}/words", json={"word": word})


@pytest.mark.parametrize("word", ["Straße", "niño", "ice cream", "well-known"])
async def test_word_is_saved_unchanged(post_word, word):
    assert (await post_word(word)).json()["word"] == word


@pytest.mark.parametrize(
    ("typed", "expected"),
    [("nin\u0303o", "niño"), ("  ice\u00a0 cream\n", "ice cream"), ("well\u2011known", "well-known")],
)
async def test_typed_variant_is_saved_as_the_clean_word(post_word, typed, expected):
    assert (await post_word(typed)).json()["word"] == expected


@pytest.mark.parametrize(
    ("word", "expected_code"),
    [
        ("hello@", "invalid_word"),
        ("---", "invalid_word"),
        ("", "invalid_word"),
        ("route 66", "invalid_word"),
        ("a" * 31, "word_too_long"),
        ("shit", "blocked_text"),
    ],
)
async def test_bad_word_is_refused_with_the_reason(post_word, word, expected_code):
    assert (await post_word(word)).json()["code"] == expected_code


async def test_duplicate_in_another_case_is_refused(post_word):
    await post_word("Lantern")

    assert (await post_word("LANTERN")).json()["code"] == "duplicate_word"


async def test_word_takes_the_profiles_current_language(client, profile, post_word):
    await client.patch(f"/profiles/{profile.id}", json={"language": "de"})

    assert (await post_word("Laterne")).json()["language"] == "de"


async def test_batch_adds_valid_words_and_names_the_others(client, profile):
    body = {"words": ["lantern", "hello@", "Lantern", "glimmer"]}

    result = (await client.post(f"/profiles/{profile.id}/words/batch", json=body)).json()

    assert [item["word"] for item in result["items"]] == ["lantern", "glimmer"]
    assert result["rejected"] == [
        {"word": "hello@", "code": "invalid_word"},
        {"word": "Lantern", "code": "duplicate_word"},
    ]


async def test_concurrent_batches_do_not_exceed_fifty_words(client, factory, profile):
    batches = [SIXTY_WORDS[:30], SIXTY_WORDS[30:]]

    await asyncio.gather(
        *(client.post(f"/profiles/{profile.id}/words/batch", json={"words": words}) for words in batches)
    )

    assert len(await factory.list_rows(PracticeWord)) == 50


async def test_list_puts_mastered_words_last(client, factory, profile):
    await factory.create_word(profile, "enormous", times_seen=5, mastered=True)
    await factory.create_word(profile, "lantern")

    words = (await client.get(f"/profiles/{profile.id}/words")).json()["items"]

    assert [word["word"] for word in words] == ["lantern", "enormous"]


async def test_deleted_word_leaves_the_list(client, factory, profile):
    word = await factory.create_word(profile)

    await client.delete(f"/words/{word.id}")

    assert (await client.get(f"/profiles/{profile.id}/words")).json()["items"] == []

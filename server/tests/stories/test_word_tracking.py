from uuid import uuid4

from storytrail.practice_words.models import PracticeWord
from storytrail.stories.word_tracking import find_word_spans
from tests.support.fake_generator import build_candidate
from tests.support.story_requests import create_empty_story, get_json, get_story, post_node, read_story

WORDS = ["acorn", "beacon", "canyon", "dune", "ember", "fjord", "glacier", "harbor", "igloo", "jetty"]


async def get_counts(factory):
    return {word.word: word.times_seen for word in await factory.list_rows(PracticeWord)}


def write_in_every_node(generator, monkeypatch, phrase):
    async def generate_node(request):
        return build_candidate(request.model_copy(update={"required_words": (phrase,)}))

    monkeypatch.setattr(generator, "generate_node", generate_node)


async def test_practice_word_appears_in_a_short_story_and_is_seen_once(client, factory, profile):
    await factory.create_word(profile, "lantern")

    story = await get_story(client, await read_story(client, profile, node_count=5))

    assert "lantern" in story["nodes"][0]["text"]
    assert [(word["word"], word["timesSeen"]) for word in story["practiceWords"]] == [("lantern", 1)]


async def test_word_in_several_nodes_is_marked_in_each_and_counted_once(
    client, factory, generator, monkeypatch, profile
):
    await factory.create_word(profile, "lantern")
    write_in_every_node(generator, monkeypatch, "**Lantern**")

    nodes = (await get_story(client, await read_story(client, profile, node_count=3)))["nodes"]

    marked = [
        node["text"][span["start"] : span["end"]] for node in nodes for span in node["practiceWordSpans"]
    ]
    assert marked == ["Lantern"] * 3
    assert await get_counts(factory) == {"lantern": 1}


async def test_word_inside_another_word_is_not_seen(client, factory, generator, monkeypatch, profile):
    await factory.create_word(profile, "art")
    write_in_every_node(generator, monkeypatch, "started")

    await read_story(client, profile)

    assert await get_counts(factory) == {"art": 0}


async def test_fifth_story_masters_a_word_and_the_sixth_omits_it(client, factory, generator, profile):
    await factory.create_word(profile, "lantern", times_seen=4)

    node = get_json(await post_node(client, await create_empty_story(client, profile), 0))
    await read_story(client, profile)

    assert [(word["timesSeen"], word["mastered"]) for word in node["practiceWords"]] == [(5, True)]
    assert generator.node_requests[-1].practice_words == ()


async def test_each_node_requires_the_two_least_seen_new_words(client, factory, generator, profile):
    for word, times_seen in zip(WORDS, [3, 2, 0, 1, 0], strict=False):
        await factory.create_word(profile, word, times_seen=times_seen)

    await read_story(client, profile, node_count=4)

    required_words = [request.required_words for request in generator.node_requests]
    assert required_words == [("canyon", "ember"), ("beacon", "dune"), ("acorn",), ()]


async def test_request_holds_at_most_eight_words_of_the_story_language(client, factory, generator, profile):
    await factory.create_word(profile, "abeja", language="es")
    for word in WORDS:
        await factory.create_word(profile, word)

    await read_story(client, profile)

    assert generator.node_requests[0].practice_words == tuple(WORDS[:8])


async def test_missing_word_moves_to_the_next_node(client, factory, generator, profile):
    await factory.create_word(profile, "lantern")
    generator.omitted_words = {"lantern"}
    story_id = await read_story(client, profile)
    assert await get_counts(factory) == {"lantern": 0}
    generator.omitted_words = set()

    await post_node(client, story_id, 1, "a")

    assert await get_counts(factory) == {"lantern": 1}


async def test_copied_node_does_not_count_its_words(client, factory, profile):
    await factory.create_word(profile, "lantern")
    story_id = await read_story(client, profile)

    copy = get_json(await client.post(f"/stories/{story_id}/read-again"), 201)

    assert copy["practiceWords"] == []
    assert await get_counts(factory) == {"lantern": 1}


async def test_deleted_word_is_no_longer_marked(client, factory, profile):
    word = await factory.create_word(profile, "lantern")
    story_id = await read_story(client, profile)

    await client.delete(f"/words/{word.id}")

    story = await get_story(client, story_id)
    assert (story["practiceWords"], story["nodes"][0]["practiceWordSpans"]) == ([], [])


def test_spans_count_utf16_code_units():
    [span] = find_word_spans("🚀 niño", [PracticeWord(id=uuid4(), word="niño")])

    assert (span.start, span.end) == (3, 7)


def test_phrase_takes_precedence_over_a_word_inside_it():
    words = [PracticeWord(id=uuid4(), word=word) for word in ("ice", "cream", "ice cream")]

    spans = find_word_spans("Ice cream on ice.", words)

    assert [(span.word_id, span.start, span.end) for span in spans] == [
        (words[2].id, 0, 9),
        (words[0].id, 13, 16),
    ]


async def test_words_that_the_generator_omits_do_not_hold_back_the_rest(client, factory, generator, profile):
    for word in WORDS[:3]:
        await factory.create_word(profile, word)
    generator.omitted_words = {"acorn", "beacon"}

    await read_story(client, profile, node_count=2)

    assert await get_counts(factory) == {"acorn": 0, "beacon": 0, "canyon": 1}


async def test_childs_name_as_a_practice_word_is_not_sent(client, factory, generator, account):
    profile = await factory.create_profile(account, name="Maya", hero_name="Captain Zoom")
    await factory.create_word(profile, "Maya")

    await read_story(client, profile)

    assert "Maya" not in generator.node_requests[0].model_dump_json()

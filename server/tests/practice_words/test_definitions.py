import asyncio

import pytest

from storytrail.practice_words.tasks import enqueue_missing_definitions, write_definition


@pytest.fixture
def get_definition(client, profile):
    async def get_only_definition():
        [word] = (await client.get(f"/profiles/{profile.id}/words")).json()["items"]
        return word["definition"]

    return get_only_definition


async def test_new_word_gets_a_generated_definition(client, context, job_queue, profile, get_definition):
    await client.post(f"/profiles/{profile.id}/words", json={"word": "lantern"})

    await job_queue.run_pending(context)

    assert await get_definition()


async def test_definition_is_requested_at_the_profiles_level(context, factory, generator, profile):
    word = await factory.create_word(profile)

    await write_definition(context, word_id=str(word.id))

    [request] = generator.definition_requests
    assert (request.word, request.lexile, request.language) == ("lantern", 500, "en-US")


async def test_childs_name_is_not_sent_for_a_definition(context, factory, generator, profile):
    word = await factory.create_word(profile, "maya")

    await write_definition(context, word_id=str(word.id))

    assert generator.definition_requests == []


async def test_no_definition_is_generated_without_entitlement(context, factory, generator, account, profile):
    word = await factory.create_word(profile)
    await factory.set_subscription(account, status="expired")

    await write_definition(context, word_id=str(word.id))

    assert generator.definition_requests == []


async def test_running_job_keeps_the_adults_definition(
    client, context, factory, generator, profile, get_definition
):
    word = await factory.create_word(profile)
    release = generator.block()
    job = asyncio.create_task(write_definition(context, word_id=str(word.id)))
    await generator.wait_for_calls(1)

    await client.patch(f"/words/{word.id}", json={"definition": "A lamp you carry."})
    release.set()
    await job

    assert await get_definition() == "A lamp you carry."


async def test_blocked_definition_is_refused(client, factory, profile):
    word = await factory.create_word(profile)

    response = await client.patch(f"/words/{word.id}", json={"definition": "See www.example.com"})

    assert response.json()["code"] == "blocked_text"


async def test_sweep_recovers_a_definition_whose_job_was_lost(
    context, factory, job_queue, profile, get_definition
):
    await factory.create_word(profile)

    await enqueue_missing_definitions(context)
    await job_queue.run_pending(context)

    assert await get_definition()


async def test_sweep_stops_after_three_rejected_jobs(context, factory, generator, job_queue, profile):
    await factory.create_word(profile)
    generator.is_flagging = True

    for _ in range(5):
        await enqueue_missing_definitions(context)
        await job_queue.run_pending(context)

    assert len(job_queue.history) == 3

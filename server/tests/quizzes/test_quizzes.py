import asyncio

import pytest

from storytrail.runtime.protocols import EventType
from storytrail.stories.tasks import prepare_drafts
from tests.support.story_requests import get_error, get_json, get_story, patch_profile


@pytest.fixture
async def story(factory, profile):
    return await factory.create_story(profile)


async def post_quiz(client, story):
    return await client.post(f"/stories/{story.id}/quiz")


async def put_answers(client, story, answers):
    return await client.put(f"/stories/{story.id}/quiz/answers", json={"answers": answers})


async def test_quiz_has_three_questions_whose_correct_index_marks_the_correct_text(client, story):
    questions = get_json(await post_quiz(client, story))["questions"]

    assert [len(question["options"]) for question in questions] == [4, 4, 4]
    assert all(question["options"][question["correctIndex"]].startswith("Right") for question in questions)


async def test_quiz_request_holds_the_whole_path(client, generator, story):
    await post_quiz(client, story)

    [request] = generator.quiz_requests
    assert [node.chosen_choice for node in request.earlier_nodes] == ["Go left"] * 4 + [None]


async def test_simultaneous_requests_get_one_quiz(client, generator, story):
    first, second = await asyncio.gather(post_quiz(client, story), post_quiz(client, story))

    assert get_json(first) == get_json(second)
    assert len(generator.quiz_requests) == 1


async def test_quiz_before_the_ending_is_refused(client, factory, profile):
    story = await factory.create_story(profile, node_count=4)

    assert get_error(await post_quiz(client, story)) == (409, "story_not_finished")


async def test_drafted_quiz_is_hidden_until_requested_and_then_needs_no_provider(
    client, context, generator, story
):
    await prepare_drafts(context, str(story.id))
    generator.is_unavailable = True

    assert (await get_story(client, story.id))["quiz"] is None
    assert get_json(await post_quiz(client, story))["answers"] == []


async def test_quiz_is_not_drafted_with_quizzes_off(client, context, generator, profile, story):
    await patch_profile(client, profile, quizzesOn=False)

    await prepare_drafts(context, str(story.id))

    assert generator.quiz_requests == []


async def test_quiz_is_not_drafted_again_after_it_was_requested(client, context, generator, story):
    await post_quiz(client, story)

    await prepare_drafts(context, str(story.id))

    assert len(generator.quiz_requests) == 1


async def test_failed_quiz_fails_the_story_until_a_request_succeeds(client, generator, story):
    generator.reject_next()

    assert get_error(await post_quiz(client, story)) == (502, "generation_failed")
    assert (await get_story(client, story.id))["status"] == "failed"
    await post_quiz(client, story)
    assert (await get_story(client, story.id))["status"] == "in_progress"


async def test_job_prepares_a_failed_quiz_and_announces_it(
    client, context, generator, job_queue, event_bus, story
):
    generator.fail_next()
    await post_quiz(client, story)

    await job_queue.run_pending(context)

    assert [event.type for _account_id, event in event_bus.published] == [EventType.STORY_READY]


async def test_failed_quiz_leaves_a_completed_story_completed(client, factory, generator, profile):
    story = await factory.create_story(profile, status="completed", completed_at=factory.now)
    generator.reject_next()

    await post_quiz(client, story)

    assert (await get_story(client, story.id))["status"] == "completed"


async def test_only_a_new_quiz_needs_entitlement(client, factory, account, profile, story):
    await factory.create_quiz(story)
    await factory.set_subscription(account, status="expired")

    new_response = await post_quiz(client, await factory.create_story(profile))

    assert get_error(new_response) == (402, "subscription_required")
    assert (await post_quiz(client, story)).status_code == 200


@pytest.mark.parametrize(("answers", "expected_score"), [([0, 0], None), ([0, 3, 0], 2), ([1, 2, 3], 0)])
async def test_quiz_is_scored_once_all_are_answered(client, factory, story, answers, expected_score):
    await factory.create_quiz(story)

    assert get_json(await put_answers(client, story, answers))["score"] == expected_score


async def test_stored_answers_never_change(client, factory, story):
    await factory.create_quiz(story)
    await put_answers(client, story, [2])
    await put_answers(client, story, [0, 0, 0])

    quiz = get_json(await put_answers(client, story, [1]))

    assert (quiz["answers"], quiz["score"]) == ([2, 0, 0], 2)


@pytest.mark.parametrize("answers", [[], [4], [-1], [0, 0, 0, 0], [True], [None]])
async def test_invalid_answers_are_refused(client, factory, story, answers):
    await factory.create_quiz(story)

    assert get_error(await put_answers(client, story, answers)) == (422, "invalid_request")


async def test_answers_without_a_quiz_are_not_found(client, story):
    assert get_error(await put_answers(client, story, [0])) == (404, "not_found")

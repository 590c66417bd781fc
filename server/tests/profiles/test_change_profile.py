from storytrail.practice_words.models import PracticeWord
from storytrail.profiles.models import LevelChange
from storytrail.quizzes.models import Quiz
from storytrail.reading_sessions.models import ReadingSession
from storytrail.runtime.protocols import Event, EventType
from storytrail.stories.models import Story, StoryNode


async def get_generation_flags(client):
    return {item["name"]: item["canGenerate"] for item in (await client.get("/profiles")).json()["items"]}


async def test_update_changes_only_the_sent_field(client, profile):
    before = (await client.get(f"/profiles/{profile.id}")).json()

    after = (await client.patch(f"/profiles/{profile.id}", json={"font": "dyslexic"})).json()

    assert after == before | {"font": "dyslexic"}


async def test_null_voice_clears_the_voice(client, factory, account):
    profile = await factory.create_profile(account, tts_voice="serena")

    response = await client.patch(f"/profiles/{profile.id}", json={"ttsVoice": None})

    assert response.json()["ttsVoice"] is None


async def test_refused_update_changes_nothing(client, profile):
    await client.patch(f"/profiles/{profile.id}", json={"lexile": 900, "name": "@"})

    assert (await client.get(f"/profiles/{profile.id}")).json()["lexile"] == 500


async def test_level_edit_is_recorded_as_manual(client, profile):
    await client.patch(f"/profiles/{profile.id}", json={"lexile": 700})

    [change] = (await client.get(f"/profiles/{profile.id}/level-changes")).json()["items"]
    assert (change["from"], change["to"], change["reason"]) == (500, 700, "manual")


async def test_unchanged_level_is_not_recorded(client, factory, profile):
    await client.patch(f"/profiles/{profile.id}", json={"lexile": 500})

    assert await factory.list_rows(LevelChange) == []


async def test_update_notifies_the_account(client, event_bus, account, profile):
    await client.patch(f"/profiles/{profile.id}", json={"textSize": "xl"})

    assert event_bus.published == [(account.id, Event(EventType.PROFILE_CHANGED, profile.id))]


async def test_oldest_profile_can_generate_after_a_downgrade(client, factory, clock, account, profile):
    clock.advance(days=1)
    await factory.create_profile(account, name="Leo")

    await factory.set_subscription(account, plan="individual")

    assert await get_generation_flags(client) == {"Maya": True, "Leo": False}


async def test_activation_moves_generation_to_the_picked_profile(client, factory, clock, account, profile):
    clock.advance(days=1)
    younger = await factory.create_profile(account, name="Leo")
    await factory.set_subscription(account, plan="individual")

    await client.post(f"/profiles/{younger.id}/activation")

    assert await get_generation_flags(client) == {"Maya": False, "Leo": True}


async def test_uncovered_profile_cannot_start_a_story(client, factory, clock, account, profile):
    clock.advance(days=1)
    younger = await factory.create_profile(account, name="Leo")
    await factory.set_subscription(account, plan="individual")

    response = await client.post(f"/profiles/{younger.id}/stories", json={"theme": "city", "lengthNodes": 5})

    assert (response.status_code, response.json()["code"]) == (402, "profile_not_in_plan")


async def test_deletion_removes_all_of_the_profiles_data(client, factory, profile):
    story = await factory.create_story(profile)
    await factory.create_quiz(story)
    await factory.create_reading_session(story)
    await factory.create_word(profile)
    await client.patch(f"/profiles/{profile.id}", json={"lexile": 700})

    await client.delete(f"/profiles/{profile.id}")

    models = (Story, StoryNode, Quiz, ReadingSession, PracticeWord, LevelChange)
    assert [model for model in models if await factory.list_rows(model)] == []

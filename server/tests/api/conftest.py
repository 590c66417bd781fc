import pytest


@pytest.fixture
async def resource_ids(factory, profile):
    """The id of one of the account's rows for each path parameter."""
    story = await factory.create_story(profile)
    await factory.create_quiz(story)
    return {
        "profile_id": str(profile.id),
        "story_id": str(story.id),
        "word_id": str((await factory.create_word(profile)).id),
        "session_id": str((await factory.create_reading_session(story)).id),
    }

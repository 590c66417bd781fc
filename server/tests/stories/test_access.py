import pytest

from tests.support.story_requests import get_error

ROUTES = [
    ("GET", "/profiles/{profile_id}/stories", None),
    ("POST", "/profiles/{profile_id}/stories", {"theme": "space", "lengthNodes": 5}),
    ("GET", "/stories/{story_id}", None),
    ("POST", "/stories/{story_id}/nodes", {"index": 0}),
    ("PUT", "/stories/{story_id}/position", {"nodeIndex": 0, "readAt": "2027-01-10T12:00:00Z"}),
    ("POST", "/stories/{story_id}/read-again", None),
    ("POST", "/stories/{story_id}/report", None),
    ("DELETE", "/stories/{story_id}/report", None),
    ("POST", "/stories/{story_id}/quiz", None),
    ("PUT", "/stories/{story_id}/quiz/answers", {"answers": [0]}),
]


@pytest.mark.parametrize(("method", "path", "body"), ROUTES)
async def test_story_of_another_account_is_not_found(client, factory, method, path, body):
    other_profile = await factory.create_profile(await factory.create_account())
    story = await factory.create_story(other_profile)
    await factory.create_quiz(story)

    url = path.format(profile_id=other_profile.id, story_id=story.id)
    response = await client.request(method, url, json=body)

    assert get_error(response) == (404, "not_found")

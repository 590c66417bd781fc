"""What a family does after sign-in, through the API."""

from datetime import UTC, datetime
from uuid import uuid4

from tests.support.story_requests import get_json, post_node


async def run_family_flow(client, *, name, word):
    """Create a reader with a practice word, read and complete a story, and return the story."""
    fields = {"name": name, "avatar": "fox", "birthYear": 2018, "language": "en-US"}
    profile_id = get_json(await client.post("/profiles", json=fields), 201)["id"]
    get_json(await client.post(f"/profiles/{profile_id}/words", json={"word": word}), 201)
    response = await client.post(f"/profiles/{profile_id}/stories", json={"theme": "ocean", "lengthNodes": 5})
    story_id = get_json(response, 201)["id"]
    for index in range(5):
        get_json(await post_node(client, story_id, index, "b" if index else None))

    now = datetime.now(UTC).isoformat()
    session = {"storyId": story_id, "startedAt": now, "endedAt": now, "wordsRead": 750, "activeSeconds": 450}
    get_json(await client.put(f"/reading-sessions/{uuid4()}", json=session))
    get_json(await client.post(f"/stories/{story_id}/quiz"))
    get_json(await client.put(f"/stories/{story_id}/quiz/answers", json={"answers": [0, 1, 2]}))
    get_json(await client.post(f"/stories/{story_id}/completion"))
    return get_json(await client.get(f"/stories/{story_id}"))

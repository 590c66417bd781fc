"""The requests that the app sends while a child reads."""


def get_json(response, status_code=200):
    assert response.status_code == status_code, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json().get("code")


async def post_story(client, profile, *, length_nodes=5):
    body = {"theme": "space", "lengthNodes": length_nodes}
    return await client.post(f"/profiles/{profile.id}/stories", json=body)


async def create_empty_story(client, profile, *, length_nodes=5):
    return get_json(await post_story(client, profile, length_nodes=length_nodes), 201)["id"]


async def post_node(client, story_id, index, choice_id=None):
    return await client.post(f"/stories/{story_id}/nodes", json={"index": index, "choiceId": choice_id})


async def read_story(client, profile, *, node_count=1, length_nodes=5):
    """Create a story, take the first choice until it has `node_count` nodes, and return its id."""
    story_id = await create_empty_story(client, profile, length_nodes=length_nodes)
    for index in range(node_count):
        get_json(await post_node(client, story_id, index, "a" if index else None))
    return story_id


async def get_story(client, story_id):
    return get_json(await client.get(f"/stories/{story_id}"))


async def get_path(client, story_id):
    """Return each stored node's chosen choice id."""
    return [node["chosenChoiceId"] for node in (await get_story(client, story_id))["nodes"]]


async def put_position(client, story_id, node_index, read_at):
    body = {"nodeIndex": node_index, "readAt": read_at.isoformat()}
    return await client.put(f"/stories/{story_id}/position", json=body)


async def patch_profile(client, profile, **fields):
    get_json(await client.patch(f"/profiles/{profile.id}", json=fields))

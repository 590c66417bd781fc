import jwt
import pytest

from tests.support.operations import OPERATIONS

PUBLIC_OPERATIONS = {
    "get /health",
    "get /ready",
    "post /auth/code",
    "post /auth/verify",
    "post /notifications/app-store",
}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in PUBLIC_OPERATIONS]
OPERATIONS_WITH_ID = [operation for operation in OPERATIONS if "{" in operation.path]


@pytest.fixture
def list_unrefused_operations(anonymous_client, resource_ids):
    async def send_to_private_operations(headers):
        return [
            str(operation)
            for operation in PRIVATE_OPERATIONS
            if (await operation.send(anonymous_client, resource_ids, headers=headers)).status_code != 401
        ]

    return send_to_private_operations


async def test_every_private_route_refuses_a_missing_token(list_unrefused_operations):
    assert await list_unrefused_operations({}) == []


async def test_every_private_route_refuses_an_expired_token(
    list_unrefused_operations, factory, clock, account
):
    headers = await factory.create_headers(account)

    clock.advance(days=180)

    assert await list_unrefused_operations(headers) == []


async def test_every_private_route_refuses_a_revoked_token(list_unrefused_operations, client):
    await client.post("/auth/sign-out")

    assert await list_unrefused_operations({"Authorization": client.headers["Authorization"]}) == []


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [(jwt.Key.load(b"x" * 32, "HS256"), "HS256"), (None, "none")],
    ids=["other key", "unsigned"],
)
async def test_every_private_route_refuses_a_forged_token(list_unrefused_operations, client, key, algorithm):
    valid_token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(valid_token, options={"verify_signature": False})

    assert (
        await list_unrefused_operations({"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"})
        == []
    )


@pytest.mark.parametrize("operation", OPERATIONS_WITH_ID, ids=str)
async def test_route_serves_an_id_only_to_its_owner(operation, client, factory, resource_ids):
    other_account = await factory.create_account()
    await factory.set_subscription(other_account)

    other_response = await operation.send(
        client, resource_ids, headers=await factory.create_headers(other_account)
    )
    owner_response = await operation.send(client, resource_ids)

    assert (other_response.status_code, owner_response.is_success) == (404, True)

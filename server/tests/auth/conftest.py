import pytest


@pytest.fixture
def mailer(adapters):
    return adapters.mailer


@pytest.fixture
def request_code(anonymous_client):
    async def request_code(email="parent@example.com", **fields):
        return await anonymous_client.post("/auth/code", json={"email": email, **fields})

    return request_code


@pytest.fixture
def verify_code(anonymous_client):
    async def verify_code(code, email="parent@example.com", **fields):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code, **fields})

    return verify_code

"""The production API and worker as processes, with only the documented settings and loopback services."""

import asyncio
import email
import re
import signal
import subprocess
import sys
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import UUID

import httpx
import pytest
from aiosmtpd.controller import Controller
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from dotenv import dotenv_values

from tests.support.family_flow import run_family_flow
from tests.support.model_server import run_model_server
from tests.support.processes import SERVER_DIRECTORY, RedisServer, find_free_port, wait_for_port, wait_until
from tests.support.story_requests import get_json

EMAIL = "parent@example.com"


class Inbox:
    def __init__(self):
        self.subjects = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.subjects.append(email.message_from_bytes(envelope.content)["Subject"])
        return "250 OK"


def encode_key(key):
    encoding = (serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    return key.private_bytes(*encoding).decode()


@contextmanager
def run_module(environment, *arguments):
    with subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env=environment
    ) as process:
        try:
            yield process
        finally:
            process.kill()


@pytest.fixture(scope="module")
def inbox():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
async def environment(database_url, inbox):
    redis_server = RedisServer()
    await redis_server.start()
    unused_url = f"http://127.0.0.1:{find_free_port()}"
    example_values = dotenv_values(SERVER_DIRECTORY / ".env.example")
    async with run_model_server() as model_server:
        yield {name: value or "x" * 32 for name, value in example_values.items()} | {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_server.url,
            "MODEL_BASE_URL": model_server.base_url,
            "SMTP_HOST": inbox.hostname,
            "SMTP_PORT": str(inbox.port),
            "SMTP_SECURITY": "none",
            "S3_ENDPOINT_URL": unused_url,
            "APP_STORE_PRIVATE_KEY": encode_key(ec.generate_private_key(ec.SECP256R1())),
            "APP_STORE_BASE_URL": unused_url,
            "APP_STORE_SANDBOX_BASE_URL": unused_url,
            "GOOGLE_PLAY_PRIVATE_KEY": encode_key(rsa.generate_private_key(65537, 2048)),
            "GOOGLE_PLAY_BASE_URL": unused_url,
            "GOOGLE_PLAY_TOKEN_URL": unused_url,
        }
    await redis_server.stop()


@pytest.fixture(scope="module")
async def production(environment):
    """One API process for the module, and a client for it."""
    port = find_free_port()
    with run_module(environment, "uvicorn", "storytrail.main:app", "--port", str(port)):
        await wait_for_port(port)
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as client:
            yield client


@pytest.fixture
async def signed_in_client(production, inbox, factory):
    await production.post("/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", inbox.handler.subjects[-1]).group()
    credentials = get_json(await production.post("/auth/verify", json={"email": EMAIL, "code": code}))
    account = SimpleNamespace(id=UUID(credentials["accountId"]))
    now = datetime.now(UTC)
    await factory.set_subscription(account, current_period_end=now + timedelta(days=30), verified_at=now)
    production.headers["Authorization"] = f"Bearer {credentials['token']}"
    return production


async def test_family_completes_a_story_that_names_the_hero(signed_in_client):
    story = await run_family_flow(signed_in_client, name="Zoë", word="lantern")

    assert (story["status"], "Zoë" in story["nodes"][0]["text"]) == ("completed", True)


async def test_worker_runs_jobs_and_exits_cleanly_on_sigterm(signed_in_client, environment):
    fields = {"name": "Leo", "avatar": "lion", "birthYear": 2018, "language": "en-US"}
    words_path = (
        f"/profiles/{get_json(await signed_in_client.post('/profiles', json=fields), 201)['id']}/words"
    )
    await signed_in_client.post(words_path, json={"word": "lantern"})

    async def get_definition():
        return get_json(await signed_in_client.get(words_path))["items"][0]["definition"]

    with run_module(environment, "storytrail.worker") as worker:
        await wait_until(get_definition)
        worker.send_signal(signal.SIGTERM)

        assert await asyncio.to_thread(worker.wait, 30) == 0


async def test_dev_route_does_not_exist(signed_in_client):
    response = await signed_in_client.post("/dev/subscription", json={"plan": "family", "status": "active"})

    assert response.status_code == 404


@pytest.mark.usefixtures("context")
async def test_sign_in_code_is_not_fixed(production, inbox):
    for _ in range(3):
        await production.post("/auth/code", json={"email": EMAIL})

    assert len(set(inbox.handler.subjects[-3:])) > 1


async def test_readiness_check_passes(production):
    assert (await production.get("/ready")).status_code == 200


def test_api_refuses_to_start_without_a_required_setting(environment):
    incomplete = {name: value for name, value in environment.items() if name != "JWT_SECRET"}

    result = subprocess.run(
        [sys.executable, "-m", "storytrail.main"],
        cwd=SERVER_DIRECTORY,
        env=incomplete,
        capture_output=True,
        text=True,
    )

    assert (result.returncode, "jwt_secret" in result.stderr) == (1, True)

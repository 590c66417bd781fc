import json
import logging

import pytest
import structlog

from storytrail.core.logging import configure_logging
from storytrail.usage_events.models import UsageEvent
from tests.support.family_flow import run_family_flow


@pytest.fixture
def read_logs(capsys):
    """Log as the production entries do, and return a function that reads the output so far."""
    root_handlers, root_level = logging.root.handlers[:], logging.root.level

    def read_output():
        return "".join(capsys.readouterr())

    configure_logging()
    yield read_output
    structlog.reset_defaults()
    logging.root.handlers, logging.root.level = root_handlers, root_level
    logging.getLogger("uvicorn").handlers = []


@pytest.fixture
async def private_texts(read_logs, client, context, job_queue, account):
    """Run a full flow with its jobs, and return the texts that must stay private."""
    await client.post("/auth/code", json={"email": account.email})
    story = await run_family_flow(client, name="Zoraida", word="quokka")
    await client.post(f"/stories/{story['id']}/report")
    await client.post("/exports")
    await job_queue.run_pending(context)
    return [
        account.email,
        "Zoraida",
        "quokka",
        story["title"],
        *(node["text"][:20] for node in story["nodes"]),
    ]


def find_texts(texts, output):
    assert output
    return [text for text in texts if text.lower() in str(output).lower()]


async def test_logs_hold_no_private_text(private_texts, read_logs):
    assert find_texts(private_texts, read_logs()) == []


async def test_job_arguments_hold_no_private_text(private_texts, job_queue):
    assert find_texts(private_texts, job_queue.history) == []


async def test_usage_events_hold_no_private_text(private_texts, factory):
    events = [event.model_dump() for event in await factory.list_rows(UsageEvent)]

    assert find_texts(private_texts, events) == []


def test_logged_exception_has_its_type_but_not_its_message(read_logs):
    structlog.get_logger().error("failure", exc_info=ValueError("Zoraida"))

    assert json.loads(read_logs())["exception"] == "ValueError"


async def test_response_has_the_request_id_of_its_log_line(client, read_logs):
    response = await client.get("/profiles")

    assert json.loads(read_logs())["request_id"] == response.headers["x-request-id"]


async def test_response_forbids_caching(client):
    assert (await client.get("/profiles")).headers["cache-control"] == "no-store"

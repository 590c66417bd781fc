import asyncio
import json
import socket
import traceback

import pytest
from pydantic import ValidationError
from starlette.responses import HTMLResponse

from evaluation.story_run import run_story
from storytrail.adapters.openai_generator import ModelSettings, OpenAINodeGenerator
from storytrail.core.enums import Language
from storytrail.generation.errors import GenerationRejectedError, GeneratorUnavailableError
from storytrail.generation.pipeline import generate_validated_definition, generate_validated_node
from storytrail.generation.types import Premise
from tests.support.generation_requests import build_definition_request, build_node_request, build_quiz_request
from tests.support.model_replies import build_completion
from tests.support.model_server import HANG

NODE_CONTENT = {"sentences": ["Unseen text."], "choices": ["Run", "Hide"], "spriteId": "swan"}


def list_object_schemas(schema):
    if not isinstance(schema, dict):
        return []
    nested_schemas = [nested for value in schema.values() for nested in list_object_schemas(value)]
    return [schema, *nested_schemas] if schema.get("type") == "object" else nested_schemas


@pytest.mark.parametrize("language", Language)
async def test_whole_story_and_quiz_pass_on_the_first_attempt(generator, language):
    run = await run_story(generator, build_node_request(language=language))

    assert (run.is_finished, run.first_attempt_count) == (True, 5)


async def test_definition_is_generated(generator):
    definition = await generate_validated_definition(generator, build_definition_request())

    assert definition == "A thing that you can find in a story."


async def test_requests_use_strict_schemas_and_are_not_stored(generator, model_server):
    await run_story(generator, build_node_request())
    await generator.generate_definition(build_definition_request())

    for body in model_server.completion_requests:
        json_schema = body["response_format"]["json_schema"]
        assert (body["store"], body["response_format"]["type"], json_schema["strict"]) == (
            False,
            "json_schema",
            True,
        )
        for schema in list_object_schemas(json_schema["schema"]):
            assert (schema["required"], schema["additionalProperties"]) == (list(schema["properties"]), False)


async def test_no_request_contains_the_name_or_the_seed(generator, model_server):
    request = build_node_request(
        hero_name="Zoë",
        variation_seed=918273645,
        practice_words=("zoë",),
        required_words=("ZOË",),
        recent_premises=(Premise(goal="Zoë wins", companion="Zoë’s cat", obstacle="Rain"),),
    )

    run = await run_story(generator, request)

    sent = json.dumps(
        [*model_server.completion_requests, *model_server.moderation_requests], ensure_ascii=False
    )
    assert run.is_finished
    assert "zoë" not in sent.lower()
    assert "918273645" not in sent


async def test_reply_becomes_paragraphs_with_the_name_restored(generator, model_server):
    content = {
        "sentences": ["[HERO] ran.", "Fast.", "Then?"],
        "paragraphStarts": [1, 3, 9],
        "title": "[HERO]'s Day",
    }
    model_server.completion_replies.append(build_completion(content | {"choices": ["Hide [HERO]"]}))

    candidate = await generator.generate_node(build_node_request())

    assert (candidate.text, candidate.title, candidate.choices) == (
        "Mia ran.\nFast.\n\nThen?",
        "Mia's Day",
        ("Hide Mia",),
    )


async def test_quiz_marks_the_correct_option(generator):
    questions = await generator.generate_quiz(build_quiz_request())

    assert [question.options[question.correct_index] for question in questions] == [
        "Right 1",
        "Right 2",
        "Right 3",
    ]


@pytest.mark.parametrize(
    ("reply", "reason"),
    [
        pytest.param(build_completion(None, refusal="Unseen text."), "moderation", id="refusal"),
        pytest.param(
            build_completion(NODE_CONTENT, finish_reason="content_filter"), "moderation", id="filter"
        ),
        pytest.param(build_completion(NODE_CONTENT, finish_reason="length"), "schema", id="truncation"),
        pytest.param(build_completion(None), "schema", id="null content"),
        pytest.param(build_completion("Unseen text."), "schema", id="invalid JSON"),
        pytest.param(build_completion({"sentences": "Unseen text."}), "schema", id="wrong type"),
        pytest.param(build_completion({"sentences": ["[FRIEND] ran."]}), "schema", id="unknown placeholder"),
        pytest.param({"choices": []}, "schema", id="no candidate"),
    ],
)
async def test_unusable_reply_is_rejected_without_quoting_it(generator, model_server, reply, reason):
    model_server.completion_replies.append(reply)

    with pytest.raises(GenerationRejectedError, match=reason) as error:
        await generator.generate_node(build_node_request())

    assert "Unseen" not in "".join(traceback.format_exception(error.value))


@pytest.mark.parametrize("reply", [401, 429, 500, 503, HTMLResponse("<h1>Gateway</h1>")])
async def test_provider_failure_is_unavailable_after_exactly_two_requests(generator, model_server, reply):
    model_server.completion_replies.extend([reply, reply])

    with pytest.raises(GeneratorUnavailableError):
        await generate_validated_node(generator, build_node_request())

    assert len(model_server.completion_requests) == 2


async def test_hanging_provider_is_unavailable_at_the_deadline(generator, model_server):
    model_server.completion_replies.append(HANG)

    with pytest.raises(GeneratorUnavailableError, match="timeout_seconds"):
        await generate_validated_node(generator, build_node_request(), timeout_seconds=0.2)


async def assert_connection_error(server_socket):
    base_url = f"http://127.0.0.1:{server_socket.getsockname()[1]}/v1"
    generator = OpenAINodeGenerator.from_settings(ModelSettings(api_key="test", base_url=base_url))

    with pytest.raises(GeneratorUnavailableError, match="APIConnectionError"):
        await generator.generate_node(build_node_request())
    await generator.close()


async def test_refused_connection_is_unavailable():
    with socket.socket() as idle_socket:
        idle_socket.bind(("127.0.0.1", 0))

        await assert_connection_error(idle_socket)


async def test_malformed_http_response_is_unavailable():
    async def send_malformed_response(reader, writer):
        writer.write(b"not HTTP\r\n\r\n")
        await reader.read()
        writer.close()

    async with await asyncio.start_server(send_malformed_response, "127.0.0.1", 0) as server:
        await assert_connection_error(server.sockets[0])


async def test_token_usage_adds_up(generator, model_server):
    reply = build_completion(NODE_CONTENT) | {"usage": {"prompt_tokens": 700, "completion_tokens": 300}}
    model_server.completion_replies.extend([reply, reply])

    await generator.generate_node(build_node_request())
    await generator.generate_node(build_node_request())

    assert generator.token_usage.model_dump() == {"prompt_tokens": 1400, "completion_tokens": 600}


@pytest.mark.parametrize(("effort", "expected"), [("none", "none"), ("omit", "absent")])
async def test_environment_sets_model_and_reasoning_effort(monkeypatch, model_server, effort, expected):
    monkeypatch.setenv("MODEL_API_KEY", "test")
    monkeypatch.setenv("MODEL_BASE_URL", model_server.base_url)
    monkeypatch.setenv("MODEL_NAME", "storyteller")
    monkeypatch.setenv("MODEL_REASONING_EFFORT", effort)
    generator = OpenAINodeGenerator.from_settings(ModelSettings())

    await generator.generate_definition(build_definition_request())
    await generator.close()

    body = model_server.completion_requests[0]
    assert (body["model"], body.get("reasoning_effort", "absent")) == ("storyteller", expected)


def test_settings_require_a_key(monkeypatch):
    monkeypatch.setenv("MODEL_API_KEY", "")

    with pytest.raises(ValidationError, match="api_key"):
        ModelSettings()

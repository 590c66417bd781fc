import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from tests.support.operations import OPENAPI_DOCUMENT, OPERATIONS

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
OPERATIONS_WITH_BODY = [operation for operation in OPERATIONS if "requestBody" in operation.definition]
BAD_TEXTS = ["", "a\x00b", "a" * 10_000, "9" * 5000, "0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"]
BAD_VALUES = [*BAD_TEXTS, "a\ud800", 2**31, 10**400, -1, 1e308, float("nan"), None, True, {"\ud800": 1}]


def list_query_parameters(operation):
    return [
        parameter["name"]
        for parameter in operation.definition.get("parameters", [])
        if parameter["in"] == "query"
    ]


OPERATIONS_WITH_QUERY = [operation for operation in OPERATIONS if list_query_parameters(operation)]


def generate_cases(operation, mode):
    cases = []

    @settings(
        max_examples=12,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA[operation.path][operation.method].as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_bad_value_in_any_body_field_gives_no_server_error(operation, client, resource_ids):
    valid_body = operation.build_body(resource_ids)

    for name, valid_value in valid_body.items():
        for value in BAD_VALUES:
            body = valid_body | {name: [value] if isinstance(valid_value, list) else value}
            response = await operation.send(client, resource_ids, body=body)

            assert response.status_code < 500, f"{name}={value!a:.40}"


@pytest.mark.parametrize("operation", OPERATIONS_WITH_QUERY, ids=str)
async def test_bad_value_in_any_query_parameter_gives_no_server_error(operation, client, resource_ids):
    for name in list_query_parameters(operation):
        for text in BAD_TEXTS:
            response = await operation.send(client, resource_ids, params={name: text})

            assert response.status_code < 500, f"{name}={text!a:.40}"


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_body_generated_from_the_schema_gives_no_server_error(operation, mode, client, resource_ids):
    bodies = [case.body for case in generate_cases(operation, mode) if isinstance(case.body, dict | list)]

    statuses = [(await operation.send(client, resource_ids, body=body)).status_code for body in bodies]

    assert max(statuses) < 500


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe", b"[" * 50_000, b""], ids=["cut", "binary", "deep", "empty"]
)
async def test_malformed_json_is_a_client_error(client, content):
    response = await client.post("/profiles", content=content, headers={"Content-Type": "application/json"})

    assert response.is_client_error


async def test_body_over_64_kilobytes_is_refused(client):
    assert (await client.post("/profiles", json={"name": "a" * 65_536})).status_code == 413

"""Requests that Schemathesis generates from the OpenAPI document, valid and invalid, sent as each role."""

import asyncio
import copy

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from mizan.main import create_api
from tests.support.datasets import READINESS_PATH, create_dataset

DOCUMENT = create_api().openapi()
# These end the dataset's requests or sessions, so they follow every other operation.
LAST_OPERATIONS = [("post", "/requests/{request_id}/cancel"), ("post", "/auth/sign-out"), ("delete", "/me")]
OPERATIONS = sorted(
    (
        (method, path)
        for path, methods in DOCUMENT["paths"].items()
        for method in methods
        if path != READINESS_PATH
    ),
    key=lambda operation: operation in LAST_OPERATIONS,
)
EXAMPLE_COUNT = 8


def restrict_to_existing_values(values_by_name):
    """Return the document with real ids as enums, since a random id stops at the 404 check."""
    document = copy.deepcopy(DOCUMENT)
    for method, path in OPERATIONS:
        for parameter in document["paths"][path][method].get("parameters", []):
            if parameter["name"] in values_by_name:
                parameter["schema"] = {"type": "string", "enum": values_by_name[parameter["name"]]}
    for schema in document["components"]["schemas"].values():
        for name, property_schema in schema.get("properties", {}).items():
            if name in values_by_name:
                schema["properties"][name] = {"type": "string", "enum": values_by_name[name]}
            elif property_schema.get("type") == "number":
                # A random float has more than two decimals, and would stop at validation.
                property_schema["multipleOf"] = 0.25
    return document


async def send_case(dataset, case):
    """Return each role's response."""
    request = requests.Request(**case.as_transport_kwargs(base_url="http://test")).prepare()
    headers = {"Content-Type": request.headers.get("Content-Type", "application/json")}
    return [
        await client.request(request.method, request.path_url, content=request.body, headers=headers)
        for client in dataset.client_by_role.values()
    ]


@pytest.mark.parametrize("mode", GenerationMode)
async def test_no_generated_request_causes_a_server_error(factory, run_coroutine, mode):
    dataset = await create_dataset(factory)
    schema = schemathesis.openapi.from_dict(restrict_to_existing_values(dataset.values_by_name))
    schema.config.generation.update(with_security_parameters=False)

    @seed(1)
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def check_operation(case):
        for response in run_coroutine(send_case(dataset, case)):
            assert response.status_code < 500, f"{response.url} {response.request.content!r}: {response.text}"

    for method, path in OPERATIONS:
        has_input = DOCUMENT["paths"][path][method].keys() & {"parameters", "requestBody"}
        if mode is GenerationMode.NEGATIVE and not has_input:
            continue
        strategy = schema[path][method].as_strategy(generation_mode=mode)
        await asyncio.to_thread(given(case=strategy)(check_operation))

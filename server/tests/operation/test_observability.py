import json

import pytest
from prometheus_client import REGISTRY
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from mizan.api.error_conversion import convert_error
from mizan.core.logging import replace_exception
from mizan.models import BannedSubject
from tests.support.responses import get_error


class FailingTokenVerifier:
    async def verify_token(self, id_token):
        raise ValueError(id_token)


@pytest.fixture
def logs():
    with capture_logs([merge_contextvars, replace_exception]) as entries:
        yield entries


async def test_log_line_has_the_request_id_of_the_response(guest, logs):
    response = await guest.get("/health")

    assert [entry["request_id"] for entry in logs] == [response.headers["X-Request-Id"]]


async def test_log_line_has_the_route_template_and_no_url_or_token(customer, logs):
    await customer.get(f"/providers/{customer.id}", params={"q": "Layla"})

    (entry,) = logs
    assert entry["route"] == "/providers/{provider_id}"
    assert not any(value in json.dumps(entry) for value in (customer.id, customer.token, "Layla"))


async def test_unexpected_error_is_coded_and_logged_without_its_message(guest, replace_adapters, logs):
    replace_adapters(token_verifier=FailingTokenVerifier())

    response = await guest.post("/auth/google", json={"idToken": "private-value"})

    assert get_error(response) == (500, "internal_error")
    assert logs[0]["error_type"] == "builtins.ValueError"
    assert "private-value" not in json.dumps(logs) + response.text


async def test_unique_violation_converts_to_409(database):
    statement = insert(BannedSubject).values(subject_hash="hash")
    await database.execute(statement)

    with pytest.raises(IntegrityError) as raised:
        await database.execute(statement)

    assert convert_error(raised.value).status_code == 409


async def test_request_is_counted_under_its_route(guest):
    sample = (
        "mizan_http_request_duration_seconds_count",
        {"method": "GET", "route": "/health", "status": "200"},
    )
    count_before = REGISTRY.get_sample_value(*sample) or 0

    await guest.get("/health")

    assert REGISTRY.get_sample_value(*sample) == count_before + 1


async def test_metrics_are_not_on_the_api_port(guest):
    assert get_error(await guest.get("/metrics")) == (404, "not_found")


async def test_process_is_not_ready_without_its_listener(guest):
    assert get_error(await guest.get("/health/ready")) == (503, "service_unavailable")

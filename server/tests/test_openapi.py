from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from shoredays.openapi import render_openapi
from tests.support.devices import sign_up

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def headers(process_clients, run_sql):
    run_sql("DELETE FROM rate_limit_counters")
    return sign_up(process_clients[0]).headers


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "run `npm run generate:api`"


@schema.parametrize()
@seed(20270110)
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_reply(case, api_processes, headers):
    case.call_and_validate(base_url=api_processes[0].url, headers=headers, checks=CHECKS)

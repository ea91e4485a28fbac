"""No generated request gives a server error, on a database with records of every feature."""

import copy
import json
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from ourela.main import app
from tests.support.databases import empty_tables
from tests.support.demo import load_demo_data, sign_in_demo_member

pytestmark = pytest.mark.slow

DOCUMENT = app.openapi()
SCHEMA = schemathesis.openapi.from_dict(copy.deepcopy(DOCUMENT))
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
# Each would end the session that the other requests use.
SESSION_ENDING_PATHS = {"/auth/logout", "/me/deletion-request"}

LIST_PATHS = {
    "supply_id": "/supplies",
    "product_id": "/products",
    "quote_id": "/quotes",
    "order_id": "/orders",
    "channel_id": "/channels",
    "message_id": "/messages?q=veil",
    "item_id": "/catalog",
    "member_id": "/members",
}
EXTREME_VALUES = [
    "\x00",
    "a\x00b",
    "9" * 400,
    "1e400",
    "1E-400",
    "NaN",
    "-0",
    "99999999.99",
    "9999-12-31",
    "0001-01-01",
    "𝒜" * 81,
    10**30,
    2**31,
    -1,
    1e308,
    None,
    [],
    {},
]


@pytest.fixture(scope="module")
def member(application_client, engine):
    load_demo_data()
    yield sign_in_demo_member(application_client, "marina")
    empty_tables(engine)


def fill_path(member, path):
    """Use ids of existing records, so that requests get past the lookup."""

    def find_id(match):
        items = member.get(LIST_PATHS[match[1]]).json()["items"] if match[1] in LIST_PATHS else []
        return items[0]["id"] if items else member.id

    return re.sub(r"\{(\w+)\}", find_id, path)


def send_request(member, method, path, query, body):
    content = json.dumps(body, default=repr)
    headers = {"Content-Type": "application/json"}
    params = {name: str(value) for name, value in (query or {}).items()}
    return member.request(method, path, params=params, content=content, headers=headers)


def list_body_fields(operation):
    schema = json.dumps(operation.get("requestBody", {}))
    models = re.findall(r"#/components/schemas/(\w+)", schema)
    return [
        field
        for model in models
        for field in DOCUMENT["components"]["schemas"][model]["properties"]
    ]


@pytest.mark.parametrize(
    ("method", "path"), [pair for pair in OPERATIONS if pair[1] not in SESSION_ENDING_PATHS]
)
def test_generated_request_gives_no_server_error(member, method, path):
    operation = SCHEMA[path][method]
    filled_path = fill_path(member, path)

    @settings(max_examples=15, suppress_health_check=list(HealthCheck))
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def check_case(case):
        body = case.body if "requestBody" in DOCUMENT["paths"][path][method] else None
        assert send_request(member, method, filled_path, case.query, body).status_code < 500

    check_case()


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_extreme_value_gives_no_server_error(member, method, path):
    operation = DOCUMENT["paths"][path][method]
    filled_path = fill_path(member, path)
    query_names = [
        item["name"] for item in operation.get("parameters", []) if item["in"] == "query"
    ]
    requests = [({name: value}, None) for name in query_names for value in EXTREME_VALUES]
    requests += [
        ({}, {name: value}) for name in list_body_fields(operation) for value in EXTREME_VALUES
    ]

    failures = [
        (query, body)
        for query, body in requests
        if send_request(member, method, filled_path, query, body).status_code >= 500
    ]

    assert failures == []

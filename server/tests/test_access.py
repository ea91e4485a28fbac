"""Every operation of the OpenAPI document needs a token, and its module unless listed here."""

import re
from uuid import uuid4

import pytest

from ourela.main import app
from ourela.plans.models import Module
from tests.support.members import create_member

PUBLIC_OPERATIONS = {("POST", "/auth/login"), ("GET", "/health"), ("HEAD", "/ping")}
ACCOUNT_TAGS = {
    "announcements",
    "ateliers",
    "auth",
    "contacts",
    "home",
    "members",
    "notifications",
    "plans",
    "privacy",
    "uploads",
}
MODULES_BY_TAG = {
    "supplies": Module.PRICING,
    "products": Module.PRICING,
    "quotes": Module.QUOTES,
    "orders": Module.ORDERS,
    "expenses": Module.ORDERS,
    "finances": Module.ORDERS,
    "chat": Module.COMMUNITY,
    "moderation": Module.COMMUNITY,
    "catalog": Module.COMMUNITY,
    "academy": Module.ACADEMY,
    "showcase": Module.NETWORK,
}
CLIENT_MODULES = {Module.QUOTES, Module.ORDERS}

OPERATIONS = [
    (method.upper(), path, operation["tags"][0])
    for path, operations in app.openapi()["paths"].items()
    for method, operation in operations.items()
    if (method.upper(), path) not in PUBLIC_OPERATIONS
]
GATED_OPERATIONS = [operation for operation in OPERATIONS if operation[2] not in ACCOUNT_TAGS]


def fill_path(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path", "tag"), OPERATIONS)
def test_operation_needs_authentication(application_client, method, path, tag):
    application_client.cookies.clear()

    response = application_client.request(method, fill_path(path))

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path", "tag"), GATED_OPERATIONS)
def test_operation_needs_its_module(client, database, method, path, tag):
    other_modules = set(Module) - (CLIENT_MODULES if tag == "clients" else {MODULES_BY_TAG[tag]})
    member = create_member(client, database, modules=other_modules, role="admin")

    response = member.request(method, fill_path(path))

    assert (response.status_code, response.json()["code"]) == (403, "module_locked")

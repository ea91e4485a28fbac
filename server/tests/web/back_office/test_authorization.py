import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from ourela.main import app
from tests.support.back_office import create_administrator, submit_form
from tests.support.members import PASSWORD, SAME_ORIGIN_HEADERS, create_member

SESSION_PATHS = {"/admin/sign-in", "/admin/sign-out"}
ROUTES = [
    (method, re.sub(r"\{\w+\}", str(uuid4()), route.path))
    for route in iter_route_contexts(app.routes)
    if (route.path or "").startswith("/admin") and route.path not in SESSION_PATHS
    for method in route.methods
]


def collect_statuses(client):
    return {
        client.request(
            method, path, headers=SAME_ORIGIN_HEADERS, follow_redirects=False
        ).status_code
        for method, path in ROUTES
    }


@pytest.mark.parametrize("role", ["member", "moderator"])
def test_every_route_refuses_a_non_administrator(client, database, role):
    create_member(client, database, role=role).open_web_session()

    assert collect_statuses(client) == {403}


def test_every_route_redirects_an_unauthenticated_request(client):
    assert collect_statuses(client) == {303}


def test_json_request_without_a_session_gets_401_instead_of_a_redirect(client):
    headers = SAME_ORIGIN_HEADERS | {"Accept": "application/json"}

    response = client.post("/admin/plans/new", data={"name": "Gold"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_sign_in_opens_the_overview(client, database):
    create_member(client, database, username="alice", role="admin")

    response = submit_form(client, "/admin/sign-in", username="alice", password=PASSWORD)

    assert response.url.path == "/admin"


def test_sign_in_refuses_a_moderator(client, database):
    create_member(client, database, username="ines", role="moderator")

    response = submit_form(client, "/admin/sign-in", username="ines", password=PASSWORD)

    assert "The back office is for administrators." in response.text
    assert not client.cookies


def test_sign_out_ends_the_web_session(client, database):
    create_administrator(client, database)
    cookies = dict(client.cookies)

    submit_form(client, "/admin/sign-out")
    client.cookies.update(cookies)

    assert client.get("/admin").url.path == "/admin/sign-in"


def test_sign_out_keeps_the_app_session(client, database):
    administrator = create_administrator(client, database)

    submit_form(client, "/admin/sign-out")

    assert administrator.get("/me").status_code == 200

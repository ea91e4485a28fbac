from datetime import timedelta

import pytest
import time_machine

from ourela.core.clock import get_now
from tests.support.members import SAME_ORIGIN_HEADERS
from tests.support.uploads import upload_photo


def create_session_url(member, path="/rules"):
    return member.post("/auth/web-session", json={"path": path}).json()["url"]


def test_code_is_exchanged_for_an_http_only_cookie(client, member):
    response = client.get(create_session_url(member), follow_redirects=False)

    assert "HttpOnly" in response.headers["set-cookie"]


def test_exchange_redirects_to_the_requested_path(client, member):
    response = client.get(create_session_url(member), follow_redirects=False)

    assert response.headers["location"] == "/rules"


def test_code_works_once(client, member):
    url = create_session_url(member)
    client.get(url)

    assert client.get(url).status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(55, 200), (61, 401)])
def test_code_expires_after_sixty_seconds(client, member, age_seconds, expected_status):
    url = create_session_url(member)

    with time_machine.travel(get_now() + timedelta(seconds=age_seconds)):
        assert client.get(url).status_code == expected_status


@pytest.mark.parametrize(
    "path", ["https://other.example", "//other.example", "/\\other.example", "/\t/other.example"]
)
def test_exchange_redirects_to_own_paths_only(client, member, path):
    response = client.get(create_session_url(member, path), follow_redirects=False)

    assert response.headers["location"] == "/membership"


def test_cookie_ends_with_the_app_session(client, member):
    photo = upload_photo(member)
    member.open_web_session()
    client.get(photo["url"]).raise_for_status()

    member.post("/auth/logout")

    assert client.get(photo["url"]).status_code == 401


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [
        (SAME_ORIGIN_HEADERS, 200),
        ({"Origin": "http://testserver"}, 200),
        ({"Sec-Fetch-Site": "cross-site"}, 403),
        ({"Sec-Fetch-Site": "same-site"}, 403),
        ({"Origin": "https://other.example"}, 403),
        ({}, 403),
    ],
)
def test_forms_are_accepted_from_own_pages_only(client, headers, expected_status):
    response = client.post("/forgot-password", data={"username": "marina"}, headers=headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/membership", "/rules", "/privacy", "/request-deletion"])
def test_public_page_allows_no_outside_asset(client, path):
    policy = client.get(path).headers["content-security-policy"]

    assert policy.startswith("default-src 'self';")


def test_membership_page_on_ios_does_not_invite_a_purchase(client):
    assert "To join, renew" not in client.get("/membership?platform=ios").text

import json

import pytest

from ourela.routes import MAX_BODY_SIZE


def build_body(size):
    body = json.dumps({"displayName": "Marina"})
    return body + " " * (size - len(body))


def patch_profile(member, body):
    return member.patch("/me", content=body, headers={"Content-Type": "application/json"})


def test_body_at_the_limit_is_accepted(member):
    assert patch_profile(member, build_body(MAX_BODY_SIZE)).status_code == 200


def test_body_past_the_limit_is_refused_with_the_limit(member):
    response = patch_profile(member, build_body(MAX_BODY_SIZE + 1))

    assert (response.status_code, "1 MB" in response.json()["message"]) == (413, True)


@pytest.mark.parametrize(("limit", "expected_status"), [(100, 200), (101, 422)])
def test_page_size_is_limited_to_100(member, limit, expected_status):
    assert member.get(f"/notifications?limit={limit}").status_code == expected_status


@pytest.mark.parametrize("cursor", ["not base64", "bm90IGpzb24=", "WzFd", "é"])
def test_malformed_cursor_is_refused(member, cursor):
    assert member.get("/notifications", params={"cursor": cursor}).status_code == 422


@pytest.mark.parametrize("body", ["{", "NaN", '{"displayName": "\\ud800"}', b"\xff"])
def test_malformed_body_is_refused(member, body):
    assert patch_profile(member, body).status_code in (400, 422)

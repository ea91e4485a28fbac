import pytest


@pytest.mark.parametrize("path", ["/me", "/supplies", "/membership", "/missing"])
def test_response_is_not_stored_in_http_caches(member, path):
    assert member.get(path).headers["cache-control"] == "no-store"


def test_static_file_may_be_cached_with_revalidation(client):
    assert client.get("/static/logo.svg").headers["cache-control"] == "no-cache"

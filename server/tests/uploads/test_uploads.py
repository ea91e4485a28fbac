from functools import partial
from unittest.mock import AsyncMock
from urllib.parse import unquote

import pytest

from ourela.uploads.service import MAX_UPLOAD_SIZE
from tests.support.cases import load_cases
from tests.support.uploads import post_upload, upload_photo

FILE_NAMES = load_cases("file-names.json")


@pytest.mark.parametrize("name", FILE_NAMES["accepted"])
def test_download_has_the_uploaded_name(member, name):
    upload = post_upload(member, name, b"pattern bytes").json()

    response = member.get(upload["url"])

    assert upload["name"] == name
    assert name in unquote(response.headers["content-disposition"])


def test_download_has_the_uploaded_bytes(member):
    upload = post_upload(member, "pattern.pdf", b"pattern bytes").json()

    assert member.get(upload["url"]).content == b"pattern bytes"


def test_details_repeat_the_upload_response(member):
    upload = post_upload(member, "pattern.pdf", b"pattern bytes").json()

    assert member.get(f"{upload['url']}/details").json() == upload


def test_executable_names_are_refused(member):
    codes = {post_upload(member, name, b"text").json()["code"] for name in FILE_NAMES["refused"]}

    assert codes == {"executable_file"}


@pytest.mark.parametrize("header", [b"MZ\x90\x00", b"\x7fELF\x02", b"#!/bin/sh\n"])
def test_renamed_program_is_refused(member, header):
    assert post_upload(member, "pattern.pdf", header).json()["code"] == "executable_file"


def test_file_at_the_size_limit_is_accepted(member):
    assert post_upload(member, "scan.pdf", b"x" * MAX_UPLOAD_SIZE).status_code == 201


@pytest.mark.parametrize("excess", [1, 5_000_000])
def test_file_past_the_size_limit_is_refused_with_the_limit(member, excess):
    response = post_upload(member, "scan.pdf", b"x" * (MAX_UPLOAD_SIZE + excess))

    assert response.status_code == 413
    assert "25 MB" in response.json()["message"]


def test_sixty_first_upload_in_an_hour_is_refused(member):
    statuses = [post_upload(member, "notes.txt", b"notes").status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]


@pytest.mark.parametrize("name", ["chart.svg", "page.html", "photo.png"])
def test_markup_is_never_served_inline(member, name):
    upload = post_upload(member, name, b"<svg onload='alert(1)'/>").json()

    headers = member.get(upload["url"]).headers

    assert headers["content-disposition"].startswith("attachment")
    assert headers["x-content-type-options"] == "nosniff"


@pytest.mark.parametrize(
    "path_suffix", ["", "/details", "/thumbnail", "/small-thumbnail", "/preview"]
)
def test_unattached_upload_is_hidden_from_other_members(member, other_member, path_suffix):
    upload = upload_photo(member)

    assert other_member.get(upload["url"] + path_suffix).status_code == 404


def test_name_loses_its_directories_and_control_characters(member):
    upload = post_upload(member, "../../etc/no\r\ntes.txt", b"notes").json()

    assert upload["name"] == "notes.txt"


def test_abandoned_upload_raises_no_error(client, member, run_async):
    headers = member.headers | {"Content-Type": "multipart/form-data; boundary=end"}
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/uploads",
        "query_string": b"",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    receive = AsyncMock(return_value={"type": "http.disconnect"})
    send = AsyncMock()

    run_async(partial(client.app, scope, receive, send))

    assert send.call_args_list[0].args[0]["status"] == 422

import pytest

from ourela.community.chat.schemas import MessagePage
from tests.support.chat import (
    list_history,
    list_texts,
    record_frames,
    send_message,
)
from tests.support.uploads import upload_photo


@pytest.fixture
def messages(ana, channel_id):
    return [send_message(ana, channel_id, f"m{number}") for number in range(1, 6)]


def collect_pages(member, channel_id, **parameters):
    page = list_history(member, channel_id, limit=2, **parameters)
    texts = [message["text"] for message in page["items"]]
    if page["nextCursor"] is None:
        return texts
    return texts + collect_pages(member, channel_id, **parameters | {"cursor": page["nextCursor"]})


@pytest.mark.parametrize(
    ("parameters", "expected_texts"),
    [
        ({}, ["m5", "m4", "m3", "m2", "m1"]),
        ({"before": 4}, ["m3", "m2", "m1"]),
        ({"since": 1}, ["m2", "m3", "m4", "m5"]),
        ({"after": 0}, ["m1", "m2", "m3", "m4", "m5"]),
        ({"after": 5}, []),
    ],
)
def test_pages_hold_each_message_once_in_order(
    bia, channel_id, messages, parameters, expected_texts
):
    assert collect_pages(bia, channel_id, **parameters) == expected_texts


def test_after_returns_edits_reactions_and_removals(ana, bia, channel_id, messages):
    ana.patch(f"/messages/{messages[2]['id']}", json={"text": "edited"})
    bia.put(f"/messages/{messages[0]['id']}/reaction", json={"reaction": "love"})
    ana.delete(f"/messages/{messages[1]['id']}")

    page = list_history(bia, channel_id, after=5)

    changes = [(item["sequence"], item["revision"], item["text"]) for item in page["items"]]
    assert changes == [(3, 6, "edited"), (1, 7, "m1"), (2, 8, None)]


def test_page_reports_the_revision_of_the_channel(ana, channel_id, messages):
    ana.delete(f"/messages/{messages[1]['id']}")

    assert list_history(ana, channel_id, before=2)["revision"] == 6


def test_history_and_socket_give_the_same_message(ana, bia, channel_id):
    photo = send_message(ana, channel_id, attachmentId=upload_photo(ana)["id"])
    reply = send_message(
        bia, channel_id, "@ana", replyToId=photo["id"], attachmentId=upload_photo(bia)["id"]
    )

    assert list_history(ana, channel_id)["items"] == [reply, photo]


def test_page_has_exactly_the_fields_of_its_schema(ana, channel_id):
    photo = send_message(ana, channel_id, attachmentId=upload_photo(ana)["id"])
    send_message(ana, channel_id, "@ana", replyToId=photo["id"])

    page = list_history(ana, channel_id)

    assert page == MessagePage.model_validate(page).model_dump(mode="json")


@pytest.mark.parametrize(
    "query", ["before=-1", "after=x", "since=99999999999999999999", "limit=101"]
)
def test_history_rejects_invalid_parameter(ana, channel_id, query):
    assert ana.get(f"/channels/{channel_id}/messages?{query}").status_code == 422


def test_edit_is_broadcast(ana, bia, channel_id):
    message = send_message(ana, channel_id, "22 a metre")

    with record_frames(bia) as recording:
        ana.patch(f"/messages/{message['id']}", json={"text": "24 a metre"})

    [frame] = recording.filter_frames("message.updated")
    assert frame["message"]["text"] == "24 a metre"


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_text"),
    [
        ({"originalText": "24 a metre", "text": "25 a metre"}, 200, "25 a metre"),
        ({"originalText": "22 a metre", "text": "25 a metre"}, 409, "24 a metre"),
        ({"originalText": "", "text": "25 a metre"}, 409, "24 a metre"),
        ({"originalText": "22 a metre", "text": "24 a metre"}, 200, "24 a metre"),
    ],
    ids=["current", "stale", "stale and empty", "repeated"],
)
def test_edit_checks_its_original_text(ana, channel_id, body, expected_status, expected_text):
    path = f"/messages/{send_message(ana, channel_id, '24 a metre')['id']}"

    response = ana.patch(path, json=body)

    assert (response.status_code, list_texts(ana, channel_id)) == (expected_status, [expected_text])


def test_edit_records_its_time(ana, channel_id):
    path = f"/messages/{send_message(ana, channel_id)['id']}"

    assert ana.patch(path, json={"text": "Edited"}).json()["editedAt"] is not None


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"text": "mine"}), ("DELETE", None)])
def test_member_cannot_change_message_of_another(ana, bia, channel_id, method, body):
    message = send_message(ana, channel_id, "original")

    response = bia.request(method, f"/messages/{message['id']}", json=body)

    assert response.status_code == 403
    assert list_texts(ana, channel_id) == ["original"]


def test_edit_cannot_restore_removed_message(ana, channel_id):
    path = f"/messages/{send_message(ana, channel_id)['id']}"
    ana.delete(path)

    assert ana.patch(path, json={"text": "back"}).json()["code"] == "message_removed"

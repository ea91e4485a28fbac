from types import SimpleNamespace

import pytest

from tests.support.chat import (
    open_direct_chat,
    read_channel,
    record_frames,
    search_texts,
    send_message,
    try_send,
)
from tests.support.members import update_member
from tests.support.uploads import upload_photo


@pytest.fixture
def direct_chat(ana, bia):
    channel_id = open_direct_chat(ana, bia)
    upload_id = upload_photo(ana)["id"]
    message = send_message(ana, channel_id, "secret", attachmentId=upload_id)
    return SimpleNamespace(channel_id=channel_id, upload_id=upload_id, message_id=message["id"])


def test_both_members_open_the_same_chat(ana, bia):
    assert open_direct_chat(ana, bia) == open_direct_chat(bia, ana)


def test_chat_without_messages_is_not_listed(ana, bia):
    open_direct_chat(ana, bia)

    assert bia.get("/channels").json()["items"] == []


def test_chat_with_oneself_is_rejected(ana):
    assert ana.post("/channels/direct", json={"memberId": str(ana.id)}).status_code == 422


def test_send_to_inactive_member_is_rejected(database, ana, bia, direct_chat):
    update_member(database, bia, account_status="inactive")

    assert try_send(ana, direct_chat.channel_id)["code"] == "unreachable"


def test_participant_downloads_attachment(bia, direct_chat):
    assert bia.get(f"/uploads/{direct_chat.upload_id}").status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/channels/{channel_id}", None),
        ("PATCH", "/channels/{channel_id}", {"silenced": True}),
        ("GET", "/channels/{channel_id}/messages", None),
        ("GET", "/channels/{channel_id}/messages?after=0", None),
        ("GET", "/messages/{message_id}", None),
        ("PATCH", "/messages/{message_id}", {"text": "mine"}),
        ("DELETE", "/messages/{message_id}", None),
        ("PUT", "/messages/{message_id}/reaction", {"reaction": "like"}),
        ("PUT", "/saved-messages/{message_id}", None),
        ("GET", "/uploads/{upload_id}", None),
        ("GET", "/uploads/{upload_id}/thumbnail", None),
    ],
)
def test_outsider_gets_not_found_even_as_moderator(moderator, direct_chat, method, path, body):
    assert moderator.request(method, path.format(**vars(direct_chat)), json=body).status_code == 404


def test_lists_omit_the_chat_for_an_outsider(moderator, direct_chat):
    assert moderator.get("/channels").json()["items"] == []
    assert search_texts(moderator, q="secret") == []
    assert search_texts(moderator, channelId=direct_chat.channel_id) == []
    assert search_texts(moderator, has="file") == []


def test_outsider_cannot_send(moderator, direct_chat):
    assert try_send(moderator, direct_chat.channel_id)["code"] == "not_found"


def test_outsider_cannot_mark_the_chat_read(moderator, direct_chat):
    assert read_channel(moderator, direct_chat.channel_id)["code"] == "not_found"


def test_outsider_cannot_reply_from_another_channel(moderator, direct_chat, channel_id):
    assert try_send(moderator, channel_id, replyToId=direct_chat.message_id)["code"] == "not_found"


def test_outsider_cannot_attach_the_file(moderator, direct_chat, channel_id):
    refusal = try_send(moderator, channel_id, attachmentId=direct_chat.upload_id)

    assert refusal["code"] == "upload_not_found"


def test_outsider_cannot_report(moderator, direct_chat):
    assert moderator.post("/reports", json={"messageId": direct_chat.message_id}).status_code == 404


def test_outsider_receives_no_frame(ana, moderator, direct_chat):
    with record_frames(moderator) as recording:
        send_message(ana, direct_chat.channel_id)
        ana.delete(f"/messages/{direct_chat.message_id}")

    assert recording.frames == []

import pytest

from tests.support.chat import (
    get_channel,
    list_texts,
    open_direct_chat,
    record_frames,
    send_message,
    try_send,
)


@pytest.mark.parametrize(
    "path", ["/channels", "/channels/{}/messages", "/messages", "/notifications"]
)
def test_block_hides_earlier_messages(ana, bia, channel_id, path):
    send_message(ana, channel_id, "@bia unwelcome")
    assert "unwelcome" in bia.get(path.format(channel_id)).text

    bia.put(f"/blocks/{ana.id}")

    assert "unwelcome" not in bia.get(path.format(channel_id)).text


@pytest.mark.parametrize("field", ["unread", "hasMention"])
def test_blocked_members_message_is_not_unread(ana, bia, channel_id, field):
    send_message(ana, channel_id, "@bia hello")

    bia.put(f"/blocks/{ana.id}")

    assert not get_channel(bia, channel_id)[field]


def test_blocked_members_message_sends_no_frame(ana, bia, channel_id):
    bia.put(f"/blocks/{ana.id}")

    with record_frames(bia) as recording:
        send_message(ana, channel_id, "@bia hello")

    assert recording.frames == []


def test_block_closes_the_direct_chat_both_ways(ana, bia):
    direct_id = open_direct_chat(ana, bia)

    bia.put(f"/blocks/{ana.id}")

    assert try_send(ana, direct_id)["code"] == "unreachable"
    assert try_send(bia, direct_id)["code"] == "blocked"


def test_block_does_not_affect_other_readers(ana, bia, moderator, channel_id):
    bia.put(f"/blocks/{ana.id}")

    send_message(ana, channel_id, "hello")

    assert list_texts(moderator, channel_id) == ["hello"]


def test_unblock_shows_messages_again(ana, bia, channel_id):
    bia.put(f"/blocks/{ana.id}")
    send_message(ana, channel_id, "hello")

    bia.delete(f"/blocks/{ana.id}")

    assert list_texts(bia, channel_id) == ["hello"]


def test_repeated_block_is_listed_once(ana, bia):
    for _ in range(2):
        bia.put(f"/blocks/{ana.id}")

    assert [item["username"] for item in bia.get("/blocks").json()["items"]] == ["ana"]


def test_blocking_oneself_is_rejected(ana):
    assert ana.put(f"/blocks/{ana.id}").status_code == 422

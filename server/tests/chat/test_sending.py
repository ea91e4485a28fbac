from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine
from sqlmodel import delete

from ourela.auth.models import LoginSession
from ourela.plans.models import Module
from tests.support.chat import (
    build_send_frame,
    create_channel,
    create_chat_member,
    get_channel,
    list_history,
    list_notifications,
    list_texts,
    receive_until,
    record_frames,
    send_message,
    try_send,
)
from tests.support.members import update_member
from tests.support.sockets import open_socket, receive_frame


def test_send_delivers_message_to_other_members(ana, bia, channel_id):
    with record_frames(bia) as recording:
        message = send_message(ana, channel_id, "Silk tulle")

    assert recording.filter_frames("message.new") == [{"type": "message.new", "message": message}]


def test_send_delivers_nothing_to_member_without_community(client, database, ana, channel_id):
    outsider = create_chat_member(client, database, "luisa", modules=[Module.PRICING])

    with open_socket(outsider) as socket:
        send_message(ana, channel_id, "@luisa hello")
        outsider.patch("/me", json={"displayName": "Luísa"})

        assert receive_frame(socket) == {"type": "member.updated"}


@pytest.fixture
def repeated_sends(ana, bia, channel_id):
    return [send_message(ana, channel_id, "@bia hello", clientMessageId="one") for _ in range(2)]


def test_repeated_send_returns_the_stored_message(repeated_sends):
    assert repeated_sends[1] == repeated_sends[0]


def test_repeated_send_stores_one_message(bia, channel_id, repeated_sends):
    assert list_texts(bia, channel_id) == ["@bia hello"]


def test_repeated_send_notifies_once(bia, repeated_sends):
    assert len(list_notifications(bia)) == 1


def test_repeated_send_counts_as_one_unread_message(bia, channel_id, repeated_sends):
    assert get_channel(bia, channel_id)["unread"] == 1


def test_sender_finds_a_message_by_its_client_message_id(ana, repeated_sends):
    assert ana.get("/sent-messages/one").json() == repeated_sends[0]


def test_client_message_id_of_another_sender_is_not_found(bia, repeated_sends):
    assert bia.get("/sent-messages/one").status_code == 404


def test_concurrent_repeats_store_one_message(ana, channel_id):
    with ThreadPoolExecutor(5) as pool:
        sends = [
            pool.submit(send_message, ana, channel_id, clientMessageId="one") for _ in range(5)
        ]

    assert len({send.result()["id"] for send in sends}) == 1


def test_concurrent_sends_get_consecutive_sequences(ana, bia, channel_id):
    with ThreadPoolExecutor(8) as pool:
        list(pool.map(lambda sender: send_message(sender, channel_id), [ana, bia] * 4))

    messages = list_history(ana, channel_id, after=0)["items"]
    assert [message["sequence"] for message in messages] == list(range(1, 9))


def test_two_senders_may_use_the_same_client_message_id(ana, bia, channel_id):
    send_message(ana, channel_id, "first", clientMessageId="one")
    send_message(bia, channel_id, "second", clientMessageId="one")

    assert list_texts(ana, channel_id) == ["second", "first"]


def test_repeat_is_confirmed_after_sender_is_muted(ana, moderator, channel_id):
    first = send_message(ana, channel_id, clientMessageId="one")
    moderator.put(f"/mutes/{ana.id}", json={"duration": "hour"})

    assert send_message(ana, channel_id, clientMessageId="one") == first


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("  ", "empty_message"), (None, "empty_message"), ("a" * 4001, "invalid"), ("a\0", "invalid")],
    ids=["blank", "null", "too long", "NUL"],
)
def test_send_rejects_invalid_text(ana, channel_id, text, expected_code):
    assert try_send(ana, channel_id, text)["code"] == expected_code


@pytest.mark.parametrize("text", ["", "a" * 4001], ids=["broken rule", "invalid frame"])
def test_error_echoes_the_client_message_id(ana, channel_id, text):
    assert try_send(ana, channel_id, text, clientMessageId="one")["clientMessageId"] == "one"


def test_send_keeps_text_of_maximum_length_unchanged(ana, channel_id):
    text = "<b>'🧵\"\\" + "型" * 3993

    send_message(ana, channel_id, text)

    assert list_texts(ana, channel_id) == [text]


def test_send_requires_accepted_rules(member, channel_id):
    assert try_send(member, channel_id)["code"] == "rules_not_accepted"


def test_accepting_the_rules_allows_sending(member, channel_id):
    member.post("/me/accept-rules")

    assert try_send(member, channel_id)["type"] == "message.new"


def test_send_requires_community_module(client, database, channel_id):
    outsider = create_chat_member(client, database, "luisa", modules=[Module.PRICING])

    assert try_send(outsider, channel_id)["code"] == "module_locked"


def test_send_rechecks_account_status_on_open_socket(database, ana, channel_id):
    with open_socket(ana) as socket:
        update_member(database, ana, account_status="suspended")
        socket.send_json(build_send_frame(channel_id, "Hello"))

        assert receive_until(socket, "error")["code"] == "inactive"


def test_send_rechecks_the_session_on_open_socket(database, ana, channel_id):
    with open_socket(ana) as socket:
        database.exec(delete(LoginSession))
        database.commit()
        socket.send_json(build_send_frame(channel_id, "Hello"))

        assert receive_until(socket, "error")["code"] == "unauthenticated"


def test_send_rejects_twenty_first_message_in_ten_seconds(ana, channel_id):
    with time_machine.travel(datetime.now(UTC), tick=False):
        error_codes = [try_send(ana, channel_id).get("code") for _ in range(21)]

    assert error_codes == [None] * 20 + ["rate_limited"]


def test_reply_has_a_preview_of_the_original(ana, bia, channel_id):
    original = send_message(ana, channel_id, "Nearly done")

    reply = send_message(bia, channel_id, "Lovely", replyToId=original["id"])

    assert reply["replyTo"].items() >= {"senderName": "Ana", "text": "Nearly done"}.items()


def test_reply_rejects_message_of_another_channel(database, ana, channel_id):
    original = send_message(ana, create_channel(database, "Suppliers"))

    assert try_send(ana, channel_id, replyToId=original["id"])["code"] == "not_found"

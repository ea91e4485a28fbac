import pytest

from tests.support.chat import (
    create_chat_member,
    list_notifications,
    list_unread_bodies,
    open_direct_chat,
    receive_until,
    record_frames,
    send_message,
)
from tests.support.sockets import open_socket


@pytest.fixture
def similar_members(client, database):
    return {
        name: create_chat_member(client, database, name) for name in ("ana", "ana.lima", "joão")
    }


def list_live_notifications(recording):
    return [frame["notification"] for frame in recording.filter_frames("notification.new")]


def view_channel(socket, channel_id):
    socket.send_json({"type": "channel.view", "channelId": channel_id})
    socket.send_json({"type": "ping"})
    receive_until(socket, "pong")


@pytest.mark.parametrize(
    ("text", "expected_usernames"),
    [
        ("@Ana hi", ["ana"]),
        ("Thanks @ana.lima.", ["ana.lima"]),
        ("shop@ana.example", []),
        ("https://social.example/@ana", []),
        ("(@joa\u0303o)...", ["joão"]),
        ("@anabela", []),
    ],
)
def test_mentions_are_resolved_from_text(
    bia, similar_members, channel_id, text, expected_usernames
):
    message = send_message(bia, channel_id, text)

    assert message["mentions"] == [str(similar_members[name].id) for name in expected_usernames]


def test_mentioned_usernames_omit_unknown_names(ana, bia, channel_id):
    assert send_message(ana, channel_id, "@nobody and @Bia")["mentionedUsernames"] == ["bia"]


def test_mention_sends_its_stored_notification_once(ana, bia, channel_id):
    with record_frames(bia) as recording:
        send_message(ana, channel_id, "@bia hi", mentions=[str(bia.id)])

    [stored_notification] = list_notifications(bia)
    assert list_live_notifications(recording) == [stored_notification]


def test_mention_notification_names_the_sender_and_channel(ana, bia, channel_id):
    send_message(ana, channel_id, "@bia hi")

    assert list_notifications(bia)[0]["title"] == "Ana mentioned you in Bridal makers"


def test_mention_notification_opens_the_message(ana, bia, channel_id):
    message = send_message(ana, channel_id, "@bia hi")

    assert list_notifications(bia)[0]["path"] == f"/chat/{channel_id}?message={message['id']}"


@pytest.mark.parametrize(("is_chat_on", "expected_categories"), [(True, ["chat"]), (False, [])])
def test_mention_is_an_ordinary_message_with_mentions_off(
    ana, bia, channel_id, is_chat_on, expected_categories
):
    bia.patch("/me/prefs", json={"mentions": False, "chat": is_chat_on})

    with record_frames(bia) as recording:
        send_message(ana, channel_id, "@bia hi")

    assert [item["category"] for item in list_live_notifications(recording)] == expected_categories


def test_mention_in_direct_chat_ignores_outsider(ana, bia, moderator):
    direct_id = open_direct_chat(ana, bia)

    message = send_message(ana, direct_id, "@ines", mentions=[str(moderator.id)])

    assert message["mentions"] == []
    assert list_notifications(moderator) == []


def test_reply_with_mention_in_direct_chat_notifies_once(ana, bia):
    direct_id = open_direct_chat(ana, bia)
    original = send_message(bia, direct_id)

    with record_frames(bia) as recording:
        send_message(ana, direct_id, "@bia yes", replyToId=original["id"])

    assert [item["title"] for item in list_live_notifications(recording)] == ["Ana mentioned you"]


def test_reply_notifies_the_sender_of_the_original(ana, bia, channel_id):
    original = send_message(bia, channel_id)

    send_message(ana, channel_id, "Yes", replyToId=original["id"])

    assert list_notifications(bia)[0]["title"] == "Ana replied to you in Bridal makers"


def test_direct_message_is_stored_as_chat_notification(ana, bia):
    send_message(ana, open_direct_chat(ana, bia), "Hi")

    assert [item["category"] for item in list_notifications(bia)] == ["chat"]


def test_group_message_notifies_live_only(ana, bia, channel_id):
    with record_frames(bia) as recording:
        send_message(ana, channel_id)

    assert len(list_live_notifications(recording)) == 1
    assert list_notifications(bia) == []


@pytest.mark.parametrize("setting", ["preference", "silenced"])
def test_silenced_channel_notifies_of_mentions_only(ana, bia, channel_id, setting):
    if setting == "preference":
        bia.patch("/me/prefs", json={"chat": False})
    else:
        bia.patch(f"/channels/{channel_id}", json={"silenced": True})

    with record_frames(bia) as recording:
        send_message(ana, channel_id, "plain")
        send_message(ana, channel_id, "@bia")

    assert [item["body"] for item in list_live_notifications(recording)] == ["@bia"]


def test_socket_gets_no_notification_of_the_channel_that_it_views(ana, bia, channel_id):
    with record_frames(bia) as recording:
        view_channel(recording.socket, channel_id)
        send_message(ana, channel_id, "@bia on screen")
        send_message(ana, channel_id, "on screen")

    assert list_live_notifications(recording) == []


def test_socket_gets_notifications_after_leaving_the_channel(ana, bia, channel_id):
    with record_frames(bia) as recording:
        view_channel(recording.socket, channel_id)
        view_channel(recording.socket, None)
        send_message(ana, channel_id, "@bia away")

    assert [item["body"] for item in list_live_notifications(recording)] == ["@bia away"]


def test_mention_in_a_viewed_channel_is_stored_as_unread(ana, bia, channel_id):
    with open_socket(bia) as socket:
        view_channel(socket, channel_id)
        send_message(ana, channel_id, "@bia no signal")

    assert list_unread_bodies(bia) == ["@bia no signal"]


def test_edit_updates_notification_without_adding_one(ana, bia, channel_id):
    message = send_message(ana, channel_id, "@bia at nine")

    ana.patch(f"/messages/{message['id']}", json={"text": "@bia at ten"})

    assert [item["body"] for item in list_notifications(bia)] == ["@bia at ten"]

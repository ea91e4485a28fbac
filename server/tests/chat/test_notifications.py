import pytest

from tests.support.chat import (
    create_chat_member,
    list_notifications,
    open_direct_chat,
    receive_until,
    record_frames,
    send_message,
)


@pytest.fixture
def namesakes(client, database):
    return {
        name: create_chat_member(client, database, name) for name in ("ana", "ana.lima", "joão")
    }


def list_live_notifications(recording):
    return [frame["notification"] for frame in recording.select("notification.new")]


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
def test_mentions_are_resolved_from_text(bia, namesakes, channel_id, text, expected_usernames):
    message = send_message(bia, channel_id, text)

    assert message["mentions"] == [str(namesakes[name].id) for name in expected_usernames]


def test_member_search_ignores_accents(bia, namesakes):
    members = bia.get("/members", params={"q": "@joa"}).json()["items"]

    assert [member["username"] for member in members] == ["joão"]


def test_member_search_matches_the_start_of_a_name(bia, namesakes):
    assert bia.get("/members", params={"q": "na"}).json()["items"] == []


def test_mention_sends_one_notification_that_opens_the_message(ana, bia, channel_id):
    with record_frames(bia) as recording:
        message = send_message(ana, channel_id, "@bia hi", mentions=[str(bia.id)])

    [notification] = list_live_notifications(recording)
    assert notification["title"] == "Ana mentioned you in Bridal makers"
    assert notification["path"] == f"/chat/{channel_id}?message={message['id']}"
    assert list_notifications(bia) == [notification]


def test_mention_notifies_nobody_with_preference_off(ana, bia, channel_id):
    bia.patch("/me/prefs", json={"mentions": False})

    with record_frames(bia) as recording:
        send_message(ana, channel_id, "@bia hi")

    assert list_live_notifications(recording) == []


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


def test_reply_notifies_the_quoted_sender(ana, bia, channel_id):
    original = send_message(bia, channel_id)

    send_message(ana, channel_id, "Yes", replyToId=original["id"])

    assert list_notifications(bia)[0]["title"] == "Ana replied to you in Bridal makers"


def test_direct_message_is_stored_as_chat_notification(ana, bia):
    send_message(ana, open_direct_chat(ana, bia), "Hi")

    [notification] = list_notifications(bia)
    assert (notification["category"], notification["body"]) == ("chat", "Hi")


def test_group_message_notifies_live_only(ana, bia, channel_id):
    with record_frames(bia) as recording:
        send_message(ana, channel_id)

    assert len(list_live_notifications(recording)) == 1
    assert list_notifications(bia) == []


@pytest.mark.parametrize("setting", ["preference", "silenced"])
def test_quiet_channel_notifies_of_mentions_only(ana, bia, channel_id, setting):
    if setting == "preference":
        bia.patch("/me/prefs", json={"chat": False})
    else:
        bia.patch(f"/channels/{channel_id}", json={"silenced": True})

    with record_frames(bia) as recording:
        send_message(ana, channel_id, "plain")
        send_message(ana, channel_id, "@bia")

    assert [item["body"] for item in list_live_notifications(recording)] == ["@bia"]


def test_member_is_not_notified_while_viewing_the_channel(ana, bia, channel_id):
    with record_frames(bia) as recording:
        view_channel(recording.socket, channel_id)
        send_message(ana, channel_id, "@bia on screen")
        view_channel(recording.socket, None)
        send_message(ana, channel_id, "@bia away")

    assert [item["body"] for item in list_notifications(bia)] == ["@bia away"]


def test_edit_updates_notification_without_adding_one(ana, bia, channel_id):
    message = send_message(ana, channel_id, "@bia at nine")

    ana.patch(f"/messages/{message['id']}", json={"text": "@bia at ten"})

    assert [item["body"] for item in list_notifications(bia)] == ["@bia at ten"]

from tests.support.chat import (
    create_channel,
    create_chat_member,
    get_channel,
    list_unread_bodies,
    open_direct_chat,
    read_channel,
    receive_until,
    send_message,
)
from tests.support.sockets import open_socket


def test_own_message_is_not_unread(ana, channel_id):
    send_message(ana, channel_id)

    assert get_channel(ana, channel_id)["unread"] == 0


def test_removal_sends_the_new_count_to_a_connected_member(ana, bia, channel_id):
    message = send_message(ana, channel_id)
    send_message(ana, channel_id)

    with open_socket(bia) as socket:
        ana.delete(f"/messages/{message['id']}")

        assert receive_until(socket, "unread.update")["unread"] == 1


def test_read_clears_the_count(ana, bia, channel_id):
    send_message(ana, channel_id)

    assert read_channel(bia, channel_id)["unread"] == 0


def test_simultaneous_reads_each_get_their_own_count(ana, bia, moderator, channel_id):
    for _ in range(3):
        send_message(ana, channel_id)

    with open_socket(bia) as first_socket, open_socket(moderator) as second_socket:
        sockets = [first_socket, second_socket]
        for sequence, socket in enumerate(sockets, start=1):
            socket.send_json(
                {"type": "channel.read", "channelId": channel_id, "sequence": sequence}
            )

        assert [receive_until(socket, "unread.update")["unread"] for socket in sockets] == [2, 1]


def test_read_marker_only_moves_forward(ana, bia, channel_id):
    for _ in range(3):
        send_message(ana, channel_id)
    read_channel(bia, channel_id, sequence=2)

    update = read_channel(bia, channel_id, sequence=1)

    assert update["readSequence"] == 2


def test_read_marker_stops_at_the_latest_message(ana, bia, channel_id):
    read_channel(bia, channel_id, sequence=1000)

    send_message(ana, channel_id)

    assert get_channel(bia, channel_id)["unread"] == 1


def test_unread_excludes_history_from_before_joining(client, database, ana, channel_id):
    send_message(ana, channel_id, "before")
    new_member = create_chat_member(client, database, "sofia")

    send_message(ana, channel_id, "after")

    assert get_channel(new_member, channel_id)["unread"] == 1


def test_first_unread_skips_own_messages(ana, bia, channel_id):
    send_message(bia, channel_id)

    message = send_message(ana, channel_id)

    assert get_channel(bia, channel_id)["firstUnreadSequence"] == message["sequence"]


def test_mention_mark_lasts_until_the_mention_is_read(ana, bia, channel_id):
    send_message(ana, channel_id, "@bia look")
    send_message(ana, channel_id, "more")

    assert get_channel(bia, channel_id)["hasMention"] is True
    assert read_channel(bia, channel_id, sequence=1)["hasMention"] is False


def test_read_marks_notifications_of_read_messages_only(ana, bia, channel_id):
    send_message(ana, channel_id, "@bia one")
    send_message(ana, channel_id, "@bia two")

    read_channel(bia, channel_id, sequence=1)

    assert list_unread_bodies(bia) == ["@bia two"]


def test_mention_below_the_seen_range_stays_unread(ana, bia, channel_id):
    send_message(ana, channel_id, "@bia one")
    send_message(ana, channel_id, "@bia two")

    read_channel(bia, channel_id, fromSequence=2, sequence=2)

    assert list_unread_bodies(bia) == ["@bia one"]


def test_mention_below_the_read_marker_is_read_when_seen(ana, bia, channel_id):
    send_message(ana, channel_id, "@bia one")
    send_message(ana, channel_id, "two")
    read_channel(bia, channel_id, fromSequence=2, sequence=2)

    read_channel(bia, channel_id, fromSequence=1, sequence=1)

    assert list_unread_bodies(bia) == []


def test_direct_message_below_the_seen_range_is_read(ana, bia):
    direct_id = open_direct_chat(ana, bia)
    send_message(ana, direct_id, "one")
    send_message(ana, direct_id, "two")

    read_channel(bia, direct_id, fromSequence=2, sequence=2)

    assert list_unread_bodies(bia) == []


def test_channel_list_has_previews_and_counts(ana, bia, channel_id):
    send_message(ana, channel_id, "one")
    send_message(ana, channel_id, "two")
    send_message(ana, open_direct_chat(ana, bia), "private")

    channels = bia.get("/channels").json()["items"]

    assert [(item["name"], item["unread"], item["lastMessage"]["text"]) for item in channels] == [
        ("Bridal makers", 2, "two"),
        ("Ana", 1, "private"),
    ]


def test_summary_counts_chats_not_messages(database, ana, bia, channel_id):
    create_channel(database, "Suppliers")
    send_message(ana, channel_id)
    send_message(ana, channel_id)
    send_message(ana, open_direct_chat(ana, bia))

    assert bia.get("/home").json()["community"] == {"unreadChatCount": 2}

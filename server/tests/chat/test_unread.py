from types import SimpleNamespace

from ourela.community.chat.summary import get_summary
from ourela.core.database import open_read_session
from tests.support.chat import (
    create_channel,
    create_chat_member,
    get_channel,
    list_notifications,
    open_direct_chat,
    read_channel,
    record_frames,
    send_message,
)


def test_unread_follows_sends_removal_and_read(ana, bia, moderator, channel_id):
    first = send_message(ana, channel_id)
    send_message(ana, channel_id)
    counts = [get_channel(bia, channel_id)["unread"]]

    with record_frames(bia) as recording:
        moderator.delete(f"/messages/{first['id']}")
        read_channel(bia, channel_id)

    counts += [frame["unread"] for frame in recording.select("unread.update")]
    assert counts == [2, 1, 0]
    assert get_channel(ana, channel_id)["unread"] == 0


def test_read_marker_only_moves_forward(ana, bia, channel_id):
    for _ in range(3):
        send_message(ana, channel_id)
    read_channel(bia, channel_id, sequence=2)

    update = read_channel(bia, channel_id, sequence=1)

    assert (update["readSequence"], update["unread"]) == (2, 1)


def test_read_marker_stops_at_the_latest_message(ana, bia, channel_id):
    read_channel(bia, channel_id, sequence=1000)

    send_message(ana, channel_id)

    assert get_channel(bia, channel_id)["unread"] == 1


def test_unread_leaves_out_history_from_before_joining(client, database, ana, channel_id):
    send_message(ana, channel_id, "before")
    newcomer = create_chat_member(client, database, "sofia")

    send_message(ana, channel_id, "after")

    assert get_channel(newcomer, channel_id)["unread"] == 1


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

    unread_bodies = [item["body"] for item in list_notifications(bia) if not item["readAt"]]
    assert unread_bodies == ["@bia two"]


def test_channel_list_has_previews_and_counts(ana, bia, channel_id):
    send_message(ana, channel_id, "one")
    send_message(ana, channel_id, "two")
    send_message(ana, open_direct_chat(ana, bia), "private")

    channels = bia.get("/channels").json()["items"]

    assert [(item["name"], item["unread"], item["lastMessage"]["text"]) for item in channels] == [
        ("Bridal makers", 2, "two"),
        ("Ana", 1, "private"),
    ]


def test_summary_counts_chats_not_messages(database, run_async, ana, bia, channel_id):
    create_channel(database, "Suppliers")
    send_message(ana, channel_id)
    send_message(ana, channel_id)
    send_message(ana, open_direct_chat(ana, bia))

    async def load_summary():
        async with open_read_session() as session:
            return await get_summary(session, SimpleNamespace(id=bia.id))

    assert run_async(load_summary).unread_chat_count == 2

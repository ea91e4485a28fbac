from concurrent.futures import ThreadPoolExecutor

from tests.support.chat import (
    list_history,
    open_direct_chat,
    pin_message,
    record_frames,
    send_message,
)


def list_pinned_texts(member, channel_id):
    return [item["text"] for item in member.get(f"/channels/{channel_id}/pins").json()["items"]]


def test_pins_are_listed_newest_first(ana, moderator, channel_id):
    first, _, third = (send_message(ana, channel_id, text) for text in ("One", "Two", "Three"))

    pin_message(moderator, third)
    pin_message(moderator, first)

    assert list_pinned_texts(ana, channel_id) == ["Three", "One"]


def test_member_cannot_pin_or_unpin_in_a_channel(ana, channel_id):
    path = f"/messages/{send_message(ana, channel_id)['id']}/pin"

    assert [ana.put(path).status_code, ana.delete(path).status_code] == [403, 403]


def test_either_member_pins_and_unpins_in_a_direct_chat(ana, bia):
    channel_id = open_direct_chat(ana, bia)
    message = send_message(ana, channel_id)

    assert pin_message(bia, message).json()["isPinned"]
    ana.delete(f"/messages/{message['id']}/pin")

    assert list_pinned_texts(bia, channel_id) == []


def test_blocked_member_cannot_pin(ana, bia):
    message = send_message(bia, open_direct_chat(ana, bia))
    ana.put(f"/blocks/{bia.id}")

    assert pin_message(bia, message).json()["code"] == "unreachable"


def test_repeated_pin_publishes_one_revision(ana, moderator, channel_id):
    message = send_message(ana, channel_id)

    with record_frames(ana) as recording:
        pin_message(moderator, message)
        pin_message(moderator, message)

    [frame] = recording.filter_frames("message.updated")
    assert frame["message"]["isPinned"]
    assert [item["isPinned"] for item in list_history(ana, channel_id, after=1)["items"]] == [True]


def test_concurrent_pins_stop_at_ten(ana, bia):
    channel_id = open_direct_chat(ana, bia)
    messages = [send_message(ana, channel_id) for _ in range(12)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(pin_message, [ana, bia] * 6, messages))

    codes = [response.json()["code"] for response in responses if response.is_error]
    assert (codes, len(list_pinned_texts(ana, channel_id))) == (["too_many_pins"] * 2, 10)


def test_removal_unpins_for_good(ana, moderator, channel_id):
    message = send_message(ana, channel_id)
    pin_message(moderator, message)

    ana.delete(f"/messages/{message['id']}")

    assert pin_message(moderator, message).json()["code"] == "message_removed"
    assert list_pinned_texts(ana, channel_id) == []


def test_pin_of_a_blocked_sender_is_hidden(ana, bia, moderator, channel_id):
    pin_message(moderator, send_message(bia, channel_id))

    ana.put(f"/blocks/{bia.id}")

    assert list_pinned_texts(ana, channel_id) == []

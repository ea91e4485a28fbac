from uuid import uuid4

import pytest

from ourela.catalog.models import CatalogItem
from tests.support.chat import (
    list_history,
    list_notifications,
    open_direct_chat,
    react_to_message,
    record_frames,
    search_texts,
    send_message,
    try_send,
)
from tests.support.uploads import post_upload, upload_voice_message
from tests.support.videos import build_video


@pytest.fixture
def item(database):
    item = CatalogItem(title="Two-tier veil", description="", category="Patterns")
    database.add(item)
    database.commit()
    return item


def test_shared_item_without_text_has_its_title_as_text(ana, channel_id, item):
    message = send_message(ana, channel_id, None, catalogItemId=str(item.id))

    assert message["text"] == "Two-tier veil"
    assert message["catalogItem"] == {"id": str(item.id), "title": "Two-tier veil"}


def test_shared_item_is_found_by_its_title_after_an_edit(ana, channel_id, item):
    message = send_message(ana, channel_id, "This one", catalogItemId=str(item.id))

    ana.patch(f"/messages/{message['id']}", json={"text": "That one"})

    assert search_texts(ana, q="veil") == ["That one"]


def test_message_outlives_its_item(database, ana, channel_id, item):
    message = send_message(ana, channel_id, catalogItemId=str(item.id))

    database.delete(item)
    database.commit()

    assert list_history(ana, channel_id)["items"][0]["catalogItem"] == message["catalogItem"]


def test_removal_drops_the_shared_item(ana, channel_id, item):
    message = send_message(ana, channel_id, catalogItemId=str(item.id))

    assert ana.delete(f"/messages/{message['id']}").json()["catalogItem"] is None


def test_unknown_item_is_refused(ana, channel_id):
    assert try_send(ana, channel_id, catalogItemId=str(uuid4()))["code"] == "not_found"


def test_voice_message_is_named_in_its_notification_and_whole_in_the_history(ana, bia):
    channel_id, upload = open_direct_chat(ana, bia), upload_voice_message(ana)

    send_message(ana, channel_id, None, attachmentId=upload["id"])

    assert list_notifications(bia)[0]["body"] == "Voice message"
    assert list_history(bia, channel_id)["items"][0]["attachment"] == upload


def test_video_is_named_in_its_notification(ana, bia):
    upload = post_upload(ana, "VID_0042.mp4", build_video()).json()

    send_message(ana, open_direct_chat(ana, bia), None, attachmentId=upload["id"])

    assert list_notifications(bia)[0]["body"] == "Video"


def test_reaction_of_a_blocked_member_is_withheld(ana, bia, moderator, channel_id):
    message = send_message(moderator, channel_id, "Tulle")
    ana.put(f"/blocks/{bia.id}")

    with record_frames(ana) as recording:
        react_to_message(bia, message, "love")

    copies = [
        list_history(ana, channel_id)["items"][0],
        ana.get(f"/messages/{message['id']}").json(),
        ana.get("/messages?q=tulle").json()["items"][0]["message"],
        ana.get("/channels").json()["items"][0]["lastMessage"],
    ]
    assert (recording.frames, [copy["reactions"] for copy in copies]) == ([], [{}] * 4)
    assert list_history(moderator, channel_id)["items"][0]["reactions"] == {str(bia.id): "love"}


@pytest.mark.parametrize(
    ("is_blocking", "expected_reactions"), [(True, ["like"]), (False, ["like", "love"])]
)
def test_updated_frame_omits_only_the_reactions_of_blocked_members(
    ana, bia, moderator, channel_id, is_blocking, expected_reactions
):
    message = send_message(moderator, channel_id, "Tulle")
    react_to_message(bia, message, "love")
    react_to_message(moderator, message, "like")
    ana.put(f"/blocks/{bia.id}")

    with record_frames(ana if is_blocking else moderator) as recording:
        moderator.put(f"/messages/{message['id']}/pin")

    [frame] = recording.frames
    assert sorted(frame["message"]["reactions"].values()) == expected_reactions


def test_updated_frame_of_a_direct_chat_skips_an_outsider_who_blocks_a_reactor(ana, bia, moderator):
    message = send_message(ana, open_direct_chat(ana, bia), "Tulle")
    react_to_message(bia, message, "love")
    moderator.put(f"/blocks/{bia.id}")

    with record_frames(moderator) as recording:
        ana.put(f"/messages/{message['id']}/pin")

    assert recording.frames == []

from types import SimpleNamespace
from uuid import UUID

import pytest

from ourela.community.chat import group_channels
from ourela.community.privacy import erase_member_content, export_messages
from ourela.core.database import open_transaction
from tests.support.back_office import create_administrator, submit_form
from tests.support.chat import (
    list_history,
    open_direct_chat,
    record_frames,
    send_message,
)
from tests.support.uploads import post_upload


@pytest.fixture
def call_service(run_async):
    async def call_in_transaction(service, *arguments):
        async with open_transaction() as session:
            return await service(session, *arguments)

    return lambda service, *arguments: run_async(call_in_transaction, service, *arguments)


@pytest.fixture
def secret_message(ana, bia, channel_id):
    """A message of ana with a file, which bia is notified of, replies to and saves."""
    upload = post_upload(ana, "secret.pdf", b"%PDF-1.7").json()
    message = send_message(ana, channel_id, "@bia secret", attachmentId=upload["id"])
    send_message(bia, channel_id, "reply", replyToId=message["id"])
    bia.put(f"/saved-messages/{message['id']}")
    return SimpleNamespace(path=f"/messages/{message['id']}", id=message["id"], url=upload["url"])


def list_leaking_paths(member, channel_id, secret_message):
    history = f"/channels/{channel_id}/messages"
    paths = [history, f"{history}?after=0", secret_message.path, "/channels", "/notifications"]
    paths += ["/messages", "/messages?has=file", "/saved-messages"]
    return [path for path in paths if "secret" in member.get(path).text]


def test_removed_message_loses_its_text_everywhere(ana, bia, channel_id, secret_message):
    assert len(list_leaking_paths(bia, channel_id, secret_message)) == 8

    ana.delete(secret_message.path)

    assert list_leaking_paths(bia, channel_id, secret_message) == []


def test_removed_message_is_marked_in_history_and_reply_preview(
    ana, bia, channel_id, secret_message
):
    ana.delete(secret_message.path)

    reply, original = list_history(bia, channel_id)["items"]
    assert original["removed"] and reply["replyTo"]["removed"]


def test_removed_file_is_unavailable_to_its_uploader_too(ana, bia, secret_message):
    ana.delete(secret_message.path)

    assert [member.get(secret_message.url).status_code for member in (ana, bia)] == [404, 404]


def test_repeated_removal_is_broadcast_once(ana, bia, secret_message):
    with record_frames(bia) as recording:
        ana.delete(secret_message.path)
        ana.delete(secret_message.path)

    assert len(recording.filter_frames("message.removed")) == 1


def test_erasure_removes_the_text_everywhere(run_async, ana, bia, channel_id, secret_message):
    run_async(erase_member_content, ana.id)

    assert list_leaking_paths(bia, channel_id, secret_message) == []


def test_erasure_deletes_report_copies(run_async, ana, bia, moderator, secret_message):
    bia.post("/reports", json={"messageId": secret_message.id})

    run_async(erase_member_content, ana.id)

    assert moderator.get("/reports").json()["items"] == []


def test_erasure_covers_every_batch(monkeypatch, run_async, ana, bia, channel_id):
    monkeypatch.setattr("ourela.community.privacy.ERASURE_BATCH_SIZE", 2)
    for _ in range(5):
        send_message(ana, channel_id)

    run_async(erase_member_content, ana.id)

    assert [item["text"] for item in list_history(bia, channel_id, after=5)["items"]] == [None] * 5


def test_erasure_withdraws_reactions_in_a_new_revision(run_async, ana, bia, channel_id):
    message = send_message(bia, channel_id)
    ana.put(f"/messages/{message['id']}/reaction", json={"reaction": "love"})

    run_async(erase_member_content, ana.id)

    [change] = list_history(bia, channel_id, after=2)["items"]
    assert change["reactions"] == {}


def test_export_lists_own_messages_only(call_service, ana, secret_message):
    [row] = call_service(export_messages, ana.id)

    assert row.model_dump(exclude={"created_at"}) == {
        "channel": "Bridal makers",
        "text": "@bia secret",
        "attachment": "secret.pdf",
    }


def test_deleted_channel_deletes_its_files_and_notifications(
    call_service, ana, bia, channel_id, secret_message
):
    call_service(group_channels.delete_group_channel, UUID(channel_id))

    assert list_leaking_paths(bia, channel_id, secret_message) == []
    assert ana.get(secret_message.url).status_code == 404


def test_saved_channel_is_announced_to_members(client, database, ana):
    create_administrator(client, database)

    with record_frames(ana) as recording:
        submit_form(client, "/admin/channels/new", name="Bridal makers")

    assert len(recording.filter_frames("channels.changed")) == 1


@pytest.mark.parametrize("suffix", ["", "/delete"])
def test_direct_chat_cannot_be_administered(client, database, ana, bia, suffix):
    channel_id = open_direct_chat(ana, bia)
    create_administrator(client, database)

    submit_form(client, f"/admin/channels/{channel_id}{suffix}", name="Renamed")

    assert ana.get(f"/channels/{channel_id}").json()["type"] == "direct"

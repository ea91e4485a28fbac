"""Factories and socket helpers for chat tests."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from ourela.community.chat.models import Channel, ChannelType
from tests.support.members import create_member
from tests.support.sockets import open_socket, receive_frame


def create_chat_member(client, database, username, **columns):
    accepted_at = datetime(2026, 1, 1, tzinfo=UTC)
    return create_member(
        client, database, username=username, **{"rules_accepted_at": accepted_at, **columns}
    )


def create_channel(database, name="Bridal makers", **columns):
    channel = Channel(type=ChannelType.GROUP, name=name, **columns)
    database.add(channel)
    database.commit()
    return str(channel.id)


def open_direct_chat(member, peer):
    return member.post("/channels/direct", json={"memberId": str(peer.id)}).json()["id"]


def build_send_frame(channel_id, text, **fields):
    identity = {"type": "message.send", "channelId": channel_id, "clientMessageId": str(uuid4())}
    return identity | {"text": text} | fields


def receive_until(socket, *frame_types):
    while (frame := receive_frame(socket))["type"] not in frame_types:
        pass
    return frame


def receive_response(socket, sent_frame):
    """Return the `message.new` or `error` frame that responds to `sent_frame`."""
    while True:
        frame = receive_until(socket, "message.new", "error")
        if frame["type"] == "error" or (
            frame["message"]["clientMessageId"] == sent_frame["clientMessageId"]
        ):
            return frame


def try_send(member, channel_id, text="Hello", **fields):
    frame = build_send_frame(channel_id, text, **fields)
    with open_socket(member) as socket:
        socket.send_json(frame)
        return receive_response(socket, frame)


def send_message(member, channel_id, text="Hello", **fields):
    return try_send(member, channel_id, text, **fields)["message"]


def read_channel(member, channel_id, **fields):
    with open_socket(member) as socket:
        socket.send_json({"type": "channel.read", "channelId": channel_id, **fields})
        return receive_until(socket, "unread.update", "error")


def react_to_message(member, message, reaction):
    return member.put(f"/messages/{message['id']}/reaction", json={"reaction": reaction})


def pin_message(member, message):
    return member.put(f"/messages/{message['id']}/pin")


def list_history(member, channel_id, **parameters):
    return member.get(f"/channels/{channel_id}/messages", params=parameters).json()


def list_texts(member, channel_id, **parameters):
    return [message["text"] for message in list_history(member, channel_id, **parameters)["items"]]


def search_texts(member, **parameters):
    results = member.get("/messages", params=parameters).json()["items"]
    return [result["message"]["text"] for result in results]


def get_channel(member, channel_id):
    return member.get(f"/channels/{channel_id}").json()


def list_notifications(member):
    return member.get("/notifications").json()["items"]


def list_unread_bodies(member):
    return [item["body"] for item in list_notifications(member) if not item["readAt"]]


@dataclass
class FrameRecording:
    socket: object
    frames: list

    def filter_frames(self, frame_type):
        return [frame for frame in self.frames if frame["type"] == frame_type]


@contextmanager
def record_frames(member):
    """Collect the frames that reach `member` during the block."""
    with open_socket(member) as socket:
        recording = FrameRecording(socket, [])
        yield recording
        # This event is published last, so it marks the end of the block's frames.
        member.delete(f"/blocks/{uuid4()}")
        while (frame := receive_frame(socket))["type"] != "blocks.changed":
            recording.frames.append(frame)


@pytest.fixture
def ana(client, database):
    return create_chat_member(client, database, "ana")


@pytest.fixture
def bia(client, database):
    return create_chat_member(client, database, "bia")


@pytest.fixture
def moderator(client, database):
    return create_chat_member(client, database, "ines", role="moderator")


@pytest.fixture
def channel_id(database):
    return create_channel(database)

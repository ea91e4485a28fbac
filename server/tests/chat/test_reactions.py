from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.chat import (
    react_to_message,
    record_frames,
    send_message,
)


@pytest.fixture
def message(ana, channel_id):
    return send_message(ana, channel_id)


def test_reaction_replaces_the_members_previous_one(ana, bia, message):
    react_to_message(ana, message, "like")
    react_to_message(bia, message, "like")

    reactions = react_to_message(bia, message, "love").json()["reactions"]

    assert reactions == {str(ana.id): "like", str(bia.id): "love"}


def test_null_reaction_withdraws_it(ana, message):
    react_to_message(ana, message, "like")

    assert react_to_message(ana, message, None).json()["reactions"] == {}


def test_reaction_frame_holds_only_the_change(ana, bia, channel_id, message):
    react_to_message(ana, message, "like")

    with record_frames(ana) as recording:
        react_to_message(bia, message, "love")

    assert recording.frames == [
        {
            "type": "message.reacted",
            "channelId": channel_id,
            "messageId": message["id"],
            "revision": 3,
            "memberId": str(bia.id),
            "reaction": "love",
        }
    ]


def test_thirty_first_reaction_in_ten_seconds_is_rejected(ana, message):
    with time_machine.travel(datetime.now(UTC), tick=False):
        statuses = [react_to_message(ana, message, "like").status_code for _ in range(31)]

    assert statuses == [200] * 30 + [429]

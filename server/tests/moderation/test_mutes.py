from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.chat import create_chat_member, get_channel, send_message, try_send


def mute_member(moderator, member, duration="hour"):
    return moderator.put(f"/mutes/{member.id}", json={"duration": duration})


def test_muted_member_cannot_send_or_edit(ana, moderator, channel_id):
    message = send_message(ana, channel_id)

    mute_member(moderator, ana)

    assert try_send(ana, channel_id)["code"] == "muted"
    assert ana.patch(f"/messages/{message['id']}", json={"text": "new"}).json()["code"] == "muted"


def test_muted_member_gets_the_end_time(ana, moderator, channel_id):
    muted_until = mute_member(moderator, ana).json()["mutedUntil"]

    assert get_channel(ana, channel_id)["mutedUntil"] == muted_until


@pytest.mark.parametrize(("duration", "hours"), [("hour", 1), ("day", 24), ("week", 168)])
def test_mute_ends_after_its_duration(ana, moderator, channel_id, duration, hours):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        mute_member(moderator, ana, duration)
        clock.shift(timedelta(hours=hours, seconds=-1))
        response_before_end = try_send(ana, channel_id)
        clock.shift(timedelta(seconds=1))

        assert response_before_end["code"] == "muted"
        assert try_send(ana, channel_id)["type"] == "message.new"


def test_unmuted_member_can_send(ana, moderator, channel_id):
    mute_member(moderator, ana)

    moderator.delete(f"/mutes/{ana.id}")

    assert try_send(ana, channel_id)["type"] == "message.new"


def test_mute_is_shown_on_the_card_to_moderators_only(ana, bia, moderator):
    mute_member(moderator, ana)

    assert moderator.get(f"/members/{ana.id}").json()["mutedUntil"] is not None
    assert bia.get(f"/members/{ana.id}").json()["mutedUntil"] is None


def test_log_marks_a_mute_while_it_is_active(ana, bia, moderator):
    mute_member(moderator, ana)
    mute_member(moderator, bia)
    moderator.delete(f"/mutes/{ana.id}")

    entries = moderator.get("/moderation-actions").json()["items"]

    assert [entry["subject"]["id"] for entry in entries if entry["isMuteActive"]] == [str(bia.id)]


def test_only_an_administrator_mutes_a_moderator(client, database, moderator):
    other_moderator = create_chat_member(client, database, "rita", role="moderator")
    administrator = create_chat_member(client, database, "alice", role="admin")

    assert mute_member(other_moderator, moderator).status_code == 403
    assert mute_member(administrator, moderator).status_code == 200


def test_actions_are_recorded_with_their_moderator(ana, moderator, channel_id):
    moderator.delete(f"/messages/{send_message(ana, channel_id)['id']}")
    mute_member(moderator, ana)
    moderator.delete(f"/mutes/{ana.id}")

    entries = moderator.get("/moderation-actions").json()["items"]

    expected_actions = ["member.unmuted", "member.muted", "message.removed"]
    assert [entry["action"] for entry in entries] == expected_actions
    assert {(entry["moderator"]["id"], entry["subject"]["id"]) for entry in entries} == {
        (str(moderator.id), str(ana.id))
    }


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/mutes/{id}", {"duration": "hour"}),
        ("DELETE", "/mutes/{id}", None),
        ("GET", "/reports", None),
        ("POST", "/reports/{id}/resolve", {"action": "dismiss"}),
        ("GET", "/moderation-actions", None),
    ],
)
def test_member_cannot_moderate(ana, bia, method, path, body):
    assert ana.request(method, path.format(id=bia.id), json=body).status_code == 403

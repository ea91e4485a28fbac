"""`ana` is on the channel's plan. `bia` was on it, and has since been moved to another."""

from uuid import UUID

import pytest

from ourela.community.chat.models import Channel
from ourela.members.models import Member
from ourela.plans.models import Plan
from tests.support.back_office import create_administrator, edit_member, read_form, submit_form
from tests.support.chat import (
    create_channel,
    get_channel,
    list_notifications,
    list_texts,
    pin_message,
    react_to_message,
    read_channel,
    receive_until,
    record_frames,
    search_texts,
    send_message,
    try_send,
)
from tests.support.members import update_member
from tests.support.memberships import import_members, run_action
from tests.support.sockets import open_socket
from tests.support.uploads import upload_photo, upload_voice_message


@pytest.fixture
def plan_id(database, ana):
    return database.get_one(Member, ana.id).plan_id


@pytest.fixture
def other_plan_id(database, bia):
    return database.get_one(Member, bia.id).plan_id


@pytest.fixture
def channel_id(database, ana, bia, plan_id, other_plan_id):
    """Both members still belong to it."""
    update_member(database, bia, plan_id=plan_id)
    return create_channel(database, plan_ids=[plan_id], image_id=UUID(upload_photo(ana)["id"]))


@pytest.fixture
def history(database, ana, bia, moderator, channel_id, other_plan_id):
    """The messages, by kind, after `bia` has lost the channel."""
    voice = send_message(ana, channel_id, "Tulle", attachmentId=upload_voice_message(ana)["id"])
    reply = send_message(bia, channel_id, "Thanks", replyToId=voice["id"])
    bia.put(f"/saved-messages/{voice['id']}")
    pin_message(moderator, voice)
    update_member(database, bia, plan_id=other_plan_id)
    return {"voice": voice, "reply": reply}


def test_every_route_to_a_lost_channel_answers_not_found(ana, bia, channel_id, history):
    voice, reply = history.values()
    requests = [
        ("GET", f"/channels/{channel_id}", None),
        ("PATCH", f"/channels/{channel_id}", {"silenced": True}),
        ("GET", f"/channels/{channel_id}/messages", None),
        ("GET", f"/channels/{channel_id}/messages?after=0", None),
        ("GET", f"/channels/{channel_id}/pins", None),
        ("GET", f"/members?channelId={channel_id}", None),
        ("GET", get_channel(ana, channel_id)["imageUrl"], None),
        ("GET", voice["attachment"]["url"], None),
        ("GET", f"{voice['attachment']['url']}/details", None),
        ("GET", f"/messages/{voice['id']}", None),
        ("PUT", f"/messages/{voice['id']}/reaction", {"reaction": "love"}),
        ("PUT", f"/messages/{voice['id']}/pin", None),
        ("DELETE", f"/messages/{voice['id']}/pin", None),
        ("PUT", f"/saved-messages/{voice['id']}", None),
        ("POST", "/reports", {"messageId": voice["id"]}),
        ("PATCH", f"/messages/{reply['id']}", {"text": "Edited"}),
        ("DELETE", f"/messages/{reply['id']}", None),
        ("GET", f"/sent-messages/{reply['clientMessageId']}", None),
    ]

    statuses = {
        (method, path): bia.request(method, path, json=body).status_code
        for method, path, body in requests
    }

    assert statuses == dict.fromkeys(statuses, 404)


@pytest.mark.parametrize(
    "path",
    [
        "/channels",
        "/messages?q=tulle",
        "/messages?q=bridal",
        "/messages?has=file",
        "/saved-messages",
    ],
)
def test_lists_omit_a_lost_channel(bia, history, path):
    assert bia.get(path).json()["items"] == []


def test_search_inside_a_lost_channel_finds_nothing(bia, channel_id, history):
    assert search_texts(bia, q="tulle", channelId=channel_id) == []


def test_home_does_not_count_a_lost_channel(ana, bia, history):
    counts = [member.get("/home").json()["community"]["unreadChatCount"] for member in (ana, bia)]

    assert counts == [1, 0]


def test_socket_refuses_sending_and_reading(bia, channel_id, history):
    assert try_send(bia, channel_id)["code"] == "not_found"
    assert read_channel(bia, channel_id)["code"] == "not_found"


def test_repeated_id_does_not_reveal_a_message_of_a_lost_channel(database, bia, history):
    open_channel_id = create_channel(database, "Everyone")

    frame = try_send(bia, open_channel_id, clientMessageId=history["reply"]["clientMessageId"])

    assert frame["code"] == "not_found"


def test_no_frame_of_a_lost_channel_arrives(ana, bia, moderator, channel_id, history):
    with record_frames(bia) as recording:
        message = send_message(ana, channel_id, "@bia look", replyToId=history["reply"]["id"])
        ana.patch(f"/messages/{message['id']}", json={"text": "@bia look again"})
        react_to_message(ana, message, "love")
        pin_message(moderator, message)
        ana.delete(f"/messages/{message['id']}")

    assert recording.frames == []


def test_member_outside_the_channel_is_not_mentioned_or_notified(ana, bia, channel_id, history):
    message = send_message(
        ana, channel_id, "@bia", mentions=[str(bia.id)], replyToId=history["reply"]["id"]
    )

    assert (message["mentions"], list_notifications(bia)) == ([], [])


def test_only_the_channels_members_are_suggested_and_counted(ana, channel_id, history):
    suggestions = ana.get("/members", params={"channelId": channel_id}).json()["items"]

    assert [member["username"] for member in suggestions] == ["ines"]
    assert get_channel(ana, channel_id)["memberCount"] == 2


def test_staff_of_another_plan_belong_to_the_channel(ana, moderator, channel_id):
    with record_frames(moderator) as recording:
        send_message(ana, channel_id, "Tulle")

    assert len(recording.filter_frames("message.new")) == 1
    assert list_texts(moderator, channel_id) == ["Tulle"]


def test_plan_change_applies_to_an_open_socket(
    client, database, ana, bia, channel_id, plan_id, other_plan_id
):
    create_administrator(client, database)

    with open_socket(bia) as socket:
        edit_member(client, bia, plan_id=str(other_plan_id))
        receive_until(socket, "member.updated")
        send_message(ana, channel_id, "While away")
        edit_member(client, bia, plan_id=str(plan_id))
        send_message(ana, channel_id, "Welcome back")

        assert receive_until(socket, "message.new")["message"]["text"] == "Welcome back"


@pytest.mark.parametrize("cause", ["member", "bulk", "import", "channel"])
def test_losing_a_channel_deletes_its_notifications(
    client, database, ana, bia, channel_id, other_plan_id, cause
):
    update_member(database, bia, email="bia@example.com", operator_email="bia@example.com")
    send_message(ana, channel_id, "@bia limited")
    send_message(ana, create_channel(database, "Everyone"), "@bia open")
    create_administrator(client, database)

    if cause == "member":
        edit_member(client, bia, plan_id=str(other_plan_id))
    elif cause == "bulk":
        run_action(client, "change-plan", f"id={bia.id}", plan_id=str(other_plan_id))
    elif cause == "import":
        import_members(client, "Email,Plan\nbia@example.com,Plan of bia\n")
    else:
        path = f"/admin/channels/{channel_id}"
        submit_form(client, path, **read_form(client, path) | {"plan_ids": str(other_plan_id)})

    assert [item["body"] for item in list_notifications(bia)] == ["@bia open"]


def test_channel_of_a_deleted_plan_stays_limited_after_an_edit(client, database, ana):
    plan = Plan(name="Founders", modules=["community"])
    channel_id = create_channel(database, plan_ids=[plan.id])
    create_administrator(client, database)
    path = f"/admin/channels/{channel_id}"

    submit_form(client, path, **read_form(client, path) | {"name": "Renamed"})

    assert database.get_one(Channel, channel_id, populate_existing=True).name == "Renamed"
    assert ana.get("/channels").json()["items"] == []


def test_form_sets_and_clears_both_limits(client, database, ana, plan_id):
    channel_id = create_channel(database)
    create_administrator(client, database)
    path = f"/admin/channels/{channel_id}"
    states = []

    for fields in ({"plan_ids": str(plan_id), "is_read_only": "y"}, {}):
        submit_form(
            client, path, name="News", baseline=read_form(client, path)["baseline"], **fields
        )
        channel = get_channel(ana, channel_id)
        states.append((channel["isLimited"], channel["planNames"], channel["isReadOnly"]))

    assert states == [(True, ["Plan of ana"], True), (False, [], False)]


def test_read_only_channel_takes_staff_posts_and_members_reactions(database, ana, moderator):
    channel_id = create_channel(database, is_read_only=True)

    message = send_message(moderator, channel_id)

    assert try_send(ana, channel_id)["code"] == "read_only"
    assert react_to_message(ana, message, "love").status_code == 200

from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import event

from ourela.core.database import get_read_engine, get_write_engine
from ourela.members.models import Member
from tests.support.chat import (
    create_channel,
    create_chat_member,
    open_direct_chat,
    receive_until,
    record_frames,
)
from tests.support.sockets import open_socket


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller


def send_and_wait(socket, *frames):
    for frame in (*frames, {"type": "ping"}):
        socket.send_json(frame)
    receive_until(socket, "pong")


def report_typing(member, channel_id, count=1):
    with open_socket(member) as socket:
        send_and_wait(socket, *[{"type": "typing.send", "channelId": channel_id}] * count)


@contextmanager
def record_typists(member, viewed_channel_id):
    """Yield a list, which holds the names of the typing frames after the block."""
    names = []
    with record_frames(member) as recording:
        send_and_wait(recording.socket, {"type": "channel.view", "channelId": viewed_channel_id})
        yield names
    names += [frame["displayName"] for frame in recording.filter_frames("typing.update")]


def test_typing_reaches_only_others_with_the_room_open(ana, bia, moderator, channel_id):
    with (
        record_typists(bia, channel_id) as in_room,
        record_typists(moderator, str(uuid4())) as elsewhere,
        record_typists(ana, channel_id) as own,
    ):
        report_typing(ana, channel_id)

    assert (in_room, elsewhere, own) == (["Ana"], [], [])


def test_member_is_relayed_once_in_each_window(clock, ana, bia, channel_id):
    with record_typists(bia, channel_id) as names:
        report_typing(ana, channel_id, count=20)
        clock.shift(timedelta(seconds=3))
        report_typing(ana, channel_id)

    assert names == ["Ana", "Ana"]


def test_channel_relays_three_members_in_a_window(client, database, bia, channel_id):
    with record_typists(bia, channel_id) as names:
        for index in range(5):
            report_typing(create_chat_member(client, database, f"maker{index}"), channel_id)

    assert names == ["Maker0", "Maker1", "Maker2"]


@pytest.mark.parametrize("is_direct", [False, True])
def test_typing_never_crosses_a_block(ana, bia, channel_id, is_direct):
    channel_id = open_direct_chat(ana, bia) if is_direct else channel_id
    ana.put(f"/blocks/{bia.id}")

    with record_typists(ana, channel_id) as blocker, record_typists(bia, channel_id) as blocked:
        report_typing(ana, channel_id)
        report_typing(bia, channel_id)

    assert (blocker, blocked) == ([], [])


@pytest.mark.parametrize("is_direct", [False, True])
def test_outsider_neither_sees_nor_causes_typing(database, ana, bia, moderator, is_direct):
    plan_ids = [database.get_one(Member, ana.id).plan_id]
    channel_id = (
        open_direct_chat(ana, moderator)
        if is_direct
        else create_channel(database, plan_ids=plan_ids)
    )

    with (
        record_typists(bia, channel_id) as outside,
        record_typists(moderator, channel_id) as inside,
    ):
        report_typing(bia, channel_id)
        report_typing(ana, channel_id)

    assert (outside, inside) == ([], ["Ana"])


def test_muted_member_is_not_shown_typing(ana, bia, moderator, channel_id):
    moderator.put(f"/mutes/{ana.id}", json={"duration": "hour"})

    with record_typists(bia, channel_id) as names:
        report_typing(ana, channel_id)

    assert names == []


def test_typing_only_reads_the_database(ana, channel_id):
    verbs = set()
    engines = [get_read_engine().sync_engine, get_write_engine().sync_engine]

    def record_verb(connection, cursor, statement, *arguments):
        verbs.add(statement.split()[0])

    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_verb)
    report_typing(ana, channel_id)
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_verb)

    assert verbs == {"SELECT"}

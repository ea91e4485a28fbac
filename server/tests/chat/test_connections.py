from types import SimpleNamespace

import pytest
from starlette.websockets import WebSocketDisconnect

from ourela.core.database import open_transaction
from ourela.core.events import queue_reauthentication
from ourela.members.models import AccountStatus, Member
from ourela.realtime.connection import MAX_QUEUED_FRAMES, CloseCode, Connection
from tests.support.chat import send_message
from tests.support.sockets import open_socket


def test_suspended_member_gets_nothing_and_is_disconnected(run_async, ana, bia, channel_id):
    async def suspend_member():
        async with open_transaction() as session:
            (await session.get_one(Member, bia.id)).account_status = AccountStatus.SUSPENDED
            queue_reauthentication(session, [bia.id])

    with open_socket(bia) as socket:
        run_async(suspend_member)
        send_message(ana, channel_id, "@bia hello")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == CloseCode.INACTIVE


def test_connection_that_does_not_drain_is_closed_without_blocking(run_async):
    async def overflow_queue():
        connection = Connection(SimpleNamespace(), SimpleNamespace())
        for _ in range(MAX_QUEUED_FRAMES + 1):
            connection.send_text("{}")
        return connection.close_code.result()

    assert run_async(overflow_queue) == CloseCode.SLOW_CONSUMER

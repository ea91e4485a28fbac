import pytest
from starlette.websockets import WebSocketDisconnect
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from ourela.core.database import open_transaction
from ourela.core.events import queue_frame, queue_reauthentication
from ourela.members.models import AccountStatus, Member
from ourela.realtime.connection import CloseCode
from ourela.realtime.schemas import ErrorFrame
from tests.support.chat import send_message
from tests.support.processes import create_api_process
from tests.support.sockets import open_socket, receive_frame


def test_suspended_member_is_disconnected_before_the_next_message(run_async, ana, bia, channel_id):
    async def suspend_member():
        async with open_transaction() as session:
            (await session.get_one(Member, bia.id)).account_status = AccountStatus.SUSPENDED
            queue_reauthentication(session, [bia.id])

    with open_socket(bia) as socket:
        run_async(suspend_member)
        send_message(ana, channel_id, "@bia hello")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            receive_frame(socket)

    assert disconnect.value.code == CloseCode.INACTIVE


@pytest.mark.slow
def test_slow_client_is_disconnected_while_others_keep_receiving(run_async, ana, bia):
    batch_size, batch_count = 50, 30

    async def publish_batch():
        async with open_transaction() as session:
            for _ in range(batch_size):
                queue_frame(
                    session, ErrorFrame(code="filler", message="x" * 30_000), member_ids=None
                )

    with (
        create_api_process() as api,
        connect(f"ws://127.0.0.1:{api.port}/ws?token={ana.token}", max_queue=1) as slow_socket,
        connect(f"ws://127.0.0.1:{api.port}/ws?token={bia.token}") as fast_socket,
    ):
        for socket in (slow_socket, fast_socket):
            assert "ready" in socket.recv(timeout=10)
        for _ in range(batch_count):
            run_async(publish_batch)
            assert all("filler" in fast_socket.recv(timeout=10) for _ in range(batch_size))

        with pytest.raises(ConnectionClosed):
            for _ in range(batch_size * batch_count):
                slow_socket.recv(timeout=10)

"""Two API processes and a private Redis, one of which is killed in mid-conversation."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, suppress

import httpx2
import pytest
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from tests.support.chat import build_send_frame
from tests.support.processes import create_api_process, create_redis_process, wait_until

pytestmark = pytest.mark.slow

MESSAGES_PER_MEMBER = 15
CONNECTION_ERRORS = (OSError, WebSocketException, httpx2.TransportError)


class ProtocolClient:
    """Follows docs/chat-protocol.md: repeat until confirmed, catch up after a gap or reconnect."""

    def __init__(self, member, port, channel_id):
        self.member, self.address, self.channel_id = member, f"127.0.0.1:{port}", channel_id
        self.messages = []
        self.socket = None
        self.resources = ExitStack()
        self.connection_count = 0

    @property
    def texts(self):
        return [message["text"] for message in self.messages]

    @property
    def revision(self):
        return self.messages[-1]["revision"] if self.messages else 0

    def sync_missed_messages(self):
        url = f"http://{self.address}/channels/{self.channel_id}/messages?after={self.revision}"
        self.messages += httpx2.get(url, headers=self.member.headers).json()["items"]

    def receive_frame(self):
        frame = json.loads(self.socket.recv(timeout=5))
        if frame["type"] == "ready":
            self.connection_count += 1
            self.sync_missed_messages()
        elif frame["type"] == "message.new" and frame["message"]["revision"] == self.revision + 1:
            self.messages.append(frame["message"])
        elif frame["type"] == "message.new" and frame["message"]["revision"] > self.revision:
            self.sync_missed_messages()

    def run_until(self, is_done, frame=None):
        def run_attempt():
            with suppress(*CONNECTION_ERRORS):
                url = f"ws://{self.address}/ws?token={self.member.token}"
                self.socket = self.socket or self.resources.enter_context(connect(url))
                if frame:
                    self.socket.send(json.dumps(frame))
                while not is_done():
                    self.receive_frame()
                return True
            self.close()
            return False

        wait_until(run_attempt)

    def send_messages(self, texts):
        for text in texts:
            frame = build_send_frame(self.channel_id, text)
            self.run_until(lambda text=text: text in self.texts, frame)
        self.run_until(lambda: len(self.messages) >= 2 * MESSAGES_PER_MEMBER)

    def close(self):
        self.resources.close()
        self.socket = None


@pytest.fixture
def processes():
    with ExitStack() as stack:
        redis = stack.enter_context(create_redis_process())
        redis_url = f"redis://127.0.0.1:{redis.port}"
        yield {
            "redis": redis,
            "first_api": stack.enter_context(create_api_process(REDIS_URL=redis_url)),
            "second_api": stack.enter_context(create_api_process(REDIS_URL=redis_url)),
        }


@pytest.mark.parametrize("restarted_name", ["first_api", "redis"])
def test_restart_leaves_each_message_once_in_order(processes, ana, bia, channel_id, restarted_name):
    clients = {
        "ana": ProtocolClient(ana, processes["first_api"].port, channel_id),
        "bia": ProtocolClient(bia, processes["second_api"].port, channel_id),
    }
    sent_texts = {name: [f"{name} {n}" for n in range(MESSAGES_PER_MEMBER)] for name in clients}
    clients["ana"].run_until(lambda: clients["ana"].connection_count == 1)

    def build_texts_with_restart():
        yield from sent_texts["bia"][:5]
        processes[restarted_name].kill()
        restart = pool.submit(processes[restarted_name].start)
        yield from sent_texts["bia"][5:]
        restart.result()

    with ThreadPoolExecutor(2) as pool:
        conversation = pool.submit(clients["ana"].send_messages, sent_texts["ana"])
        clients["bia"].send_messages(build_texts_with_restart())
        conversation.result()
    for client in clients.values():
        client.close()

    assert clients["ana"].connection_count > 1
    assert clients["ana"].texts == clients["bia"].texts
    for name, expected_texts in sent_texts.items():
        assert [text for text in clients["ana"].texts if text.startswith(name)] == expected_texts

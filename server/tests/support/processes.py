"""Server processes on free loopback ports, for tests that stop and start them."""

import os
import socket
import subprocess
import sys
import time

from tests.support.databases import SERVER_DIRECTORY

POLL_INTERVAL_SECONDS = 0.05


def wait_until(is_ready, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not is_ready():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{is_ready.__name__} is false after {timeout_seconds=}")
        time.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    """Runs `command` on a free port, for the duration of a `with` block."""

    def __init__(self, command, *, port_option="--port", **environment):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
        self._command = [*command, port_option, str(self.port)]
        self._environment = os.environ | environment

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *error):
        self.kill()

    def start(self):
        self.process = subprocess.Popen(
            self._command,
            env=self._environment,
            cwd=SERVER_DIRECTORY,
            stdout=subprocess.DEVNULL,
            stderr=subprocess.DEVNULL,
        )
        wait_until(self.is_listening)

    def kill(self):
        self.process.kill()
        self.process.wait(timeout=30)

    def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


def create_redis_process():
    return ServerProcess(["redis-server", "--bind", "127.0.0.1", "--save", ""])


def create_api_process(**environment):
    return ServerProcess([sys.executable, "-m", "ourela", "serve"], **environment)

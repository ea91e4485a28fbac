import json
import subprocess
import sys

import httpx2
import pytest
from websockets.sync.client import connect

from tests.support.databases import SERVER_DIRECTORY
from tests.support.members import PASSWORD
from tests.support.processes import create_api_process, wait_until


@pytest.fixture
def session_log(member):
    """The output of a real server process after a sign-in, a web session and a socket."""
    server = create_api_process()
    command = [sys.executable, "-m", "ourela", "serve", "--port", str(server.port)]
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True
    )
    try:
        wait_until(server.is_listening)
        with httpx2.Client(base_url=f"http://127.0.0.1:{server.port}") as client:
            client.post("/auth/login", json={"username": "marina", "password": PASSWORD})
            code = client.post("/auth/web-session", headers=member.headers).json()["code"]
            response = client.get("/web/session", params={"code": code})
            client.get(f"/q/{code}")
        with connect(f"ws://127.0.0.1:{server.port}/ws?token={member.token}") as socket:
            socket.recv()
    finally:
        process.terminate()
    return process.communicate()[0], code, response.headers["x-request-id"]


def test_log_holds_no_token_code_or_password(member, session_log):
    log, code, _ = session_log

    assert [secret for secret in (member.token, code, PASSWORD) if secret in log] == []


def test_log_entry_has_the_request_id_of_the_response(session_log):
    log, _, request_id = session_log

    [entry] = [json.loads(line) for line in log.splitlines() if request_id in line]

    assert (entry["route"], entry["endpoint"]) == ("/web/session", "exchange_code")
    assert entry["status"] == 303

"""The development demo data, which has records of every feature."""

import json
import os
import subprocess
import sys

from tests.support.databases import SERVER_DIRECTORY
from tests.support.members import MemberClient

REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
PASSWORD = json.loads((REPOSITORY_DIRECTORY / "dev" / "logins.json").read_text("utf-8"))["password"]


def load_demo_data():
    subprocess.run(
        [sys.executable, "-m", "dev.database"],
        cwd=REPOSITORY_DIRECTORY,
        env=os.environ | {"PYTHONPATH": str(SERVER_DIRECTORY)},
        check=True,
    )


def sign_in_demo_member(client, username):
    body = client.post("/auth/login", json={"username": username, "password": PASSWORD}).json()
    return MemberClient(client, body["member"]["id"], username, body["token"])

import subprocess
import sys

from ourela.plans.models import Plan
from tests.support.databases import SERVER_DIRECTORY


def run_create_member(*arguments, password="a long password"):
    command = [sys.executable, "-m", "ourela", "create-member", *arguments]
    return subprocess.run(
        command, input=f"{password}\n", cwd=SERVER_DIRECTORY, capture_output=True, text=True
    )


def test_create_member_makes_an_administrator_with_every_module(client):
    run_create_member("alice", "--role", "admin")

    body = {"username": "alice", "password": "a long password"}
    member = client.post("/auth/login", json=body).json()["member"]

    assert (member["role"], len(member["plan"]["modules"])) == ("admin", 6)


def test_create_member_avoids_the_name_of_a_reduced_plan(database):
    database.add(Plan(name="Complete", modules=["pricing"]))
    database.commit()

    assert "plan=Complete 2" in run_create_member("alice").stdout


def test_create_member_names_an_unknown_plan(database):
    result = run_create_member("alice", "--plan", "Gold")

    assert (result.returncode, "Gold" in result.stderr) == (2, True)

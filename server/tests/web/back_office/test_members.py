import re

import pytest
from sqlmodel import select
from starlette.websockets import WebSocketDisconnect

from ourela.members.models import Member
from tests.support.back_office import create_administrator, edit_member, read_form, submit_form
from tests.support.mail import find_link
from tests.support.members import create_member, update_member
from tests.support.sockets import open_socket, receive_frame


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database)


@pytest.fixture
def plan_id(administrator):
    return administrator.get("/me").json()["planId"]


def invite_list(client, plan_id, people):
    return submit_form(client, "/admin/members/invite-list", plan_id=plan_id, people=people)


def list_invited(database):
    members = database.exec(select(Member).filter_by(password_hash=None).order_by(Member.username))
    return [(member.username, member.display_name, member.email) for member in members]


def test_invitation_shows_a_link_that_sets_the_password(client, plan_id):
    page = submit_form(
        client, "/admin/members/invite", username="Rita", display_name="Rita Moura", plan_id=plan_id
    )

    link = find_link(page.text)

    assert "Hello, Rita" in client.get(link).text


@pytest.mark.parametrize(
    ("old_email", "expected_status"),
    [("rtia@atelie.example", 410), ("rita@atelie.example", 200), (None, 200)],
)
def test_replacing_an_address_revokes_the_sign_in_link(
    client, database, old_email, expected_status
):
    rita = create_member(client, database, username="rita", email=old_email)
    page = submit_form(client, f"/admin/members/{rita.id}/link")
    link = find_link(page.text)

    edit_member(client, rita, email="rita@atelie.example")

    assert client.get(link).status_code == expected_status


def test_invitation_refuses_a_taken_username(client, plan_id):
    page = submit_form(
        client, "/admin/members/invite", username="ALICE", display_name="Alice Two", plan_id=plan_id
    )

    assert "That username is taken." in page.text


def test_refused_invitation_keeps_the_input(client, plan_id):
    page = submit_form(
        client, "/admin/members/invite", username="ALICE", display_name="Alice Two", plan_id=plan_id
    )

    assert 'value="Alice Two"' in page.text


@pytest.mark.parametrize(
    "people",
    [
        "ana, Ana Lima, ana@atelie.example\nrita",
        "ana\tana@atelie.example\tAna Lima\r\n\r\n@rita\t\t\r\n",
        'Ana;"Ana Lima";ana@atelie.example\nrita;;',
    ],
)
def test_pasted_list_invites_each_person(client, database, plan_id, people):
    invite_list(client, plan_id, people)

    assert list_invited(database) == [
        ("ana", "Ana Lima", "ana@atelie.example"),
        ("rita", "rita", None),
    ]


@pytest.mark.parametrize("second_line", ["ana", "x", "rita, Rita, rita@", "rita, Moura, Rita"])
def test_pasted_list_error_names_the_invalid_line(client, plan_id, second_line):
    assert "Line 2:" in invite_list(client, plan_id, f"ana\n{second_line}").text


def test_pasted_list_with_an_invalid_line_invites_nobody(client, database, plan_id):
    invite_list(client, plan_id, "ana\nx")

    assert list_invited(database) == []


def test_reactivation_does_not_resume_an_old_session(client, database, member):
    path = f"/admin/members/{member.id}"
    update_member(database, member, account_status="suspended")

    submit_form(client, path, **read_form(client, path) | {"status": "active"})

    assert member.get("/me").status_code == 401


def test_suspension_closes_the_members_socket(client, member):
    with open_socket(member) as socket:
        edit_member(client, member, status="suspended")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            receive_frame(socket)

    assert disconnect.value.code == 4403


def test_plan_change_is_announced_on_the_socket(client, member, plan_id):
    with open_socket(member) as socket:
        edit_member(client, member, plan_id=plan_id)

        assert receive_frame(socket) == {"type": "member.updated"}


def test_change_is_recorded_with_its_author(client, member):
    edit_member(client, member, role="moderator")

    assert "Alice changed the role of Marina Costa" in client.get("/admin/activity").text


@pytest.mark.parametrize("change", [{"role": "member"}, {"status": "inactive"}])
def test_last_administrator_cannot_lose_access(client, administrator, change):
    page = edit_member(client, administrator, **change)

    assert "only administrator" in page.text
    assert administrator.get("/me").json()["role"] == "admin"


def test_administrator_can_step_down_when_there_is_another(client, database, administrator):
    create_member(client, database, role="admin")

    edit_member(client, administrator, role="member")

    assert administrator.get("/me").json()["role"] == "member"


@pytest.mark.parametrize(
    "query", ["INES f", "inês", "COSTUREIRA@", "ateliê.example", "atelie.ex", "faria @ines"]
)
def test_list_is_searched_without_case_or_accents(client, database, member, query):
    email = "costureira@ateliê.example"
    create_member(client, database, username="ines", display_name="Inês Faria", email=email)

    page = client.get("/admin/members", params={"q": query}).text

    assert re.findall("<strong>(Inês Faria|Marina Costa)", page) == ["Inês Faria"]


def test_search_form_keeps_the_status_filter(client):
    assert 'name="status" value="inactive"' in client.get("/admin/members?status=inactive").text


def test_list_continues_on_the_next_page(client, database):
    for index in range(25):
        create_member(client, database, username=f"maker{index:02}")

    next_query = re.search(r'href="(\?cursor=[^"]+)"', client.get("/admin/members").text)[1]

    assert re.findall(r"@maker\d+", client.get(f"/admin/members{next_query}").text) == ["@maker24"]

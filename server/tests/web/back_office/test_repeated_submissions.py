from uuid import uuid4

import pytest
from sqlmodel import select

from ourela.academy.models import Lesson
from ourela.audit.models import AuditEntry
from ourela.plans.models import Plan
from tests.support.back_office import create_administrator, parse_form, read_form, submit_form
from tests.support.mail import deliver_mail, find_link
from tests.support.members import update_member
from tests.support.notifications import list_notification_titles
from tests.support.uploads import build_image

INVITATIONS = [
    ("/admin/members/invite-list", {"people": "rita, Rita Moura, rita@atelie.example"}),
    (
        "/admin/members/invite",
        {"username": "rita", "display_name": "Rita Moura", "email": "rita@atelie.example"},
    ),
]


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database)


def submit_twice(client, path, files=None, **fields):
    form = read_form(client, path) | fields
    return [submit_form(client, path, files, **form) for _ in range(2)]


@pytest.mark.parametrize(("path", "fields"), INVITATIONS)
def test_repeated_invitation_shows_the_same_link(client, path, fields):
    first_page, second_page = submit_twice(client, path, **fields)

    assert find_link(second_page.text) == find_link(first_page.text)


@pytest.mark.parametrize(("path", "fields"), INVITATIONS)
def test_repeated_invitation_sends_one_mail(client, path, fields):
    submit_twice(client, path, **fields)

    assert len(deliver_mail(client)) == 1


def test_repeated_sign_in_link_request_sends_one_mail(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    form = parse_form(client.get(f"/admin/members/{member.id}"), "form[action$=link]")
    submit_form(client, f"/admin/members/{member.id}/link", **form)
    deliver_mail(client)

    submit_form(client, f"/admin/members/{member.id}/link", **form)

    assert deliver_mail(client) == []


def test_repeated_create_with_an_edit_updates_the_one_record(client, database):
    form = read_form(client, "/admin/plans/new")
    submit_form(client, "/admin/plans/new", **form | {"name": "Gold"})

    submit_form(client, "/admin/plans/new", **form | {"name": "Golden"})

    assert set(database.exec(select(Plan.name))) == {"Golden", "Plan of alice"}


def test_repeated_plan_create_is_logged_once(client, database):
    submit_twice(client, "/admin/plans/new", name="Gold")

    assert database.exec(select(AuditEntry.action)).all() == ["plan.created"]


def test_repeated_cancellation_of_a_deletion_shows_the_success_page(client, member):
    path = f"/admin/deletions/{member.post('/me/deletion-request').json()['id']}/cancel"
    submit_form(client, path)

    assert "The deletion is cancelled" in submit_form(client, path).text


def test_repeated_channel_create_stores_one_channel(client, member):
    submit_twice(client, "/admin/channels/new", name="Bridal makers")

    assert len(member.get("/channels").json()["items"]) == 1


def test_repeated_catalog_create_stores_one_item(client, member):
    files = {"images": ("item.png", build_image())}

    submit_twice(
        client, "/admin/catalog/new", files, title="Veil", description="A", category="Kits"
    )

    assert len(member.get("/catalog").json()["items"]) == 1


@pytest.mark.parametrize("section", ["plans", "channels", "catalog", "courses", "courses/lessons"])
def test_deleting_an_already_deleted_record_shows_the_success_page(client, section):
    assert "Deleted." in submit_form(client, f"/admin/{section}/{uuid4()}/delete").text


@pytest.fixture
def new_lesson_path(client):
    course_page = submit_form(client, "/admin/courses/new", title="Pricing", is_published="y")
    return f"{course_page.url.path}/lessons/new"


def test_repeated_lesson_create_notifies_once(client, member, new_lesson_path):
    submit_twice(client, new_lesson_path, title="Costs", body="Add them up.", is_published="y")

    assert list_notification_titles(member) == ["New lesson in Pricing"]


def test_repeated_lesson_edit_links_its_file_once(client, database, new_lesson_path):
    submit_form(client, new_lesson_path, title="Costs", body="Add them up.")
    path = f"/admin/courses/lessons/{database.exec(select(Lesson.id)).one()}"

    submit_twice(client, path, {"files": ("sheet.csv", b"1,2")})

    assert database.exec(select(Lesson.body)).one().count("/uploads/") == 1

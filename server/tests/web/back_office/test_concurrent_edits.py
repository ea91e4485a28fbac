import pytest
from sqlmodel import select

from ourela.academy.models import Lesson
from ourela.plans.models import Plan
from tests.support.back_office import create_administrator, parse_form, read_form, submit_form
from tests.support.members import update_member
from tests.support.memberships import load_member


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database)


@pytest.fixture
def path(member):
    return f"/admin/members/{member.id}"


@pytest.mark.parametrize(
    ("column", "newer_value"), [("email", "new@atelie.example"), ("account_status", "suspended")]
)
def test_untouched_field_keeps_its_newer_value(client, database, member, path, column, newer_value):
    form = read_form(client, path)
    update_member(database, member, **{column: newer_value})

    submit_form(client, path, **form | {"role": "moderator"})

    assert getattr(load_member(database, member), column) == newer_value


def test_edit_is_saved_when_another_field_changed_elsewhere(client, database, member, path):
    form = read_form(client, path)
    update_member(database, member, email="new@atelie.example")

    submit_form(client, path, **form | {"role": "moderator"})

    assert load_member(database, member).role == "moderator"


@pytest.fixture
def conflict_page(client, database, member, path):
    form = read_form(client, path)
    update_member(database, member, display_name="Newer Name")
    return submit_form(client, path, **form | {"display_name": "Typed Name"})


def test_conflicting_edit_is_not_saved(database, member, conflict_page):
    assert load_member(database, member).display_name == "Newer Name"


@pytest.mark.parametrize("markup", ['value="Typed Name"', 'class="newer-value">Newer Name'])
def test_conflict_page_shows_both_versions(conflict_page, markup):
    assert markup in conflict_page.text


def test_saving_again_after_a_conflict_stores_the_edit(
    client, database, member, path, conflict_page
):
    submit_form(client, path, **parse_form(conflict_page))

    assert load_member(database, member).display_name == "Typed Name"


def test_untouched_checkboxes_keep_their_newer_value(client, database, member):
    path = f"/admin/plans/{load_member(database, member).plan_id}"
    form = read_form(client, path)
    submit_form(client, path, **form | {"modules": ["pricing"]})

    submit_form(client, path, **form | {"name": "Studio"})

    assert database.exec(select(Plan.modules).filter_by(name="Studio")).one() == ["pricing"]


def test_renaming_a_lesson_keeps_the_rewrite_from_another_tab(client, database):
    course_page = submit_form(client, "/admin/courses/new", title="Pricing")
    submit_form(client, f"{course_page.url.path}/lessons/new", title="Costs", body="First\r\ndraft")
    path = f"/admin/courses/lessons/{database.exec(select(Lesson.id)).one()}"
    form = read_form(client, path)
    submit_form(client, path, **form | {"body": "Rewritten"})

    submit_form(client, path, **form | {"title": "Real costs"})

    assert database.exec(select(Lesson.title, Lesson.body)).one() == ("Real costs", "Rewritten")

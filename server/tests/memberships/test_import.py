from datetime import date

import pytest
from sqlmodel import col, select

from ourela.members.models import Member
from ourela.memberships.importing.models import MemberImport
from ourela.memberships.importing.tasks import apply_queued_imports
from tests.support.back_office import read_form, submit_form
from tests.support.mail import deliver_mail
from tests.support.members import create_member
from tests.support.memberships import import_members, load_member, upload_members
from tests.support.pricing import build_xlsx

RITA = "Name,Email\nRita de Sá Moura,rita@example.com"


@pytest.fixture
def plan_query(administrator):
    return f"plan={administrator.get('/me').json()['planId']}"


@pytest.fixture
def rita(client, database):
    email = "rita@example.com"
    return create_member(
        client, database, display_name="Rita", email=email, operator_email=email, role="moderator"
    )


def list_invited(database, column):
    statement = select(column).filter_by(password_hash=None).order_by(col(Member.email))
    return database.exec(statement).all()


def read_preview(client, content, query):
    return client.get(f"{upload_members(client, content)}/preview?{query}").text


def test_usernames_are_generated_and_numbered(client, database, plan_query):
    import_members(
        client, f"{RITA}\nRita Moura,second@example.com\n李,third@example.com", plan_query
    )

    assert list_invited(database, Member.username) == ["rita.moura", "rita.moura2", "makerli"]


@pytest.mark.parametrize(
    "content",
    [
        "Nome;Sobrenome;E-mail\r\nRita;Moura;rita@example.com",
        "Rita Moura\trita@example.com",
        "Members 2040\n\nContact,City,Full name\nrita@example.com,Porto,Rita Moura",
        build_xlsx([["Name", "Email"], ["Rita Moura", "rita@example.com"]]),
    ],
    ids=["portuguese", "no header", "title and unknown headings", "workbook"],
)
def test_layout_gives_the_member(client, database, plan_query, content):
    import_members(client, content, plan_query)

    assert list_invited(database, Member.display_name) == ["Rita Moura"]


def test_repeated_import_invites_nobody_twice(client, plan_query):
    for _ in range(2):
        import_members(client, RITA, plan_query)

    assert [recipient for recipient, _ in deliver_mail(client)] == ["rita@example.com"]


def test_two_queued_imports_invite_nobody_twice(client, database, plan_query):
    for _ in range(2):
        submit_form(client, f"{upload_members(client, RITA)}/preview?{plan_query}")

    client.portal.call(apply_queued_imports)

    assert list_invited(database, Member.email) == ["rita@example.com"]


def test_member_who_changed_her_address_is_not_invited_again(client, database, rita, plan_query):
    rita.patch("/me", json={"email": "other@example.com"})

    import_members(client, RITA, plan_query)

    assert list_invited(database, Member.email) == []


def test_known_email_changes_only_the_filled_cells(client, database, rita, plan_query):
    previous = load_member(database, rita).model_dump()

    content = "Name,Email,Plan,Paid until,Role\n,RITA@example.com,,2040-03-10,admin"
    import_members(client, content, plan_query)

    changes = {"paid_until": date(2040, 3, 10), "operator_email": "RITA@example.com"}
    assert load_member(database, rita).model_dump() == previous | changes


@pytest.mark.parametrize(
    ("is_confirmed", "expected_name"), [(False, "Marina Costa"), (True, "Rita de Sá Moura")]
)
def test_address_that_a_member_set_needs_confirmation(
    client, database, member, plan_query, is_confirmed, expected_name
):
    member.patch("/me", json={"email": "rita@example.com"})

    import_members(client, RITA, plan_query, **{"row-2": str(member.id) if is_confirmed else ""})

    assert load_member(database, member).display_name == expected_name


def test_shared_address_needs_confirmation(client, database, rita, plan_query):
    create_member(client, database, email="rita@example.com", operator_email="rita@example.com")

    assert "To confirm · 1" in read_preview(client, RITA, plan_query)


def test_ambiguous_date_is_asked_about(client, plan_query):
    page = read_preview(client, "Email,Paid until\nrita@example.com,03/04/2040", plan_query)

    assert "Does “03/04/2040” start with the day or the month?" in page


@pytest.mark.parametrize(
    ("cell", "order", "expected_date"),
    [
        ("03/04/2040", "day_first", date(2040, 4, 3)),
        ("03/04/40", "month_first", date(2040, 3, 4)),
        ("25.04.2040", "", date(2040, 4, 25)),
        ("2040-03-04 00:00", "day_first", date(2040, 3, 4)),
    ],
)
def test_date_follows_its_order(client, database, plan_query, cell, order, expected_date):
    content = f"Email,Paid until\nrita@example.com,{cell}"

    import_members(client, content, f"{plan_query}&date_order={order}")

    assert list_invited(database, Member.paid_until) == [expected_date]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Ana,,,,", "This row has no email address."),
        ("Ana,ana@,,,", "Enter an email address like"),
        ("Ana,rita@example.com,,,", "Row 2 has the same email address."),
        ("Ana,ana@example.com,alice,,", "That username is taken."),
        ("Ana,ana@example.com,,Gold,", "There is no plan called “Gold”."),
        ("Ana,ana@example.com,,,03/04", "“03/04” isn’t a whole date."),
        ("Ana,ana@example.com,,,2020-01-01", "The paid-until date has passed"),
    ],
)
def test_preview_names_the_cause_of_a_refusal(client, plan_query, row, expected_reason):
    content = f"Name,Email,Username,Plan,Paid until\nRita,rita@example.com,,,\n{row}"

    assert f"Row 3: {expected_reason}" in read_preview(client, content, plan_query)


def test_export_imports_unchanged(client, rita, plan_query):
    content = client.get("/admin/members/export?q=rita").content

    assert "Unchanged · 1" in read_preview(client, content, plan_query)


def test_finished_import_keeps_no_personal_data(client, database, plan_query):
    import_members(client, RITA, plan_query)

    assert database.exec(select(MemberImport.content, MemberImport.people)).all() == [(b"", [])]


def test_file_with_too_many_rows_is_refused(client):
    content = "Name,Email\n" + "Rita,rita@example.com\n" * 10_001

    response = submit_form(client, "/admin/members/import", {"file": ("m.csv", content.encode())})

    assert "more than 10,000 rows" in response.text


def test_invitation_names_the_store_links(client, plan_query):
    fields = read_form(client, "/admin/settings") | {"play_store_url": "play.example.com/ourela"}
    submit_form(client, "/admin/settings", **fields)

    import_members(client, RITA, plan_query)

    assert "Google Play: https://play.example.com/ourela" in deliver_mail(client)[0][1].body

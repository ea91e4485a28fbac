import pytest
from sqlmodel import select

from ourela.plans.models import Plan
from ourela.web.back_office import short_lists
from tests.support.back_office import create_administrator, publish_catalog_item, submit_form
from tests.support.chat import create_channel, create_chat_member, list_history, send_message
from tests.support.members import update_member

MARKUP = '<img src=x onerror="alert(1)">'


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database)


def list_plan_names(member):
    return [plan["name"] for plan in member.get("/plans").json()["items"]]


def report_message(client, database, reporter, text):
    channel_id = create_channel(database)
    message = send_message(create_chat_member(client, database, "rita"), channel_id, text)
    report = reporter.post("/reports", json={"messageId": message["id"], "note": text}).json()
    return channel_id, report["id"]


def test_plan_change_applies_to_its_members(client, member):
    plan_id = member.get("/me").json()["planId"]

    submit_form(client, f"/admin/plans/{plan_id}", name="Studio", modules=["quotes", "pricing"])

    assert member.get("/plans/current").json()["modules"] == ["pricing", "quotes"]


def test_plan_in_use_cannot_be_deleted(client, member):
    plan_id = member.get("/me").json()["planId"]

    page = submit_form(client, f"/admin/plans/{plan_id}/delete")

    assert "1 member is on" in page.text


def test_unused_plan_is_deleted(client, database, administrator):
    submit_form(client, "/admin/plans/new", name="Gold")
    plan = database.exec(select(Plan).filter_by(name="Gold")).one()

    submit_form(client, f"/admin/plans/{plan.id}/delete")

    assert list_plan_names(administrator) == ["Plan of alice"]


def test_plan_name_is_unique_ignoring_case(client):
    page = submit_form(client, "/admin/plans/new", name="PLAN OF ALICE")

    assert "already a plan with this name" in page.text


def test_new_channel_reaches_members(client, member):
    submit_form(client, "/admin/channels/new", name="Bridal makers")

    assert [channel["name"] for channel in member.get("/channels").json()["items"]] == [
        "Bridal makers"
    ]


def test_catalog_item_refuses_a_file_that_is_no_image(client, member):
    page = publish_catalog_item(client, image=b"not an image")

    assert "Choose a JPEG, PNG or WebP image." in page.text
    assert member.get("/catalog").json()["items"] == []


def test_catalog_item_keeps_its_image_when_edited(client, member):
    publish_catalog_item(client)
    [item] = member.get("/catalog").json()["items"]

    submit_form(
        client, f"/admin/catalog/{item['id']}", title="Gown", description="New", category="Kits"
    )

    [edited] = member.get("/catalog").json()["items"]
    assert (edited["title"], edited["imageUrl"]) == ("Gown", item["imageUrl"])


def test_report_is_resolved_by_removing_its_message(client, database, member):
    channel_id, report_id = report_message(client, database, member, "Buy followers")

    submit_form(client, f"/admin/reports/{report_id}/remove")

    assert list_history(member, channel_id)["items"][0]["removed"] is True


def test_operator_contact_is_published(client):
    submit_form(client, "/admin/settings", name="Makers", contact_email="hello@makers.example")

    assert "mailto:hello@makers.example" in client.get("/membership").text


@pytest.mark.parametrize(
    "path",
    [
        "/membership",
        "/rules",
        "/privacy",
        "/admin",
        "/admin/members",
        "/admin/plans",
        "/admin/channels",
        "/admin/catalog",
        "/admin/reports",
        "/admin/activity",
        "/admin/settings",
        f"/admin/deletions?q={MARKUP}",
    ],
)
def test_typed_html_shows_as_text(client, database, member, path):
    update_member(database, member, display_name=MARKUP)
    submit_form(client, "/admin/settings", name=MARKUP, contact_phone=MARKUP, rules=MARKUP)
    submit_form(client, "/admin/plans/new", name=MARKUP, description=MARKUP)
    submit_form(client, "/admin/channels/new", name=MARKUP, description=MARKUP)
    publish_catalog_item(client, title=MARKUP, description=MARKUP, category=MARKUP)
    report_message(client, database, member, MARKUP)

    page = client.get(path).text

    assert "<img src=x" not in page
    assert "&lt;img src=x" in page


@pytest.mark.parametrize("path", ["/admin/plans", "/admin/channels"])
def test_search_results_are_paged(client, monkeypatch, path):
    monkeypatch.setattr(short_lists, "PAGE_SIZE", 1)
    names = ["Linen", "Véu one", "Véu two"]
    for name in names:
        submit_form(client, f"{path}/new", name=name)

    first_page = client.get(f"{path}?q=VEU").text
    last_page = client.get(f"{path}?q=VEU&cursor=1").text

    assert [name for name in names if name in first_page] == ["Véu one"]
    assert 'href="?q=VEU&amp;cursor=1"' in first_page
    assert [name for name in names if name in last_page] == ["Véu two"]
    assert "Next page" not in last_page


@pytest.mark.parametrize(
    ("query", "is_listed"),
    [("RITA", True), ("PROMOÇÃO", True), ("promocao", True), ("%", False), ("zz\x00", False)],
)
def test_reports_are_searched_by_member_or_text(client, database, member, query, is_listed):
    _, report_id = report_message(client, database, member, "Grande promoção")

    response = client.get("/admin/reports", params={"q": query})

    assert response.status_code == 200
    assert (report_id in response.text) is is_listed

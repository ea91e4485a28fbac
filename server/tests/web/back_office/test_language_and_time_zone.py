from tests.support.back_office import create_administrator, edit_member, submit_form
from tests.support.members import PASSWORD, SAME_ORIGIN_HEADERS, create_member


def sign_in(client, language):
    fields = {"username": "alice", "password": PASSWORD}
    headers = SAME_ORIGIN_HEADERS | {"Accept-Language": language}
    return client.post("/admin/sign-in", data=fields, headers=headers)


def test_first_sign_in_takes_the_language_of_the_browser(client, database):
    create_member(client, database, username="alice", role="admin")

    assert "Visão geral" in sign_in(client, "pt-BR").text


def test_later_sign_in_keeps_the_language(client, database):
    create_member(client, database, username="alice", role="admin")
    sign_in(client, "pt-BR")
    submit_form(client, "/admin/sign-out")

    assert "Visão geral" in sign_in(client, "en").text


def test_post_form_offers_a_time_zone_instead_of_utc(client, database):
    create_administrator(client, database)

    assert "Choose your time zone" in client.get("/admin/news/new").text


def test_post_form_uses_the_chosen_time_zone(client, database):
    edit_member(client, create_administrator(client, database), time_zone="America/Recife")

    assert "Times in America/Recife" in client.get("/admin/news/new").text


def test_activity_formats_a_paid_until_date(client, database, member):
    create_administrator(client, database)

    edit_member(client, member, paid_until="2099-02-10")

    assert "→ Feb 10, 2099" in client.get("/admin/activity").text

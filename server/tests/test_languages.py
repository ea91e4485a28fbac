from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.back_office import create_administrator, read_form, submit_form
from tests.support.chat import create_chat_member, open_direct_chat, record_frames, send_message
from tests.support.mail import deliver_mail
from tests.support.members import PASSWORD, update_member
from tests.support.notifications import list_notification_titles
from tests.support.sales import create_quote
from tests.support.showcase import save_showcase, send_quote_request


def sign_in(client, language):
    body = {"username": "marina", "password": PASSWORD, "language": language}
    return client.post("/auth/login", json=body).json()["member"]


def choose_portuguese(member):
    member.patch("/me", json={"language": "pt-BR"}).raise_for_status()


@pytest.mark.parametrize(
    ("device_language", "expected"), [("pt-BR", "pt-BR"), ("pt-PT", "pt-BR"), ("ja-JP", "en")]
)
def test_first_sign_in_adopts_the_closest_language(client, member, device_language, expected):
    assert sign_in(client, device_language)["language"] == expected


def test_later_sign_in_keeps_the_language(client, member):
    sign_in(client, "en")

    assert sign_in(client, "pt-BR")["language"] == "en"


def test_unknown_language_is_refused(member):
    assert list(member.patch("/me", json={"language": "xx"}).json()["fields"]) == ["language"]


def test_api_error_is_in_the_members_language(member):
    choose_portuguese(member)

    response = member.patch("/me", json={"displayName": ""}, headers={"Accept-Language": "en"})

    assert response.json()["message"] == "Preencha este campo."


@pytest.mark.parametrize(
    ("header", "expected"), [("de, pt;q=0.8, en;q=0.5", "Uma assinatura"), ("de", "One membership")]
)
def test_signed_out_page_follows_accept_language(client, header, expected):
    assert expected in client.get("/membership", headers={"Accept-Language": header}).text


def test_public_page_in_the_app_is_in_the_members_language(client, member):
    choose_portuguese(member)
    member.open_web_session()

    assert "Regras da comunidade" in client.get("/rules").text


def test_client_page_is_in_the_members_language(client, member):
    choose_portuguese(member)
    url = create_quote(member, "sent")["clientUrl"]

    assert "aqui está seu orçamento" in client.get(url, headers={"Accept-Language": "en"}).text


def test_showcase_is_in_the_members_language(client, member):
    choose_portuguese(member)
    save_showcase(member)
    client.cookies.clear()

    assert "Pedir orçamento" in client.get(member.get("/showcase").json()["url"]).text


def test_stored_notification_follows_a_change_of_language(client, member):
    save_showcase(member)
    send_quote_request(client, client_name="Helena")

    choose_portuguese(member)

    assert list_notification_titles(member) == ["Helena pediu um orçamento"]


def test_notification_frame_is_in_the_recipients_language(client, database):
    ana, bia = (create_chat_member(client, database, name) for name in ("ana", "bia"))
    choose_portuguese(bia)

    with record_frames(bia) as recording:
        send_message(ana, open_direct_chat(ana, bia), "@bia oi")

    [frame] = recording.filter_frames("notification.new")
    assert frame["notification"]["title"] == "Ana mencionou você"


def test_mail_is_in_the_members_language(client, database, member):
    update_member(database, member, email="marina@atelie.example", language="pt-BR")

    submit_form(client, "/forgot-password", username="marina")

    assert [content.subject for _, content in deliver_mail(client)] == ["Escolha uma nova senha"]


def test_invitation_is_in_the_community_language(client, database):
    create_administrator(client, database)
    submit_form(client, "/admin/settings", name="Makers", language="pt-BR")
    form = read_form(client, "/admin/members/invite-list") | {"people": "rita, rita@atelie.example"}

    submit_form(client, "/admin/members/invite-list", **form)

    assert [content.subject for _, content in deliver_mail(client)] == ["Boas-vindas ao Ourela"]


@pytest.mark.parametrize(
    "section",
    [
        "members",
        "plans",
        "channels",
        "reports",
        "catalog",
        "courses",
        "showcases",
        "deletions",
        "activity",
        "settings",
    ],
)
def test_back_office_is_in_the_administrators_language(client, database, section):
    create_administrator(client, database, language="pt-BR")

    assert "Visão geral" in client.get(f"/admin/{section}").text


def test_spreadsheet_headings_are_in_the_members_language(member):
    choose_portuguese(member)

    workbook = load_workbook(BytesIO(member.get("/supplies/export").content))

    expected_headings = ("Nome", "Unidade", "Quantidade", "Preço", "Categoria", "Em estoque")
    assert next(workbook.active.values) == expected_headings

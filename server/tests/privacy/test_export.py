import json
from io import BytesIO
from zipfile import ZipFile

from sqlmodel import select

from ourela.auth.models import LoginSession, OneTimeCode
from ourela.privacy.router import EXPORT_LIMIT
from ourela.quotes.models import Quote
from tests.support.members import PASSWORD_HASH
from tests.support.pricing import create_supply
from tests.support.sales import create_order, create_quote, post_payment
from tests.support.uploads import post_upload


def download_export(member):
    return ZipFile(BytesIO(member.get("/me/export").content))


def test_export_holds_only_the_members_records(member, other_member):
    create_supply(member, name="Linen")
    create_supply(other_member, name="Silk")

    supplies = json.loads(download_export(member).read("supplies.json"))

    assert [supply["name"] for supply in supplies] == ["Linen"]


def test_export_holds_the_child_rows_of_the_members_records(member, other_member):
    post_payment(member, create_order(member), "10")
    create_order(other_member)

    archive = download_export(member)

    assert len(json.loads(archive.read("order_items.json"))) == 1


def test_export_holds_the_members_files(member):
    upload = post_upload(member, "molde-coração.pdf", b"pattern").json()

    assert download_export(member).read(f"files/{upload['id']}/molde-coração.pdf") == b"pattern"


def test_export_holds_no_credentials(database, member):
    member.post("/auth/web-session")
    member.patch("/me/prefs", json={"pushToken": "installation-1"})
    create_quote(member, "sent")
    secrets = [
        "installation-1",
        PASSWORD_HASH,
        database.exec(select(Quote.link_token)).one(),
        database.exec(select(OneTimeCode.code_hash)).one(),
        str(database.exec(select(LoginSession.id)).one()),
    ]

    archive = download_export(member)

    text = b"".join(map(archive.read, archive.namelist())).decode()
    assert [secret for secret in secrets if secret in text] == []


def test_export_holds_the_members_reports(member, other_member):
    member.post("/reports", json={"memberId": str(other_member.id), "note": "Spam"})

    reports = json.loads(download_export(member).read("reports.json"))

    assert [report["note"] for report in reports] == ["Spam"]


def test_export_shortens_a_file_name_to_what_file_systems_allow(member, tmp_path):
    post_upload(member, f"{'型紙' * 60}.pdf", b"pattern")

    download_export(member).extractall(tmp_path)

    assert [path.read_bytes() for path in tmp_path.glob("files/*/型紙*.pdf")] == [b"pattern"]


def test_export_is_refused_while_another_runs(member, run_async):
    run_async(EXPORT_LIMIT.consume_attempt, member.id)

    assert member.get("/me/export").status_code == 429


def test_export_can_be_repeated_after_it_ends(member):
    download_export(member)

    assert member.get("/me/export").status_code == 200

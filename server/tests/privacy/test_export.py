import json
from io import BytesIO
from zipfile import ZipFile

from tests.support.pricing import create_supply
from tests.support.sales import create_order, post_payment
from tests.support.uploads import post_upload


def download_export(member):
    return ZipFile(BytesIO(member.get("/me/export").content))


def test_export_holds_only_the_members_records(member, other_member):
    create_supply(member, name="Linen")
    create_supply(other_member, name="Silk")

    supplies = json.loads(download_export(member).read("supplies.json"))

    assert [supply["name"] for supply in supplies] == ["Linen"]


def test_export_holds_the_rows_that_hang_from_a_record(member, other_member):
    post_payment(member, create_order(member), "10")
    create_order(other_member)

    archive = download_export(member)

    assert len(json.loads(archive.read("order_items.json"))) == 1


def test_export_holds_the_members_files(member):
    upload = post_upload(member, "molde-coração.pdf", b"pattern").json()

    assert download_export(member).read(f"files/{upload['id']}/molde-coração.pdf") == b"pattern"


def test_export_holds_no_credentials(member):
    member.post("/auth/web-session")

    assert download_export(member).namelist() == ["profile.json", "messages.json"]

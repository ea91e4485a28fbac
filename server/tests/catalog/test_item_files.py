from datetime import timedelta

import pytest
import time_machine

from ourela.core.clock import get_now
from ourela.plans.models import Module
from ourela.uploads.tasks import delete_unreferenced_uploads
from tests.support.back_office import create_administrator, read_form, submit_form
from tests.support.members import create_member, update_member
from tests.support.uploads import build_image, upload_photo

PATTERN = b"%PDF-1.4 pattern"
FIELDS = {"title": "Veil", "description": "A pattern", "category": "Patterns"}
UPLOAD_SUFFIXES = ["", "/details", "/thumbnail", "/preview"]


def build_image_parts(*names):
    return [("images", (name, build_image())) for name in names]


@pytest.fixture
def item(client, database, member):
    create_administrator(client, database)
    downloads = [("downloads", ("veil.pdf", PATTERN)), ("downloads", ("chart.png", build_image()))]
    files = [*build_image_parts("front.png", "back.png"), *downloads]
    submit_form(client, "/admin/catalog/new", files, link_url="veils.example/how-to", **FIELDS)
    return get_item(member, member.get("/catalog").json()["items"][0])


def get_item(member, item):
    return member.get(f"/catalog/{item['id']}").json()


def list_names(files):
    return [file["name"] for file in files]


def list_file_urls(item):
    return [file["url"] for file in item["images"] + item["files"]]


def open_form(client, item):
    return read_form(client, f"/admin/catalog/{item['id']}")


def save_form(client, item, form, files=None, **changes):
    return submit_form(client, f"/admin/catalog/{item['id']}", files, **form | changes)


def test_item_has_its_images_downloads_and_link(item):
    assert list_names(item["images"]) == ["front.png", "back.png"]
    assert list_names(item["files"]) == ["veil.pdf", "chart.png"]
    assert item["linkUrl"] == "https://veils.example/how-to"


def test_member_downloads_a_file(member, item):
    assert member.get(item["files"][0]["url"]).content == PATTERN


def test_image_url_follows_the_first_image(client, member, item):
    form = open_form(client, item)

    save_form(client, item, form, file_ids=form["file_ids"][::-1])

    assert get_item(member, item)["imageUrl"] == item["images"][1]["url"]


@pytest.mark.parametrize("suffix", UPLOAD_SUFFIXES)
def test_files_are_hidden_from_a_member_without_community(client, database, item, suffix):
    outsider = create_member(client, database, modules=set(Module) - {Module.COMMUNITY})
    client.cookies.clear()

    assert {outsider.get(url + suffix).status_code for url in list_file_urls(item)} == {404}


@pytest.mark.parametrize("suffix", UPLOAD_SUFFIXES)
def test_files_are_hidden_from_a_web_session_without_community(client, database, item, suffix):
    create_member(client, database, modules=[Module.ACADEMY]).open_web_session()

    assert {client.get(url + suffix).status_code for url in list_file_urls(item)} == {404}


@pytest.mark.parametrize("suffix", UPLOAD_SUFFIXES)
def test_files_require_authentication(client, item, suffix):
    client.cookies.clear()

    assert {client.get(url + suffix).status_code for url in list_file_urls(item)} == {401}


def test_files_are_hidden_from_a_suspended_member(client, database, member, item):
    client.cookies.clear()

    update_member(database, member, account_status="suspended")

    assert member.get(item["files"][0]["url"]).status_code == 403


def test_catalog_image_cannot_be_attached_to_a_members_record(member, item):
    response = member.patch("/me", json={"avatarId": item["images"][1]["id"]})

    assert response.json()["code"] == "upload_not_found"


def test_form_cannot_publish_a_members_upload(client, member, item):
    save_form(client, item, open_form(client, item), file_ids=[upload_photo(member)["id"]])

    assert list_file_urls(get_item(member, item)) == list_file_urls(item)


def test_removed_file_cannot_be_downloaded(client, member, item):
    save_form(client, item, open_form(client, item), removed_ids=item["files"][0]["id"])

    assert member.get(item["files"][0]["url"]).status_code == 404


def test_files_of_a_deleted_item_cannot_be_downloaded(client, member, item):
    submit_form(client, f"/admin/catalog/{item['id']}/delete")

    assert {member.get(url).status_code for url in list_file_urls(item)} == {404}


def test_clean_up_keeps_the_files(member, item, run_async):
    with time_machine.travel(get_now() + timedelta(days=2)):
        run_async(delete_unreferenced_uploads)

    assert {member.get(url).status_code for url in list_file_urls(item)} == {200}


def test_repeated_edit_adds_an_image_once(client, member, item):
    form = open_form(client, item)
    form["file_ids"].reverse()
    save_form(client, item, form, build_image_parts("side.png"))

    response = save_form(client, item, form, build_image_parts("side.png"))

    assert response.status_code == 200
    assert list_names(get_item(member, item)["images"]) == ["back.png", "front.png", "side.png"]


def test_corrected_download_of_the_same_name_and_size_is_added(client, member, item):
    corrected = PATTERN.replace(b"pattern", b"Pattern")

    save_form(client, item, open_form(client, item), [("downloads", ("veil.pdf", corrected))])

    assert member.get(get_item(member, item)["files"][-1]["url"]).content == corrected


def test_stale_form_keeps_the_images_and_order_saved_elsewhere(client, member, item):
    form = open_form(client, item)
    save_form(client, item, form, build_image_parts("side.png"), file_ids=form["file_ids"][::-1])

    save_form(client, item, form, title="Long veil")

    assert list_names(get_item(member, item)["images"]) == ["back.png", "front.png", "side.png"]


def test_removing_every_image_is_refused(client, item):
    removed_ids = [image["id"] for image in item["images"]]

    page = save_form(client, item, open_form(client, item), removed_ids=removed_ids)

    assert "Choose an image." in page.text


def test_eleventh_image_is_refused(client, member, item):
    files = build_image_parts(*(f"{number}.png" for number in range(9)))

    page = save_form(client, item, open_form(client, item), files)

    assert "An item holds up to 10 of these." in page.text
    assert get_item(member, item) == item


@pytest.mark.parametrize(
    ("files", "changes"),
    [([("downloads", ("setup.exe", b"MZ"))], {}), (None, {"link_url": "javascript:alert(1)"})],
    ids=["executable", "script link"],
)
def test_unsafe_input_is_refused(client, item, files, changes):
    assert save_form(client, item, open_form(client, item), files, **changes).status_code == 422

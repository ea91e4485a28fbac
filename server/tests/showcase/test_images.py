from io import BytesIO
from random import Random
from uuid import UUID

import pytest
from bs4 import BeautifulSoup
from PIL import Image

from ourela.showcase.models import Showcase
from ourela.uploads.storage import delete_files, get_file_path
from ourela.uploads.variants import VARIANTS
from tests.support.showcase import PAGE_PATH, save_showcase
from tests.support.uploads import build_image, build_position_metadata, encode_image


def save_cover(member, content):
    return save_showcase(member, {"cover": ("cover.jpg", content)})


def find_cover_path(client):
    cover = BeautifulSoup(client.get(PAGE_PATH).text, "html.parser").select_one(".showcase-cover")
    return cover and cover["src"].partition("?")[0]


def download_cover(client, variant_name):
    return client.get(find_cover_path(client), params={"size": variant_name}).content


@pytest.mark.parametrize(
    ("size", "variant_name", "expected_size"),
    [
        ((1500, 2000), "tile-480", (480, 420)),
        ((2000, 1500), "cover-1200", (1200, 636)),
        ((1500, 2000), "photo-1080", (1080, 1440)),
        ((240, 300), "tile-480", (240, 210)),
        ((240, 300), "photo-1080", (240, 300)),
        ((6000, 1), "icon", (1, 1)),
    ],
)
def test_variant_is_sized_and_never_enlarged(client, member, size, variant_name, expected_size):
    save_cover(member, build_image(size, "JPEG"))

    assert Image.open(BytesIO(download_cover(client, variant_name))).size == expected_size


def test_detailed_photo_meets_the_byte_budget(client, member):
    noise = Image.frombytes("L", (160, 140), Random(1).randbytes(160 * 140))
    save_cover(member, encode_image(noise.resize((960, 840)), "JPEG"))

    assert len(download_cover(client, "tile-480")) <= VARIANTS["tile-480"].max_kilobytes * 1000


def test_link_preview_holds_no_position(client, member):
    save_cover(member, build_image(image_format="JPEG", **build_position_metadata()))

    assert b"GPS" not in download_cover(client, "link-preview")


def test_unknown_size_is_not_found(client, member):
    save_cover(member, build_image())

    assert client.get(find_cover_path(client), params={"size": "pending"}).status_code == 404


def test_deleting_an_upload_deletes_its_variants(client, member):
    save_cover(member, build_image())
    download_cover(client, "icon")
    upload_id = UUID(find_cover_path(client).rpartition("/")[2])

    delete_files(upload_id)

    assert list(get_file_path(upload_id).parent.glob(f"{upload_id.hex}*")) == []


def test_cover_belongs_to_the_member(database, member):
    save_cover(member, build_image())

    assert member.get(f"/uploads/{database.get(Showcase, member.id).cover_id}").status_code == 200


def test_later_save_keeps_the_cover(client, member):
    save_cover(member, build_image())

    save_showcase(member, headline="Veils")

    assert find_cover_path(client) is not None


@pytest.mark.parametrize("fields", [{"remove_cover": "y"}, {"is_published": ""}])
def test_removed_or_unpublished_cover_is_private(client, member, fields):
    save_cover(member, build_image())
    cover_path = find_cover_path(client)

    save_showcase(member, **fields)

    assert client.get(cover_path).status_code == 404


def test_cover_that_is_no_image_is_refused(member):
    assert "Choose a JPEG, PNG or WebP image." in save_cover(member, b"not an image").text

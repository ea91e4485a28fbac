import pytest

from tests.support.pricing import create_product
from tests.support.uploads import upload_photo


@pytest.fixture
def photo_ids(member):
    return [upload_photo(member)["id"] for _ in range(3)]


@pytest.fixture
def product_path(member, photo_ids):
    return f"/products/{create_product(member, photoIds=photo_ids)['id']}"


def list_photo_ids(response):
    return [photo["id"] for photo in response.json()["photos"]]


def test_photo_id_follows_the_first_photo(member, photo_ids, product_path):
    response = member.patch(product_path, json={"photoIds": photo_ids[::-1]})

    assert list_photo_ids(response) == photo_ids[::-1]
    assert response.json()["photoId"] == photo_ids[-1]


def test_photo_id_replaces_only_the_first_photo(member, photo_ids, product_path):
    new_id = upload_photo(member)["id"]

    response = member.patch(product_path, json={"photoId": new_id})

    assert list_photo_ids(response) == [new_id, *photo_ids[1:]]


def test_null_photo_id_promotes_the_second_photo(member, photo_ids, product_path):
    assert member.patch(product_path, json={"photoId": None}).json()["photoId"] == photo_ids[1]


def test_other_edits_keep_the_photos(member, photo_ids, product_path):
    assert list_photo_ids(member.patch(product_path, json={"name": "Veil"})) == photo_ids


def test_duplicate_has_every_photo(member, photo_ids, product_path):
    assert list_photo_ids(member.post(f"{product_path}/duplicate")) == photo_ids


def test_seventh_photo_is_refused(member, photo_ids, product_path):
    more_ids = [upload_photo(member)["id"] for _ in range(4)]

    assert member.patch(product_path, json={"photoIds": photo_ids + more_ids}).status_code == 422


def test_another_members_photo_is_refused(member, other_member, photo_ids, product_path):
    body = {"photoIds": [*photo_ids, upload_photo(other_member)["id"]]}

    assert member.patch(product_path, json=body).json()["code"] == "upload_not_found"

"""Release 1.0.0 stored everything but photos as it was sent."""

from io import BytesIO
from zipfile import ZipFile

import pytest

from ourela.uploads.models import Upload
from ourela.uploads.storage import get_file_path
from tests.support.uploads import build_image, build_position_metadata
from tests.support.videos import build_video, find_position


@pytest.fixture
def store_earlier_file(database, member):
    def store_file(name, content):
        upload = Upload(
            member_id=member.id, name=name, mime="application/octet-stream", size=len(content)
        )
        database.add(upload)
        database.commit()
        path = get_file_path(upload.id)
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(content)
        return f"/uploads/{upload.id}"

    return store_file


def test_video_is_served_without_its_position(member, store_earlier_file):
    url = store_earlier_file("hem.mov", build_video("mov"))

    assert find_position(member.get(url).content) is None


@pytest.mark.parametrize("image_format", ["TIFF", "HEIF"])
def test_image_is_served_without_its_position(member, store_earlier_file, image_format):
    url = store_earlier_file(
        "scan", build_image(image_format=image_format, **build_position_metadata())
    )

    response = member.get(url)

    assert response.status_code == 200
    assert b"GPS" not in response.content


def test_video_is_exported_without_its_position(member, store_earlier_file):
    upload_id = store_earlier_file("hem.mov", build_video("mov")).rpartition("/")[2]

    archive = ZipFile(BytesIO(member.get("/me/export").content))

    assert find_position(archive.read(f"files/{upload_id}/hem.mov")) is None


def test_size_is_that_of_the_served_file(member, store_earlier_file):
    url = store_earlier_file("hem.mp4", build_video())

    content = member.get(url).content

    assert member.get(f"{url}/details").json()["size"] == len(content)


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.4", build_video(tag=None), build_video(tag=None)[:100]],
    ids=["PDF", "video", "damaged video"],
)
def test_file_without_a_position_is_served_unchanged(member, store_earlier_file, content):
    assert member.get(store_earlier_file("notes", content)).content == content

import pytest

from tests.support.back_office import create_administrator, read_form, submit_form
from tests.support.uploads import build_image


@pytest.mark.parametrize(
    ("section", "api_path", "fields"),
    [
        ("channels", "/channels", {"name": "Quilters"}),
        ("news", "/announcements", {"title": "Fair", "text": "On Sunday"}),
    ],
)
@pytest.mark.parametrize(("changes", "has_image"), [({}, True), ({"remove_image": "y"}, False)])
def test_image_stays_unless_it_is_removed(
    client, database, section, api_path, fields, changes, has_image
):
    administrator = create_administrator(client, database)
    files = {"image": ("image.png", build_image())}
    submit_form(client, f"/admin/{section}/new", files, **fields)
    [record] = administrator.get(api_path).json()["items"]
    path = f"/admin/{section}/{record['id']}"

    submit_form(client, path, **read_form(client, path) | changes)

    image_url = administrator.get(f"{api_path}/{record['id']}").json()["imageUrl"]
    assert bool(image_url) == has_image

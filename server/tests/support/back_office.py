from tests.support.members import SAME_ORIGIN_HEADERS, create_member
from tests.support.uploads import build_image


def create_administrator(client, database, username="alice", **columns):
    """Create an administrator and give `client` their web cookie."""
    administrator = create_member(client, database, username=username, role="admin", **columns)
    administrator.open_web_session()
    return administrator


def submit_form(client, path, files=None, **fields):
    return client.post(path, data=fields, files=files, headers=SAME_ORIGIN_HEADERS)


def publish_catalog_item(client, image=None, **fields):
    fields = {"title": "Veil", "description": "A pattern", "category": "Patterns", **fields}
    files = {"image": ("item.png", image or build_image())}
    return submit_form(client, "/admin/catalog/new", files, **fields)

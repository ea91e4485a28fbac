from bs4 import BeautifulSoup

from tests.support.members import SAME_ORIGIN_HEADERS, create_member
from tests.support.uploads import build_image


def create_administrator(client, database, username="alice", **columns):
    """Create an administrator and give `client` their web cookie."""
    administrator = create_member(client, database, username=username, role="admin", **columns)
    administrator.open_web_session()
    return administrator


def submit_form(client, path, files=None, **fields):
    return client.post(path, data=fields, files=files, headers=SAME_ORIGIN_HEADERS)


def parse_form(page, selector="form[data-editor]"):
    """Return the fields that a browser would post from the unedited form in `page`."""
    form = BeautifulSoup(page.text, "html.parser").select_one(selector)
    fields = {}
    for control in form.select("input[name]:not([type=file], [type=checkbox]), input[checked]"):
        fields.setdefault(control["name"], []).append(control.get("value", ""))
    for control in form.select("textarea"):
        fields[control["name"]] = control.text
    for control in form.select("select"):
        option = control.select_one("option[selected]") or control.option
        fields[control["name"]] = option["value"]
    return fields


def read_form(client, path):
    return parse_form(client.get(path))


def publish_catalog_item(client, image=None, **fields):
    fields = {"title": "Veil", "description": "A pattern", "category": "Patterns", **fields}
    files = {"images": ("item.png", image or build_image())}
    return submit_form(client, "/admin/catalog/new", files, **fields)


def edit_member(client, member, **changes):
    path = f"/admin/members/{member.id}"
    return submit_form(client, path, **read_form(client, path) | changes)

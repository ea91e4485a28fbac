"""Helpers for an administrator's work on members and news."""

from datetime import timedelta
from uuid import uuid4

from ourela.core.clock import get_now
from ourela.members.models import Member
from ourela.memberships.importing.tasks import apply_queued_imports
from tests.support.back_office import submit_form


def load_member(database, member):
    database.expire_all()
    return database.get_one(Member, member.id)


def run_action(client, action, query, **fields):
    return submit_form(client, f"/admin/members/actions/{action}?{query}", **fields)


def upload_members(client, content):
    """Return the path of the draft."""
    files = {"file": ("members.csv", content.encode() if isinstance(content, str) else content)}
    return submit_form(client, "/admin/members/import", files).url.path


def import_members(client, content, query="", **choices):
    path = upload_members(client, content)
    submit_form(client, f"{path}/preview?{query}", **choices)
    client.portal.call(apply_queued_imports)
    return path


def format_form_time(**offset):
    return f"{get_now() + timedelta(**offset):%Y-%m-%dT%H:%M}"


def publish_post(client, files=None, **fields):
    """Return the post's id."""
    post_id = str(uuid4())
    defaults = {"title": "Live: pricing", "text": "Bring a product.", "duration_minutes": "60"}
    response = submit_form(
        client, "/admin/news/new", files, submission_id=post_id, **defaults | fields
    )
    response.raise_for_status()
    return post_id

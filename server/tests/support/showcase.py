from uuid import uuid4

from ourela.members.models import Member
from ourela.plans.models import Plan
from tests.support.back_office import submit_form

PAGE_PATH = "/s/atelie-rosa"
EDITOR_FIELDS = {"name": "Ateliê Rosa", "contact": "rosa@atelie.example", "is_published": "true"}
REQUEST_FIELDS = {
    "client_name": "Beatriz Alves",
    "client_contact": "beatriz@alves.example",
    "message": "A veil for June",
}


def set_modules(database, member, modules):
    database.get_one(Plan, database.get_one(Member, member.id).plan_id).modules = modules
    database.commit()


def save_showcase(member, files=None, **fields):
    """Submit the editor, publishing by default, and leave the shared client as a visitor."""
    member.open_web_session()
    response = submit_form(member.client, "/showcase/edit", files, **EDITOR_FIELDS | fields)
    member.client.cookies.clear()
    return response


def send_quote_request(client, form_id=None, **fields):
    path = f"{PAGE_PATH}/request?form_id={form_id or uuid4()}"
    return submit_form(client, path, **REQUEST_FIELDS | fields)


def list_quote_requests(member):
    return member.get("/showcase/requests").json()["items"]


def get_report(member, days=7):
    return member.get("/showcase/stats", params={"days": days}).json()

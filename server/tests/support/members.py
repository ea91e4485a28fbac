"""A factory for signed-in members."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partialmethod
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from pwdlib import PasswordHash

from ourela.auth.models import LoginSession
from ourela.auth.tokens import encode_token
from ourela.core.search import normalize_search_text
from ourela.members.models import Member
from ourela.plans.models import Module, Plan

PASSWORD = "correct horse"
PASSWORD_HASH = PasswordHash.recommended().hash(PASSWORD)
ALL_MODULES = tuple(Module)
# What a browser adds to a form that it posts from one of our pages.
SAME_ORIGIN_HEADERS = {"Sec-Fetch-Site": "same-origin", "Accept": "text/html"}


@dataclass
class MemberClient:
    """Sends requests with one member's bearer token."""

    client: TestClient
    id: UUID
    username: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def open_web_session(self):
        """Give the shared client this member's web cookie."""
        self.client.get(self.post("/auth/web-session").json()["url"])


def create_member(client, database, *, username=None, modules=ALL_MODULES, **columns):
    """Store a member, a plan with `modules` and a session. `columns` override Member's."""
    username = username or f"member_{uuid4().hex[:8]}"
    display_name = columns.pop("display_name", username.title())
    plan = Plan(name=f"Plan of {username}", modules=[module.value for module in modules])
    member = Member(
        username=username,
        display_name=display_name,
        search_text=normalize_search_text(display_name, username),
        plan_id=plan.id,
        **{"password_hash": PASSWORD_HASH, **columns},
    )
    login_session = LoginSession(member_id=member.id, expires_at=datetime(2100, 1, 1, tzinfo=UTC))
    for record in (plan, member, login_session):
        database.add(record)
        database.commit()
    return MemberClient(client, member.id, username, encode_token(login_session.id, "api"))


def update_member(database, member, **columns):
    database.get_one(Member, member.id).sqlmodel_update(columns)
    database.commit()

"""The operator, the plans and the members of `dev/logins.json`."""

import json
from datetime import timedelta
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller, load_callers
from ourela.auth.hashing import hash_password
from ourela.auth.service import start_session
from ourela.core.clock import get_now
from ourela.members.models import AccountStatus, Role
from ourela.members.service import create_member
from ourela.operator.models import OperatorProfile
from ourela.plans.models import Module, Plan

LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text("utf-8"))
NEW_MEMBER_USERNAME = "sofia"

PLANS = [
    ("Starter", "Price your work and send quotes.", ["pricing", "quotes"]),
    (
        "Studio",
        "Run the atelier, meet other makers and be found.",
        ["pricing", "quotes", "orders", "community", "network"],
    ),
    ("Master", "Everything, with every course.", [module.value for module in Module]),
]


async def load_accounts(session: AsyncSession) -> dict[str, Caller]:
    plans = {
        name: Plan(name=name, description=description, modules=modules)
        for name, description, modules in PLANS
    }
    session.add_all(plans.values())
    session.add(OperatorProfile(name="Ourela Makers", contact_email="hello@makers.example"))
    password_hash = await hash_password(LOGINS["password"])
    joined_at = get_now() - timedelta(days=200)
    login_session_ids = []
    for login in LOGINS["members"]:
        member = await create_member(
            session,
            username=login["username"],
            display_name=login["name"],
            email=f"{login['username']}@atelie.example",
            plan_id=plans[login["plan"]].id,
            role=Role(login.get("role", "member")),
            password_hash=password_hash,
        )
        if member.username != NEW_MEMBER_USERNAME:
            member.created_at = member.first_signed_in_at = member.rules_accepted_at = joined_at
            member.last_seen_on = get_now().date()
        login_session_ids.append((await start_session(session, member)).id)
        member.account_status = AccountStatus(login.get("status", "active"))
    callers = await load_callers(session, login_session_ids)
    return {caller.username: caller for caller in callers.values()}

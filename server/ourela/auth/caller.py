"""The authenticated member of a request or socket, read from the database each time."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.models import LoginSession
from ourela.core.clock import get_now, get_today
from ourela.core.errors import ForbiddenError, InactiveError, RuleError, UnauthenticatedError
from ourela.core.i18n import _
from ourela.core.reads import select_columns
from ourela.members.models import AccountStatus, Member, Role
from ourela.plans.models import MODULE_NAMES, Module, Plan


@dataclass(frozen=True, slots=True)
class Caller:
    id: UUID
    login_session_id: UUID
    username: str
    display_name: str
    account_status: AccountStatus
    role: Role
    plan_id: UUID
    modules: list[str]
    currency: str
    time_zone: str
    locale: str
    language: str
    last_seen_on: date | None = None

    @property
    def today(self) -> date:
        return get_today(self.time_zone)

    @property
    def query_parameters(self) -> dict[str, UUID | str | date]:
        """The values of MEMBER_ID, CURRENCY and TODAY in `core/reads.py`."""
        return {"member_id": self.id, "currency": self.currency, "today": self.today}

    @property
    def is_moderator(self) -> bool:
        return self.role in (Role.MODERATOR, Role.ADMIN)

    def check_not_future(self, day: date | None, *, field: str) -> None:
        if day and day > self.today:
            raise RuleError("invalid", _("Choose today or an earlier date."), field=field, day=day)

    def check_module(self, module: Module) -> None:
        if module not in self.modules:
            message = _("{module} is not part of your plan.", module=MODULE_NAMES[module])
            raise ForbiddenError("module_locked", message, module=module, member_id=self.id)


# Built once, because every request runs it.
_CALLERS = (
    select_columns(
        Member.id,
        col(LoginSession.id).label("login_session_id"),
        Member.username,
        Member.display_name,
        Member.account_status,
        Member.role,
        Member.plan_id,
        Plan.modules,
        Member.currency,
        Member.time_zone,
        Member.locale,
        Member.language,
        Member.last_seen_on,
    )
    .join_from(LoginSession, Member)
    .join(Plan)
    .where(col(LoginSession.expires_at) > bindparam("now"))
    .where(col(LoginSession.id) == any_(bindparam("session_ids", type_=ARRAY(Uuid))))
)


def check_caller(caller: Caller | None) -> Caller:
    """Return `caller`, or raise if the session has ended or the account is not active."""
    if caller is None:
        raise UnauthenticatedError
    if caller.account_status != AccountStatus.ACTIVE:
        raise InactiveError(member_id=caller.id, account_status=caller.account_status)
    return caller


async def load_callers(
    session: AsyncSession, login_session_ids: Collection[UUID]
) -> dict[UUID, Caller]:
    """Map each live session id to its caller, whatever the account's status."""
    parameters = {"session_ids": list(login_session_ids), "now": get_now()}
    rows: Any = await session.exec(_CALLERS, params=parameters)
    return {row.login_session_id: Caller(**row._mapping) for row in rows}


async def load_caller(session: AsyncSession, login_session_id: UUID) -> Caller:
    return check_caller((await load_callers(session, [login_session_id])).get(login_session_id))

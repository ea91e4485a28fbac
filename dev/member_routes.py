"""Routes that let end-to-end tests create members and change their accounts."""

from datetime import datetime, timedelta
from secrets import token_hex
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import LOGINS
from ourela.auth.hashing import hash_password
from ourela.core.database import WriteSession
from ourela.core.events import queue_reauthentication
from ourela.core.records import acquire_lock
from ourela.core.schemas import RequestModel
from ourela.members.models import AccountStatus, Member, Role
from ourela.members.service import create_member
from ourela.plans.models import Module, Plan
from ourela.plans.queries import list_plans
from ourela.pricing.supplies.models import Supply, SupplyPrice

router = APIRouter(prefix="/dev/members", include_in_schema=False)


class MemberOptions(RequestModel):
    display_name: str = "Marina Costa"
    email: str | None = None
    locale: str = "en-US"
    modules: list[str] = [module.value for module in Module]  # noqa: RUF012
    role: Role = Role.MEMBER
    account_status: AccountStatus = AccountStatus.ACTIVE
    rules_accepted_at: datetime | None = None


async def _get_plan_id(session: AsyncSession, modules: list[str]) -> UUID:
    """Return the plan with exactly `modules`, creating it if there is none."""
    await acquire_lock(session, "test_plans")
    for plan in await list_plans(session):
        if set(plan.modules) == set(modules):
            return plan.id
    plan = Plan(name=" + ".join(modules).title() or "Empty", modules=modules)
    session.add(plan)
    await session.flush()
    return plan.id


@router.post("")
async def create_test_member(session: WriteSession, options: MemberOptions) -> dict[str, str]:
    member = await create_member(
        session,
        username=f"member_{token_hex(3)}",
        display_name=options.display_name,
        plan_id=await _get_plan_id(session, options.modules),
        password_hash=await hash_password(LOGINS["password"]),
    )
    member.sqlmodel_update(options.model_dump(by_alias=False, exclude={"modules"}))
    return {"id": str(member.id), "username": member.username, "password": LOGINS["password"]}


@router.patch("/{member_id}", status_code=204)
async def update_test_member(
    session: WriteSession, member_id: UUID, options: MemberOptions
) -> None:
    changes = options.get_changes()
    member = await session.get_one(Member, member_id)
    if "modules" in changes:
        member.plan_id = await _get_plan_id(session, changes.pop("modules"))
    member.sqlmodel_update(changes)
    queue_reauthentication(session, [member_id])


@router.post("/{member_id}/backdate-prices", status_code=204)
async def backdate_prices(session: WriteSession, member_id: UUID) -> None:
    """Move her price history back a week, so that the next change is not a correction."""
    supply_ids = select(Supply.id).filter_by(member_id=member_id)
    await session.exec(
        update(SupplyPrice)
        .where(col(SupplyPrice.supply_id).in_(supply_ids))
        .values(created_at=SupplyPrice.created_at - timedelta(days=7))
    )

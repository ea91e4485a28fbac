from collections.abc import Sequence

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.plans.models import Module, Plan

FULL_PLAN_NAME = "Complete"


async def list_plans(session: AsyncSession) -> Sequence[Plan]:
    """Return every plan, smallest first."""
    statement = select(Plan).order_by(func.cardinality(Plan.modules), col(Plan.name))
    return (await session.exec(statement)).all()


async def find_plan_by_name(session: AsyncSession, name: str) -> Plan | None:
    statement = select(Plan).where(func.lower(Plan.name) == func.lower(name))
    return (await session.exec(statement)).first()


async def get_or_create_full_plan(session: AsyncSession) -> Plan:
    """Return a plan that has every module."""
    for plan in await list_plans(session):
        if set(plan.modules) >= set(Module):
            return plan
    plan = Plan(name=FULL_PLAN_NAME, modules=[module.value for module in Module])
    session.add(plan)
    await session.flush()
    return plan

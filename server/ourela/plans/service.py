from collections.abc import Sequence
from itertools import count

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
    plans = await list_plans(session)
    for plan in plans:
        if set(plan.modules) >= set(Module):
            return plan
    # An administrator can have removed a module from the plan named FULL_PLAN_NAME.
    used_names = {plan.name.lower() for plan in plans}
    name, suffixes = FULL_PLAN_NAME, count(2)
    while name.lower() in used_names:
        name = f"{FULL_PLAN_NAME} {next(suffixes)}"
    plan = Plan(name=name, modules=[module.value for module in Module])
    session.add(plan)
    await session.flush()
    return plan

from itertools import count

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.plans.models import Module, Plan
from ourela.plans.queries import list_plans

FULL_PLAN_NAME = "Complete"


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

from collections.abc import Sequence

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.plans.models import Plan


async def list_plans(session: AsyncSession) -> Sequence[Plan]:
    """Return every plan, smallest first."""
    statement = select(Plan).order_by(func.cardinality(Plan.modules), col(Plan.name))
    return (await session.exec(statement)).all()


async def find_plan_by_name(session: AsyncSession, name: str) -> Plan | None:
    statement = select(Plan).where(func.lower(Plan.name) == func.lower(name))
    return (await session.exec(statement)).first()

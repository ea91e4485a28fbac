from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.pricing.products.models import PricingDefaults
from ourela.pricing.products.repricing import lock_pricing


async def get_defaults(session: AsyncSession, member_id: UUID) -> PricingDefaults:
    return await session.get(PricingDefaults, member_id) or PricingDefaults(member_id=member_id)


async def update_defaults(
    session: AsyncSession, member_id: UUID, changes: dict[str, Any]
) -> PricingDefaults:
    await lock_pricing(session, member_id)
    defaults = (await get_defaults(session, member_id)).sqlmodel_update(changes)
    session.add(defaults)
    return defaults

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.operator.models import OperatorProfile


async def get_operator_profile(
    session: AsyncSession, *, for_update: bool = False
) -> OperatorProfile:
    """Return the stored profile, or an unsaved one with the defaults."""
    return (
        await session.get(OperatorProfile, 1, with_for_update=for_update or None)
        or OperatorProfile()
    )

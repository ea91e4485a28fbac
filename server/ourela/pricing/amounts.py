"""Amounts that a member types, which are in her currency."""

from collections.abc import Iterable
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.money import check_decimal_places
from ourela.core.schemas import RequestModel
from ourela.members.models import Member


async def check_amounts(
    session: AsyncSession, member_id: UUID, body: RequestModel, names: Iterable[str]
) -> None:
    """The caller holds `lock_pricing`, so the currency cannot change before the commit."""
    member = await session.get_one(Member, member_id)
    for name in names:
        check_decimal_places(getattr(body, name), member.currency, field=to_camel(name))

"""The order behind a client's link. `quotes/links.py` creates and revokes the link."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.members.conditions import build_module_access_condition
from ourela.members.models import Member
from ourela.orders.models import Order
from ourela.plans.models import Module


async def find_linked_order(session: AsyncSession, token: str) -> tuple[Order, Member] | None:
    """Return the order and its owner, as long as the owner is active and has Orders."""
    if not token.isprintable():
        return None
    statement = (
        select(Order, Member)
        .join_from(Order, Member)
        .where(Order.link_token == token, build_module_access_condition(Module.ORDERS))
    )
    return (await session.exec(statement)).first()

"""The link of a quote, which its order takes over."""

from datetime import date
from uuid import UUID

from sqlmodel import select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.members.conditions import build_module_access_condition
from ourela.members.models import Member
from ourela.orders.models import Order
from ourela.orders.service import lock_order
from ourela.plans.models import Module
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.status import check_status
from ourela.sales.links import generate_link_token


def create_link(quote: Quote, today: date) -> None:
    """Give a sent `quote` a link unless it has one. A revoked token is never reissued."""
    check_status(quote, today, QuoteStatus.SENT)
    quote.link_token = quote.link_token or generate_link_token()


async def revoke_link(session: AsyncSession, quote: Quote) -> None:
    """Revoke the link of the locked `quote`, which is also its order's."""
    quote.link_token = None
    await session.exec(update(Order).filter_by(quote_id=quote.id).values(link_token=None))


async def set_order_link(
    session: AsyncSession, caller: Caller, order_id: UUID, *, is_active: bool
) -> Order:
    """Create or revoke the link of an order and its quote. Lock the quote first, as Accept does."""
    statement = select(Quote).join(Order).where(Order.id == order_id, Order.member_id == caller.id)
    quote = (await session.exec(statement.with_for_update(of=Quote))).first()
    order = await lock_order(session, caller, order_id)
    order.link_token = (order.link_token or generate_link_token()) if is_active else None
    if quote:
        quote.link_token = order.link_token
    return order


async def find_linked_quote(
    session: AsyncSession, token: str, *, for_update: bool = False
) -> tuple[Quote, Member] | None:
    """Return the quote and its owner, as long as the owner is active and has Quotes."""
    if not token.isprintable():
        return None
    statement = (
        select(Quote, Member)
        .join_from(Quote, Member)
        .where(Quote.link_token == token, build_module_access_condition(Module.QUOTES))
    )
    if for_update:
        statement = statement.with_for_update(of=Quote)
    return (await session.exec(statement)).first()

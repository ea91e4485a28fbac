"""What a client does through the link."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now, get_today
from ourela.core.money import format_money
from ourela.members.models import Member
from ourela.notifications.models import Category, Kind, Parameters
from ourela.notifications.service import notify_members
from ourela.plans.models import Module
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.status import get_status
from ourela.quotes.transitions import accept_quote, reject_quote
from ourela.sales.service import format_sale_number


def mark_opened(quote: Quote) -> None:
    quote.opened_at = quote.opened_at or get_now()


async def notify_quote_owner(
    session: AsyncSession,
    quote: Quote,
    member: Member,
    *,
    kind: Kind,
    key: str,
    parameters: Parameters | None = None,
) -> None:
    """Notify `member` about `quote`, at most once for each `key`."""
    total = format_money(quote.total, quote.currency, member.locale)
    await notify_members(
        session,
        [member.id],
        category=Category.ORDERS,
        module=Module.QUOTES,
        kind=kind,
        parameters=parameters,
        body=f"{format_sale_number(quote.number)} · {quote.client_name} · {total}",
        path=f"/quotes/{quote.id}",
        subject_id=quote.id,
        deduplication_key=f"quote:{quote.id}:{key}",
    )


async def record_client_answer(
    session: AsyncSession,
    quote: Quote,
    member: Member,
    *,
    is_accepted: bool,
    selected_ids: Collection[UUID] = (),
) -> None:
    """Answer the locked `quote`. One that is expired or already answered stays as it is."""
    today = get_today(member.time_zone)
    if get_status(quote, today) != QuoteStatus.SENT:
        return
    if is_accepted:
        await accept_quote(session, quote, today, selected_ids=selected_ids)
    else:
        reject_quote(quote, today)
    quote.is_answered_by_client = True
    mark_opened(quote)
    kind = Kind.QUOTE_ACCEPTED if is_accepted else Kind.QUOTE_DECLINED
    await notify_quote_owner(
        session, quote, member, kind=kind, key="answered", parameters={"client": quote.client_name}
    )

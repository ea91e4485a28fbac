"""Creating, editing, copying and deleting drafts."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.auth.caller import Caller
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.orders.models import Order
from ourela.quotes.counters import increment_counter
from ourela.quotes.lines import copy_quote_lines
from ourela.quotes.links import build_client_url
from ourela.quotes.models import Quote, QuoteItem, QuoteStatus
from ourela.quotes.schemas import QuoteCopy, QuoteCreate, QuoteResponse, QuoteUpdate
from ourela.quotes.status import check_status, get_status
from ourela.sales.service import load_lines, merge_lines, refresh_sale, store_sale

COPIED_FIELDS = {
    "client_name",
    "client_contact",
    "currency",
    "discount",
    "deposit_pct",
    "delivery_date",
    "notes",
}


async def lock_quote(session: AsyncSession, caller: Caller, quote_id: UUID) -> Quote:
    return await get_own_record(
        session, Quote, member_id=caller.id, record_id=quote_id, for_update=True
    )


async def build_quote_response(
    session: AsyncSession, caller: Caller, quote: Quote
) -> QuoteResponse:
    return QuoteResponse(
        **quote.model_dump(exclude={"status"}),
        status=get_status(quote, caller.today),
        deposit=quote.deposit,
        client_url=build_client_url(quote),
        order_id=(await session.exec(select(Order.id).filter_by(quote_id=quote.id))).first(),
        items=await load_lines(session, QuoteItem, quote_id=quote.id),
    )


async def _build_draft(session: AsyncSession, caller: Caller, quote_id: UUID, digest: str) -> Quote:
    atelier = await get_atelier(session, caller.id)
    return Quote(
        id=quote_id,
        member_id=caller.id,
        number=await increment_counter(session, caller.id, "created_count"),
        client_name="",
        currency=caller.currency,
        valid_until=caller.today + timedelta(days=atelier.default_validity_days),
        notes=atelier.default_notes,
        request_digest=digest,
    )


async def _save_draft(
    session: AsyncSession, caller: Caller, quote: Quote, lines: Sequence[QuoteItem]
) -> None:
    refresh_sale(quote, lines, number=quote.number, locale=caller.locale)
    await store_sale(session, quote, lines)


async def create_quote(session: AsyncSession, caller: Caller, body: QuoteCreate) -> Quote:
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Quote, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    quote = await _build_draft(session, caller, body.id, digest)
    await update_quote(session, caller, quote, body)
    return quote


async def update_quote(
    session: AsyncSession, caller: Caller, quote: Quote, body: QuoteUpdate
) -> None:
    check_status(quote, caller.today, QuoteStatus.DRAFT)
    changes = body.get_changes()
    lines = await load_lines(session, QuoteItem, quote_id=quote.id)
    if "items" in changes:
        create_line = partial(QuoteItem, quote_id=quote.id)
        lines = await merge_lines(session, caller, lines, changes.pop("items"), create_line)
    quote.sqlmodel_update(changes)
    await _save_draft(session, caller, quote, lines)


async def duplicate_quote(
    session: AsyncSession, caller: Caller, source: Quote, body: QuoteCopy
) -> Quote:
    digest = f"copy:{source.id}"
    if existing := await find_repeated_create(
        session, Quote, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    quote = await _build_draft(session, caller, body.id, digest)
    quote.sqlmodel_update(source.model_dump(include=COPIED_FIELDS))
    if quote.delivery_date and quote.delivery_date < caller.today:
        quote.delivery_date = None
    lines = await copy_quote_lines(session, caller, source, quote)
    await _save_draft(session, caller, quote, lines)
    return quote


async def revise_quote(
    session: AsyncSession, caller: Caller, source: Quote, body: QuoteCopy
) -> Quote:
    """Duplicate `source`, and revoke its link so that the client cannot accept the old terms."""
    check_status(source, caller.today, QuoteStatus.SENT, QuoteStatus.EXPIRED)
    source.link_token = None
    return await duplicate_quote(session, caller, source, body)


async def delete_quote(session: AsyncSession, caller: Caller, quote: Quote) -> None:
    check_status(quote, caller.today, QuoteStatus.DRAFT)
    await session.delete(quote)

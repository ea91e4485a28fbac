"""Creating, editing and deleting drafts."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.auth.caller import Caller
from ourela.core.records import (
    calculate_request_digest,
    find_repeated_create,
    get_own_record,
)
from ourela.core.versions import advance_version
from ourela.quotes.models import Quote, QuoteCounter, QuoteItem, QuotePhoto, QuoteStatus
from ourela.quotes.schemas import QuoteCreate, QuoteInput, QuoteUpdate
from ourela.quotes.status import check_status
from ourela.sales.numbers import allocate_number
from ourela.sales.service import apply_changes, merge_lines, refresh_sale, store_sale
from ourela.uploads.photo_lists import replace_photos


async def lock_quote(session: AsyncSession, caller: Caller, quote_id: UUID) -> Quote:
    return await get_own_record(
        session, Quote, member_id=caller.id, record_id=quote_id, for_update=True
    )


async def build_draft(session: AsyncSession, caller: Caller, quote_id: UUID, digest: str) -> Quote:
    atelier = await get_atelier(session, caller.id)
    return Quote(
        id=quote_id,
        member_id=caller.id,
        number=await allocate_number(session, QuoteCounter, caller.id),
        client_name="",
        currency=caller.currency,
        valid_until=caller.today + timedelta(days=atelier.default_validity_days),
        notes=atelier.default_notes,
        request_digest=digest,
    )


async def save_draft(
    session: AsyncSession, caller: Caller, quote: Quote, lines: Sequence[QuoteItem]
) -> None:
    refresh_sale(quote, lines, number=quote.number, locale=caller.locale)
    await store_sale(session, quote, lines)


async def _edit_draft(
    session: AsyncSession, caller: Caller, quote: Quote, body: QuoteInput
) -> None:
    inputs = body.items if "items" in body.model_fields_set else None
    lines = await merge_lines(session, caller, QuoteItem, inputs, quote.currency, quote_id=quote.id)
    await apply_changes(session, quote, body)
    await save_draft(session, caller, quote, lines)
    if "photo_ids" in body.model_fields_set:
        await replace_photos(
            session, QuotePhoto, body.photo_ids, member_id=caller.id, quote_id=quote.id
        )


async def create_quote(session: AsyncSession, caller: Caller, body: QuoteCreate) -> Quote:
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Quote, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    quote = await build_draft(session, caller, body.id, digest)
    await _edit_draft(session, caller, quote, body)
    return quote


async def update_quote(
    session: AsyncSession, caller: Caller, quote: Quote, body: QuoteUpdate
) -> None:
    check_status(quote, caller.today, QuoteStatus.DRAFT)
    advance_version(quote, body)
    await _edit_draft(session, caller, quote, body)


async def delete_quote(session: AsyncSession, caller: Caller, quote: Quote) -> None:
    check_status(quote, caller.today, QuoteStatus.DRAFT)
    await session.delete(quote)

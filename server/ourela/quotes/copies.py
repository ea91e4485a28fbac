"""Duplicating and revising a quote."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.records import find_repeated_create
from ourela.plans.models import Module
from ourela.quotes.models import Quote, QuoteItem, QuotePhoto, QuoteStatus
from ourela.quotes.service import build_draft, save_draft
from ourela.quotes.status import check_status
from ourela.sales.clients import link_existing_client
from ourela.sales.products import load_products
from ourela.sales.service import load_lines
from ourela.uploads.photo_lists import list_photos, replace_photos

COPIED_FIELDS = {
    "client_name",
    "client_contact",
    "currency",
    "discount",
    "discount_pct",
    "deposit_pct",
    "delivery_date",
    "shipping",
    "tax_pct",
    "tax_label",
    "is_tax_included",
    "is_shipping_taxed",
    "is_wholesale",
    "notes",
    "private_note",
}


async def _copy_lines(
    session: AsyncSession, caller: Caller, source: Quote, target: Quote
) -> list[QuoteItem]:
    """Copy the lines with their prices, and with today's cost of each product that still exists."""
    lines = [
        QuoteItem(**line.model_dump(exclude={"id", "quote_id", "is_selected"}), quote_id=target.id)
        for line in await load_lines(session, QuoteItem, quote_id=source.id)
    ]
    # A cost is in the member's current currency, which an old quote may not share.
    if Module.PRICING in caller.modules and source.currency == caller.currency:
        products = await load_products(session, caller, (line.product_id for line in lines))
        for line in lines:
            if product := products.get(line.product_id):
                line.take_snapshot(product)
    return lines


async def duplicate_quote(
    session: AsyncSession, caller: Caller, source: Quote, copy_id: UUID
) -> Quote:
    digest = f"copy:{source.id}"
    if existing := await find_repeated_create(
        session, Quote, member_id=caller.id, record_id=copy_id, request_digest=digest
    ):
        return existing
    quote = await build_draft(session, caller, copy_id, digest)
    quote.sqlmodel_update(source.model_dump(include=COPIED_FIELDS))
    if quote.delivery_date and quote.delivery_date < caller.today:
        quote.delivery_date = None
    if source.client_id:
        await link_existing_client(session, quote, source.client_id)
    await save_draft(session, caller, quote, await _copy_lines(session, caller, source, quote))
    photo_ids = [photo.id for photo in await list_photos(session, QuotePhoto, quote_id=source.id)]
    await replace_photos(session, QuotePhoto, photo_ids, member_id=caller.id, quote_id=quote.id)
    return quote


async def revise_quote(
    session: AsyncSession, caller: Caller, source: Quote, copy_id: UUID
) -> Quote:
    """Duplicate the locked `source` and expire it permanently, so only the copy can be accepted."""
    if source.replaced_by_id != copy_id:
        check_status(source, caller.today, QuoteStatus.SENT, QuoteStatus.EXPIRED)
    draft = await duplicate_quote(session, caller, source, copy_id)
    source.status = QuoteStatus.EXPIRED
    source.link_token = None
    source.replaced_by_id = draft.id
    source.replaced_by_number = draft.number
    return draft

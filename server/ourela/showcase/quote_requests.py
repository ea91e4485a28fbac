"""Visitors' quote requests, and their conversion to drafts."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.auth.caller import Caller
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.notifications.models import Category, Kind, Notification
from ourela.notifications.service import (
    delete_subject_notifications,
    mark_notifications_read,
    notify_members,
)
from ourela.plans.models import Module
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.units import Unit
from ourela.quotes.schemas import QuoteCreate, QuoteLineInput
from ourela.quotes.service import create_quote
from ourela.sales.products import load_products
from ourela.showcase.models import Metric, QuoteRequest
from ourela.showcase.page_queries import list_displayed_products
from ourela.showcase.schemas import QuoteRequestCreate, ShowcaseView
from ourela.showcase.stats import increment_metric
from ourela.showcase.visits import Visitor

REQUEST_LIMIT = RateLimit(
    "quote-request", 5, timedelta(hours=1), lazy_gettext("That was 5 requests in an hour.")
)


async def create_request(
    session: AsyncSession,
    showcase: ShowcaseView,
    visitor: Visitor,
    *,
    form_id: UUID,
    body: QuoteRequestCreate,
) -> QuoteRequest:
    """Store, count and announce a request. Resending `body` with one `form_id` stores one row."""
    digest = calculate_request_digest(body)
    # Derived from the content too, so that a form that is edited and resent is a new request.
    request_id = uuid5(form_id, digest)
    if existing := await find_repeated_create(
        session,
        QuoteRequest,
        member_id=showcase.member_id,
        record_id=request_id,
        request_digest=digest,
    ):
        return existing
    await REQUEST_LIMIT.consume(session, f"{showcase.member_id}:{visitor.address}")
    displayed_ids = [product.id for product in await list_displayed_products(session, showcase)]
    # The product can leave the showcase, or be deleted, while the visitor writes.
    product_names = await session.exec(
        select(Product.name)
        .filter_by(id=body.product_id, member_id=showcase.member_id)
        .with_for_update(read=True, key_share=True)
    )
    stored_name = product_names.first()
    request = QuoteRequest(
        **body.model_dump(by_alias=False, exclude={"product_id", "product_name"}),
        id=request_id,
        member_id=showcase.member_id,
        product_id=body.product_id if stored_name and body.product_id in displayed_ids else None,
        product_name=stored_name or body.product_name,
        request_digest=digest,
    )
    session.add(request)
    if not visitor.is_owner:
        await increment_metric(session, showcase, Metric.QUOTE_REQUESTS)
    await notify_members(
        session,
        [showcase.member_id],
        category=Category.ORDERS,
        module=Module.NETWORK,
        kind=Kind.QUOTE_REQUEST,
        parameters={"client": body.client_name},
        body=body.message,
        path=f"/network/requests/{request_id}",
        subject_id=request_id,
    )
    return request


async def lock_request(session: AsyncSession, caller: Caller, request_id: UUID) -> QuoteRequest:
    return await get_own_record(
        session, QuoteRequest, member_id=caller.id, record_id=request_id, for_update=True
    )


async def mark_request_read(session: AsyncSession, request: QuoteRequest) -> None:
    request.is_new = False
    await mark_notifications_read(
        session, request.member_id, col(Notification.subject_id) == request.id
    )


async def delete_request(session: AsyncSession, request: QuoteRequest) -> None:
    await session.delete(request)
    await delete_subject_notifications(session, request.id)


async def _build_lines(
    session: AsyncSession, caller: Caller, request: QuoteRequest
) -> list[QuoteLineInput]:
    """A product that is deleted or unavailable becomes a free-text line with no price."""
    has_pricing = Module.PRICING in caller.modules
    products = await load_products(session, caller, [request.product_id]) if has_pricing else {}
    product = products.get(request.product_id)
    if product and product.batch_unit == Unit.PIECE:
        price = product.selling_price
        return [
            QuoteLineInput(product_id=product.id, description=product.name, qty=1, unit_price=price)
        ]
    if request.product_name:
        return [QuoteLineInput(description=request.product_name, qty=1, unit_price=0)]
    return []


async def convert_request(session: AsyncSession, caller: Caller, request: QuoteRequest) -> None:
    """Give `request` a draft quote, unless it already has a quote."""
    caller.check_module(Module.QUOTES)
    if request.quote_id:
        return
    atelier = await get_atelier(session, caller.id)
    notes = "\n\n".join(
        filter(None, [atelier.default_notes, _("Your request: {message}", message=request.message)])
    )
    body = QuoteCreate(
        client_name=request.client_name,
        client_contact=request.client_contact,
        items=await _build_lines(session, caller, request),
        notes=notes,
        tax_pct=atelier.default_tax_pct,
        tax_label=atelier.default_tax_label,
        is_tax_included=atelier.default_is_tax_included,
        is_shipping_taxed=atelier.default_is_shipping_taxed,
    )
    quote = await create_quote(session, caller, body)
    await session.flush()
    request.quote_id = quote.id
    await mark_request_read(session, request)

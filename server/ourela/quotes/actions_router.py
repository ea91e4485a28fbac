from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ourela.auth.dependencies import QuotesCaller
from ourela.core.database import WriteSession
from ourela.orders.queries import build_order_response
from ourela.orders.schemas import OrderResponse
from ourela.quotes import copies, links, service, transitions
from ourela.quotes.models import Quote
from ourela.quotes.queries import build_quote_response
from ourela.quotes.schemas import QuoteAcceptance, QuoteCopy, QuoteExtension, QuoteResponse

router = APIRouter(prefix="/quotes/{quote_id}")


async def _lock_quote(session: WriteSession, caller: QuotesCaller, quote_id: UUID) -> Quote:
    return await service.lock_quote(session, caller, quote_id)


LockedQuote = Annotated[Quote, Depends(_lock_quote)]


@router.post("/send")
async def send_quote(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote
) -> QuoteResponse:
    transitions.send_quote(quote, caller.today)
    return await build_quote_response(session, caller, quote)


@router.post("/accept")
async def accept_quote(
    session: WriteSession,
    caller: QuotesCaller,
    quote: LockedQuote,
    body: QuoteAcceptance | None = None,
) -> OrderResponse:
    body = body or QuoteAcceptance()
    order = await transitions.accept_quote(
        session, quote, caller.today, body.due_date, selected_ids=body.selected_item_ids
    )
    return await build_order_response(session, order)


@router.post("/reject")
async def reject_quote(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote
) -> QuoteResponse:
    transitions.reject_quote(quote, caller.today)
    return await build_quote_response(session, caller, quote)


@router.post("/extend")
async def extend_quote(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote, body: QuoteExtension
) -> QuoteResponse:
    transitions.extend_quote(quote, caller.today, body.valid_until)
    return await build_quote_response(session, caller, quote)


@router.post("/duplicate", status_code=201)
async def duplicate_quote(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote, body: QuoteCopy | None = None
) -> QuoteResponse:
    draft = await copies.duplicate_quote(session, caller, quote, (body or QuoteCopy()).id)
    return await build_quote_response(session, caller, draft)


@router.post("/revise", status_code=201)
async def revise_quote(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote, body: QuoteCopy | None = None
) -> QuoteResponse:
    draft = await copies.revise_quote(session, caller, quote, (body or QuoteCopy()).id)
    return await build_quote_response(session, caller, draft)


@router.post("/link")
async def create_client_link(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote
) -> QuoteResponse:
    links.create_link(quote, caller.today)
    return await build_quote_response(session, caller, quote)


@router.delete("/link")
async def revoke_client_link(
    session: WriteSession, caller: QuotesCaller, quote: LockedQuote
) -> QuoteResponse:
    await links.revoke_link(session, quote)
    return await build_quote_response(session, caller, quote)

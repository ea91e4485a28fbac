"""Self-contained HTML, which the app prints to PDF."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ourela.auth.dependencies import QuotesCaller
from ourela.core.database import ReadSession
from ourela.core.records import get_own_record
from ourela.members.models import Member
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.transitions import check_draft_dates
from ourela.web.client_quote.proposal import render_document

router = APIRouter(tags=["quotes"])


@router.get("/quotes/{quote_id}/document")
async def get_quote_document(
    session: ReadSession, caller: QuotesCaller, quote_id: UUID
) -> HTMLResponse:
    """The quote as self-contained HTML, which the app prints to PDF."""
    quote = await get_own_record(session, Quote, member_id=caller.id, record_id=quote_id)
    if quote.status == QuoteStatus.DRAFT:
        check_draft_dates(quote, caller.today)
    return await render_document(session, quote, await session.get_one(Member, caller.id))

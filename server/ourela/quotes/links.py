"""The unguessable link through which a client reads and answers a quote."""

from datetime import date
from secrets import token_urlsafe

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.settings import get_settings
from ourela.members.conditions import build_module_access_condition
from ourela.members.models import Member
from ourela.plans.models import Module
from ourela.quotes.models import Quote, QuoteStatus
from ourela.quotes.status import check_status

TOKEN_BYTE_COUNT = 18


def build_client_url(quote: Quote) -> str | None:
    return f"{get_settings().public_url}/q/{quote.link_token}" if quote.link_token else None


def create_link(quote: Quote, today: date) -> None:
    """Give a sent `quote` a link unless it has one. A revoked token is never reissued."""
    check_status(quote, today, QuoteStatus.SENT)
    quote.link_token = quote.link_token or token_urlsafe(TOKEN_BYTE_COUNT)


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

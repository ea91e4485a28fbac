"""Suggestions of clients, drawn from earlier quotes and orders."""

from datetime import datetime

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_all, select_columns
from ourela.core.search import build_search_condition
from ourela.orders.models import Order
from ourela.plans.models import Module
from ourela.quotes.models import Quote
from ourela.quotes.schemas import ClientSuggestion
from ourela.sales.models import Sale

SUGGESTION_COUNT = 5
CANDIDATE_COUNT = 25
SOURCES: dict[Module, type[Sale]] = {Module.QUOTES: Quote, Module.ORDERS: Order}


class _Candidate(ClientSuggestion):
    created_at: datetime


async def suggest_clients(
    session: AsyncSession, caller: Caller, query: str
) -> list[ClientSuggestion]:
    candidates: list[_Candidate] = []
    for model in (model for module, model in SOURCES.items() if module in caller.modules):
        statement = (
            select_columns(model.client_name, model.client_contact, model.created_at)
            .where(col(model.member_id) == caller.id, col(model.client_name) != "")
            # `search_text` has the index, and `client_search_text` excludes matches in the lines.
            .where(build_search_condition(model.search_text, query))
            .where(build_search_condition(model.client_search_text, query))
            .order_by(col(model.created_at).desc())
            .limit(CANDIDATE_COUNT)
        )
        candidates += await fetch_all(session, _Candidate, statement)
    clients: dict[str, ClientSuggestion] = {}
    for candidate in sorted(candidates, key=lambda item: item.created_at, reverse=True):
        client = clients.setdefault(candidate.client_name.casefold(), candidate)
        client.client_contact = client.client_contact or candidate.client_contact
    return list(clients.values())[:SUGGESTION_COUNT]

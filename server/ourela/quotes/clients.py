"""Suggestions of clients, drawn from earlier quotes and orders."""

from functools import cache
from operator import itemgetter
from typing import Any

from fastapi import APIRouter
from sqlalchemy import Select, bindparam
from sqlmodel import col

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession
from ourela.core.pagination import Page
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel
from ourela.core.search import SearchQuery, build_search_pattern
from ourela.core.untyped_rows import Row, fetch_rows
from ourela.orders.models import Order
from ourela.plans.models import Module
from ourela.quotes.models import Quote
from ourela.sales.columns import Sale

SUGGESTION_COUNT = 5
CANDIDATE_COUNT = 25
SOURCES: dict[Module, type[Sale]] = {Module.QUOTES: Quote, Module.ORDERS: Order}

router = APIRouter()


class ClientSuggestion(ApiModel):
    client_name: str
    client_contact: str | None


@cache
def _select_recent_clients(module: Module) -> Select[Any]:
    model = SOURCES[module]
    return (
        select_columns(model.client_name, model.client_contact, model.created_at)
        .where(col(model.member_id) == bindparam("member_id"), col(model.client_name) != "")
        # `search_text` has the index, and `client_search_text` leaves out matches in the lines.
        .where(col(model.search_text).like(bindparam("pattern")))
        .where(col(model.client_search_text).like(bindparam("pattern")))
        .order_by(col(model.created_at).desc())
        .limit(CANDIDATE_COUNT)
    )


@router.get("/clients", response_model=Page[ClientSuggestion])
async def suggest_clients(session: ReadSession, caller: CurrentCaller, q: SearchQuery = "") -> Row:
    """The most recent clients that match, each with the latest contact. There is one page."""
    if Module.ORDERS not in caller.modules:
        caller.check_module(Module.QUOTES)
    candidates: list[Row] = []
    for module in SOURCES:
        if module in caller.modules:
            candidates += await fetch_rows(
                session,
                _select_recent_clients(module),
                member_id=caller.id,
                pattern=build_search_pattern(q),
            )
    clients: dict[str, Row] = {}
    for row in sorted(candidates, key=itemgetter("created_at"), reverse=True):
        client = clients.setdefault(row["client_name"].casefold(), row)
        client["client_contact"] = client["client_contact"] or row["client_contact"]
    return {"items": list(clients.values())[:SUGGESTION_COUNT], "next_cursor": None}

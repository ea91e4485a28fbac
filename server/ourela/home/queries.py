from functools import cache
from typing import Any

from sqlalchemy import true
from sqlalchemy.orm import Bundle
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.academy import summary as academy_summary
from ourela.announcements import queries as news_queries
from ourela.auth.caller import Caller
from ourela.community.chat import summary as chat_summary
from ourela.core.reads import select_columns
from ourela.finances import queries as money_queries
from ourela.home.schemas import HomeResponse
from ourela.notifications.queries import HAS_UNREAD
from ourela.orders import summary as orders_summary
from ourela.plans.models import Module
from ourela.pricing import summary as pricing_summary
from ourela.quotes import summary as quotes_summary
from ourela.showcase import summary as showcase_summary

# Each module's field of HomeResponse, and the select of its one row. START and END are this month.
_SUMMARIES: dict[Module, tuple[str, Select[Any]]] = {
    Module.PRICING: ("pricing", pricing_summary.SUMMARY),
    Module.QUOTES: ("quotes", quotes_summary.SUMMARY),
    Module.ORDERS: ("money", money_queries.SUMMARY),
    Module.COMMUNITY: ("community", chat_summary.SUMMARY),
    Module.ACADEMY: ("academy", academy_summary.SUMMARY),
    Module.NETWORK: ("network", showcase_summary.SUMMARY),
}


@cache
def _select_summaries(modules: frozenset[str]) -> Any:
    """One row, with a nested column for each of `modules`."""
    first_row = select_columns(HAS_UNREAD.label("has_unread_notifications")).subquery()
    statement: Any = select_columns(*first_row.c)
    for module, (field_name, summary) in _SUMMARIES.items():
        if module in modules:
            row = summary.subquery()
            statement = statement.join_from(first_row, row, true())
            statement = statement.add_columns(Bundle(field_name, *row.c))
    return statement


async def get_home(session: AsyncSession, caller: Caller) -> HomeResponse:
    parameters = caller.query_parameters | vars(money_queries.Period.span_months(caller.today))
    rows: Any = await session.exec(_select_summaries(frozenset(caller.modules)), params=parameters)
    has_orders = Module.ORDERS in caller.modules
    return HomeResponse(
        **rows.one()._mapping,
        orders=await orders_summary.get_summary(session, caller) if has_orders else None,
        news=await news_queries.get_summary(session, caller),
    )

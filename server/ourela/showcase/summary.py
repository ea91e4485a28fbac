"""The Network tile of Home."""

from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_one, select_columns
from ourela.core.schemas import ApiModel
from ourela.showcase.models import QuoteRequest, Showcase, ShowcaseStat


class NetworkSummary(ApiModel):
    is_published: bool
    new_request_count: int
    week_view_count: int


async def get_summary(session: AsyncSession, caller: Caller) -> NetworkSummary:
    first_day = caller.today - timedelta(days=6)
    statement = select_columns(
        exists()
        .where(col(Showcase.member_id) == caller.id, col(Showcase.is_published))
        .label("is_published"),
        select_columns(func.count())
        .where(col(QuoteRequest.member_id) == caller.id, col(QuoteRequest.is_new))
        .label("new_request_count"),
        select_columns(func.coalesce(func.sum(ShowcaseStat.views), 0))
        .where(col(ShowcaseStat.member_id) == caller.id, col(ShowcaseStat.day) >= first_day)
        .label("week_view_count"),
    )
    return await fetch_one(session, NetworkSummary, statement)

"""The Network tile of Home."""

from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import MEMBER_ID, START, fetch_one, select_columns
from ourela.core.schemas import ApiModel
from ourela.showcase.models import QuoteRequest, Showcase, ShowcaseStat


class NetworkSummary(ApiModel):
    is_published: bool
    new_request_count: int
    week_view_count: int


_SUMMARY = select_columns(
    exists()
    .where(col(Showcase.member_id) == MEMBER_ID, col(Showcase.is_published))
    .label("is_published"),
    select_columns(func.count())
    .where(col(QuoteRequest.member_id) == MEMBER_ID, col(QuoteRequest.is_new))
    .label("new_request_count"),
    select_columns(func.coalesce(func.sum(ShowcaseStat.views), 0))
    .where(col(ShowcaseStat.member_id) == MEMBER_ID, col(ShowcaseStat.day) >= START)
    .label("week_view_count"),
)


async def get_summary(session: AsyncSession, caller: Caller) -> NetworkSummary:
    start = caller.today - timedelta(days=6)
    return await fetch_one(session, NetworkSummary, _SUMMARY, member_id=caller.id, start=start)

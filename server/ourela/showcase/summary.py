from datetime import timedelta

from sqlalchemy import Uuid, bindparam, func
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel
from ourela.core.untyped_rows import fetch_row
from ourela.showcase.models import QuoteRequest, Showcase, ShowcaseStat


class NetworkSummary(ApiModel):
    is_published: bool
    new_request_count: int
    week_view_count: int


_MEMBER_ID = bindparam("member_id", type_=Uuid)
_SUMMARY = select_columns(
    exists()
    .where(col(Showcase.member_id) == _MEMBER_ID, col(Showcase.is_published))
    .label("is_published"),
    select_columns(func.count())
    .where(col(QuoteRequest.member_id) == _MEMBER_ID, col(QuoteRequest.is_new))
    .label("new_request_count"),
    select_columns(func.coalesce(func.sum(ShowcaseStat.views), 0))
    .where(col(ShowcaseStat.member_id) == _MEMBER_ID, col(ShowcaseStat.day) > bindparam("since"))
    .label("week_view_count"),
)


async def get_summary(session: AsyncSession, caller: Caller) -> NetworkSummary:
    since = caller.today - timedelta(days=7)
    row = await fetch_row(session, _SUMMARY, member_id=caller.id, since=since)
    return NetworkSummary.model_validate(row)

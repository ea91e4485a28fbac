"""The Network tile of Home."""

from sqlalchemy import func
from sqlmodel import col, exists

from ourela.core.reads import MEMBER_ID, TODAY, select_columns
from ourela.core.schemas import ApiModel
from ourela.showcase.models import Showcase, ShowcaseStat
from ourela.showcase.request_queries import NEW_REQUEST_COUNT


class NetworkSummary(ApiModel):
    is_published: bool
    new_request_count: int
    week_view_count: int


SUMMARY = select_columns(
    exists()
    .where(col(Showcase.member_id) == MEMBER_ID, col(Showcase.is_published))
    .label("is_published"),
    NEW_REQUEST_COUNT.label("new_request_count"),
    select_columns(func.coalesce(func.sum(ShowcaseStat.views), 0))
    .where(col(ShowcaseStat.member_id) == MEMBER_ID, col(ShowcaseStat.day) > TODAY - 7)
    .label("week_view_count"),
)

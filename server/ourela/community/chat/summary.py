from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import build_membership_condition
from ourela.community.chat.unread_queries import FIRST_UNREAD_SEQUENCE, select_memberships
from ourela.core.reads import MEMBER_ID, fetch_one
from ourela.core.schemas import ApiModel
from ourela.members.models import Member


class CommunitySummary(ApiModel):
    unread_chat_count: int


_SUMMARY = select_memberships(func.count(FIRST_UNREAD_SEQUENCE).label("unread_chat_count")).where(
    col(Member.id) == MEMBER_ID, build_membership_condition(MEMBER_ID)
)


async def get_summary(session: AsyncSession, caller: Caller) -> CommunitySummary:
    return await fetch_one(session, CommunitySummary, _SUMMARY, member_id=caller.id)

from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import IS_OWN_CHANNEL, READER_ID
from ourela.community.chat.unread import FIRST_UNREAD_SEQUENCE, select_memberships
from ourela.core.schemas import ApiModel
from ourela.core.untyped_rows import fetch_row
from ourela.members.models import Member


class CommunitySummary(ApiModel):
    unread_chat_count: int


_SUMMARY = select_memberships(func.count(FIRST_UNREAD_SEQUENCE).label("unread_chat_count")).where(
    col(Member.id) == READER_ID, IS_OWN_CHANNEL
)


async def get_summary(session: AsyncSession, caller: Caller) -> CommunitySummary:
    return CommunitySummary.model_validate(await fetch_row(session, _SUMMARY, member_id=caller.id))

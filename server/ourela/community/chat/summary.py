from sqlmodel import col, func

from ourela.community.chat.access import build_membership_condition
from ourela.community.chat.unread_queries import FIRST_UNREAD_SEQUENCE, select_memberships
from ourela.core.reads import MEMBER_ID
from ourela.core.schemas import ApiModel
from ourela.members.models import Member


class CommunitySummary(ApiModel):
    unread_chat_count: int


SUMMARY = select_memberships(func.count(FIRST_UNREAD_SEQUENCE).label("unread_chat_count")).where(
    col(Member.id) == MEMBER_ID, build_membership_condition(MEMBER_ID)
)

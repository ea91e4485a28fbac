from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.frames import BlocksChangedFrame
from ourela.community.chat.models import Block
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.events import queue_frame
from ourela.core.i18n import _
from ourela.members.models import Member
from ourela.notifications.models import Notification


async def block_member(session: AsyncSession, *, member_id: UUID, blocked_member_id: UUID) -> None:
    if blocked_member_id == member_id:
        raise RuleError("invalid", _("You can’t block yourself."), member_id=member_id)
    if await session.get(Member, blocked_member_id) is None:
        raise NotFoundError(blocked_member_id=blocked_member_id)
    await session.exec(
        insert(Block)
        .values(member_id=member_id, blocked_member_id=blocked_member_id)
        .on_conflict_do_nothing()
    )
    await session.exec(
        delete(Notification).filter_by(member_id=member_id, actor_id=blocked_member_id)
    )
    queue_frame(session, BlocksChangedFrame(), member_ids=[member_id])


async def unblock_member(
    session: AsyncSession, *, member_id: UUID, blocked_member_id: UUID
) -> None:
    await session.exec(
        delete(Block).filter_by(member_id=member_id, blocked_member_id=blocked_member_id)
    )
    queue_frame(session, BlocksChangedFrame(), member_ids=[member_id])

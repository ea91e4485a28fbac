from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.service import record_action
from ourela.auth.caller import Caller
from ourela.community.chat.frames import ChannelsChangedFrame
from ourela.community.chat.models import Mute
from ourela.community.moderation.schemas import ModerationAction, MuteDuration
from ourela.core.clock import get_now
from ourela.core.errors import ForbiddenError, NotFoundError
from ourela.core.events import queue_frame
from ourela.core.i18n import _
from ourela.members.models import Member, Role

MUTE_DURATIONS = {
    MuteDuration.HOUR: timedelta(hours=1),
    MuteDuration.DAY: timedelta(days=1),
    MuteDuration.WEEK: timedelta(weeks=1),
}


async def _check_can_moderate(session: AsyncSession, moderator: Caller, member_id: UUID) -> None:
    member = await session.get(Member, member_id)
    if member is None or member.erased_at:
        raise NotFoundError(member_id=member_id)
    if member.id == moderator.id:
        raise ForbiddenError(message=_("You can’t mute or unmute yourself."), member_id=member_id)
    if member.role != Role.MEMBER and moderator.role != Role.ADMIN:
        message = _("Only an administrator can mute or unmute a moderator.")
        raise ForbiddenError(message=message, member_id=member_id, role=member.role)


async def mute_member(
    session: AsyncSession, moderator: Caller, *, member_id: UUID, duration: MuteDuration
) -> datetime:
    """Replace any mute of the member, and return the end of the new one."""
    await _check_can_moderate(session, moderator, member_id)
    muted_until = get_now() + MUTE_DURATIONS[duration]
    await session.exec(
        insert(Mute)
        .values(member_id=member_id, muted_until=muted_until)
        .on_conflict_do_update(index_elements=["member_id"], set_={"muted_until": muted_until})
    )
    record_action(session, moderator.id, ModerationAction.MEMBER_MUTED, member_id, duration)
    queue_frame(session, ChannelsChangedFrame(), member_ids=[member_id])
    return muted_until


async def unmute_member(session: AsyncSession, moderator: Caller, member_id: UUID) -> None:
    await _check_can_moderate(session, moderator, member_id)
    if (await session.exec(delete(Mute).filter_by(member_id=member_id))).rowcount:
        record_action(session, moderator.id, ModerationAction.MEMBER_UNMUTED, member_id)
        queue_frame(session, ChannelsChangedFrame(), member_ids=[member_id])

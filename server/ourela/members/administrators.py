"""The rule that a community always keeps an active administrator."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.records import acquire_lock
from ourela.members.models import AccountStatus, Member, Role


async def check_not_last_administrator(
    session: AsyncSession, member_id: UUID, *, message: str, field: str | None = None
) -> None:
    """Raise RuleError if `member_id` is the only active administrator."""
    # Two administrators who step down at the same moment are checked one after the other.
    await acquire_lock(session, "administrators")
    statement = select(Member.id).filter_by(role=Role.ADMIN, account_status=AccountStatus.ACTIVE)
    if list(await session.exec(statement)) == [member_id]:
        raise RuleError("last_administrator", message, field=field, member_id=member_id)

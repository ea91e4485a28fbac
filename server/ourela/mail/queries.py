from datetime import datetime

from pydantic import BaseModel
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import fetch_all, select_columns
from ourela.mail.models import MailKind, OutgoingMail
from ourela.members.models import Member


class FailedMail(BaseModel):
    kind: MailKind
    email: str | None
    created_at: datetime
    next_attempt_at: datetime | None
    last_error: str


async def list_failed_mail(session: AsyncSession, *, limit: int) -> list[FailedMail]:
    statement = (
        select_columns(
            OutgoingMail.kind,
            Member.email,
            OutgoingMail.created_at,
            OutgoingMail.next_attempt_at,
            OutgoingMail.last_error,
        )
        .join_from(OutgoingMail, Member)
        .where(col(OutgoingMail.last_error).is_not(None))
        .order_by(col(OutgoingMail.created_at).desc())
        .limit(limit)
    )
    return await fetch_all(session, FailedMail, statement)

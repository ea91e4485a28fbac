"""Delivery of the outbox. No lock or database connection is held during SMTP."""

from collections.abc import Mapping
from datetime import timedelta
from time import monotonic

import structlog
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.i18n import use_reader
from ourela.mail.content import BuildContent, MailContent
from ourela.mail.models import MailKind, OutgoingMail
from ourela.mail.transport import SendMail
from ourela.members.models import Member

logger = structlog.get_logger()

# The delay doubles from one minute, so the last attempt comes after about 8 hours.
MAX_ATTEMPTS = 10
UNDELIVERED_RETENTION = timedelta(days=14)
# A run then ends, so that a long outbox or a hanging server leaves the worker to other jobs.
MAX_RUN_SECONDS = 4


async def _claim_next_mail(session: AsyncSession) -> OutgoingMail | None:
    """Schedule the retry in advance, which also keeps other workers off the mail."""
    statement = (
        select(OutgoingMail)
        .where(col(OutgoingMail.next_attempt_at) <= get_now())
        .order_by(col(OutgoingMail.priority), col(OutgoingMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    mail = (await session.exec(statement)).first()
    if mail:
        delay = timedelta(minutes=2**mail.attempt_count)
        mail.attempt_count += 1
        mail.next_attempt_at = get_now() + delay if mail.attempt_count < MAX_ATTEMPTS else None
    return mail


async def _attempt_delivery(
    send_mail: SendMail, mail: OutgoingMail, recipient: str, content: MailContent
) -> None:
    try:
        await send_mail(recipient, content)
    except Exception as error:
        logger.error("mail_delivery_failed", mail_id=str(mail.id), error_type=type(error).__name__)
        async with open_transaction() as session:
            statement = update(OutgoingMail).filter_by(id=mail.id)
            await session.exec(statement.values(last_error=str(error)[:500]))
        return
    async with open_transaction() as session:
        await session.exec(delete(OutgoingMail).filter_by(id=mail.id))
        if content.record_delivery:
            await content.record_delivery(session)


async def deliver_pending_mail(
    send_mail: SendMail, content_builders: Mapping[MailKind, BuildContent]
) -> None:
    deadline = monotonic() + MAX_RUN_SECONDS
    while monotonic() < deadline:
        async with open_transaction() as session:
            mail = await _claim_next_mail(session)
            if mail is None:
                return
            member = await session.get_one(Member, mail.member_id)
            with use_reader(member):
                content = await content_builders[mail.kind](session, member, mail)
            if content is None or member.email is None:
                await session.delete(mail)
                continue
        await _attempt_delivery(send_mail, mail, member.email, content)


async def delete_undelivered_mail(session: AsyncSession) -> None:
    cutoff = get_now() - UNDELIVERED_RETENTION
    await session.exec(delete(OutgoingMail).where(col(OutgoingMail.created_at) < cutoff))

"""Creating and resolving reports."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.service import record_action
from ourela.auth.caller import Caller
from ourela.community.chat.access import get_message
from ourela.community.chat.messages import remove_message
from ourela.community.chat.models import Message
from ourela.community.chat.posting_rules import check_not_removed
from ourela.community.moderation.models import Report
from ourela.community.moderation.mutes import mute_member
from ourela.community.moderation.queries import build_report_access_condition
from ourela.community.moderation.schemas import ModerationAction, ReportCreate, ReportResolution
from ourela.core.errors import ForbiddenError, NotFoundError, RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.core.records import acquire_lock
from ourela.members.models import Member, Role
from ourela.notifications.models import Category, Kind, Notification
from ourela.notifications.service import notify_members
from ourela.plans.models import Module

REPORT_LIMIT = RateLimit(
    "report", 30, timedelta(hours=1), lazy_gettext("That was 30 reports in an hour.")
)


async def _build_report(session: AsyncSession, reporter_id: UUID, body: ReportCreate) -> Report:
    message = None
    if body.message_id:
        message = await get_message(session, member_id=reporter_id, message_id=body.message_id)
        check_not_removed(message)
    subject = await session.get(Member, message.sender_id if message else body.member_id)
    if subject is None:
        raise NotFoundError(member_id=body.member_id)
    if subject.id == reporter_id:
        raise RuleError("invalid", _("You can’t report yourself."), member_id=reporter_id)
    return Report(
        reporter_id=reporter_id,
        reported_member_id=subject.id,
        reason=body.reason,
        note=body.note,
        message_id=body.message_id,
        message_text=message.text if message else None,
        attachment_id=message.attachment_id if message else None,
    )


async def create_report(session: AsyncSession, reporter_id: UUID, body: ReportCreate) -> Report:
    """Store a report and notify the moderators. Repeating an open report returns it."""
    await acquire_lock(session, f"report:{reporter_id}")
    report = await _build_report(session, reporter_id, body)
    identity = report.model_dump(exclude={"id", "created_at", "action_taken"})
    if stored_report := (await session.exec(select(Report).filter_by(**identity))).first():
        return stored_report
    await REPORT_LIMIT.consume(session, reporter_id)
    session.add(report)
    moderator_ids = await session.exec(select(Member.id).where(Member.role != Role.MEMBER))
    await notify_members(
        session,
        set(moderator_ids) - {reporter_id, report.reported_member_id},
        category=Category.MODERATION,
        module=Module.COMMUNITY,
        kind=Kind.REPORT,
        parameters={"subject": "reported_message" if report.message_id else "reported_member"},
        path="/moderation",
        subject_id=report.id,
    )
    return report


async def delete_reports(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    report_ids = select(Report.id).where(condition)
    await session.exec(delete(Notification).where(col(Notification.subject_id).in_(report_ids)))
    await session.exec(delete(Report).where(condition))


async def remove_message_as_moderator(
    session: AsyncSession,
    moderator: Caller,
    message: Message,
    *,
    kept_report_id: UUID | None = None,
) -> None:
    """Remove `message`, which also resolves every report of it except `kept_report_id`."""
    if not moderator.is_moderator:
        raise ForbiddenError(member_id=moderator.id, message_id=message.id)
    # A report's resolution is logged even if the sender removed the message first.
    if await remove_message(session, message) or kept_report_id:
        record_action(session, moderator.id, ModerationAction.MESSAGE_REMOVED, message.sender_id)
    await delete_reports(
        session, and_(Report.message_id == message.id, Report.id != kept_report_id)
    )


async def resolve_report(
    session: AsyncSession, moderator: Caller, report_id: UUID, body: ReportResolution
) -> None:
    await acquire_lock(session, f"report:{report_id}")
    statement = (
        select(Report).filter_by(id=report_id).where(build_report_access_condition(moderator))
    )
    report = (await session.exec(statement)).first()
    if report is None:
        raise RuleError(
            "report_resolved", _("That report was already resolved."), report_id=report_id
        )
    subject_id = report.reported_member_id
    if body.action == "mute":
        await mute_member(session, moderator, member_id=subject_id, duration=body.duration)
    elif body.action == "remove" and report.action_taken != "remove":
        if report.message_id is None:
            raise RuleError("invalid", _("This report has no message to remove."), field="action")
        message = await session.get_one(Message, report.message_id)
        await remove_message_as_moderator(session, moderator, message, kept_report_id=report_id)
    elif body.action == "dismiss" and report.action_taken is None:
        record_action(session, moderator.id, ModerationAction.REPORT_DISMISSED, subject_id)

    has_action_left = body.action != "dismiss" and report.action_taken in (None, body.action)
    if body.keep_open and report.message_id and has_action_left:
        report.action_taken = body.action
    else:
        await delete_reports(session, col(Report.id) == report_id)

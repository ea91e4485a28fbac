"""The queue of reports, and what moderators do about them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import get_message
from ourela.community.chat.json_columns import build_member_json, build_upload_json
from ourela.community.chat.messages import remove_message
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.posting_rules import check_not_removed
from ourela.community.moderation.log import record_action
from ourela.community.moderation.models import Report
from ourela.community.moderation.mutes import mute_member
from ourela.community.moderation.schemas import ModerationAction, ReportCreate, ReportResolution
from ourela.core.errors import ForbiddenError, NotFoundError, RuleError
from ourela.core.rate_limits import RateLimit
from ourela.core.reads import select_columns
from ourela.core.records import acquire_lock
from ourela.core.untyped_rows import Row, RowPageQuery
from ourela.members.models import Member, Role
from ourela.notifications.models import Category, Notification
from ourela.notifications.service import notify_members
from ourela.plans.models import Module

REPORT_LIMIT = RateLimit("report", 30, timedelta(hours=1), "That was 30 reports in an hour.")

_REPORTS = (
    select_columns(
        Report.id,
        Report.reason,
        Report.note,
        Report.message_id,
        Report.message_text,
        Report.created_at,
        build_member_json(Report.reporter_id).label("reporter"),
        build_member_json(Report.reported_member_id).label("reported_member"),
        build_upload_json(Report.attachment_id).label("attachment"),
        func.nullif(Channel.name, "").label("channel_name"),
    )
    .select_from(Report)
    .outerjoin(Message, col(Message.id) == Report.message_id)
    .outerjoin(Channel, col(Channel.id) == Message.channel_id)
    .where(col(Report.reported_member_id).is_distinct_from(bindparam("hidden_id", type_=Uuid)))
)
_IS_SELECTED = col(Report.id) == any_(bindparam("report_ids", type_=ARRAY(Uuid)))
_REPORTS_PAGE = RowPageQuery(_REPORTS, [Report.created_at, Report.id])
_SELECTION_PAGE = RowPageQuery(_REPORTS.where(_IS_SELECTED), [Report.created_at, Report.id])


def _get_hidden_subject_id(moderator: Caller) -> UUID | None:
    """A moderator does not handle reports about themselves. An administrator handles all."""
    return None if moderator.role == Role.ADMIN else moderator.id


async def _build_report(session: AsyncSession, reporter_id: UUID, body: ReportCreate) -> Report:
    message = None
    if body.message_id:
        message = await get_message(session, member_id=reporter_id, message_id=body.message_id)
        check_not_removed(message)
    subject = await session.get(Member, message.sender_id if message else body.member_id)
    if subject is None:
        raise NotFoundError(member_id=body.member_id)
    if subject.id == reporter_id:
        raise RuleError("invalid", "You can’t report yourself.", member_id=reporter_id)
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
    identity = report.model_dump(exclude={"id", "created_at"})
    if repeated := (await session.exec(select(Report).filter_by(**identity))).first():
        return repeated
    await REPORT_LIMIT.consume(session, reporter_id)
    session.add(report)
    moderator_ids = await session.exec(select(Member.id).where(Member.role != Role.MEMBER))
    await notify_members(
        session,
        set(moderator_ids) - {reporter_id, report.reported_member_id},
        category=Category.MODERATION,
        module=Module.COMMUNITY,
        title="New report",
        body=f"A {'message' if report.message_id else 'member'} is waiting for your review.",
        path="/moderation",
        subject_id=report.id,
    )
    return report


async def list_reports(
    session: AsyncSession,
    moderator: Caller,
    *,
    cursor: str | None,
    limit: int,
    report_ids: list[UUID] | None = None,
) -> Row:
    """Return a page of ReportResponse rows, oldest first: of all reports, or of `report_ids`."""
    return await (_REPORTS_PAGE if report_ids is None else _SELECTION_PAGE).fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        hidden_id=_get_hidden_subject_id(moderator),
        report_ids=report_ids,
    )


async def delete_reports(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    report_ids = select(Report.id).where(condition)
    await session.exec(delete(Notification).where(col(Notification.subject_id).in_(report_ids)))
    await session.exec(delete(Report).where(condition))


async def remove_message_as_moderator(
    session: AsyncSession, moderator: Caller, message: Message
) -> None:
    """Remove `message`, which also resolves every report of it."""
    if not moderator.is_moderator:
        raise ForbiddenError(member_id=moderator.id, message_id=message.id)
    await remove_message(session, message)
    record_action(session, moderator, ModerationAction.MESSAGE_REMOVED, message.sender_id)
    await delete_reports(session, col(Report.message_id) == message.id)


async def resolve_report(
    session: AsyncSession, moderator: Caller, report_id: UUID, body: ReportResolution
) -> None:
    await acquire_lock(session, f"report:{report_id}")
    report = await session.get(Report, report_id)
    if report is None or report.reported_member_id == _get_hidden_subject_id(moderator):
        raise RuleError("report_resolved", "That report was already resolved.", report_id=report_id)
    subject_id = report.reported_member_id
    if body.action == "remove":
        if report.message_id is None:
            raise RuleError("invalid", "This report has no message to remove.", field="action")
        message = await session.get_one(Message, report.message_id)
        await remove_message_as_moderator(session, moderator, message)
    elif body.action == "mute":
        await mute_member(session, moderator, member_id=subject_id, duration=body.duration)
    else:
        record_action(session, moderator, ModerationAction.REPORT_DISMISSED, subject_id)
    await delete_reports(session, col(Report.id) == report_id)

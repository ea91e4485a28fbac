"""The queue of reports, and the log of moderation actions."""

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.auth.caller import Caller
from ourela.community.chat.access import build_mute_end_column
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.nested_columns import build_member_column, build_upload_column
from ourela.community.moderation.models import Report
from ourela.community.moderation.schemas import ModerationAction, ModerationEntry, ReportResponse
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.core.search import build_scan_condition
from ourela.members.models import Member, Role
from ourela.uploads.models import Upload

_ACTOR, _SUBJECT = aliased(Member), aliased(Member)
_SEARCHED_COLUMNS = [_SUBJECT.search_text, _ACTOR.search_text, Report.message_text, Report.note]
_REPORT_PAGES = PageQuery(ReportResponse, [Report.created_at, Report.id])
_ACTION_PAGES = PageQuery(ModerationEntry, [AuditEntry.created_at, AuditEntry.id], descending=True)


def build_report_access_condition(moderator: Caller) -> ColumnElement[bool]:
    """A moderator does not handle reports about herself. An administrator handles all."""
    return (
        true() if moderator.role == Role.ADMIN else col(Report.reported_member_id) != moderator.id
    )


async def count_reports(session: AsyncSession) -> int:
    return (await session.exec(select(func.count()).select_from(Report))).one()


async def list_reports(
    session: AsyncSession, moderator: Caller, *, cursor: str | None, limit: int, query: str = ""
) -> Page[ReportResponse]:
    statement = (
        select_columns(
            Report.id,
            Report.reason,
            Report.note,
            Report.message_id,
            Report.message_text,
            Report.action_taken,
            Report.created_at,
            build_member_column("reporter", _ACTOR),
            build_member_column("reported_member", _SUBJECT),
            build_upload_column("attachment", Upload),
            build_mute_end_column(Report.reported_member_id).label("muted_until"),
            func.nullif(Channel.name, "").label("channel_name"),
        )
        .join_from(Report, _ACTOR, col(_ACTOR.id) == Report.reporter_id)
        .join(_SUBJECT, col(_SUBJECT.id) == Report.reported_member_id)
        .outerjoin(Upload, col(Upload.id) == Report.attachment_id)
        .outerjoin(Message, col(Message.id) == Report.message_id)
        .outerjoin(Channel, col(Channel.id) == Message.channel_id)
        .where(
            build_report_access_condition(moderator), build_scan_condition(_SEARCHED_COLUMNS, query)
        )
    )
    return await _REPORT_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)


async def list_actions(
    session: AsyncSession, *, cursor: str | None, limit: int
) -> Page[ModerationEntry]:
    is_mute_active = and_(
        col(AuditEntry.action) == ModerationAction.MEMBER_MUTED.value,
        build_mute_end_column(AuditEntry.subject_member_id).is_not(None),
    )
    statement = (
        select_columns(
            AuditEntry.id,
            AuditEntry.action,
            AuditEntry.detail,
            AuditEntry.created_at,
            is_mute_active.label("is_mute_active"),
            build_member_column("moderator", _ACTOR),
            build_member_column("subject", _SUBJECT),
        )
        .join_from(AuditEntry, _ACTOR, col(_ACTOR.id) == AuditEntry.actor_id)
        .join(_SUBJECT, col(_SUBJECT.id) == AuditEntry.subject_member_id)
        .where(col(AuditEntry.action).in_([action.value for action in ModerationAction]))
    )
    return await _ACTION_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)

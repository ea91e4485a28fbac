from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col

from ourela.community.moderation import reports
from ourela.community.moderation.models import Report
from ourela.community.moderation.schemas import MuteDuration, ReportResolution
from ourela.core.database import WriteSession
from ourela.core.pagination import Cursor
from ourela.core.reads import select_columns
from ourela.core.search import SearchQuery, build_scan_condition
from ourela.members.models import Member
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice

router = APIRouter(prefix="/reports")

LIST_PATH = "/admin/reports"

_REPORT_TEXTS = select_columns(
    Report.id, Member.search_text, Report.message_text, Report.note
).join(Member, col(Member.id) == Report.reported_member_id)


@router.get("")
async def show_reports(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    report_ids = (
        [
            row[0]
            for row in await page.session.exec(
                _REPORT_TEXTS.where(
                    build_scan_condition([Member.search_text, Report.message_text, Report.note], q)
                )
            )
        ]
        if q
        else None
    )
    rows = await reports.list_reports(
        page.session, page.administrator, cursor=cursor, limit=PAGE_SIZE, report_ids=report_ids
    )
    return await page.render("reports.html", reports=rows)


@router.get("/{report_id}/remove")
async def confirm_removal(page: BackOfficePage, report_id: UUID) -> Response:
    return await page.render_confirmation(
        title="Remove this message?",
        message="Everyone sees “Message removed” in its place. Its text and file are deleted.",
        action_label="Remove message",
        back_path=LIST_PATH,
    )


@router.post("/{report_id}/{action}")
async def resolve_report(
    page: BackOfficePage,
    session: WriteSession,
    report_id: UUID,
    action: Literal["remove", "mute", "dismiss"],
    duration: MuteDuration = MuteDuration.DAY,
) -> Response:
    resolution = ReportResolution(action=action, duration=duration)
    await reports.resolve_report(session, page.administrator, report_id, resolution)
    return redirect_with_notice(LIST_PATH, "resolved")

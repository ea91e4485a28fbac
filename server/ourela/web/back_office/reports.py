from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response

from ourela.community.moderation import queries, reports
from ourela.community.moderation.schemas import MuteDuration, ReportResolution
from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.pagination import Cursor
from ourela.core.search import SearchQuery
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice

router = APIRouter(prefix="/reports")

LIST_PATH = "/admin/reports"


@router.get("")
async def show_reports(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    rows = await queries.list_reports(
        page.session, page.administrator, cursor=cursor, limit=PAGE_SIZE, query=q
    )
    return await page.render("reports.html", reports=rows)


@router.get("/{report_id}/remove")
async def confirm_removal(page: BackOfficePage, report_id: UUID) -> Response:
    return await page.render_confirmation(
        title=_("Remove this message?"),
        message=_("Everyone sees “Message removed” in its place. Its text and file are deleted."),
        action_label=_("Remove message"),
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
    resolution = ReportResolution(action=action, duration=duration, keep_open=True)
    try:
        await reports.resolve_report(session, page.administrator, report_id, resolution)
    except RuleError as error:
        if error.code != "report_resolved":
            raise
        return redirect_with_notice(LIST_PATH, "resolved")
    return redirect_with_notice(LIST_PATH, "resolved" if action == "dismiss" else "saved")

from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col

from ourela.core.database import WriteSession
from ourela.core.pagination import Cursor
from ourela.core.reads import select_columns
from ourela.core.search import SearchQuery, build_search_pattern
from ourela.core.untyped_rows import RowPageQuery
from ourela.members.models import Member
from ourela.privacy.models import ERASURE_DELAY, DeletionRequest
from ourela.privacy.service import cancel_deletion
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice

router = APIRouter(prefix="/deletions")


@router.get("")
async def show_deletions(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    statement = (
        select_columns(DeletionRequest, Member.display_name, Member.username)
        .join(Member)
        .where(col(Member.search_text).like(build_search_pattern(q)))
    )
    query = RowPageQuery(
        statement, [DeletionRequest.created_at, DeletionRequest.id], descending=True
    )
    requests = await query.fetch_page(page.session, cursor=cursor, limit=PAGE_SIZE)
    return await page.render("deletions.html", requests=requests, erasure_delay=ERASURE_DELAY)


@router.post("/{request_id}/cancel")
async def cancel_request(page: BackOfficePage, session: WriteSession, request_id: UUID) -> Response:
    await cancel_deletion(session, request_id=request_id, actor_id=page.administrator.id)
    return redirect_with_notice("/admin/deletions", "cancelled")

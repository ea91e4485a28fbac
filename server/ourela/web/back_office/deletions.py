from uuid import UUID

from fastapi import APIRouter, Response

from ourela.core.database import WriteSession, open_transaction
from ourela.core.i18n import _
from ourela.core.pagination import Cursor
from ourela.core.records import get_record
from ourela.core.search import SearchQuery
from ourela.members.models import Member
from ourela.privacy.models import DeletionRequest
from ourela.privacy.queries import list_deletion_requests
from ourela.privacy.service import cancel_deletion, expedite_deletion
from ourela.privacy.tasks import erase_due_members
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice

router = APIRouter(prefix="/deletions")

LIST_PATH = "/admin/deletions"


@router.get("")
async def show_deletions(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    requests = await list_deletion_requests(page.session, query=q, cursor=cursor, limit=PAGE_SIZE)
    return await page.render("deletions.html", requests=requests)


@router.post("/{request_id}/cancel")
async def cancel_request(page: BackOfficePage, session: WriteSession, request_id: UUID) -> Response:
    await cancel_deletion(session, request_id=request_id, actor_id=page.administrator.id)
    return redirect_with_notice(LIST_PATH, "cancelled")


@router.get("/{request_id}/erase")
async def confirm_erasure(page: BackOfficePage, request_id: UUID) -> Response:
    request = await get_record(page.session, DeletionRequest, request_id)
    member = await get_record(page.session, Member, request.member_id)
    return await page.render_confirmation(
        title=_("Erase {name} now?", name=member.display_name),
        message=_(
            "Their supplies, products, quotes, orders, messages and files are erased for good."
        ),
        action_label=_("Erase now"),
        back_path=LIST_PATH,
    )


@router.post("/{request_id}/erase")
async def erase_member(page: BackOfficePage, request_id: UUID) -> Response:
    # Committed first, so that the job finishes the erasure if this process stops.
    async with open_transaction() as session:
        await expedite_deletion(session, request_id=request_id, actor_id=page.administrator.id)
    await erase_due_members()
    return redirect_with_notice(LIST_PATH, "erased")

from fastapi import APIRouter, Response

from ourela.audit.queries import list_activity
from ourela.core.pagination import Cursor
from ourela.core.search import SearchQuery
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage

router = APIRouter(prefix="/activity")


@router.get("")
async def show_activity(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    activity = await list_activity(page.session, query=q, cursor=cursor, limit=PAGE_SIZE)
    return await page.render("activity.html", activity=activity)

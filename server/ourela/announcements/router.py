from datetime import UTC, timedelta
from uuid import UUID

from fastapi import APIRouter, Response
from icalendar import STATUS, Calendar, Event

from ourela.announcements import queries, service
from ourela.announcements.schemas import PostDetail, PostListItem, ReceiptUpdate
from ourela.auth.dependencies import CurrentCaller
from ourela.core.clock import get_now
from ourela.core.database import ReadSession, WriteSession
from ourela.core.errors import NotFoundError
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize

router = APIRouter(prefix="/announcements", tags=["announcements"])


@router.get("")
async def list_posts(
    session: ReadSession,
    caller: CurrentCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[PostListItem]:
    return await queries.list_posts(session, caller, cursor=cursor, limit=limit)


@router.get("/{post_id}")
async def get_post(session: ReadSession, caller: CurrentCaller, post_id: UUID) -> PostDetail:
    return await queries.get_post_detail(session, caller, post_id)


@router.put("/{post_id}/receipt")
async def update_post_receipt(
    session: WriteSession, caller: CurrentCaller, post_id: UUID, body: ReceiptUpdate
) -> PostDetail:
    """Marks the post as read, and sets whether the member is going."""
    await service.update_receipt(session, caller, post_id, body)
    return await queries.get_post_detail(session, caller, post_id)


@router.get("/{post_id}/calendar", response_class=Response)
async def download_event(session: ReadSession, caller: CurrentCaller, post_id: UUID) -> Response:
    """The event as an `.ics` file."""
    post = await queries.get_visible_post(session, caller, post_id)
    if post.starts_at is None:
        raise NotFoundError(post_id=post_id, starts_at=None)
    event = Event.new(
        uid=post.id,
        sequence=post.revision,
        stamp=get_now(),
        summary=post.title,
        description="\n\n".join(filter(None, [post.text, post.join_url])),
        start=post.starts_at.astimezone(UTC),
        status=STATUS.CANCELLED if post.is_cancelled else STATUS.CONFIRMED,
    )
    event.end = event.start + timedelta(minutes=post.duration_minutes)
    calendar = Calendar.new(prodid="-//Ourela//News//EN", subcomponents=[event])
    headers = {"Content-Disposition": 'attachment; filename="event.ics"'}
    return Response(calendar.to_ical(), media_type="text/calendar", headers=headers)

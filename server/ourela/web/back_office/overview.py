from fastapi import APIRouter, Response

from ourela.community.chat.group_channels import list_group_channels
from ourela.core.database import WriteSession
from ourela.mail import service as mail_service
from ourela.mail.queries import list_failed_mail
from ourela.mail.transport import has_sender
from ourela.memberships import activity
from ourela.memberships.queries import count_segments
from ourela.memberships.schemas import MemberFilter
from ourela.operator.queries import get_operator_profile
from ourela.plans.queries import list_plans
from ourela.privacy.queries import count_pending_deletions
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice

router = APIRouter()


@router.get("")
async def show_overview(page: BackOfficePage) -> Response:
    session, today = page.session, page.administrator.today
    return await page.render(
        "overview.html",
        operator=await get_operator_profile(session),
        has_plan=bool(await list_plans(session)),
        has_channel=bool(await list_group_channels(session)),
        can_send_mail=has_sender(),
        member_counts=await count_segments(session, MemberFilter(today=today)),
        active_weeks=await activity.count_active_members(session, today),
        message_weeks=await activity.count_messages(session, today),
        lesson_weeks=await activity.count_finished_lessons(session, today),
        deletion_count=await count_pending_deletions(session),
        failed_mail=await list_failed_mail(session, limit=PAGE_SIZE),
    )


@router.post("/mail/retry")
async def retry_failed_mail(session: WriteSession) -> Response:
    await mail_service.retry_failed_mail(session)
    return redirect_with_notice("/admin", "queued")

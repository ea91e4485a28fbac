from fastapi import APIRouter, Response
from sqlmodel import col, func, select, update

from ourela.community.chat.group_channels import list_group_channels
from ourela.core.clock import get_now
from ourela.core.database import WriteSession
from ourela.mail.models import OutgoingMail
from ourela.operator.service import get_operator_profile
from ourela.plans.service import list_plans
from ourela.privacy.models import DeletionRequest, DeletionStatus
from ourela.web.back_office.members import count_members_by_status
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice

router = APIRouter()

HAS_FAILED = col(OutgoingMail.last_error).is_not(None)


@router.get("")
async def show_overview(page: BackOfficePage) -> Response:
    session = page.session
    failed_mail = (
        select(OutgoingMail).where(HAS_FAILED).order_by(col(OutgoingMail.created_at).desc())
    )
    pending_deletions = select(func.count()).where(DeletionRequest.status == DeletionStatus.PENDING)
    return await page.render(
        "overview.html",
        operator=await get_operator_profile(session),
        has_plan=bool(await list_plans(session)),
        has_channel=bool(await list_group_channels(session)),
        can_send_mail=page.request.app.state.can_send_mail,
        member_counts=await count_members_by_status(session),
        deletion_count=(await session.exec(pending_deletions)).one(),
        failed_mail=(await session.exec(failed_mail.limit(PAGE_SIZE))).all(),
    )


@router.post("/mail/retry")
async def retry_failed_mail(session: WriteSession) -> Response:
    await session.exec(
        update(OutgoingMail)
        .where(HAS_FAILED)
        .values(attempt_count=0, next_attempt_at=get_now(), last_error=None)
    )
    return redirect_with_notice("/admin", "queued")

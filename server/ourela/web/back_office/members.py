from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import SelectChoice, SelectField

from ourela.core.database import WriteSession
from ourela.core.pagination import Cursor
from ourela.core.reads import select_columns
from ourela.core.search import SearchQuery, build_search_pattern
from ourela.core.untyped_rows import RowPageQuery
from ourela.members import administration
from ourela.members.models import AccountStatus, Member, Role
from ourela.plans.models import Plan
from ourela.plans.service import list_plans
from ourela.web.back_office.activity import fetch_activity
from ourela.web.back_office.forms import build_email_field
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.back_office.short_lists import find_matching_ids
from ourela.web.forms import PageForm, build_text_field, roll_back_on_refusal

router = APIRouter(prefix="/members")

IS_LISTED = col(Member.erased_at).is_(None)
# A search pattern is ASCII, so these few addresses are matched in memory.
NON_ASCII_EMAILS = select_columns(Member.id, Member.email).where(
    col(Member.email).regexp_match("[^[:ascii:]]")
)
ROLE_NAMES = {Role.MEMBER: "Member", Role.MODERATOR: "Moderator", Role.ADMIN: "Administrator"}


class PlanChoiceForm(PageForm):
    plan_id = SelectField("Plan", coerce=lambda value: UUID(str(value)))

    async def load_plans(self, session: AsyncSession) -> None:
        self.plan_id.choices = [
            SelectChoice(str(plan.id), plan.name) for plan in await list_plans(session)
        ]


class MemberForm(PlanChoiceForm):
    status = SelectField(
        "Status",
        choices=[SelectChoice(status.value, status.title()) for status in AccountStatus],
        coerce=AccountStatus,
        description="An inactive or suspended member is signed out, and keeps their data.",
    )
    role = SelectField(
        "Role", choices=[SelectChoice(*pair) for pair in ROLE_NAMES.items()], coerce=Role
    )
    display_name = build_text_field("Name", 80)
    email = build_email_field("Email")


async def count_members_by_status(session: AsyncSession) -> dict[AccountStatus, int]:
    statement = select(Member.account_status, func.count()).where(IS_LISTED)
    counts = dict((await session.exec(statement.group_by(col(Member.account_status)))).all())
    return {status: counts.get(status, 0) for status in AccountStatus}


@router.get("")
async def list_members(
    page: BackOfficePage,
    q: SearchQuery = "",
    status: AccountStatus | None = None,
    cursor: Cursor = None,
) -> Response:
    pattern = build_search_pattern(q)
    is_match = or_(
        col(Member.search_text).like(pattern),
        col(Member.email).ilike(pattern),
        col(Member.id).in_(await find_matching_ids(page.session, NON_ASCII_EMAILS, q)),
    )
    statement = (
        select_columns(Member, col(Plan.name).label("plan_name"))
        .join(Plan)
        .where(IS_LISTED, is_match)
    )
    if status:
        statement = statement.where(col(Member.account_status) == status)
    query = RowPageQuery(statement, [Member.search_text, Member.id])
    return await page.render(
        "members.html",
        members=await query.fetch_page(page.session, cursor=cursor, limit=PAGE_SIZE),
        counts=await count_members_by_status(page.session),
        status=status,
        role_names=ROLE_NAMES,
    )


async def _render_member(page: BackOfficePage, form: MemberForm, member_id: UUID) -> Response:
    member = await administration.get_member(page.session, member_id)
    return await page.render_form(
        form,
        template="member.html",
        title=member.display_name,
        back_path="/admin/members",
        member=member,
        activity=await fetch_activity(page.session, member_id=member_id),
    )


@router.get("/{member_id}")
async def show_member(page: BackOfficePage, member_id: UUID) -> Response:
    member = await administration.get_member(page.session, member_id)
    form = MemberForm(obj=member, status=member.account_status)
    await form.load_plans(page.session)
    return await _render_member(page, form, member_id)


@router.post("/{member_id}")
async def update_member(page: BackOfficePage, session: WriteSession, member_id: UUID) -> Response:
    member = await administration.get_member(session, member_id)
    form = await MemberForm.read_request(page.request)
    await form.load_plans(session)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await administration.update_member(
                session, member, actor_id=page.administrator.id, **form.data
            )
            return redirect_with_notice(f"/admin/members/{member_id}")
    return await _render_member(page, form, member_id)

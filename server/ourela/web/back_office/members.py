from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import DateField, SelectChoice, SelectField
from wtforms.validators import Optional

from ourela.audit.queries import list_activity
from ourela.core.database import ReadSession, WriteSession
from ourela.core.i18n import lazy_gettext
from ourela.members.models import ROLE_NAMES, STATUS_NAMES, AccountStatus, Member, Role
from ourela.memberships import members, queries
from ourela.memberships.schemas import MemberChanges
from ourela.plans.queries import list_plans
from ourela.privacy.queries import find_deletion_request
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.form_fields import (
    build_display_name_field,
    build_email_field,
    build_language_field,
    check_year,
)
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/members")


class PlanChoiceForm(PageForm):
    plan_id = SelectField(lazy_gettext("Plan"), coerce=lambda value: UUID(str(value)))

    async def load_plans(self, session: ReadSession) -> None:
        self.plan_id.choices = [
            SelectChoice(str(plan.id), plan.name) for plan in await list_plans(session)
        ]


class MemberForm(PlanChoiceForm):
    status = SelectField(
        lazy_gettext("Status"),
        choices=[SelectChoice(*pair) for pair in STATUS_NAMES.items()],
        coerce=AccountStatus,
        description=lazy_gettext(
            "An inactive or suspended member is signed out, and keeps their data."
        ),
    )
    paid_until = DateField(
        lazy_gettext("Paid until"),
        [Optional(), check_year],
        description=lazy_gettext(
            "Optional. She is reminded 7 days before, and becomes inactive after the grace period."
        ),
    )
    role = SelectField(
        lazy_gettext("Role"),
        choices=[SelectChoice(*pair) for pair in ROLE_NAMES.items()],
        coerce=Role,
    )
    display_name = build_display_name_field(lazy_gettext("Name"))
    email = build_email_field(lazy_gettext("Email"))
    language = build_language_field(lazy_gettext("Language"))


def _build_member_form(member: Member) -> MemberForm:
    return MemberForm(obj=member, status=member.account_status)


async def _render_member(page: BackOfficePage, form: MemberForm, member_id: UUID) -> Response:
    member = await queries.get_member(page.session, member_id)
    return await page.render_form(
        form,
        template="member.html",
        title=member.display_name,
        back_path="/admin/members",
        member=member,
        link_form=PageForm(),
        deletion=await find_deletion_request(page.session, member_id),
        activity=await list_activity(page.session, member_id=member_id, limit=PAGE_SIZE),
    )


@router.get("/{member_id}")
async def show_member(page: BackOfficePage, member_id: UUID) -> Response:
    form = _build_member_form(await queries.get_member(page.session, member_id))
    await form.load_plans(page.session)
    return await _render_member(page, form, member_id)


@router.post("/{member_id}")
async def update_member(page: BackOfficePage, session: WriteSession, member_id: UUID) -> Response:
    form = await MemberForm.read_request(page.request)
    member = await queries.get_member(session, member_id, for_update=True)
    form.merge_stored_values(_build_member_form(member))
    await form.load_plans(session)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            changes = MemberChanges.model_validate(form.data)
            await members.update_member(session, member, changes, actor_id=page.administrator.id)
            return redirect_with_notice(f"/admin/members/{member_id}")
    return await _render_member(page, form, member_id)

from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import BooleanField, DateField, SelectChoice, SelectField
from wtforms.validators import Optional

from ourela.audit.queries import list_activity
from ourela.core.database import WriteSession
from ourela.core.i18n import lazy_gettext
from ourela.members.models import (
    MAX_ABOUT_LENGTH,
    MAX_CARD_LINE_LENGTH,
    ROLE_NAMES,
    STATUS_NAMES,
    AccountStatus,
    Member,
    Role,
)
from ourela.members.regions import get_time_zones
from ourela.memberships import members, queries
from ourela.memberships.schemas import MemberChanges
from ourela.privacy.queries import find_deletion_request
from ourela.uploads.urls import build_upload_url
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.back_office.plan_fields import PlanChoiceForm
from ourela.web.form_fields import (
    build_display_name_field,
    build_email_field,
    build_language_field,
    build_text_field,
    check_year,
)
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/members")


def _list_time_zone_choices() -> list[SelectChoice]:
    return [SelectChoice(name, name.replace("_", " ")) for name in sorted(get_time_zones())]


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
    time_zone = SelectField(
        lazy_gettext("Time zone"), choices=_list_time_zone_choices, default="UTC"
    )
    craft = build_text_field(lazy_gettext("Craft"), MAX_CARD_LINE_LENGTH, required=False)
    city = build_text_field(lazy_gettext("City"), MAX_CARD_LINE_LENGTH, required=False)
    about = build_text_field(
        lazy_gettext("About the member"),
        MAX_ABOUT_LENGTH,
        required=False,
        multiline=True,
        description=lazy_gettext("Other members see these three on the member’s card."),
        render_kw={"rows": 3},
    )
    remove_avatar = BooleanField(lazy_gettext("Remove the member’s photo"))


def _build_member_form(member: Member) -> MemberForm:
    return MemberForm(obj=member, status=member.account_status)


async def _render_member(page: BackOfficePage, form: MemberForm, member_id: UUID) -> Response:
    member = await queries.get_member(page.session, member_id)
    if member.avatar_id is None:
        del form.remove_avatar
    return await page.render_form(
        form,
        template="member.html",
        title=member.display_name,
        back_path="/admin/members",
        member=member,
        image_url=build_upload_url(member.avatar_id),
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

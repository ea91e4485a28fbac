from uuid import UUID

from fastapi import APIRouter, Response

from ourela.core.database import WriteSession
from ourela.core.i18n import _, lazy_gettext
from ourela.mail.transport import has_sender
from ourela.members.usernames import USERNAME_MESSAGE
from ourela.memberships import invitations
from ourela.memberships.invitations import Invitation
from ourela.memberships.queries import get_member
from ourela.memberships.schemas import Invitee
from ourela.web.back_office.page import BackOfficePage
from ourela.web.back_office.plan_fields import PlanChoiceForm
from ourela.web.form_fields import build_display_name_field, build_email_field, build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/members")


class InvitationForm(PlanChoiceForm):
    username = build_text_field(
        lazy_gettext("Username"),
        100,
        description=USERNAME_MESSAGE,
        render_kw={"autocapitalize": "none"},
    )
    display_name = build_display_name_field(lazy_gettext("Name"))
    email = build_email_field(
        lazy_gettext("Email"),
        description=lazy_gettext("Optional. Without one, you hand over the link."),
    )


class InvitationListForm(PlanChoiceForm):
    people = build_text_field(
        lazy_gettext("People"),
        50_000,
        multiline=True,
        description=lazy_gettext(
            "One on each line: username, name, email. You can paste from a spreadsheet."
        ),
        render_kw={"rows": 10, "placeholder": lazy_gettext("rita, Rita Moura, rita@example.com")},
    )


async def _render_invitation_form(page: BackOfficePage, form: PlanChoiceForm) -> Response:
    await form.load_plans(page.session)
    return await page.render_form(
        form,
        template="invite.html",
        title=_("Invite members"),
        back_path="/admin/members",
        submit_label=_("Invite"),
    )


async def _render_links(page: BackOfficePage, invitations: list[Invitation]) -> Response:
    return await page.render("links.html", invitations=invitations, can_send_mail=has_sender())


@router.get("/invite")
async def show_invitation_form(page: BackOfficePage) -> Response:
    return await _render_invitation_form(page, InvitationForm())


@router.post("/invite")
async def invite_member(page: BackOfficePage, session: WriteSession) -> Response:
    form = await InvitationForm.read_request(page.request)
    await form.load_plans(session)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            invitation = await invitations.invite_member(
                session,
                Invitee.model_validate(form.data),
                plan_id=form.plan_id.data,
                actor_id=page.administrator.id,
                submission_id=form.submission_id,
            )
            return await _render_links(page, [invitation])
    return await _render_invitation_form(page, form)


@router.get("/invite-list")
async def show_invitation_list_form(page: BackOfficePage) -> Response:
    return await _render_invitation_form(page, InvitationListForm())


@router.post("/invite-list")
async def invite_member_list(page: BackOfficePage, session: WriteSession) -> Response:
    form = await InvitationListForm.read_request(page.request)
    await form.load_plans(session)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            sent_invitations = await invitations.invite_listed_members(
                session,
                form.people.data,
                plan_id=form.plan_id.data,
                actor_id=page.administrator.id,
                submission_id=form.submission_id,
            )
            return await _render_links(page, sent_invitations)
    return await _render_invitation_form(page, form)


@router.post("/{member_id}/link")
async def create_sign_in_link(
    page: BackOfficePage, session: WriteSession, member_id: UUID
) -> Response:
    form = await PageForm.read_request(page.request)
    invitation = await invitations.create_sign_in_link(
        session,
        await get_member(session, member_id, for_update=True),
        actor_id=page.administrator.id,
        submission_id=form.submission_id,
    )
    return await _render_links(page, [invitation])

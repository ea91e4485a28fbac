from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.members import administration
from ourela.members.invitation_list import build_line_error, parse_invitation_list
from ourela.members.models import Member
from ourela.members.usernames import USERNAME_MESSAGE
from ourela.web.back_office.forms import build_email_field
from ourela.web.back_office.members import PlanChoiceForm
from ourela.web.back_office.page import BackOfficePage
from ourela.web.forms import build_text_field, roll_back_on_refusal

router = APIRouter(prefix="/members")


class InvitationForm(PlanChoiceForm):
    username = build_text_field(
        "Username", 100, description=USERNAME_MESSAGE, render_kw={"autocapitalize": "none"}
    )
    display_name = build_text_field("Name", 80)
    email = build_email_field("Email", description="Optional. Without one, you hand over the link.")


class InvitationListForm(PlanChoiceForm):
    people = build_text_field(
        "People",
        50_000,
        multiline=True,
        description="One on each line: username, name, email. You can paste from a spreadsheet.",
        render_kw={"rows": 10, "placeholder": "rita, Rita Moura, rita@example.com"},
    )


async def _render_invitation_form(page: BackOfficePage, form: PlanChoiceForm) -> Response:
    await form.load_plans(page.session)
    return await page.render_form(
        form,
        template="invite.html",
        title="Invite members",
        back_path="/admin/members",
        submit_label="Invite",
    )


async def _render_links(page: BackOfficePage, invitations: list[tuple[Member, str]]) -> Response:
    can_send_mail = page.request.app.state.can_send_mail
    return await page.render("links.html", invitations=invitations, can_send_mail=can_send_mail)


@router.get("/invite")
async def show_invitation_form(page: BackOfficePage) -> Response:
    return await _render_invitation_form(page, InvitationForm())


@router.post("/invite")
async def invite_member(page: BackOfficePage, session: WriteSession) -> Response:
    form = await InvitationForm.read_request(page.request)
    await form.load_plans(session)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            invitation = await administration.create_invited_member(
                session, actor_id=page.administrator.id, **form.data
            )
            return await _render_links(page, [invitation])
    return await _render_invitation_form(page, form)


async def _invite_people(
    session: AsyncSession, *, actor_id: UUID, people: str, plan_id: UUID
) -> list[tuple[Member, str]]:
    invitations = []
    for invitee in parse_invitation_list(people):
        try:
            invitation = await administration.create_invited_member(
                session,
                actor_id=actor_id,
                username=invitee.username,
                display_name=invitee.display_name,
                email=invitee.email,
                plan_id=plan_id,
            )
        except RuleError as error:
            raise build_line_error(invitee.line_number, error.message) from error
        invitations.append(invitation)
    return invitations


@router.get("/invite-list")
async def show_invitation_list_form(page: BackOfficePage) -> Response:
    return await _render_invitation_form(page, InvitationListForm())


@router.post("/invite-list")
async def invite_member_list(page: BackOfficePage, session: WriteSession) -> Response:
    form = await InvitationListForm.read_request(page.request)
    await form.load_plans(session)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            invitations = await _invite_people(session, actor_id=page.administrator.id, **form.data)
            return await _render_links(page, invitations)
    return await _render_invitation_form(page, form)


@router.post("/{member_id}/link")
async def create_sign_in_link(
    page: BackOfficePage, session: WriteSession, member_id: UUID
) -> Response:
    member = await administration.get_member(session, member_id)
    link = await administration.create_sign_in_link(
        session, actor_id=page.administrator.id, member=member
    )
    return await _render_links(page, [(member, link)])

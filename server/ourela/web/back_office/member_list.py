"""The list of members, its export, and the actions on a selection or a whole filter."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from wtforms import SelectChoice, SelectField

from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext, ngettext
from ourela.core.pagination import Cursor
from ourela.core.search import SearchQuery
from ourela.mail.transport import has_sender
from ourela.memberships import activity, bulk_actions, queries
from ourela.memberships.bulk_actions import Action, BulkRequest
from ourela.memberships.schemas import MemberFilter, Segment
from ourela.plans.queries import list_plans
from ourela.spreadsheets.writing import build_xlsx_response
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.back_office.plan_fields import PlanChoiceForm
from ourela.web.forms import PageForm

router = APIRouter(prefix="/members")


class ExtensionForm(PageForm):
    month_count = SelectField(
        lazy_gettext("Extend by"),
        coerce=int,
        choices=[
            SelectChoice("1", lazy_gettext("1 month")),
            SelectChoice("3", lazy_gettext("3 months")),
            SelectChoice("6", lazy_gettext("6 months")),
            SelectChoice("12", lazy_gettext("1 year")),
        ],
    )


FORM_TYPES: dict[Action, type[PageForm]] = {
    Action.EXTEND: ExtensionForm,
    Action.CHANGE_PLAN: PlanChoiceForm,
}
EXPLANATIONS = {
    Action.EXTEND: lazy_gettext(
        "It counts from her paid-until date, or from today if that has passed or she has none. "
        "A member who lapsed becomes active again."
    ),
    Action.CHANGE_PLAN: lazy_gettext("It applies at once, and deletes none of their work."),
    Action.RESEND_INVITATION: lazy_gettext(
        "It goes to those who have an email address and no password yet."
    ),
    Action.DEACTIVATE: lazy_gettext("They are signed out, and keep their data."),
}


async def read_filter(
    page: BackOfficePage,
    q: SearchQuery = "",
    status: Segment | None = None,
    plan: UUID | None = None,
) -> MemberFilter:
    return MemberFilter(today=page.administrator.today, query=q, segment=status, plan_id=plan)


ListFilter = Annotated[MemberFilter, Depends(read_filter)]


async def read_selection(
    member_filter: ListFilter,
    member_ids: Annotated[list[UUID], Query(alias="id", default_factory=list)],
    is_whole_filter: Annotated[bool, Query(alias="all")] = False,
) -> MemberFilter:
    if is_whole_filter:
        return member_filter
    return MemberFilter(today=member_filter.today, member_ids=member_ids)


Selection = Annotated[MemberFilter, Depends(read_selection)]


@router.get("")
async def show_members(
    page: BackOfficePage, member_filter: ListFilter, cursor: Cursor = None
) -> Response:
    session, today = page.session, member_filter.today
    return await page.render(
        "members.html",
        member_filter=member_filter,
        members=await queries.list_members(session, member_filter, cursor=cursor, limit=PAGE_SIZE),
        counts=await queries.count_segments(session, member_filter),
        totals=await queries.count_segments(session, MemberFilter(today=today)),
        weekly_counts=list((await activity.count_active_members(session, today)).values()),
        plans=await list_plans(session),
        plan_counts=await queries.count_plan_members(
            session, member_filter.model_copy(update={"plan_id": None})
        ),
    )


@router.get("/export")
async def export_members(page: BackOfficePage, member_filter: ListFilter) -> Response:
    return await build_xlsx_response(await queries.build_members_sheet(page.session, member_filter))


def _format_question(action: Action, count: int) -> str:
    return {
        Action.EXTEND: ngettext("Extend {count} member?", "Extend {count} members?", count),
        Action.CHANGE_PLAN: ngettext(
            "Change the plan of {count} member?", "Change the plan of {count} members?", count
        ),
        Action.RESEND_INVITATION: ngettext(
            "Invite {count} member again?", "Invite {count} members again?", count
        ),
        Action.DEACTIVATE: ngettext(
            "Deactivate {count} member?", "Deactivate {count} members?", count
        ),
    }[action]


@router.api_route("/actions/{action}", methods=["GET", "POST"])
async def run_action(page: BackOfficePage, action: Action, selection: Selection) -> Response:
    """A GET asks, with the number of members that a POST then changes."""
    if action == Action.RESEND_INVITATION and not has_sender():
        raise RuleError(
            "no_mail", _("Set SMTP_HOST on the server, for invitations and password links.")
        )
    form_type = FORM_TYPES.get(action, PageForm)
    is_confirmed = page.request.method == "POST"
    form = await form_type.read_request(page.request) if is_confirmed else form_type()
    if isinstance(form, PlanChoiceForm):
        await form.load_plans(page.session)
    member_ids = await bulk_actions.list_eligible_ids(page.session, action, selection)
    if is_confirmed and form.validate():
        request = BulkRequest(action, page.administrator.id, form.submission_id, **form.data)
        await bulk_actions.apply_action(member_ids, request)
        return redirect_with_notice("/admin/members", "applied")
    return await page.render_form(
        form,
        template="member_action.html",
        title=_format_question(action, len(member_ids)) if member_ids else _("Nobody to change"),
        back_path="/admin/members",
        action=action,
        explanation=EXPLANATIONS[action],
        member_count=len(member_ids),
    )

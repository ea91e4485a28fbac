"""What every back-office handler shares: the administrator, and rendering in the layout."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Request, Response

from ourela.auth.caller import Caller
from ourela.auth.dependencies import get_web_caller
from ourela.community.moderation.queries import count_reports
from ourela.core.database import ReadSession
from ourela.core.dates import format_date_time
from ourela.core.errors import DomainError, ForbiddenError, UnauthenticatedError
from ourela.core.i18n import _, lazy_gettext
from ourela.members.models import Role
from ourela.web.back_office.activity_wording import format_action, format_detail
from ourela.web.forms import PageForm
from ourela.web.rendering import redirect_to, render_page

PAGE_SIZE = 25
SESSION_ENDED_MESSAGE = lazy_gettext(
    "You were signed out. Sign in again in another tab, then try again here."
)


class SignInRequiredError(DomainError):
    status_code = 303

    def __init__(self) -> None:
        super().__init__("unauthenticated", _("Please sign in."))
        self.headers = {"Location": "/admin/sign-in"}  # untranslated


def check_administrator(role: Role) -> None:
    if role != Role.ADMIN:
        raise ForbiddenError(message=_("The back office is for administrators."), role=role)


async def get_administrator(request: Request) -> Caller:
    try:
        caller = await get_web_caller(request)
    except UnauthenticatedError as error:
        # `editor-form.js` keeps its form on screen, so a redirect would only lose the input.
        if request.headers.get("accept") == "application/json":
            raise UnauthenticatedError(message=SESSION_ENDED_MESSAGE) from error
        raise SignInRequiredError from error
    check_administrator(caller.role)
    return caller


@dataclass
class PageContext:
    request: Request
    session: ReadSession
    administrator: Annotated[Caller, Depends(get_administrator)]

    format_action = staticmethod(format_action)
    format_detail = staticmethod(format_detail)

    def format_time(self, moment: datetime) -> str:
        return format_date_time(moment, self.administrator.time_zone)

    async def render(self, template: str, *, status_code: int = 200, **context: Any) -> Response:
        """Render `back_office/<template>`, which extends the layout."""
        report_count = await count_reports(self.session)
        return render_page(
            f"back_office/{template}",
            status_code=status_code,
            page=self,
            report_count=report_count,
            **context,
        )

    async def render_form(
        self, form: PageForm, *, template: str = "form.html", **context: Any
    ) -> Response:
        """`form.html` takes `title` and `back_path`; optionally `submit_label`, `delete_path`
        and `image_url`.
        """
        return await self.render(template, status_code=form.status_code, form=form, **context)

    async def render_confirmation(
        self, *, title: str, message: str, action_label: str, back_path: str
    ) -> Response:
        """Ask before a destructive action. The form posts to the current address."""
        return await self.render(
            "confirm.html",
            title=title,
            message=message,
            action_label=action_label,
            back_path=back_path,
        )


BackOfficePage = Annotated[PageContext, Depends()]


def redirect_with_notice(path: str, notice: str = "saved") -> Response:
    """`notice` is a key of `notices` in `back_office/layout.html`."""
    return redirect_to(f"{path}?notice={notice}")

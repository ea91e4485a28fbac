"""The deletion request for members who cannot use the app, such as inactive ones."""

from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request, Response
from wtforms import BooleanField
from wtforms.validators import DataRequired

from ourela.auth.dependencies import ClientAddress
from ourela.auth.service import verify_credentials
from ourela.core.database import ReadSession, WriteSession
from ourela.core.errors import DomainError
from ourela.privacy.service import request_deletion
from ourela.web.account.credentials_form import CredentialsForm
from ourela.web.rendering import render_notice, render_page

router = APIRouter()

TEMPLATE = "account/request_deletion.html"


class DeletionForm(CredentialsForm):
    confirmation = BooleanField(
        "I understand that everything will be erased",
        [DataRequired("Tick this box to continue.")],
    )


@router.get("/request-deletion")
async def show_deletion_form() -> Response:
    return render_page(TEMPLATE, form=DeletionForm())


@router.post("/request-deletion")
async def submit_deletion_form(
    request: Request,
    autocommit_session: ReadSession,
    session: WriteSession,
    client_address: ClientAddress,
) -> Response:
    form = await DeletionForm.read_request(request)
    if not form.validate():
        return render_page(TEMPLATE, form=form, status_code=422)
    try:
        member = await verify_credentials(
            autocommit_session,
            username=form.data["username"],
            password=form.data["password"],
            client_address=client_address,
        )
        deletion = await request_deletion(session, member.id)
    except DomainError as error:
        form.add_error(error)
        return render_page(TEMPLATE, form=form, status_code=422)
    erases_at = deletion.erases_at.astimezone(ZoneInfo(member.time_zone))
    return render_notice(
        icon="check",
        title="We have your request",
        message="Your account is closed, and your data will be erased on "
        f"{erases_at.day} {erases_at:%B %Y}.",
    )

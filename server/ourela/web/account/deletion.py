"""The deletion request for members who cannot use the app, such as inactive ones."""

from fastapi import APIRouter, Request, Response
from wtforms import BooleanField
from wtforms.validators import DataRequired

from ourela.accounts.sign_in import verify_credentials
from ourela.auth.dependencies import ClientAddress
from ourela.core.database import WriteSession
from ourela.core.errors import DomainError
from ourela.core.i18n import _, lazy_gettext
from ourela.privacy.notices import describe_erasure
from ourela.privacy.service import request_deletion
from ourela.web.account.credentials_form import CredentialsForm
from ourela.web.rendering import render_notice, render_page

router = APIRouter()

TEMPLATE = "account/request_deletion.html"


class DeletionForm(CredentialsForm):
    confirmation = BooleanField(
        lazy_gettext("I understand that everything will be erased"),
        [DataRequired(lazy_gettext("Tick this box to continue."))],
    )


@router.get("/request-deletion")
async def show_deletion_form() -> Response:
    return render_page(TEMPLATE, form=DeletionForm())


@router.post("/request-deletion")
async def submit_deletion_form(
    request: Request,
    session: WriteSession,
    client_address: ClientAddress,
) -> Response:
    form = await DeletionForm.read_request(request)
    if not form.validate():
        return render_page(TEMPLATE, form=form, status_code=422)
    try:
        member = await verify_credentials(
            username=form.data["username"],
            password=form.data["password"],
            client_address=client_address,
        )
        deletion = await request_deletion(session, member.id)
    except DomainError as error:
        form.add_error(error)
        return render_page(TEMPLATE, form=form, status_code=422)
    message = await describe_erasure(session, member, deletion)
    return render_notice(icon="check", title=_("We have your request"), message=message)

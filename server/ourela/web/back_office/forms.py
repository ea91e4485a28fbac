"""Form parts of the back office."""

from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile
from wtforms import FileField, Form, StringField, ValidationError

from ourela.core.errors import DomainError, RuleError
from ourela.core.middleware import MEBIBYTE
from ourela.members.schemas import normalize_email
from ourela.uploads.models import Upload
from ourela.uploads.service import MAX_UPLOAD_SIZE, MULTIPART_OVERHEAD, store_upload
from ourela.web.forms import clean_text

MAX_UPLOAD_MEGABYTES = MAX_UPLOAD_SIZE // MEBIBYTE
# The `max_body_size` of a route whose form has an image.
IMAGE_FORM_SIZE = MAX_UPLOAD_SIZE + MULTIPART_OVERHEAD


def _validate_email(form: Form, field: StringField) -> None:
    try:
        field.data = normalize_email(field.data)
    except ValueError as error:
        raise ValidationError(str(error)) from error


def build_email_field(label: str, **options: Any) -> Any:
    """An optional address. Its data is None when it is blank."""
    attributes = {"inputmode": "email", "autocapitalize": "none", "autocomplete": "off"}
    return StringField(label, [_validate_email], [clean_text], render_kw=attributes, **options)


def build_image_field(label: str) -> Any:
    return FileField(
        label,
        description=f"JPEG, PNG or WebP, up to {MAX_UPLOAD_MEGABYTES} MB.",
        render_kw={
            "accept": "image/jpeg,image/png,image/webp",
            "data-max-megabytes": MAX_UPLOAD_MEGABYTES,
        },
    )


def is_chosen_file(value: object) -> bool:
    """A browser posts an empty part for a file input that was left alone."""
    return isinstance(value, UploadFile) and bool(value.filename)


def get_chosen_file(field: FileField) -> UploadFile | None:
    return field.data if is_chosen_file(field.data) else None


async def store_file(
    session: AsyncSession, file: UploadFile, field_name: str, *, max_size: int = MAX_UPLOAD_SIZE
) -> Upload:
    """Store `file` as the operator's. A refusal names `field_name`."""
    try:
        return await store_upload(session, file, member_id=None, max_size=max_size)
    except DomainError as error:
        error.field = field_name
        raise


async def store_image(session: AsyncSession, field: FileField) -> UUID | None:
    """Store the field's file as the operator's, or return None if none was chosen."""
    file = get_chosen_file(field)
    if file is None:
        return None
    upload = await store_file(session, file, field.name)
    if upload.width is None:
        raise RuleError("not_an_image", "Choose a JPEG, PNG or WebP image.", field=field.name)
    return upload.id

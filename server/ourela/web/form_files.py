"""File fields of the pages' forms, and the storing of their files."""

from typing import Any
from uuid import UUID

from starlette.datastructures import UploadFile
from wtforms import FileField

from ourela.core.database import WriteSession
from ourela.core.errors import DomainError, RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.middleware import MEBIBYTE
from ourela.uploads.models import Upload
from ourela.uploads.service import MAX_UPLOAD_SIZE, MULTIPART_OVERHEAD, store_upload

MAX_UPLOAD_MEGABYTES = MAX_UPLOAD_SIZE // MEBIBYTE
# The `max_body_size` of a route whose form has an image.
IMAGE_FORM_SIZE = MAX_UPLOAD_SIZE + MULTIPART_OVERHEAD


def build_image_field(label: str) -> Any:
    return FileField(
        label,
        description=lazy_gettext(
            "JPEG, PNG or WebP, up to {limit} MB.", limit=MAX_UPLOAD_MEGABYTES
        ),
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
    session: WriteSession,
    file: UploadFile,
    field_name: str,
    *,
    max_size: int = MAX_UPLOAD_SIZE,
    is_document: bool = False,
    member_id: UUID | None = None,
) -> Upload:
    """Store `file` as the operator's, or as that of `member_id`. A refusal names `field_name`."""
    try:
        return await store_upload(
            session, file, member_id=member_id, max_size=max_size, is_document=is_document
        )
    except DomainError as error:
        error.field = field_name
        raise


async def store_image_file(
    session: WriteSession, file: UploadFile, field_name: str, *, member_id: UUID | None = None
) -> Upload:
    upload = await store_file(session, file, field_name, member_id=member_id)
    if upload.width is None:
        raise RuleError("not_an_image", _("Choose a JPEG, PNG or WebP image."), field=field_name)
    return upload


async def resolve_image_id(
    session: WriteSession, field: FileField, stored_id: UUID | None, *, is_removed: bool
) -> UUID | None:
    """Store the field's file as the operator's. Without one, `stored_id` stays unless removed."""
    if file := get_chosen_file(field):
        return (await store_image_file(session, file, field.name)).id
    return None if is_removed else stored_id

"""WTForms support for the pages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, Self

from fastapi import Request
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import Field, Form, StringField, TextAreaField
from wtforms.validators import DataRequired, Length

from ourela.core.errors import DomainError
from ourela.core.events import QUEUED_EVENTS_KEY
from ourela.core.validation_messages import REQUIRED_MESSAGE


def clean_text(value: object) -> str:
    """A field filter: trim, use LF line ends, and drop NUL, which PostgreSQL cannot store."""
    # A multipart body can carry a file under a text field's name.
    text = value if isinstance(value, str) else ""
    return text.replace("\x00", "").replace("\r\n", "\n").strip()


def require_value() -> DataRequired:
    return DataRequired(REQUIRED_MESSAGE)


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=f"Use at most {max_length:,} characters.")


def build_text_field(
    label: str, max_length: int, *, required: bool = True, multiline: bool = False, **options: Any
) -> Any:
    validators = (
        [require_value(), limit_length(max_length)] if required else [limit_length(max_length)]
    )
    field_type = TextAreaField if multiline else StringField
    return field_type(label, validators, filters=[clean_text], **options)


async def close_form_files(request: Request) -> AsyncIterator[None]:
    """Delete a posted form's temporary files. Otherwise they wait for the garbage collector."""
    try:
        yield
    finally:
        await request.close()


class PageForm(Form):
    @classmethod
    async def read_request(cls, request: Request, *, max_files: int = 0, **options: Any) -> Self:
        return cls(await request.form(max_files=max_files), **options)

    def add_error(self, error: DomainError) -> None:
        """Show a service's refusal under its field, or above the form if it has none."""
        field: Field | None = self._fields.get(error.field or "")
        if field is None:
            self.form_errors.append(error.message)
        else:
            field.errors = [*field.errors, error.message]


@asynccontextmanager
async def roll_back_on_refusal(session: AsyncSession, form: PageForm) -> AsyncIterator[None]:
    """Put a service's refusal into `form` and undo the transaction's changes.

    Return from inside the block on success. The code after it runs on a refusal, when every
    object loaded through `session` has expired.
    """
    try:
        yield
    except DomainError as error:
        await session.rollback()
        session.info.pop(QUEUED_EVENTS_KEY, None)
        form.add_error(error)

"""WTForms support for the pages."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from hashlib import sha256
from typing import Any, Self
from urllib.parse import parse_qsl
from uuid import UUID, uuid4

from fastapi import Request
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import FormData
from wtforms import Field, FileField, Form
from wtforms.i18n import get_translations

from ourela.core.errors import DomainError
from ourela.core.events import QUEUED_EVENTS_KEY
from ourela.core.i18n import get_language, lazy_gettext
from ourela.web.form_fields import clean_text

CONFLICT_MESSAGE = lazy_gettext(
    "This was changed elsewhere while you were editing. Nothing is saved yet: "
    "save again to keep your version."
)


async def close_form_files(request: Request) -> AsyncIterator[None]:
    """Delete a posted form's temporary files. Otherwise they wait for the garbage collector."""
    try:
        yield
    finally:
        await request.close()


def _calculate_digests(form: Form) -> dict[str, str]:
    """Map each field that shows a stored value to a digest of its data."""
    return {
        field.name: sha256(str(field.data or "").encode(errors="replace")).hexdigest()[:16]
        for field in form
        if not isinstance(field, FileField)
    }


def _parse_submission_id(value: object) -> UUID:
    try:
        return UUID(str(value))
    except ValueError:
        return uuid4()


class PageForm(Form):
    """A form that is safe to repeat, and that overwrites no change made since it was opened.

    The `form_state` macro posts back two values. `submission_id` stays the same through every
    retry, and is the id of what the form creates. `baseline` has the digest of each field as it
    was first shown, which tells the edited fields from the untouched ones.
    """

    class Meta:
        def get_translations(self, form: Form) -> Any:
            """For the messages of WTForms itself."""
            return get_translations([get_language().replace("-", "_")])

    def __init__(self, formdata: FormData | None = None, **options: Any) -> None:
        super().__init__(formdata, **options)
        self.submission_id = _parse_submission_id(formdata and formdata.get("submission_id"))
        self.baseline = (
            _calculate_digests(self)
            if formdata is None
            else dict(parse_qsl(clean_text(formdata.get("baseline"))))
        )
        # The stored data of each edited field that was also changed elsewhere.
        self.conflicts: dict[str, Any] = {}

    @classmethod
    async def read_request(cls, request: Request, *, max_files: int = 0, **options: Any) -> Self:
        return cls(await request.form(max_files=max_files), **options)

    @property
    def status_code(self) -> int:
        if self.conflicts:
            return 409
        return 422 if self.errors else 200

    def merge_stored_values(self, stored_form: Self) -> None:
        """Give each untouched field its value in `stored_form`, built from the locked record."""
        posted_digests = _calculate_digests(self)
        for name, shown_digest in self.baseline.items():
            if name not in posted_digests:
                continue
            if posted_digests[name] == shown_digest:
                self[name].data, self[name].raw_data = stored_form[name].data, None
            elif stored_form.baseline[name] not in (shown_digest, posted_digests[name]):
                self.conflicts[name] = stored_form[name].data
        self.baseline = stored_form.baseline

    def validate(self, extra_validators: Any = None) -> bool:
        is_valid = super().validate(extra_validators)
        for name in self.conflicts:
            self[name].errors = [*self[name].errors, CONFLICT_MESSAGE]
        for field in self:
            field.errors = [str(error) for error in field.errors]
        return is_valid and not self.conflicts

    def add_error(self, error: DomainError) -> None:
        """Show a service's refusal under its field, or above the form if it has none."""
        field: Field | None = self._fields.get(error.field or "")
        if field is None:
            self.form_errors.append(error.message)
        else:
            field.errors = [*field.errors, error.message]


@asynccontextmanager
async def roll_back_on_refusal(session: AsyncSession, form: PageForm) -> AsyncIterator[None]:
    """On a DomainError, roll back the transaction and add the error to `form`.

    Return from inside the block on success. The code after it runs on a refusal, when every
    object loaded through `session` has expired.
    """
    try:
        yield
    except DomainError as error:
        await session.rollback()
        session.info.pop(QUEUED_EVENTS_KEY, None)
        form.add_error(error)

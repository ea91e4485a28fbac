"""The record that a back-office form edits."""

from collections.abc import Callable
from uuid import UUID

from ourela.core.database import WriteSession
from ourela.core.records import RecordT, acquire_lock, get_record
from ourela.web.forms import PageForm


async def lock_form_record(
    session: WriteSession,
    form: PageForm,
    model: type[RecordT],
    record_id: UUID | None,
    build_stored_form: Callable[[RecordT], PageForm] | None = None,
) -> RecordT:
    """Return the record that `form` edits, with its newer values merged into `form`.

    Without a `record_id`, return what an earlier attempt of this form created, or a blank record.
    """
    if record_id is None:
        await acquire_lock(session, str(form.submission_id))
        return await session.get(model, form.submission_id) or model(id=form.submission_id)
    record = await get_record(session, model, record_id, for_update=True)
    stored_form = build_stored_form(record) if build_stored_form else type(form)(obj=record)
    form.merge_stored_values(stored_form)
    return record

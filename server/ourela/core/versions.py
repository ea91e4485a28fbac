"""Optimistic concurrency: an edit that started from an older `version` is refused."""

from typing import Any

from pydantic import Field
from sqlmodel import SQLModel

from ourela.core.errors import DomainError
from ourela.core.i18n import _
from ourela.core.schemas import RequestModel


class StaleError(DomainError):
    status_code = 409

    def __init__(self, **context: Any) -> None:
        super().__init__("stale", _("This was changed somewhere else. Please check it."), **context)


class VersionedRecord(SQLModel):
    """Base of an editable table. Only an edit increments `version`; derived columns do not."""

    version: int = 1


class VersionedUpdate(RequestModel):
    version: int | None = Field(
        default=None, description="The version that was edited. Any other gives 409 `stale`."
    )

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set - {"version"}}


def check_version(record: VersionedRecord, body: VersionedUpdate) -> None:
    """The caller holds the row lock of `record`."""
    if body.version not in (None, record.version):
        raise StaleError(expected_version=body.version, version=record.version)


def advance_version(record: VersionedRecord, body: VersionedUpdate) -> None:
    """Check `body.version`, and increment `record.version` unless `body` has no changes."""
    check_version(record, body)
    if body.get_changes():
        record.version += 1

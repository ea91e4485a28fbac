from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, literal_column


def build_upload_url(upload_id: UUID | None) -> str | None:
    """Return the API path of the download. A photo also has `/thumbnail` and `/preview`."""
    return f"/uploads/{upload_id}" if upload_id else None


def build_url_column(upload_id: Any) -> ColumnElement[Any]:
    """`build_upload_url` as a SQL expression."""
    return literal_column("'/uploads/'").op("||")(upload_id)

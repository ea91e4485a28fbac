from uuid import UUID


def build_upload_url(upload_id: UUID | None) -> str | None:
    """Return the download path, relative to the API. Append `/thumbnail` for a photo's."""
    return f"/uploads/{upload_id}" if upload_id else None

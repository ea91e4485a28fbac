"""The files of uploads, under UPLOAD_DIRECTORY."""

from pathlib import Path
from uuid import UUID

from ourela.core.settings import get_settings

THUMBNAIL_SUFFIX = ".thumbnail"


def get_file_path(upload_id: UUID) -> Path:
    return get_settings().upload_directory / upload_id.hex[:2] / upload_id.hex


def get_thumbnail_path(upload_id: UUID) -> Path:
    return get_file_path(upload_id).with_suffix(THUMBNAIL_SUFFIX)


def delete_files(upload_id: UUID) -> None:
    get_file_path(upload_id).unlink(missing_ok=True)
    get_thumbnail_path(upload_id).unlink(missing_ok=True)

"""The files of uploads, under UPLOAD_DIRECTORY.

A pending marker lies beside a file while its row is being inserted or deleted. Only a marked file
is ever deleted for having no row, so an empty or outdated database loses no file.
"""

import filecmp
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from ourela.core.settings import get_settings
from ourela.uploads.variants import VARIANTS

PENDING_SUFFIX = ".pending"


def get_file_path(upload_id: UUID) -> Path:
    return get_settings().upload_directory / upload_id.hex[:2] / upload_id.hex


def get_thumbnail_path(upload_id: UUID) -> Path:
    return get_file_path(upload_id).with_suffix(".thumbnail")


def get_small_thumbnail_path(upload_id: UUID) -> Path:
    return get_file_path(upload_id).with_suffix(".small-thumbnail")


def get_preview_path(upload_id: UUID) -> Path:
    return get_file_path(upload_id).with_suffix(".preview")


def get_variant_path(upload_id: UUID, variant_name: str) -> Path:
    return get_file_path(upload_id).with_suffix(f".{variant_name}")


def has_identical_file(upload_id: UUID, other_ids: Iterable[UUID]) -> bool:
    """True if one of `other_ids` has the same bytes as `upload_id`."""
    path = get_file_path(upload_id)
    return any(filecmp.cmp(path, get_file_path(id_), shallow=False) for id_ in other_ids)


def mark_pending(upload_id: UUID) -> None:
    path = get_file_path(upload_id).with_suffix(PENDING_SUFFIX)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()


def clear_pending(upload_id: UUID) -> None:
    get_file_path(upload_id).with_suffix(PENDING_SUFFIX).unlink(missing_ok=True)


def list_pending_ids(*, marked_before: float) -> list[UUID]:
    paths = get_settings().upload_directory.glob(f"??/{'[0-9a-f]' * 32}{PENDING_SUFFIX}")
    return [UUID(path.stem) for path in paths if path.stat().st_mtime < marked_before]


@contextmanager
def replace_atomically(path: Path) -> Iterator[Path]:
    """Yield a path to write, which replaces `path` if the block succeeds."""
    temporary_path = path.with_suffix(f".{uuid4().hex}")
    try:
        yield temporary_path
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def copy_file(source: BinaryIO, path: Path) -> None:
    source.seek(0)
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)


def delete_files(upload_id: UUID) -> None:
    for get_path in (get_file_path, get_thumbnail_path, get_small_thumbnail_path, get_preview_path):
        get_path(upload_id).unlink(missing_ok=True)
    for variant_name in VARIANTS:
        get_variant_path(upload_id, variant_name).unlink(missing_ok=True)
    clear_pending(upload_id)

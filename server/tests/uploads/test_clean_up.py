from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlmodel import delete

from ourela.core.clock import get_now
from ourela.uploads.models import Upload
from ourela.uploads.storage import get_file_path
from ourela.uploads.tasks import delete_orphaned_files, delete_unreferenced_uploads
from tests.support.uploads import upload_photo


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_unreferenced_upload_is_deleted_after_a_day(member, run_async, age_hours, is_kept):
    photo = upload_photo(member)

    with time_machine.travel(get_now() + timedelta(hours=age_hours)):
        run_async(delete_unreferenced_uploads)

    assert get_file_path(UUID(photo["id"])).exists() == is_kept


def test_referenced_upload_is_kept(member, run_async):
    photo = upload_photo(member)
    member.patch("/me", json={"avatarId": photo["id"]})

    with time_machine.travel(get_now() + timedelta(days=2)):
        run_async(delete_unreferenced_uploads)
        run_async(delete_orphaned_files)

    assert member.get(photo["url"]).status_code == 200


def test_file_without_a_row_is_deleted_after_a_day(database, member, run_async):
    photo = upload_photo(member)
    database.exec(delete(Upload))
    database.commit()

    with time_machine.travel(get_now() + timedelta(days=2)):
        run_async(delete_orphaned_files)

    assert not get_file_path(UUID(photo["id"])).exists()

from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest
import time_machine
from sqlmodel import delete
from starlette.datastructures import UploadFile

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.uploads.models import Upload
from ourela.uploads.service import store_upload
from ourela.uploads.storage import get_file_path, mark_pending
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


def delete_orphans_after_two_days(run_async):
    with time_machine.travel(get_now() + timedelta(days=2)):
        run_async(delete_orphaned_files)


def test_file_unknown_to_the_database_is_kept(database, member, run_async):
    photo = upload_photo(member)
    database.exec(delete(Upload))
    database.commit()

    delete_orphans_after_two_days(run_async)

    assert get_file_path(UUID(photo["id"])).exists()


def test_pending_file_with_a_row_is_kept(member, run_async):
    upload_id = UUID(upload_photo(member)["id"])
    mark_pending(upload_id)

    delete_orphans_after_two_days(run_async)

    assert get_file_path(upload_id).exists()


def test_file_of_a_rolled_back_upload_is_deleted(run_async):
    async def store_and_roll_back():
        async with open_transaction() as session:
            upload_id = (
                await store_upload(session, UploadFile(BytesIO(b"notes")), member_id=None)
            ).id
            await session.rollback()
        return upload_id

    upload_id = run_async(store_and_roll_back)

    delete_orphans_after_two_days(run_async)

    assert not get_file_path(upload_id).exists()

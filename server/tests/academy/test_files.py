from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlmodel import select, update
from starlette.datastructures import UploadFile

from ourela.core.clock import get_now
from ourela.uploads.models import Upload
from ourela.uploads.tasks import delete_unreferenced_uploads
from ourela.web.back_office import course_lesson_form
from tests.support.academy import VIDEO, create_course, create_lesson, submit_lesson
from tests.support.back_office import submit_form
from tests.support.uploads import build_image
from tests.support.videos import build_video

FILES = [("files", ("seam.png", build_image())), ("files", ("a_[b]_<i>.pdf", b"%PDF-1.4"))]


@pytest.fixture
def lesson(client, database, course_id):
    return create_lesson(client, database, course_id, files=FILES)


def list_names_after_clean_up(database, run_async):
    with time_machine.travel(get_now() + timedelta(days=2)):
        run_async(delete_unreferenced_uploads)
    return set(database.exec(select(Upload.name)).all())


@pytest.mark.parametrize("expected_html", ['alt="seam.png"', ">a_[b]_&lt;i&gt;.pdf</a>"])
def test_page_renders_each_file(client, lesson, expected_html):
    assert expected_html in client.get(f"/lessons/{lesson.id}/page").text


def test_lesson_response_names_its_files(member, lesson):
    files = member.get(f"/lessons/{lesson.id}").json()["files"]

    assert {file["mime"] for file in files} == {"image/png", "application/pdf"}


def test_clean_up_keeps_only_the_files_still_linked(client, database, run_async, lesson):
    submit_lesson(client, f"lessons/{lesson.id}", body=lesson.body.rpartition("\n")[0])

    assert list_names_after_clean_up(database, run_async) == {"seam.png"}


def test_copied_link_keeps_its_file_after_the_first_lesson_is_deleted(
    client, database, run_async, lesson
):
    create_lesson(client, database, lesson.course_id, "Copy", body=lesson.body)

    submit_form(client, f"/admin/courses/lessons/{lesson.id}/delete")

    assert len(list_names_after_clean_up(database, run_async)) == 2


def test_video_may_exceed_the_upload_limit(client, database, course_id):
    files = {"video": ("long.mp4", VIDEO + bytes(26 * 1024 * 1024))}

    lesson = create_lesson(client, database, course_id, files=files, duration_minutes="40")

    assert lesson.video_id is not None


def test_video_above_its_limit_is_refused_at_the_field(client, course_id, monkeypatch):
    monkeypatch.setattr(course_lesson_form, "MAX_VIDEO_SIZE", 1024 * 1024)
    files = {"video": ("long.mp4", VIDEO + bytes(1024 * 1024))}

    page = submit_lesson(client, f"{course_id}/lessons/new", files, duration_minutes="40")

    assert page.status_code == 422
    assert "larger than the 1 MB limit" in page.text


@pytest.mark.parametrize("title", ["Hemming", ""], ids=["saved", "refused"])
def test_temporary_file_of_a_video_is_closed(client, course_id, title):
    files = {"video": ("hem.mp4", VIDEO)}

    with patch.object(UploadFile, "close", autospec=True, side_effect=UploadFile.close) as close:
        submit_lesson(client, f"{course_id}/lessons/new", files, title=title, duration_minutes="1")

    assert [call.args[0].filename for call in close.call_args_list] == ["hem.mp4"]


def test_link_cut_from_an_old_lesson_can_be_pasted_into_another(
    client, database, member, run_async, lesson
):
    database.exec(update(Upload).values(created_at=get_now() - timedelta(days=30)))
    database.commit()
    submit_lesson(client, f"lessons/{lesson.id}", body="No files")
    run_async(delete_unreferenced_uploads)

    target = create_lesson(client, database, lesson.course_id, "Target", body=lesson.body)

    assert len(member.get(f"/lessons/{target.id}").json()["files"]) == 2


def test_cover_can_be_removed(client, database, member):
    course_id = create_course(client, {"cover": ("cover.png", build_image())})
    create_lesson(client, database, course_id)

    submit_form(
        client,
        f"/admin/courses/{course_id}/edit",
        title="Pricing",
        is_published="y",
        remove_cover="y",
    )

    assert member.get(f"/courses/{course_id}").json()["coverUrl"] is None


@pytest.mark.parametrize(("codec", "pix_fmt"), [("prores", "yuv422p10le"), ("libx264", "yuv444p")])
def test_video_that_phones_cannot_play_is_refused_with_advice(client, course_id, codec, pix_fmt):
    files = {"video": ("hem.mov", build_video("mov", codec, pix_fmt=pix_fmt))}

    page = submit_lesson(client, f"{course_id}/lessons/new", files, duration_minutes="1")

    assert "Export it as MP4 with H.264" in page.text

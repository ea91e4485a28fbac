import re

import pytest

from ourela.academy.models import Course
from tests.support.academy import VIDEO, create_course, create_lesson, submit_lesson
from tests.support.members import create_member
from tests.support.uploads import build_image, post_upload


def create_content_paths(client, database, *, is_course_published="y", is_lesson_published="y"):
    """Return the paths of a lesson's page, video and download, and of its course's cover."""
    cover = {"cover": ("cover.png", build_image())}
    course_id = create_course(client, cover, is_published=is_course_published)
    files = {"video": ("hem.mp4", VIDEO), "files": ("pattern.pdf", b"%PDF-1.4")}
    lesson = create_lesson(
        client,
        database,
        course_id,
        files=files,
        duration_minutes="1",
        is_published=is_lesson_published,
    )
    return [
        f"/lessons/{lesson.id}/page",
        f"/uploads/{lesson.video_id}",
        re.search(r"/uploads/[\w-]+", lesson.body)[0],
        f"/uploads/{database.get_one(Course, course_id).cover_id}",
    ]


def collect_statuses(client, paths):
    return [client.get(path).status_code for path in paths]


def test_published_content_is_served_to_a_member_with_academy(client, database, member):
    paths = create_content_paths(client, database)
    member.open_web_session()

    assert collect_statuses(client, paths) == [200] * 4


def test_content_requires_academy(client, database):
    paths = create_content_paths(client, database)
    create_member(client, database, modules=[]).open_web_session()

    assert collect_statuses(client, paths) == [403, 404, 404, 404]


def test_content_requires_authentication(client, database):
    paths = create_content_paths(client, database)
    client.cookies.clear()

    assert collect_statuses(client, paths) == [401] * 4


@pytest.mark.parametrize("draft_flag", ["is_course_published", "is_lesson_published"])
def test_draft_content_is_not_found_for_a_member(client, database, member, draft_flag):
    paths = create_content_paths(client, database, **{draft_flag: ""})
    member.open_web_session()

    assert collect_statuses(client, paths) == [404] * 4


def test_administrator_without_academy_previews_a_draft(client, database):
    paths = create_content_paths(client, database, is_lesson_published="")

    assert collect_statuses(client, paths) == [200] * 4


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", "/completion")])
def test_api_hides_a_lesson_of_a_draft_course(client, database, member, method, suffix):
    lesson = create_lesson(client, database, create_course(client, is_published=""))

    assert member.request(method, f"/lessons/{lesson.id}{suffix}").status_code == 404


def test_video_is_served_by_range(client, database, member):
    video_path = create_content_paths(client, database)[1]

    response = member.get(video_path, headers={"Range": "bytes=4-7"})

    assert response.status_code == 206
    assert response.content == b"ftyp"


def test_link_cannot_publish_a_members_file(client, member, course_id):
    upload = post_upload(member, "private.pdf", b"private").json()

    page = submit_lesson(client, f"{course_id}/lessons/new", body=f"[File]({upload['url']})")

    assert page.status_code == 422
    assert "is not a lesson’s file" in page.text

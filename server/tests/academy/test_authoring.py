import re
from html import unescape

import pytest

from ourela.academy import authoring
from ourela.web.back_office import courses
from tests.support.academy import VIDEO, create_course, create_lesson, submit_lesson
from tests.support.back_office import submit_form
from tests.support.notifications import list_notification_titles

MARKUP = '<img src=x onerror="alert(1)">'


def list_lesson_titles(member, course_id):
    return [lesson["title"] for lesson in member.get(f"/courses/{course_id}").json()["lessons"]]


@pytest.mark.parametrize(
    ("index", "direction", "expected_titles"),
    [
        (2, "up", ["One", "Three", "Two"]),
        (0, "down", ["Two", "One", "Three"]),
        (0, "up", ["One", "Two", "Three"]),
    ],
)
def test_move_swaps_a_lesson_with_its_neighbor(
    client, member, course_id, lessons, index, direction, expected_titles
):
    submit_form(client, f"/admin/courses/lessons/{lessons[index].id}/move?direction={direction}")

    assert list_lesson_titles(member, course_id) == expected_titles


def test_move_swaps_a_course_with_its_neighbor(client, database, member, course_id, lessons):
    create_lesson(client, database, create_course(client, title="Finishes"))

    submit_form(client, f"/admin/courses/{course_id}/move?direction=down")

    titles = [course["title"] for course in member.get("/courses").json()["items"]]
    assert titles == ["Finishes", "Pricing"]


def test_lesson_notifies_once_although_republished(client, database, member, course_id):
    lesson = create_lesson(client, database, course_id)

    for is_published in ("", "y"):
        submit_lesson(client, f"lessons/{lesson.id}", is_published=is_published)

    assert list_notification_titles(member) == ["New lesson in Pricing"]


def test_publishing_a_course_notifies_once_for_its_lessons(client, database, member):
    course_id = create_course(client, is_published="")
    for title, is_published in [("One", "y"), ("Two", "y"), ("Three", "")]:
        create_lesson(client, database, course_id, title, is_published=is_published)

    submit_form(client, f"/admin/courses/{course_id}/edit", title="Pricing", is_published="y")

    assert list_notification_titles(member) == ["2 new lessons"]


def test_member_without_academy_is_not_notified(client, database, administrator, course_id):
    create_lesson(client, database, course_id)

    assert list_notification_titles(administrator) == []


def test_member_with_academy_notifications_off_is_not_notified(client, database, member, course_id):
    member.patch("/me/prefs", json={"academy": False})

    create_lesson(client, database, course_id)

    assert list_notification_titles(member) == []


def test_course_with_progress_can_be_deleted(client, member, course_id, lessons):
    member.put(f"/lessons/{lessons[0].id}/completion")

    submit_form(client, f"/admin/courses/{course_id}/delete")

    assert member.get("/courses").json()["items"] == []


def test_deleting_a_course_deletes_its_notifications(client, member, course_id, lessons):
    submit_form(client, f"/admin/courses/{course_id}/delete")

    assert list_notification_titles(member) == []


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"body": ""}, "Write the lesson or add a video"),
        ({"body": "x" * 50_001}, "at most 50,000 characters"),
        ({"duration_minutes": "1.5"}, "Enter whole minutes"),
        ({"duration_minutes": "601"}, "Enter whole minutes"),
        ({"files": {"video": ("hem.mp4", VIDEO)}}, "Say how long the video is"),
        ({"files": {"video": ("hem.mp4", b"text")}}, "Choose an MP4 or MOV video"),
        ({"files": {"files": ("setup.exe", b"MZ")}}, "Programs can’t be shared"),
    ],
    ids=["empty", "long", "fraction", "range", "no-length", "not-video", "executable"],
)
@pytest.mark.parametrize("is_new", [True, False])
def test_refusal_keeps_the_input(client, database, course_id, is_new, fields, expected_message):
    lesson = create_lesson(client, database, course_id)
    path = f"{course_id}/lessons/new" if is_new else f"lessons/{lesson.id}"

    page = submit_lesson(client, path, title="Kept", **fields)

    assert expected_message in page.text
    assert 'value="Kept"' in page.text


def test_file_in_a_text_field_is_refused(client):
    page = submit_form(client, "/admin/courses/new", {"title": ("title.txt", b"Pricing")})

    assert page.status_code == 422


def test_lesson_above_the_limit_is_refused(client, course_id, lessons, monkeypatch):
    monkeypatch.setattr(authoring, "MAX_LESSON_COUNT", len(lessons))

    assert "holds up to 3 lessons" in submit_lesson(client, f"{course_id}/lessons/new").text


def test_course_search_ignores_accents(client, course_id):
    create_course(client, title="Véus")

    html = client.get("/admin/courses?q=veus").text

    assert "Véus" in html
    assert "Pricing" not in html


def test_move_returns_to_the_same_page(client, course_id, lessons, monkeypatch):
    monkeypatch.setattr(courses, "PAGE_SIZE", 1)
    first_page = client.get(f"/admin/courses/{course_id}").text
    next_query = unescape(re.search(r'href="(\?[^"]+)">Next page', first_page)[1])
    second_page = client.get(f"/admin/courses/{course_id}{next_query}").text
    move_path = unescape(re.search(r'formaction="([^"]+direction=down[^"]+)"', second_page)[1])

    assert "<strong>Three" in submit_form(client, move_path).text


def test_lesson_search_filters_by_title(client, course_id, lessons):
    html = client.get(f"/admin/courses/{course_id}?q=three").text

    assert "<strong>Three" in html
    assert "<strong>Two" not in html


def test_markup_is_shown_as_text_on_every_page(client, database):
    course_id = create_course(client, title=MARKUP, description=MARKUP)
    lesson = create_lesson(client, database, course_id, MARKUP, body=MARKUP)
    suffixes = ["", f"/{course_id}", f"/{course_id}/edit", f"/{course_id}/delete"]
    suffixes += [f"/lessons/{lesson.id}", f"/lessons/{lesson.id}/delete"]
    paths = [f"/admin/courses{suffix}" for suffix in suffixes] + [f"/lessons/{lesson.id}/page"]

    pages = [client.get(path).text for path in paths]

    assert not any("<img src=x" in html for html in pages)
    assert all("&lt;img src=x" in html for html in pages)


def test_table_is_wrapped_in_a_scrolling_figure(client, database, course_id):
    lesson = create_lesson(client, database, course_id, body="| Size |\n|-|\n| S |")

    assert "<figure><table>" in client.get(f"/lessons/{lesson.id}/page").text


def test_single_line_break_is_kept(client, database, course_id):
    lesson = create_lesson(client, database, course_id, body="Cut 2\nPress")

    assert "Cut 2<br>" in client.get(f"/lessons/{lesson.id}/page").text

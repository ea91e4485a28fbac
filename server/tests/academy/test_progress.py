import pytest

from tests.support.academy import create_course, create_lesson, create_video_lesson, submit_lesson


def complete_lesson(member, lesson):
    return member.put(f"/lessons/{lesson.id}/completion")


def save_position(member, lesson, seconds):
    return member.put(f"/lessons/{lesson.id}/position", json={"positionSeconds": seconds})


def get_current_title(member):
    course = member.get("/courses").json()["currentCourse"]
    return course and course["currentLesson"]["title"]


def get_home_lesson(member):
    summary = member.get("/home").json()["academy"]
    return summary["lessonNumber"], summary["lessonCount"]


def test_course_lists_its_lessons_with_kind_and_length(client, database, member, course_id):
    create_lesson(client, database, course_id, body="word " * 400)
    create_video_lesson(client, database, course_id)

    lessons = member.get(f"/courses/{course_id}").json()["lessons"]

    actual = [(lesson["number"], lesson["kind"], lesson["durationMinutes"]) for lesson in lessons]
    assert actual == [(1, "text", 3), (2, "video", 12)]


def test_completion_counts_for_that_member_only(member, other_member, lessons):
    complete_lesson(member, lessons[0])

    courses = [caller.get("/courses").json()["items"][0] for caller in (member, other_member)]

    assert [course["completedCount"] for course in courses] == [1, 0]


def test_repeated_completion_changes_nothing(member, lessons):
    expected = complete_lesson(member, lessons[0]).json()

    assert complete_lesson(member, lessons[0]).json() == expected


def test_unpublished_lesson_is_excluded_from_the_progress(client, member, lessons):
    complete_lesson(member, lessons[0])

    submit_lesson(client, f"lessons/{lessons[0].id}", is_published="")

    (course,) = member.get("/courses").json()["items"]
    expected_ids = [str(lesson.id) for lesson in lessons[1:]]
    assert course["completedCount"] == 0
    assert course["lessonIds"] == expected_ids


@pytest.mark.parametrize(
    ("completed_indexes", "expected_title"), [([], "One"), ([0], "Two"), ([0, 1, 2], None)]
)
def test_current_lesson_is_the_first_unfinished(member, lessons, completed_indexes, expected_title):
    for index in completed_indexes:
        complete_lesson(member, lessons[index])

    assert get_current_title(member) == expected_title


def test_current_lesson_is_the_video_played_last(client, database, member, lessons):
    other_course_id = create_course(client, title="Finishes")
    create_lesson(client, database, other_course_id)
    video_lesson = create_video_lesson(client, database, other_course_id)
    complete_lesson(member, lessons[0])

    save_position(member, video_lesson, 30)

    assert get_current_title(member) == "Hemming"


def test_finished_course_is_not_current(client, database, member, lessons):
    only_lesson = create_lesson(client, database, create_course(client, title="Finishes"))

    complete_lesson(member, only_lesson)

    assert get_current_title(member) == "One"


@pytest.mark.parametrize(
    ("completed_indexes", "open_index", "expected_title"),
    [([1], 0, "Three"), ([0], 2, "Two"), ([0, 1, 2], 0, None), ([0, 1, 2], 2, None)],
)
def test_next_lesson_is_the_nearest_unfinished_one(
    member, lessons, completed_indexes, open_index, expected_title
):
    for index in completed_indexes:
        complete_lesson(member, lessons[index])

    next_lesson = member.get(f"/lessons/{lessons[open_index].id}").json()["nextLesson"]

    assert (next_lesson and next_lesson["title"]) == expected_title


def test_saving_a_position_keeps_the_completion(member, lessons):
    complete_lesson(member, lessons[0])

    save_position(member, lessons[0], 95)

    lesson = member.get(f"/lessons/{lessons[0].id}").json()
    assert lesson["positionSeconds"] == 95
    assert lesson["isCompleted"] is True


@pytest.mark.parametrize("seconds", [-1, 10**12, "soon"])
def test_invalid_position_is_refused(member, lessons, seconds):
    assert list(save_position(member, lessons[0], seconds).json()["fields"]) == ["positionSeconds"]


def test_removing_the_video_resets_positions(client, database, member, course_id):
    lesson = create_video_lesson(client, database, course_id)
    save_position(member, lesson, 95)

    submit_lesson(client, f"lessons/{lesson.id}", remove_video="y")

    assert member.get(f"/lessons/{lesson.id}").json()["positionSeconds"] == 0


def test_lesson_without_its_video_is_a_text_lesson(client, database, member, course_id):
    lesson = create_video_lesson(client, database, course_id)

    submit_lesson(client, f"lessons/{lesson.id}", remove_video="y")

    assert member.get(f"/lessons/{lesson.id}").json()["kind"] == "text"


def test_courses_are_paged(client, database, member, lessons):
    create_lesson(client, database, create_course(client, title="Finishes"))
    cursor = member.get("/courses?limit=1").json()["nextCursor"]

    page = member.get("/courses", params={"cursor": cursor}).json()

    assert [course["title"] for course in page["items"]] == ["Finishes"]


def test_course_count_covers_every_page(client, database, member, lessons):
    create_lesson(client, database, create_course(client, title="Finishes"))

    assert member.get("/courses?limit=1").json()["courseCount"] == 2


def test_home_counts_only_courses_with_a_published_lesson(client, member, lessons):
    create_course(client, title="Empty")

    assert member.get("/home").json()["academy"]["courseCount"] == 1


@pytest.mark.parametrize(
    ("completed_indexes", "expected"),
    [([], (None, None)), ([0], (2, 3)), ([1], (1, 3)), ([0, 1, 2], (None, None))],
)
def test_home_names_the_first_unfinished_lesson(member, lessons, completed_indexes, expected):
    for index in completed_indexes:
        complete_lesson(member, lessons[index])

    assert get_home_lesson(member) == expected


def test_home_names_the_lesson_played_last(member, lessons):
    save_position(member, lessons[1], 30)
    save_position(member, lessons[2], 30)

    assert get_home_lesson(member) == (3, 3)


def test_home_names_a_lesson_of_the_course_used_last(client, database, member, lessons):
    other_lesson = create_lesson(client, database, create_course(client, title="Finishes"))
    complete_lesson(member, lessons[0])
    save_position(member, other_lesson, 30)

    assert get_home_lesson(member) == (1, 1)


def test_home_numbers_only_published_lessons(client, member, lessons):
    save_position(member, lessons[2], 30)
    submit_lesson(client, f"lessons/{lessons[0].id}", is_published="")

    assert get_home_lesson(member) == (2, 2)


def test_home_ignores_the_progress_of_another_member(member, other_member, lessons):
    complete_lesson(other_member, lessons[0])

    assert get_home_lesson(member) == (None, None)

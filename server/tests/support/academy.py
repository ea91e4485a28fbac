from pathlib import Path

from sqlmodel import select

from ourela.academy.models import Lesson
from tests.support.back_office import submit_form

VIDEO = (Path(__file__).parents[3] / "dev" / "demo" / "courses" / "hourly-rate.mp4").read_bytes()


def create_course(client, files=None, **fields):
    """Needs an administrator's cookie on `client`. Returns the id."""
    fields = {"title": "Pricing", "is_published": "y", **fields}
    return submit_form(client, "/admin/courses/new", files, **fields).url.path.split("/")[-1]


def submit_lesson(client, path, files=None, **fields):
    fields = {"title": "Markup", "body": "Add it to the cost.", "is_published": "y", **fields}
    return submit_form(client, f"/admin/courses/{path}", files, **fields)


def create_lesson(client, database, course_id, title="Markup", files=None, **fields):
    submit_lesson(client, f"{course_id}/lessons/new", files, title=title, **fields)
    return database.exec(select(Lesson).filter_by(course_id=course_id, title=title)).one()


def create_video_lesson(client, database, course_id, title="Hemming", **fields):
    files = {"video": ("hem.mp4", VIDEO)}
    return create_lesson(client, database, course_id, title, files, duration_minutes="12", **fields)

from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageOps

from dev.demo.context import IMAGE_DIRECTORY, DemoContext
from ourela.academy import authoring
from ourela.academy.models import Course, Lesson
from ourela.academy.progress import complete_lesson
from ourela.core.clock import get_now
from ourela.uploads.models import Upload

CONTENT_DIRECTORY = Path(__file__).parent / "courses"
COVER_SIZE = (1280, 680)

# File stem, title, cover, Marina's completed lesson count and description.
COURSES = [
    ("pricing", "Pricing with confidence", "price-tags", 3, "Find out what a piece really costs you, and ask a price that pays you properly."),
    ("patterns", "Drafting your own patterns", "sewing-pattern", 1, "From a tape measure to a skirt that fits."),
    ("fairs", "Selling at craft fairs", "yarn-balls", 3, "Choose the right fair, set a good table and follow up."),
    ("finishes", "Fine finishes", "thread-spools", 0, "Three finishes that make the inside as lovely as the outside."),
]  # fmt: skip
VIDEOS = {"What your hour is worth": "hourly-rate.mp4"}
DOWNLOADS = {"Time yourself honestly": "time-sheet.csv"}
IMAGES = {"Count every material": "fabric-stack", "Draft a simple skirt": "sewing-pattern"}


async def _upload_wide_image(demo: DemoContext, stem: str) -> UUID:
    """Upload a square illustration, padded to COVER_SIZE with its background colour."""
    content = BytesIO()
    with Image.open(IMAGE_DIRECTORY / f"{stem}.png") as image:
        ImageOps.pad(image, COVER_SIZE, color=image.getpixel((0, 0))).save(
            content, "JPEG", quality=95
        )
    return await demo.upload_file(f"{stem}.jpg", content.getvalue(), None)


async def _upload_content(demo: DemoContext, name: str) -> UUID:
    return await demo.upload_file(name, (CONTENT_DIRECTORY / name).read_bytes(), None)


async def _create_lesson(demo: DemoContext, course: Course, section: str) -> Lesson:
    title, _, body = section.partition("\n")
    lesson = Lesson(
        course_id=course.id, title=title, body=body.strip(), is_published=True, is_announced=True
    )
    upload_ids = []
    if title in VIDEOS:
        lesson.video_id, lesson.duration_minutes = await _upload_content(demo, VIDEOS[title]), 1
    if title in DOWNLOADS:
        upload_ids.append(await _upload_content(demo, DOWNLOADS[title]))
    if title in IMAGES:
        upload_ids.append(await _upload_wide_image(demo, IMAGES[title]))
    uploads = [await demo.session.get_one(Upload, upload_id) for upload_id in upload_ids]
    await authoring.save_lesson(demo.session, lesson, uploads)
    return lesson


async def load(demo: DemoContext) -> None:
    for age_in_weeks, (stem, title, cover, completed_count, description) in enumerate(COURSES):
        cover_id = await _upload_wide_image(demo, cover)
        course = Course(title=title, description=description, cover_id=cover_id, is_published=True)
        await authoring.save_course(demo.session, course)
        # Each top-level heading of the file starts a lesson.
        text = (CONTENT_DIRECTORY / f"{stem}.md").read_text("utf-8")
        for index, section in enumerate(text.removeprefix("# ").split("\n# ")):
            lesson = await _create_lesson(demo, course, section)
            if index < completed_count:
                progress = await complete_lesson(
                    demo.session, member_id=demo.callers["marina"].id, lesson_id=lesson.id
                )
                age = timedelta(weeks=age_in_weeks, days=completed_count - index)
                progress.completed_at = progress.updated_at = get_now() - age

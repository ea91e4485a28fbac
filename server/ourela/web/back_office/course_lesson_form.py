from starlette.datastructures import UploadFile
from wtforms import BooleanField, FileField, Form, MultipleFileField, StringField, ValidationError

from ourela.academy import authoring
from ourela.academy.models import Lesson
from ourela.academy.schemas import MAX_DURATION_MINUTES
from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.middleware import MEBIBYTE
from ourela.uploads.service import can_play_on_phones
from ourela.web import form_files
from ourela.web.form_fields import build_text_field, clean_text
from ourela.web.forms import PageForm

MAX_VIDEO_SIZE = 500 * MEBIBYTE
MAX_BODY_LENGTH = 50_000
MAX_FILE_COUNT = 100
# The body takes up to 4 bytes a character.
LESSON_FORM_SIZE = MAX_VIDEO_SIZE + form_files.IMAGE_FORM_SIZE + 4 * MAX_BODY_LENGTH
# Both phone platforms play these containers. iOS does not play WebM.
VIDEO_MIME_TYPES = ("video/mp4", "video/x-m4v", "video/quicktime")


def _validate_minutes(form: Form, field: StringField) -> None:
    text = clean_text(field.data)
    if text and not (text.isdecimal() and len(text) < 5 and 0 < int(text) <= MAX_DURATION_MINUTES):
        raise ValidationError(
            _("Enter whole minutes, from 1 to {limit}.", limit=MAX_DURATION_MINUTES)
        )
    field.data = text


def _is_heic(file: UploadFile) -> bool:
    """A browser cannot display HEIC, so such a file is converted like any photo."""
    return (file.filename or "").lower().endswith((".heic", ".heif"))


class LessonForm(PageForm):
    title = build_text_field(lazy_gettext("Title"), 80)
    body = build_text_field(
        lazy_gettext("Text"),
        MAX_BODY_LENGTH,
        required=False,
        multiline=True,
        description=lazy_gettext(
            "Markdown: ## heading, **bold**, - list, > tip. With a video, it is the notes."
        ),
        render_kw={"rows": 14},
    )
    files = MultipleFileField(
        lazy_gettext("Add images and downloads"),
        description=lazy_gettext(
            "Up to {limit} MB at a time. Saving puts each at the end of the text: move "
            "its line where you like, or delete the line to remove it.",
            limit=form_files.MAX_UPLOAD_MEGABYTES,
        ),
        render_kw={"data-max-megabytes": form_files.MAX_UPLOAD_MEGABYTES},
    )
    video = FileField(
        lazy_gettext("Video"),
        description=lazy_gettext(
            "MP4 or MOV (H.264), up to {limit} MB.", limit=MAX_VIDEO_SIZE // MEBIBYTE
        ),
        render_kw={
            "accept": ",".join(VIDEO_MIME_TYPES),
            "data-max-megabytes": MAX_VIDEO_SIZE // MEBIBYTE,
            "data-minutes-field": "duration_minutes",
        },
    )
    remove_video = BooleanField(lazy_gettext("Remove the current video"))
    duration_minutes = StringField(
        lazy_gettext("Length in minutes"),
        [_validate_minutes],
        description=lazy_gettext(
            "Needed for a video. Left empty, a text lesson shows its reading time."
        ),
        render_kw={"inputmode": "numeric"},
    )
    is_published = BooleanField(lazy_gettext("Published: members are notified the first time"))

    def has_new_files(self) -> bool:
        return any(map(form_files.is_chosen_file, self.files.data or []))

    async def _save_video(self, session: WriteSession, lesson: Lesson) -> None:
        if file := form_files.get_chosen_file(self.video):
            video = await form_files.store_file(session, file, "video", max_size=MAX_VIDEO_SIZE)
            if video.mime not in VIDEO_MIME_TYPES:
                raise RuleError("not_a_video", _("Choose an MP4 or MOV video."), field="video")
            if not await can_play_on_phones(video):
                message = _("Phones can’t play this video’s format. Export it as MP4 with H.264.")
                raise RuleError("unplayable_video", message, field="video")
            await authoring.replace_video(session, lesson, video.id)
        elif self.remove_video.data:
            await authoring.replace_video(session, lesson, None)

    async def save_lesson(self, session: WriteSession, lesson: Lesson) -> None:
        """Store the validated form's files, and its values in `lesson`."""
        await self._save_video(session, lesson)
        new_uploads = [
            await form_files.store_file(session, file, "files", is_document=not _is_heic(file))
            for file in filter(form_files.is_chosen_file, self.files.data or [])
        ]
        minutes = self.duration_minutes.data
        lesson.sqlmodel_update(
            self.data, update={"duration_minutes": int(minutes) if minutes else None}
        )
        await authoring.save_lesson(session, lesson, new_uploads)

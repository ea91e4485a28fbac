from collections.abc import Sequence
from typing import Any
from uuid import UUID

from anyio import to_thread
from wtforms import MultipleFileField, SelectMultipleField

from ourela.catalog import service
from ourela.catalog.models import MAX_DOWNLOAD_COUNT, MAX_IMAGE_COUNT, CatalogItem
from ourela.catalog.schemas import CatalogFileResponse
from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.middleware import MEBIBYTE
from ourela.uploads.service import MULTIPART_OVERHEAD
from ourela.uploads.storage import has_identical_file
from ourela.web import form_files
from ourela.web.form_fields import build_text_field, build_url_field
from ourela.web.forms import PageForm

# The total of one file input in one submission.
MAX_INPUT_MEGABYTES = 100
ITEM_FORM_SIZE = 2 * MAX_INPUT_MEGABYTES * MEBIBYTE + MULTIPART_OVERHEAD
# Above the item's limits, so that the form can name those in its refusal.
MAX_POSTED_FILE_COUNT = 200


def _build_files_field(label: str, description: str, **attributes: str) -> Any:
    render_kw = {"data-max-megabytes": MAX_INPUT_MEGABYTES, **attributes}
    return MultipleFileField(label, description=description, render_kw=render_kw)


class ItemForm(PageForm):
    title = build_text_field(lazy_gettext("Title"), 80)
    category = build_text_field(
        lazy_gettext("Category"), 40, description=lazy_gettext("Members filter the catalog by it.")
    )
    description = build_text_field(
        lazy_gettext("Description"), 2000, multiline=True, render_kw={"rows": 5}
    )
    link_url = build_url_field(
        lazy_gettext("Link"),
        description=lazy_gettext("Optional: a video, a supplier or a tutorial."),
    )
    images = _build_files_field(
        lazy_gettext("Add images"),
        lazy_gettext(
            "Up to {count} JPEG, PNG or WebP images of {limit} MB each. The first is the cover.",
            count=MAX_IMAGE_COUNT,
            limit=form_files.MAX_UPLOAD_MEGABYTES,
        ),
        accept="image/jpeg,image/png,image/webp",
    )
    downloads = _build_files_field(
        lazy_gettext("Add files to download"),
        lazy_gettext(
            "Up to {count} files of {limit} MB each, such as a pattern in PDF.",
            count=MAX_DOWNLOAD_COUNT,
            limit=form_files.MAX_UPLOAD_MEGABYTES,
        ),
    )
    # The stored images and downloads, in the order of their rows.
    file_ids = SelectMultipleField(choices=[], validate_choice=False)
    removed_ids = SelectMultipleField(choices=[], validate_choice=False)

    @classmethod
    def build_stored(cls, item: CatalogItem, files: Sequence[CatalogFileResponse]) -> "ItemForm":
        return cls(obj=item, file_ids=[str(file.id) for file in files])

    def validate(self, extra_validators: Any = None) -> bool:
        # `sort_files` keeps what was added elsewhere, so two orders need no decision.
        self.conflicts.pop("file_ids", None)
        return super().validate(extra_validators)

    def sort_files(self, files: Sequence[CatalogFileResponse]) -> list[CatalogFileResponse]:
        """Return the stored `files` in the form's order, followed by those it did not show."""
        indexes = {file_id: index for index, file_id in enumerate(self.file_ids.data or [])}
        return sorted(files, key=lambda file: indexes.get(str(file.id), len(indexes)))

    async def _store_files(
        self,
        session: WriteSession,
        field: MultipleFileField,
        kept_files: Sequence[CatalogFileResponse],
        max_count: int,
    ) -> list[UUID]:
        """Return the ids of `kept_files`, followed by those of the files chosen in `field`."""
        upload_ids = [file.id for file in kept_files]
        for file in filter(form_files.is_chosen_file, field.data or []):
            if field is self.images:
                upload = await form_files.store_image_file(session, file, field.name)
            else:
                upload = await form_files.store_file(session, file, field.name, is_document=True)
            # A form that is sent again after a lost response carries the same files.
            namesake_ids = [kept.id for kept in kept_files if kept.name == upload.name]
            if not await to_thread.run_sync(has_identical_file, upload.id, namesake_ids):
                upload_ids.append(upload.id)
            if len(upload_ids) > max_count:
                message = _("An item holds up to {limit} of these.", limit=max_count)
                raise RuleError("too_many_files", message, field=field.name, max_count=max_count)
        return upload_ids

    async def save_item(
        self, session: WriteSession, item: CatalogItem, files: Sequence[CatalogFileResponse]
    ) -> None:
        """Store the validated form in `item`, whose stored images and downloads are `files`."""
        removed_ids = self.removed_ids.data or []
        kept_files = [file for file in self.sort_files(files) if str(file.id) not in removed_ids]
        images = [file for file in kept_files if file.is_image]
        image_ids = await self._store_files(session, self.images, images, MAX_IMAGE_COUNT)
        if not image_ids:
            raise RuleError("invalid", _("Choose an image."), field=self.images.name)
        downloads = [file for file in kept_files if not file.is_image]
        download_ids = await self._store_files(
            session, self.downloads, downloads, MAX_DOWNLOAD_COUNT
        )
        item.sqlmodel_update(self.data, update={"link_url": self.link_url.data or None})
        await service.save_item(session, item, image_ids=image_ids, download_ids=download_ids)

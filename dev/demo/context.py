"""What every part of the demo data is built from."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from ourela.auth.caller import Caller
from ourela.uploads.service import store_upload

IMAGE_DIRECTORY = Path(__file__).parent / "images"


@dataclass
class DemoContext:
    session: AsyncSession
    # The members of `dev/logins.json`, by username.
    callers: dict[str, Caller]

    async def upload_file(self, name: str, content: bytes, owner: Caller | None) -> UUID:
        file = UploadFile(BytesIO(content), filename=name, size=len(content))
        upload = await store_upload(self.session, file, member_id=owner.id if owner else None)
        return upload.id

    async def upload_image(self, stem: str, owner: Caller | None) -> UUID:
        """Upload `images/<stem>.png`. `owner` is None for the operator's content."""
        path = IMAGE_DIRECTORY / f"{stem}.png"
        return await self.upload_file(path.name, path.read_bytes(), owner)

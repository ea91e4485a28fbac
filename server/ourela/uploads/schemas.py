from uuid import UUID

from pydantic import computed_field

from ourela.core.schemas import ApiModel


class UploadResponse(ApiModel):
    id: UUID
    name: str
    mime: str
    size: int
    width: int | None
    height: int | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return f"/uploads/{self.id}"

from uuid import UUID

from pydantic import Field, computed_field

from ourela.core.schemas import ApiModel


class UploadResponse(ApiModel):
    id: UUID
    name: str
    mime: str
    size: int
    width: int | None
    height: int | None
    duration_seconds: float | None = Field(default=None, description="Of a sound or a video.")
    waveform: list[int] | None = Field(
        default=None, description="Of a voice message: the loudness of equal parts, from 0 to 100."
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return f"/uploads/{self.id}"

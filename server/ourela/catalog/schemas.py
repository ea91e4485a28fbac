from uuid import UUID

from pydantic import Field

from ourela.core.schemas import ApiModel
from ourela.uploads.schemas import UploadResponse


class CatalogItemResponse(ApiModel):
    id: UUID
    title: str
    description: str
    category: str
    image_url: str | None = Field(description="The first image.")
    is_favourite: bool


class CatalogFileResponse(UploadResponse):
    is_image: bool = Field(exclude=True)


class CatalogItemDetails(CatalogItemResponse):
    link_url: str | None
    images: list[CatalogFileResponse] = Field(default_factory=list)
    files: list[CatalogFileResponse] = Field(default_factory=list)


class CatalogCategories(ApiModel):
    items: list[str]

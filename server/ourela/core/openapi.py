"""The OpenAPI document, extended with the socket frames."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from ourela.core.schemas import RequestModel, SocketFrame


def get_operation_id(route: APIRoute) -> str:
    return route.name


def _get_schema_mode(frame_type: type[SocketFrame]) -> JsonSchemaMode:
    return "validation" if issubclass(frame_type, RequestModel) else "serialization"


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    _, frame_schemas = models_json_schema(
        [(frame, _get_schema_mode(frame)) for frame in SocketFrame.__subclasses__()],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frame_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document

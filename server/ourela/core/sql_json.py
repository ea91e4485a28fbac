"""Responses that PostgreSQL serializes, for the most requested lists.

It does so several times faster than Python can load, validate and dump the rows. A route that
returns such a page still declares its `response_model`, and a test holds the two to one shape.
"""

import json
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, Text, cast, func, literal_column

from ourela.core.untyped_rows import Row

_TIMESTAMP_FORMAT: Any = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""")


def build_json(**fields: Any) -> ColumnElement[Any]:
    arguments: list[Any] = []
    for name, value in fields.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), value]
    return func.json_build_object(*arguments, type_=JSON)


def build_item_column(**fields: Any) -> ColumnElement[str]:
    """The column that `serialize_page` reads from each row."""
    return cast(build_json(**fields), Text).label("json")


def format_timestamp(timestamp: Any) -> ColumnElement[Any]:
    """Pydantic's form, with `Z`. Every database session is in UTC."""
    return func.to_char(timestamp, _TIMESTAMP_FORMAT)


def serialize_page(page: Row) -> str:
    """Join the items of a `RowPageQuery` result into a `Page`, without parsing them."""
    items = ",".join([row["json"] for row in page["items"]])
    return f'{{"items":[{items}],"nextCursor":{json.dumps(page["next_cursor"])}}}'

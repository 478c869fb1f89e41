"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from offangle.core.errors import InvalidInputError
from offangle.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 400

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
Cursor = Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)]

# The bounds keep the conversion to UTC from overflowing.
CursorTime = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))]
TIME_AND_ID_KEY = TypeAdapter(tuple[CursorTime, UUID])


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a next_cursor value of this list") from error


def split_page(
    rows: Sequence[Item], limit: int, get_sort_key: Callable[[Item], object]
) -> tuple[Sequence[Item], str | None]:
    """Split the result of a query for `limit + 1` rows into the page's rows and the next cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))

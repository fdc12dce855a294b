"""Numbered pages for small tables and keyset pages for tables that grow without bound."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.errors import InvalidFieldsError
from clearstart.fields import SEPARATORS, SearchText, Timestamp

MAX_PAGE_SIZE = 500
SEPARATOR_DELETIONS = str.maketrans("", "", SEPARATORS)

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[Any])

CursorKey = tuple[datetime, UUID]
CURSOR_KEY_ADAPTER: TypeAdapter[CursorKey] = TypeAdapter(tuple[Timestamp, UUID])


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    total: int


class CursorPage(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(BaseModel):
    page: int = Field(default=1, ge=1, le=1_000_000)
    page_size: int = Field(default=25, ge=1, le=MAX_PAGE_SIZE)
    search: SearchText = ""


class CursorQuery(BaseModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


def build_search_condition(search: str, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match rows in which any of columns contains search, ignoring case and SEPARATORS.

    The words may also be in reverse order, because people type either name first.
    """
    words = [word.translate(SEPARATOR_DELETIONS) for word in search.split()]
    terms = dict.fromkeys(["".join(words), "".join(reversed(words))])
    stripped_columns = (func.translate(column, SEPARATORS, "", type_=Text) for column in columns)
    return or_(
        *(column.icontains(term, autoescape=True) for column in stripped_columns for term in terms)
    )


async def fetch_page(
    session: AsyncSession, statement: Select[Any], query: PageQuery
) -> tuple[Sequence[Any], int]:
    """Return the records on query.page of the ordered statement, and the total row count."""
    total = await session.scalar(
        select(func.count()).select_from(statement.order_by(None).subquery())
    )
    records = await session.scalars(
        statement.limit(query.page_size).offset((query.page - 1) * query.page_size)
    )
    return records.all(), total or 0


def encode_cursor(key: CursorKey) -> str:
    return base64.urlsafe_b64encode(CURSOR_KEY_ADAPTER.dump_json(key)).decode()


def decode_cursor(cursor: str) -> CursorKey:
    try:
        return CURSOR_KEY_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldsError({"cursor": "The page cursor is not valid."}) from None


def apply_cursor(
    statement: SelectT,
    query: CursorQuery,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> SelectT:
    """Order statement newest first from query.cursor, with one row more than query.limit."""
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)


def split_cursor_page(
    records: Sequence[ItemT], query: CursorQuery, get_key: Callable[[ItemT], CursorKey]
) -> tuple[Sequence[ItemT], str | None]:
    """Split the result of a statement from apply_cursor into one page and the next cursor."""
    if len(records) <= query.limit:
        return records, None
    return records[: query.limit], encode_cursor(get_key(records[query.limit - 1]))

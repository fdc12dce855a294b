"""The declarative base, the engine and the session factory."""

import enum
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.exc import DBAPIError, IntegrityError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from clearstart.task_queue import TASK_QUEUE_KEY, TaskQueue

CONNECT_TIMEOUT_SECONDS = 5
# JIT compilation, starting parallel workers and searching for a join order each take longer than
# the queries here. Joins run in the order written, so start a query with its most selective table.
PLANNER_SETTINGS = {
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    "join_collapse_limit": "1",
}

SessionFactory = async_sessionmaker[AsyncSession]


def get_current_time() -> datetime:
    return datetime.now(UTC)


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
OrganizationKey = Annotated[UUID, mapped_column(ForeignKey("organizations.id"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    """Create an engine for a plain postgresql:// URL.

    asyncpg parses database_url itself, so libpq parameters such as sslmode work.
    """
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": PLANNER_SETTINGS,
        },
        hide_parameters=True,
        **engine_options,
    )


def create_session_factory(engine: AsyncEngine, task_queue: TaskQueue) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False, info={TASK_QUEUE_KEY: task_queue})


def get_driver_error(error: DBAPIError) -> BaseException | None:
    """Return the asyncpg exception that error wraps."""
    return error.orig.__cause__ if error.orig else None


def get_constraint_name(error: IntegrityError) -> str | None:
    """Return the name of the constraint that caused error."""
    return getattr(get_driver_error(error), "constraint_name", None)

"""Hands tasks to the Celery worker after the current transaction has committed."""

import logging
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from clearstart.settings import Settings

logger = logging.getLogger(__name__)

TASK_QUEUE_KEY = "task_queue"
PENDING_TASKS_KEY = "pending_tasks"
BROKER_TIMEOUT_SECONDS = 2


class TaskName(StrEnum):
    SEND_CHECK_ALERT = "send_check_alert"
    SEND_RESERVATION_ALERT = "send_reservation_alert"
    ROUTE_SUBMITTED_LOG = "route_submitted_log"


# Redis serves lower numbers first, and the default is 0. Hundreds of windows can close in the same
# minute, and their e-mails must delay neither a detection nor the periodic tasks.
TASK_ROUTES = {
    TaskName.SEND_RESERVATION_ALERT.value: {"priority": 3},
    TaskName.ROUTE_SUBMITTED_LOG.value: {"priority": 6},
}


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: TaskName, record_id: UUID) -> None:
        """Return at once and never raise. A periodic task repeats the work of a lost task."""


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("clearstart", broker=settings.redis_url)
    celery_app.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        task_routes=TASK_ROUTES,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app


class CeleryTaskQueue:
    """Publishes from a thread, so that an unreachable broker delays no request."""

    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-queue")

    def enqueue_task(self, task_name: TaskName, record_id: UUID) -> None:
        self._executor.submit(self._publish_task, task_name, record_id)

    def _publish_task(self, task_name: TaskName, record_id: UUID) -> None:
        transport_options = {"max_retries": 0, "socket_timeout": BROKER_TIMEOUT_SECONDS}
        try:
            with self._celery_app.connection_for_write(
                transport_options=transport_options
            ) as connection:
                self._celery_app.send_task(
                    task_name.value, args=[record_id], connection=connection, retry=False
                )
        except OperationalError as error:
            logger.warning("Task %s(%s) was not enqueued: %s", task_name, record_id, error)


def enqueue_after_commit(session: AsyncSession, task_name: TaskName, record_id: UUID) -> None:
    session.info.setdefault(PENDING_TASKS_KEY, []).append((task_name, record_id))


@event.listens_for(Session, "after_commit")
def enqueue_pending_tasks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for task_name, record_id in session.info.pop(PENDING_TASKS_KEY, ()):
        session.info[TASK_QUEUE_KEY].enqueue_task(task_name, record_id)

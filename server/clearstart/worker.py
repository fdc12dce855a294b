"""Celery entry point: `celery -A clearstart.worker worker` and `... beat`."""

import asyncio
from collections.abc import Callable, Coroutine
from uuid import UUID

from sqlalchemy import NullPool

from clearstart.alerts.tasks import send_alert, send_unsent_alerts
from clearstart.auth.tasks import delete_expired_credentials
from clearstart.database import create_engine, create_session_factory
from clearstart.logs.tasks import route_overdue_logs, route_submitted_log
from clearstart.mail import SmtpMailer
from clearstart.reservations.tasks import refresh_due_reservations
from clearstart.settings import Settings
from clearstart.task_context import TaskContext
from clearstart.task_queue import CeleryTaskQueue, TaskName, create_celery_app

TaskFunction = Callable[..., Coroutine[None, None, object]]

QUEUED_TASKS: dict[TaskName, TaskFunction] = {
    TaskName.SEND_CHECK_ALERT: send_alert,
    TaskName.SEND_RESERVATION_ALERT: send_alert,
    TaskName.ROUTE_SUBMITTED_LOG: route_submitted_log,
}
PERIODIC_TASK_INTERVALS_SECONDS: dict[TaskFunction, int] = {
    refresh_due_reservations: 5,
    send_unsent_alerts: 10,
    route_overdue_logs: 30,
    delete_expired_credentials: 600,
}

settings = Settings()
app = create_celery_app(settings)
# The in-memory scheduler is enough, because every periodic task catches up by itself.
app.conf.beat_scheduler = "celery.beat:Scheduler"

# Each task runs in its own event loop, and an asyncpg connection cannot cross event loops.
engine = create_engine(settings.database_url, poolclass=NullPool)
context = TaskContext(
    settings, create_session_factory(engine, CeleryTaskQueue(app)), SmtpMailer(settings)
)


def register_task(name: str, task_function: TaskFunction) -> None:
    @app.task(name=name)
    def run_task(*record_ids: UUID) -> None:
        asyncio.run(task_function(context, *record_ids))


for task_name, task_function in QUEUED_TASKS.items():
    register_task(task_name.value, task_function)

for task_function, interval_seconds in PERIODIC_TASK_INTERVALS_SECONDS.items():
    name = task_function.__name__
    register_task(name, task_function)
    # Runs that pile up while no worker is running expire instead of being replayed.
    app.add_periodic_task(
        interval_seconds, app.signature(name), name=name, expires=interval_seconds
    )

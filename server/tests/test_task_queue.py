from uuid import uuid4

import pytest

from clearstart.task_queue import TaskName, create_celery_app
from tests.support.servers import TIMEOUT_SECONDS


@pytest.fixture
def celery_app(settings):
    return create_celery_app(settings)


@pytest.fixture
def broker_queue(celery_app):
    with (
        celery_app.connection_for_read() as connection,
        connection.SimpleQueue(celery_app.amqp.default_queue, no_ack=True) as queue,
    ):
        yield queue
        queue.queue.delete()


def test_detection_overtakes_earlier_tasks(celery_app, broker_queue):
    expected_order = [
        TaskName.SEND_CHECK_ALERT,
        TaskName.SEND_RESERVATION_ALERT,
        TaskName.ROUTE_SUBMITTED_LOG,
    ]

    for task_name in reversed(expected_order):
        celery_app.send_task(task_name.value, args=[uuid4()])

    messages = [broker_queue.get(timeout=TIMEOUT_SECONDS) for _ in expected_order]
    assert [message.headers["task"] for message in messages] == expected_order

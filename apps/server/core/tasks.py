import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_after_commit(task: "Task[Any, None]", *args: object) -> None:
    """Enqueue `task` once the transaction commits. A broker outage does not fail the request."""

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.exception("Could not enqueue task %s.", task.name)

    transaction.on_commit(enqueue_task)

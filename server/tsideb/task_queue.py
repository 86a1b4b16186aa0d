"""The Celery application. Tasks take ids and return nothing, so Redis holds no user data."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from tsideb.clock import BUSINESS_TIME_ZONE
from tsideb.config import Config

TASK_TIME_LIMIT_SECONDS = 120


def create_celery_app(app: Flask, config: Config) -> Celery:
    def call_in_app_context(task: "Task[..., Any]", *arguments: object, **keywords: object) -> object:
        with app.app_context():
            return task.run(*arguments, **keywords)

    celery_app = Celery(app.name, task_cls=type("FlaskTask", (Task,), {"__call__": call_in_app_context}))
    celery_app.conf.update(
        broker_url=config.redis_url.get_secret_value(),
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # A request fails quickly while Redis is down; the worker keeps reconnecting.
        broker_transport_options={"max_retries": 0},
        task_ignore_result=True,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        timezone=BUSINESS_TIME_ZONE.key,
    )
    celery_app.set_default()
    return celery_app

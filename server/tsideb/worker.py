"""The entry point for the Celery worker and beat: `celery -A tsideb.worker:celery_app worker`."""

from logging import Logger

from celery import Celery
from celery.schedules import crontab
from celery.signals import after_setup_logger, worker_process_init

from tsideb.app import create_app
from tsideb.extraction.pipeline import load_models
from tsideb.logs import RedactingFormatter
from tsideb.retention.tasks import schedule_retention

celery_app: Celery = create_app().extensions["celery"]
celery_app.conf.update(
    imports=["tsideb.receipts.tasks"],
    beat_schedule={"retention": {"task": schedule_retention.name, "schedule": crontab(hour=3, minute=0)}},
    # A new process loads the OCR models before it reports that it is alive.
    worker_proc_alive_timeout=120,
    worker_prefetch_multiplier=1,
)


@worker_process_init.connect
def load_ocr_models(**_arguments: object) -> None:
    load_models()


@after_setup_logger.connect
def redact_logs(logger: Logger, **_arguments: object) -> None:
    for handler in logger.handlers:
        handler.setFormatter(RedactingFormatter())

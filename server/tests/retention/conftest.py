from datetime import timedelta

import pytest

from tsideb.retention.tasks import schedule_retention


@pytest.fixture(autouse=True)
def run_daily_job(clock, app):
    """The clock starts on 9 January 2027, 14:00 in Thimphu."""

    def run_job(after_days=0):
        clock.shift(timedelta(days=after_days))
        schedule_retention.delay()

    return run_job


@pytest.fixture
def expire_records(run_daily_job):
    """Send the notice, then run the job when its period ends, on 10 March 2027."""

    def run_jobs():
        run_daily_job()
        run_daily_job(after_days=60)

    return run_jobs

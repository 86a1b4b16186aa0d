"""The server's clock, in the unit of the API."""

import time
from datetime import datetime
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Asia/Thimphu")

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
DAY_MS = 24 * 60 * MINUTE_MS


def get_time_ms() -> int:
    return time.time_ns() // 1_000_000


def convert_to_ms(moment: datetime) -> int:
    return round(moment.timestamp() * SECOND_MS)


def convert_to_local_time(instant: int) -> datetime:
    return datetime.fromtimestamp(instant / SECOND_MS, BUSINESS_TIME_ZONE)

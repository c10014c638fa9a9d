from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self._now = datetime(2027, 1, 10, 9, tzinfo=UTC)

    def __call__(self):
        return self._now

    def advance_time(self, **duration):
        self._now += timedelta(**duration)

    def format_time(self, **offset):
        return f"{self._now + timedelta(**offset):%Y-%m-%dT%H:%M:%SZ}"

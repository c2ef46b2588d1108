from datetime import UTC, datetime, timedelta


class FakeClock:
    """Moves one millisecond per reading, so that rows have distinct times."""

    def __init__(self):
        self.time = datetime(2027, 1, 10, 12, tzinfo=UTC)

    def get_time(self):
        self.time += timedelta(milliseconds=1)
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)

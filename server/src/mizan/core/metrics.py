"""Prometheus metrics. They are served on METRICS_PORT, never on the API's port."""

from prometheus_client import Counter, Gauge, Histogram

HTTP_DURATION = Histogram(
    "mizan_http_request_duration_seconds",
    "Time to answer an HTTP request.",
    ["method", "route", "status"],
    buckets=(0.005, 0.025, 0.1, 0.25, 1, 5),
)
OPEN_SOCKETS = Gauge("mizan_open_sockets", "Authenticated WebSocket connections.")
TIMER_FAILURES = Counter("mizan_timer_failures", "Timer runs that raised an exception.", ["timer"])

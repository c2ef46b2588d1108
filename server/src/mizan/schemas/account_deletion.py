from mizan.schemas.base import OutputSchema
from mizan.schemas.request_views import RequestBase


class DeletionStatus(OutputSchema):
    """The account can be deleted when blockingJobs is empty."""

    blocking_jobs: list[RequestBase]

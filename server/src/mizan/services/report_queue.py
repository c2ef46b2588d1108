"""Reads of reports. An open report shows the reported item, and nothing else of its request or thread."""

from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ScalarSelect, SQLColumnExpression, bindparam, case, func, select, type_coerce
from sqlalchemy.dialects.postgresql import array

from mizan.core.database import Executor
from mizan.core.pagination import PageRequest, build_page
from mizan.core.queue_pagination import get_queue_parameters, order_oldest_first
from mizan.core.sql import build_json_object, has_value, label_columns
from mizan.models import Message, Provider, Report, Review, ServiceRequest, User
from mizan.models.moderation import ReportStatus, ReportSubject
from mizan.schemas.base import Page
from mizan.schemas.moderation import QueuedReport
from mizan.services.columns import map_columns
from mizan.services.rows import require_row


def select_content(
    id_column: SQLColumnExpression[Any], **columns: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    return select(build_json_object(**columns)).where(id_column == Report.subject_id).scalar_subquery()


CONTENT_BY_SUBJECT = {
    ReportSubject.PROFILE: select_content(Provider.user_id, text=Provider.bio, photos=Provider.portfolio),
    ReportSubject.REVIEW: select_content(
        Review.id, text=Review.comment, stars=Review.stars, reply=Review.reply
    ),
    ReportSubject.REQUEST: select_content(
        ServiceRequest.id, text=ServiceRequest.description, photos=ServiceRequest.photos
    ),
    ReportSubject.MESSAGE: select_content(
        Message.id, text=Message.text, photos=func.array_remove(array([Message.photo]), None)
    ),
}

IS_OPEN = has_value(Report.status, ReportStatus.OPEN)
CONTENT = case((IS_OPEN, case(CONTENT_BY_SUBJECT, value=Report.subject_type)))

SELECT_REPORTS = select(
    *label_columns(
        **map_columns(Report.id, Report.subject_type, Report.subject_id, Report.reason, Report.note),
        **map_columns(Report.status, Report.created_at),
        reported_user=build_json_object(
            **map_columns(User.id, User.display_name, User.role),
            is_suspended=User.suspended_at.is_not(None),
        ),
        content=type_coerce(CONTENT, JSON),
    )
).join_from(Report, User, User.id == Report.reported_user_id)
SELECT_OPEN_REPORTS = order_oldest_first(SELECT_REPORTS.where(IS_OPEN), Report.created_at, Report.id)
SELECT_REPORT = SELECT_REPORTS.where(Report.id == bindparam("report_id"))


async def list_open_reports(executor: Executor, page: PageRequest) -> Page[QueuedReport]:
    result = await executor.execute(SELECT_OPEN_REPORTS, get_queue_parameters(page))
    return Page[QueuedReport].model_validate(build_page(result, page))


async def get_report(executor: Executor, report_id: UUID) -> QueuedReport:
    result = await executor.execute(SELECT_REPORT, {"report_id": report_id})
    return QueuedReport.model_validate(require_row(result, "report_id", report_id))

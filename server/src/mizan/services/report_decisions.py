from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.core.sql import has_value
from mizan.models import Message, Report, User
from mizan.models.moderation import AuditAction, ReportStatus, ReportSubject
from mizan.services.audit_log import StaffContext, record_staff_action
from mizan.services.bulk_requests import lock_requests
from mizan.services.content_hiding import HIDE_BY_SUBJECT
from mizan.services.suspensions import lock_target_user, select_affected_requests, suspend_user


async def get_open_report(session: AsyncSession, report_id: UUID) -> Report:
    report = await session.get(Report, report_id, populate_existing=True)
    if report is None:
        raise NotFoundError("report_id", report_id)
    if report.status is not ReportStatus.OPEN:
        raise ConflictError(
            ErrorCode.REPORT_ALREADY_RESOLVED,
            f"report_id={report_id} has status={report.status}, expected open",
        )
    return report


async def lock_report(session: AsyncSession, report_id: UUID) -> tuple[Report, User]:
    """The lock on the reported user serialises the decisions on every report of one item."""
    user = await lock_target_user(session, (await get_open_report(session, report_id)).reported_user_id)
    return await get_open_report(session, report_id), user


async def resolve_reports(
    session: AsyncSession, condition: ColumnElement[bool], status: ReportStatus, now: datetime
) -> None:
    await session.execute(
        update(Report)
        .where(condition, has_value(Report.status, ReportStatus.OPEN))
        .values(status=status, resolved_at=now)
    )


def has_same_subject(report: Report) -> ColumnElement[bool]:
    return (Report.subject_type == report.subject_type) & (Report.subject_id == report.subject_id)


async def dismiss_report(session: AsyncSession, report_id: UUID, staff: StaffContext) -> Report:
    report, user = await lock_report(session, report_id)
    await resolve_reports(session, Report.id == report_id, ReportStatus.DISMISSED, staff.now)
    record_staff_action(session, staff, AuditAction.DISMISS_REPORT, user.id)
    return report


async def hide_reported_content(session: AsyncSession, report_id: UUID, staff: StaffContext) -> Report:
    """Resolve every open report on the same item."""
    report, user = await lock_report(session, report_id)
    await HIDE_BY_SUBJECT[report.subject_type](session, report.subject_id, staff.now)
    await resolve_reports(session, has_same_subject(report), ReportStatus.CONTENT_HIDDEN, staff.now)
    record_staff_action(session, staff, AuditAction.HIDE_CONTENT, user.id)
    return report


async def suspend_reported_user(
    session: AsyncSession, report_id: UUID, reason: str, staff: StaffContext
) -> Report:
    """Also hide the reported item, since a resolved report takes no second decision."""
    report, user = await lock_report(session, report_id)
    if report.subject_type is ReportSubject.MESSAGE:
        # Hiding and suspension each lock requests. Locking both sets in one statement keeps the id order.
        message_request_id = select(Message.request_id).where(Message.id == report.subject_id)
        await lock_requests(session, union(message_request_id, select_affected_requests(user.id)))
    # The suspension itself hides a profile, and keeps its content for a reinstatement.
    if report.subject_type is not ReportSubject.PROFILE:
        await HIDE_BY_SUBJECT[report.subject_type](session, report.subject_id, staff.now)
    await suspend_user(session, user, reason, staff)
    await resolve_reports(session, has_same_subject(report), ReportStatus.USER_SUSPENDED, staff.now)
    return report

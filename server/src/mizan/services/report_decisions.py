from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import ConflictError, ErrorCode, NotFoundError
from mizan.core.sql import has_value
from mizan.models import Message, Provider, Report, Review, User
from mizan.models.moderation import AuditAction, ReportStatus, ReportSubject
from mizan.services.audit_log import StaffContext, record_staff_action
from mizan.services.locks import lock_request
from mizan.services.provider_applications import replace_portfolio
from mizan.services.reviews import adjust_rating, record_review_event
from mizan.services.suspensions import lock_target, suspend_user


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
    user = await lock_target(session, (await get_open_report(session, report_id)).reported_user_id)
    return await get_open_report(session, report_id), user


async def resolve_reports(
    session: AsyncSession, condition: ColumnElement[bool], status: ReportStatus, now: datetime
) -> None:
    await session.execute(
        update(Report)
        .where(condition, has_value(Report.status, ReportStatus.OPEN))
        .values(status=status, resolved_at=now)
    )


async def hide_profile(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    provider = await session.get(Provider, user_id)
    if provider is None:
        raise ConflictError(
            ErrorCode.ACTION_NOT_ALLOWED, f"user_id={user_id} has no bio or portfolio to hide"
        )
    await replace_portfolio(session, provider, [], now)
    provider.bio = ""


async def hide_review(session: AsyncSession, review_id: UUID, now: datetime) -> None:
    review = await session.get_one(Review, review_id)
    request = await lock_request(session, review.request_id)
    await session.refresh(review)
    if not review.is_hidden:
        review.is_hidden = True
        await adjust_rating(session, review.provider_id, sum_delta=-review.stars, count_delta=-1)
        record_review_event(session, request, review, now)


async def hide_request(session: AsyncSession, request_id: UUID, now: datetime) -> None:
    request = await lock_request(session, request_id)
    request.is_hidden = True
    request.updated_at = now


async def hide_message(session: AsyncSession, message_id: UUID, now: datetime) -> None:
    message = await session.get_one(Message, message_id)
    request = await lock_request(session, message.request_id)
    message.is_hidden = True
    request.updated_at = now


HIDE_BY_SUBJECT = {
    ReportSubject.PROFILE: hide_profile,
    ReportSubject.REVIEW: hide_review,
    ReportSubject.REQUEST: hide_request,
    ReportSubject.MESSAGE: hide_message,
}


async def dismiss_report(session: AsyncSession, report_id: UUID, staff: StaffContext) -> Report:
    report, user = await lock_report(session, report_id)
    await resolve_reports(session, Report.id == report_id, ReportStatus.DISMISSED, staff.now)
    record_staff_action(session, staff, AuditAction.DISMISS_REPORT, user.id)
    return report


async def hide_reported_content(session: AsyncSession, report_id: UUID, staff: StaffContext) -> Report:
    """Resolve every open report on the same item."""
    report, user = await lock_report(session, report_id)
    await HIDE_BY_SUBJECT[report.subject_type](session, report.subject_id, staff.now)
    is_same_item = (Report.subject_type == report.subject_type) & (Report.subject_id == report.subject_id)
    await resolve_reports(session, is_same_item, ReportStatus.CONTENT_HIDDEN, staff.now)
    record_staff_action(session, staff, AuditAction.HIDE_CONTENT, user.id)
    return report


async def suspend_reported_user(
    session: AsyncSession, report_id: UUID, reason: str, staff: StaffContext
) -> Report:
    report, user = await lock_report(session, report_id)
    await suspend_user(session, user, reason, staff)
    await resolve_reports(session, Report.id == report_id, ReportStatus.USER_SUSPENDED, staff.now)
    return report

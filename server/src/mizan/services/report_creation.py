from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.errors import NotFoundError, ValidationError
from mizan.core.sql import VIEWER_ID, has_value
from mizan.models import Message, Provider, Report, Review, ServiceRequest
from mizan.models.moderation import ReportStatus, ReportSubject
from mizan.schemas.moderation import ReportInput
from mizan.services.locks import lock_users, require_existing_account
from mizan.services.user_visibility import SELECT_VISIBLE_USER
from mizan.services.visibility import CAN_SEE_REQUEST, IS_PUBLIC_PROVIDER, is_party_to

SUBJECT_ID = bindparam("subject_id", type_=Uuid)

# The author of an item that the viewer can see.
SELECT_AUTHOR = {
    ReportSubject.PROFILE: SELECT_VISIBLE_USER,
    ReportSubject.REVIEW: select(Review.customer_id)
    .join(Provider, Provider.user_id == Review.provider_id)
    .where(
        Review.id == SUBJECT_ID, ~Review.is_hidden, or_(IS_PUBLIC_PROVIDER, Review.provider_id == VIEWER_ID)
    ),
    ReportSubject.REQUEST: select(ServiceRequest.customer_id).where(
        ServiceRequest.id == SUBJECT_ID, ~ServiceRequest.is_hidden, CAN_SEE_REQUEST
    ),
    ReportSubject.MESSAGE: select(Message.sender_id)
    .join(ServiceRequest, ServiceRequest.id == Message.request_id)
    .where(Message.id == SUBJECT_ID, ~Message.is_hidden, is_party_to(Message.provider_id)),
}


async def create_report(session: AsyncSession, body: ReportInput, reporter_id: UUID, now: datetime) -> Report:
    """Return the reporter's open report on the item if there is one, and otherwise a new report."""
    author_id = await session.scalar(
        SELECT_AUTHOR[body.subject_type], {"subject_id": body.subject_id, "viewer_id": reporter_id}
    )
    if author_id is None:
        raise NotFoundError("subjectId", body.subject_id)
    if author_id == reporter_id:
        raise ValidationError("subjectId", "expected an item of a user other than the caller")
    # Exclusive, so that concurrent sends of one report see each other.
    users = await lock_users(session, reporter_id, author_id, is_exclusive=True)
    require_existing_account(users[reporter_id])
    report = await session.scalar(
        select(Report).where(
            Report.reporter_id == reporter_id,
            Report.subject_id == body.subject_id,
            has_value(Report.status, ReportStatus.OPEN),
        )
    )
    if report is None:
        report = Report(
            **body.model_dump(),
            reporter_id=reporter_id,
            reported_user_id=author_id,
            status=ReportStatus.OPEN,
            created_at=now,
        )
        session.add(report)
        await session.flush()
    return report

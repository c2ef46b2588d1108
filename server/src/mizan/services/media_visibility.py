"""Who may read a photo. `viewer_id` is NULL for a guest."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, case, cast, exists, or_
from sqlalchemy.dialects.postgresql import array

from mizan.core.sql import NOW, VIEWER_ID, has_value
from mizan.models import Media, Message, Provider, Report, ServiceRequest, User
from mizan.models.enums import MediaPurpose, Role
from mizan.models.moderation import ReportStatus, ReportSubject
from mizan.services.attachments import MEDIA_PATH_PREFIX
from mizan.services.visibility import CAN_SEE_REQUEST, IS_PUBLIC_PROVIDER, is_party_to

MEDIA_PATH = MEDIA_PATH_PREFIX + cast(Media.id, Text)

IS_OWNER = Media.owner_id == VIEWER_ID
IS_REVIEWER = exists().where(User.id == VIEWER_ID, has_value(User.role, Role.REVIEWER)).correlate_except(User)


def is_under_review(
    subject_type: ReportSubject, subject_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    is_reported = exists().where(
        has_value(Report.subject_type, subject_type),
        Report.subject_id == subject_id,
        has_value(Report.status, ReportStatus.OPEN),
    )
    return and_(IS_REVIEWER, is_reported.correlate_except(Report))


def has_provider_row(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Provider.user_id == Media.owner_id, *conditions).correlate_except(Provider)


IS_IN_PORTFOLIO = Provider.portfolio.contains(array([MEDIA_PATH]))
IS_PUBLIC_MEDIA = has_provider_row(IS_PUBLIC_PROVIDER, IS_IN_PORTFOLIO)

# A reposted request shares its paths with the original, so any one visible request is enough.
IS_IN_VISIBLE_REQUEST = (
    exists()
    .where(
        ServiceRequest.customer_id == Media.owner_id,
        ServiceRequest.photos.contains(array([MEDIA_PATH])),
        ~ServiceRequest.is_hidden,
        or_(CAN_SEE_REQUEST, is_under_review(ReportSubject.REQUEST, ServiceRequest.id)),
    )
    .correlate_except(ServiceRequest)
)

IS_IN_VISIBLE_MESSAGE = (
    exists()
    .where(
        Message.photo == MEDIA_PATH,
        ServiceRequest.id == Message.request_id,
        ~Message.is_hidden,
        or_(is_party_to(Message.provider_id), is_under_review(ReportSubject.MESSAGE, Message.id)),
    )
    .correlate_except(Message, ServiceRequest)
)

CAN_SEE_ATTACHED_MEDIA = case(
    (has_value(Media.purpose, MediaPurpose.REQUEST), IS_IN_VISIBLE_REQUEST),
    (has_value(Media.purpose, MediaPurpose.MESSAGE), IS_IN_VISIBLE_MESSAGE),
    else_=or_(
        IS_OWNER,
        IS_PUBLIC_MEDIA,
        and_(IS_REVIEWER, has_provider_row(or_(IS_IN_PORTFOLIO, Provider.identity_photo == MEDIA_PATH))),
    ),
)

CAN_SEE_MEDIA = and_(
    or_(Media.delete_at.is_(None), Media.delete_at > NOW),
    or_(and_(IS_OWNER, Media.delete_at.is_not(None)), CAN_SEE_ATTACHED_MEDIA),
)

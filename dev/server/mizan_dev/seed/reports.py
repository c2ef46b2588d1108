from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import Review
from mizan.models.moderation import ReportReason, ReportSubject
from mizan.schemas.moderation import ReportInput
from mizan.services.report_creation import create_report
from mizan_dev.seed.accounts import HOME_CITY_ID, get_customer_subject, get_user_id
from mizan_dev.seed.sample_texts import load_data


async def add_reports(session: AsyncSession, now: datetime) -> None:
    """A provider reports their lowest review, and a customer reports a profile."""
    notes = load_data("report_notes")
    provider_id = get_user_id("nablus-plumbing-0")
    lowest_review = await session.execute(
        select(Review.id)
        .where(Review.provider_id == provider_id, Review.comment.is_not(None))
        .order_by(Review.stars, Review.created_at.desc())
        .limit(1)
    )
    review_report = ReportInput(
        subject_type=ReportSubject.REVIEW,
        subject_id=lowest_review.scalar_one(),
        reason=ReportReason.OTHER,
        note=notes["review"],
    )
    await create_report(session, review_report, provider_id, now - timedelta(hours=9))
    profile_report = ReportInput(
        subject_type=ReportSubject.PROFILE,
        subject_id=get_user_id("nablus-painting-1"),
        reason=ReportReason.FRAUD,
        note=notes["profile"],
    )
    customer_id = get_user_id(get_customer_subject(HOME_CITY_ID, 0))
    await create_report(session, profile_report, customer_id, now - timedelta(hours=2))

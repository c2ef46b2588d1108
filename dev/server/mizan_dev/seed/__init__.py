"""Sample accounts, jobs and reports for a development database."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.clock import SystemClock
from mizan.core.database import Database
from mizan.core.settings import Settings
from mizan.integrations.media_storage import MediaStorage
from mizan.models import Favourite, Notification, Provider, User
from mizan.models.enums import ProviderStatus, Role, ServiceField
from mizan_dev.seed.accounts import build_provider, build_user, generate_accounts, get_user_id
from mizan_dev.seed.closed_jobs import ClosedJobGenerator
from mizan_dev.seed.photos import PhotoWriter
from mizan_dev.seed.reports import add_reports
from mizan_dev.seed.scenarios import run_scenarios

RANDOM_SEED = 1
FAVOURITE_SUBJECTS = ["nablus-carpentry-0", "nablus-supplies-0", "nader", "samer"]
UNREAD_PERIOD = timedelta(minutes=40)


def add_provider_photos(photo_writer: PhotoWriter, provider: Provider) -> None:
    photo_count = min(6, 2 + provider.jobs_done // 7)
    provider.portfolio = photo_writer.add_portfolio(
        provider.user_id, ServiceField(provider.fields[0]), photo_count
    )
    if provider.status is ProviderStatus.PENDING:
        provider.identity_photo = photo_writer.add_identity_photo(provider.user_id)


async def insert_accounts(session: AsyncSession, photo_writer: PhotoWriter, now: datetime) -> None:
    random = Random(RANDOM_SEED)
    accounts = generate_accounts(random)
    session.add_all(build_user(account, index, now) for index, account in enumerate(accounts))
    await session.flush()
    closed_jobs = ClosedJobGenerator(random, now)
    for account in accounts:
        if account.role is Role.PROVIDER:
            provider = build_provider(account, now)
            closed_jobs.add_jobs(provider, account.job_count)
            add_provider_photos(photo_writer, provider)
            session.add(provider)
    await closed_jobs.insert_rows(session)


def add_favourites(session: AsyncSession, now: datetime) -> None:
    session.add_all(
        Favourite(
            customer_id=get_user_id("layla"),
            provider_id=get_user_id(subject),
            added_at=now - timedelta(days=30 - index),
        )
        for index, subject in enumerate(FAVOURITE_SUBJECTS)
    )


async def mark_notifications_delivered(session: AsyncSession, now: datetime) -> None:
    await session.execute(update(Notification).values(email_due_at=None, push_due_at=None))
    await session.execute(
        update(Notification).where(Notification.created_at < now - UNREAD_PERIOD).values(read_at=now)
    )


async def seed_database(settings: Settings) -> None:
    """Insert the sample data in one transaction, unless the database already has it."""
    database = Database(settings)
    now = SystemClock().get_time()
    try:
        async with database.begin_transaction() as session:
            if await session.get(User, get_user_id("layla")) is not None:
                return
            photo_writer = PhotoWriter(session, MediaStorage(settings.media_directory), now)
            await insert_accounts(session, photo_writer, now)
            await run_scenarios(session, photo_writer, now)
            await add_reports(session, now)
            add_favourites(session, now)
            await mark_notifications_delivered(session, now)
    finally:
        await database.close()

"""Reads and writes rows directly, for state that the API does not expose."""

from uuid import UUID

from sqlalchemy import func, select, update

from mizan.models import Notification, Provider


async def count_rows(database, model, *conditions):
    return (await database.execute(select(func.count()).select_from(model).where(*conditions))).scalar_one()


async def get_notification_types(database, user):
    """Return the types of the user's stored notifications, oldest first."""
    result = await database.execute(
        select(Notification.type)
        .where(Notification.user_id == UUID(user.id))
        .order_by(Notification.created_at)
    )
    return result.scalars().all()


async def get_provider_row(database, provider):
    return (await database.execute(select(Provider).where(Provider.user_id == UUID(provider.id)))).one()


async def update_row(database, model, row_id, **values):
    (primary_key,) = model.__table__.primary_key
    await database.execute(update(model).where(primary_key == UUID(row_id)).values(**values))

"""Which setting governs each notification, and how long it stays unread before it is emailed."""

from datetime import timedelta

from mizan.models.notification import NotificationCategory
from mizan.models.notification import NotificationType as Type

# These have no category and are emailed even when read or when email is switched off.
ACCOUNT_TYPES = {
    Type.APPLICATION_APPROVED,
    Type.APPLICATION_REJECTED,
    Type.ACCOUNT_SUSPENDED,
    Type.ACCOUNT_REINSTATED,
}

URGENT_TYPES = {
    Type.OFFER_ACCEPTED,
    Type.REQUEST_CANCELLED,
    Type.PRICE_CHANGE_PROPOSED,
    Type.PRICE_CHANGE_APPROVED,
    Type.PRICE_CHANGE_REJECTED,
}

CATEGORY_BY_TYPE = {
    Type.REQUEST_MATCHED: NotificationCategory.REQUESTS,
    Type.DIRECT_REQUEST_RECEIVED: NotificationCategory.REQUESTS,
    Type.OFFER_RECEIVED: NotificationCategory.OFFERS,
    Type.OFFER_REVISED: NotificationCategory.OFFERS,
    Type.OFFER_WITHDRAWN: NotificationCategory.OFFERS,
    Type.OFFER_ACCEPTED: NotificationCategory.OFFERS,
    Type.OFFER_DECLINED: NotificationCategory.OFFERS,
    Type.DIRECT_REQUEST_DECLINED: NotificationCategory.OFFERS,
    Type.MESSAGE_RECEIVED: NotificationCategory.MESSAGES,
    Type.DIRECT_REQUEST_UNANSWERED: NotificationCategory.REMINDERS,
    Type.CONFIRMATION_REMINDER: NotificationCategory.REMINDERS,
}


def get_category(notification_type: Type) -> NotificationCategory | None:
    if notification_type in ACCOUNT_TYPES:
        return None
    return CATEGORY_BY_TYPE.get(notification_type, NotificationCategory.JOBS)


def get_email_delay(notification_type: Type) -> timedelta:
    if notification_type in ACCOUNT_TYPES:
        return timedelta(0)
    return timedelta(minutes=2 if notification_type in URGENT_TYPES else 10)


def is_muted(notification_type: Type, muted_categories: list[str]) -> bool:
    return get_category(notification_type) in muted_categories

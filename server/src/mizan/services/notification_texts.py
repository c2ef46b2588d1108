"""Renders notifications as email and push, in its recipient's language."""

from collections.abc import Sequence
from datetime import datetime
from importlib.resources import files
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import BaseModel, TypeAdapter

from mizan.core.clock import LOCAL_TIME_ZONE
from mizan.integrations.mail import Email
from mizan.integrations.push import PushMessage
from mizan.models.enums import Locale, ServiceField
from mizan.models.notification import NotificationType
from mizan.schemas.notifications import NotificationResponse
from mizan.services.notification_policy import ACCOUNT_TYPES

MAX_DIGEST_ITEMS = 20


class Translation(BaseModel):
    direction: str
    app_name: str
    digest_title: str
    omitted_count: str
    call_to_action: str
    settings_hint: str
    time_format: str
    months: list[str]
    day_periods: tuple[str, str]
    fields: dict[ServiceField, str]
    titles: dict[NotificationType, str]


TRANSLATIONS = TypeAdapter(dict[Locale, Translation]).validate_json(
    files("mizan").joinpath("data/notification_texts.json").read_bytes()
)
TEMPLATES = Environment(
    loader=PackageLoader("mizan", "templates/email"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def format_time(translation: Translation, value: datetime) -> str:
    local_time = value.astimezone(LOCAL_TIME_ZONE)
    return translation.time_format.format(
        day=local_time.day,
        month=translation.months[local_time.month - 1],
        time=f"{local_time.hour % 12 or 12}:{local_time.minute:02}",
        period=translation.day_periods[local_time.hour // 12],
    )


def get_details(translation: Translation, notification: NotificationResponse) -> list[str]:
    field_name = translation.fields[notification.field] if notification.field else None
    return [detail for detail in (field_name, notification.actor_name) if detail]


def build_push(locale: Locale, notification: NotificationResponse) -> PushMessage:
    translation = TRANSLATIONS[locale]
    body = " · ".join(get_details(translation, notification)) or translation.call_to_action
    return PushMessage(translation.titles[notification.type], body, notification)


def build_email(
    email_id: UUID, recipient: str, locale: Locale, notifications: Sequence[NotificationResponse]
) -> Email:
    """`notifications` is oldest first. The subject is fixed text, so no user's input reaches a header."""
    translation = TRANSLATIONS[locale]
    first_type = notifications[0].type
    title = translation.titles[first_type] if len(notifications) == 1 else translation.digest_title
    items = [
        {
            "title": translation.titles[item.type],
            "details": get_details(translation, item),
            "time": format_time(translation, item.created_at),
        }
        for item in reversed(notifications[-MAX_DIGEST_ITEMS:])
    ]
    values = {
        "locale": locale,
        "translation": translation,
        "title": title,
        "items": items,
        "omitted_count": len(notifications) - len(items),
        "is_optional": first_type not in ACCOUNT_TYPES,
    }
    return Email(
        id=email_id,
        recipient=recipient,
        subject=f"{translation.app_name}: {title}",
        text=TEMPLATES.get_template("notifications.txt").render(values),
        html=TEMPLATES.get_template("notifications.html").render(values),
    )

"""Turns broadcasts into frames for the sockets of this process."""

from collections.abc import Sequence

from mizan.core.database import Executor
from mizan.models.enums import EventType
from mizan.realtime.connections import CloseCode, Connection, ConnectionRegistry
from mizan.schemas.events import EventResponse
from mizan.schemas.frames import EventFrame, NotificationFrame
from mizan.services.broadcasts import Broadcast, EventRecorded, NotificationsCreated, SessionsRevoked
from mizan.services.message_history import load_messages
from mizan.services.notification_lists import load_notifications
from mizan.services.visibility import is_event_recipient


def is_new_message(event: EventResponse) -> bool:
    """A message event with a status reports that a reviewer hid the message."""
    return event.type is EventType.MESSAGE and event.status is None


def get_event_recipients(registry: ConnectionRegistry, broadcast: EventRecorded) -> list[Connection]:
    return [
        connection
        for connection in registry.by_request.get(broadcast.event.request_id)
        if is_event_recipient(broadcast.event, broadcast.customer_id, connection.user_id)
    ]


def close_revoked_sessions(registry: ConnectionRegistry, broadcast: SessionsRevoked) -> None:
    for connection in registry.by_user.get(broadcast.user_id):
        if broadcast.session_id in (None, connection.session_id):
            connection.close(CloseCode.UNAUTHORIZED)


async def dispatch_events(
    executor: Executor, registry: ConnectionRegistry, broadcasts: Sequence[EventRecorded]
) -> None:
    # The recipients are fixed before the load. A socket that joins later has a cursor past these events.
    deliveries = [
        (broadcast.event, connections)
        for broadcast in broadcasts
        if (connections := get_event_recipients(registry, broadcast))
    ]
    message_ids = [event.subject_id for event, _ in deliveries if is_new_message(event)]
    messages = await load_messages(executor, message_ids)
    for event, connections in deliveries:
        message = messages.get(event.subject_id) if is_new_message(event) else None
        frame = EventFrame(type=event.type, event=event, message=message)
        for connection in connections:
            connection.send_frame(frame)


async def dispatch_notifications(
    executor: Executor, registry: ConnectionRegistry, broadcasts: Sequence[NotificationsCreated]
) -> None:
    user_id_by_notification_id = {
        notification_id: user_id
        for broadcast in broadcasts
        for user_id, notification_id in broadcast.notification_id_by_user_id.items()
        if registry.by_user.get(user_id)
    }
    for notification in (await load_notifications(executor, list(user_id_by_notification_id))).values():
        frame = NotificationFrame(notification=notification)
        for connection in registry.by_user.get(user_id_by_notification_id[notification.id]):
            connection.send_frame(frame)


async def dispatch_broadcasts(
    executor: Executor, registry: ConnectionRegistry, broadcasts: Sequence[Broadcast]
) -> None:
    """Run at most two statements for the whole batch, and none if no recipient is connected here."""
    for broadcast in broadcasts:
        if isinstance(broadcast, SessionsRevoked):
            close_revoked_sessions(registry, broadcast)
    await dispatch_events(
        executor, registry, [item for item in broadcasts if isinstance(item, EventRecorded)]
    )
    await dispatch_notifications(
        executor, registry, [item for item in broadcasts if isinstance(item, NotificationsCreated)]
    )

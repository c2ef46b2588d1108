from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.contact_masking import mask_contacts
from mizan.core.errors import ConflictError, ErrorCode, ValidationError
from mizan.models import Message, Notification, Thread
from mizan.models.enums import EventType, MediaPurpose
from mizan.models.notification import NotificationType
from mizan.schemas.chat import MessageInput, MessageResponse, ThreadResponse
from mizan.services.attachments import attach_photos
from mizan.services.events import get_next_event_time, record_event
from mizan.services.idempotency import require_same_owner
from mizan.services.locks import lock_request, lock_users, require_existing_account
from mizan.services.message_history import load_messages
from mizan.services.notification_lists import mark_notifications_read
from mizan.services.notifications import notify_users
from mizan.services.threads import get_thread


def require_writable(thread: ThreadResponse) -> None:
    if thread.read_only_reason is not None:
        raise ConflictError(
            ErrorCode.THREAD_READ_ONLY,
            f"the thread of request_id={thread.request_id} has readOnlyReason={thread.read_only_reason}",
        )


async def create_message(
    session: AsyncSession, request_id: UUID, body: MessageInput, sender_id: UUID, now: datetime
) -> MessageResponse:
    if body.text is None and body.photo is None:
        raise ValidationError("text", "required without photo")
    require_existing_account((await lock_users(session, sender_id))[sender_id])
    request = await lock_request(session, request_id)
    stored_message = (await load_messages(session, [body.id])).get(body.id)
    if stored_message is not None:
        require_same_owner(body.id, stored_message.sender_id, sender_id)
        return stored_message

    thread = await get_thread(session, request_id, body.provider_id, sender_id, now)
    require_writable(thread)
    await attach_photos(session, [body.photo] if body.photo else [], sender_id, MediaPurpose.MESSAGE, "photo")
    message = Message(
        id=body.id,
        request_id=request_id,
        provider_id=thread.provider_id,
        sender_id=sender_id,
        text=mask_contacts(body.text) if body.text and thread.masks_contacts else body.text,
        photo=body.photo,
        is_hidden=False,
        sent_at=get_next_event_time(request, now),
    )
    session.add(message)
    if sender_id == request.target_provider_id:
        request.direct_notice_at = None
    record_event(
        session, request, EventType.MESSAGE, subject_id=message.id, provider_id=thread.provider_id, now=now
    )
    notify_users(
        session,
        [thread.counterpart_id],
        NotificationType.MESSAGE_RECEIVED,
        request_id=request_id,
        actor_id=sender_id,
        now=now,
    )
    return MessageResponse.model_validate(message)


async def mark_thread_read(
    session: AsyncSession, request_id: UUID, provider_id: UUID | None, reader_id: UUID, now: datetime
) -> ThreadResponse:
    """The read event's subject is the reader, and its occurredAt is their new read time."""
    request = await lock_request(session, request_id)
    view = await get_thread(session, request_id, provider_id, reader_id, now)
    if view.unread_count == 0:
        return view

    record_event(
        session, request, EventType.READ, subject_id=reader_id, provider_id=view.provider_id, now=now
    )
    thread = await session.get_one(Thread, (request_id, view.provider_id))
    if reader_id == view.provider_id:
        thread.provider_read_at = request.last_event_at
    else:
        thread.customer_read_at = request.last_event_at
    await mark_notifications_read(
        session,
        reader_id,
        Notification.request_id == request_id,
        Notification.actor_id == view.counterpart_id,
        Notification.type == NotificationType.MESSAGE_RECEIVED,
        now=now,
    )
    return view.model_copy(update={"unread_count": 0})

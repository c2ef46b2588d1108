from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, case, select
from sqlalchemy.dialects.postgresql import ARRAY

from mizan.core.database import Executor
from mizan.core.pagination import (
    PageRequest,
    RowDict,
    build_page,
    format_cursor,
    get_row_dicts,
    order_newest_first,
)
from mizan.core.sql import label_columns
from mizan.models import Message
from mizan.schemas.base import Page
from mizan.schemas.chat import MessageResponse
from mizan.services.columns import map_columns
from mizan.services.threads import SELECT_THREAD_PROVIDER_ID, require_visible_thread

SELECT_MESSAGES = select(
    *label_columns(
        **map_columns(Message.id, Message.request_id, Message.provider_id, Message.sender_id),
        **map_columns(Message.is_hidden, Message.sent_at),
        text=case((~Message.is_hidden, Message.text)),
        photo=case((~Message.is_hidden, Message.photo)),
    )
)
SELECT_MESSAGES_BY_ID = SELECT_MESSAGES.where(Message.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
SELECT_THREAD_MESSAGES = order_newest_first(
    SELECT_MESSAGES.where(
        Message.request_id == bindparam("request_id"),
        Message.provider_id == SELECT_THREAD_PROVIDER_ID.scalar_subquery(),
    ),
    Message.sent_at,
    Message.id,
)


def get_message_cursor(row: RowDict) -> str:
    return format_cursor(row["sent_at"], row["id"])


async def list_messages(
    executor: Executor, request_id: UUID, provider_id: UUID | None, viewer_id: UUID, page: PageRequest
) -> Page[MessageResponse]:
    parameters = {"request_id": request_id, "provider_id": provider_id, "viewer_id": viewer_id}
    result = await executor.execute(SELECT_THREAD_MESSAGES, parameters | page.get_time_parameters())
    messages = Page[MessageResponse].model_validate(build_page(result, page, get_message_cursor))
    # A visible message implies a visible thread, so only an empty page needs the check.
    if not messages.items:
        await require_visible_thread(executor, request_id, provider_id, viewer_id)
    return messages


async def load_messages(executor: Executor, message_ids: Sequence[UUID]) -> dict[UUID, MessageResponse]:
    """Load by id with no visibility check, which is the caller's responsibility."""
    if not message_ids:
        return {}
    rows = get_row_dicts(await executor.execute(SELECT_MESSAGES_BY_ID, {"ids": message_ids}))
    return {row["id"]: MessageResponse.model_validate(row) for row in rows}

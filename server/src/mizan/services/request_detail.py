from datetime import datetime
from uuid import UUID

from mizan.core.database import Executor
from mizan.core.pagination import RowDict
from mizan.models.enums import ProviderStatus, RequestStatus
from mizan.schemas.request_views import BidderRequest, ParticipantRequest
from mizan.services.allowed_actions import get_allowed_actions
from mizan.services.request_detail_query import SELECT_REQUEST_DETAIL
from mizan.services.rows import require_row
from mizan.services.state_machine import NEXT_STAGE
from mizan.services.visibility import can_provider_see_contact


def build_bidder_view(row: RowDict) -> BidderRequest:
    status = RequestStatus.ACCEPTED if row["provider_id"] else row["status"]
    return BidderRequest.model_validate(row | {"status": status, "own_offer": row["offer"]})


def build_participant_view(row: RowDict, viewer_id: UUID, now: datetime) -> ParticipantRequest:
    is_accepted = row["provider_id"] is not None
    values = row | {
        "provider": row["provider"] if is_accepted else None,
        "accepted_offer": row["offer"] if is_accepted else None,
        "target_provider_name": row["provider"]["display_name"] if row["target_provider_id"] else None,
        "is_provider_suspended": row["provider_status"] == ProviderStatus.SUSPENDED,
        "next_stage": NEXT_STAGE.get(row["status"]),
    }
    if viewer_id != row["customer_id"] and not can_provider_see_contact(row["status"], row["closed_at"], now):
        customer = {"display_name": row["customer_first_name"], "phone": None}
        values |= {"customer": customer, "address_text": None, "lat": None, "lng": None}
    return ParticipantRequest.model_validate(values)


async def get_request_view(
    executor: Executor, request_id: UUID, viewer_id: UUID, now: datetime
) -> ParticipantRequest | BidderRequest:
    result = await executor.execute(SELECT_REQUEST_DETAIL, {"request_id": request_id, "viewer_id": viewer_id})
    row = require_row(result, "request_id", request_id)
    row["allowed_actions"] = get_allowed_actions(row, viewer_id, now)
    if row["is_hidden"]:
        row["photos"] = []
    if viewer_id in (row["customer_id"], row["provider_id"]):
        return build_participant_view(row, viewer_id, now)
    return build_bidder_view(row)

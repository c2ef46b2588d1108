"""What a caller may do to a request now. Responses list the result, and writes require it."""

from datetime import datetime, timedelta
from uuid import UUID

from mizan.core.pagination import RowDict
from mizan.models.enums import OfferStatus, ProviderStatus, RequestMode, RequestStatus, Role
from mizan.schemas.request_views import RequestAction as Action
from mizan.services.state_machine import get_transition_actions

REVIEW_EDIT_WINDOW = timedelta(days=7)
REOPEN_WINDOW = timedelta(days=7)


def select_actions(conditions: dict[Action, bool]) -> list[Action]:
    return [action for action, is_allowed in conditions.items() if is_allowed]


def is_taking_offers(row: RowDict, now: datetime) -> bool:
    return row["status"] == RequestStatus.OPEN and now < row["expires_at"] and not row["is_hidden"]


def get_customer_actions(row: RowDict, now: datetime) -> list[Action]:
    status = row["status"]
    transitions = get_transition_actions(status, Role.CUSTOMER)
    has_offers = is_taking_offers(row, now) and row["offer_count"] > 0
    is_active = not row["is_customer_suspended"]
    is_reviewable = status == RequestStatus.CLOSED and is_active
    reviewed_at = row["reviewed_at"]
    return select_actions(
        {
            Action.ACCEPT_OFFER: Action.ACCEPT_OFFER in transitions and has_offers,
            Action.DECLINE_OFFER: has_offers,
            Action.CONVERT: status == RequestStatus.OPEN and row["mode"] == RequestMode.DIRECT and is_active,
            Action.CANCEL: Action.CANCEL in transitions,
            Action.DECIDE_PRICE: row["pending_price_change_id"] is not None,
            Action.CONFIRM: Action.CONFIRM in transitions,
            Action.REOPEN: Action.REOPEN in transitions
            and now < row["done_at"] + REOPEN_WINDOW
            and row["provider"]["display_name"] is not None,
            Action.REVIEW: is_reviewable and reviewed_at is None,
            Action.EDIT_REVIEW: is_reviewable
            and reviewed_at is not None
            and now < reviewed_at + REVIEW_EDIT_WINDOW
            and not row["review"]["is_hidden"],
            Action.REPOST: status in (RequestStatus.CANCELLED, RequestStatus.EXPIRED)
            and is_active
            and not row["is_hidden"],
            Action.REHIRE: is_reviewable
            and row["provider_status"] == ProviderStatus.APPROVED
            and row["provider"]["available"]
            and not row["is_blocked"],
        }
    )


def get_job_actions(row: RowDict) -> list[Action]:
    status = row["status"]
    transitions = get_transition_actions(status, Role.PROVIDER)
    is_priced = status in (RequestStatus.PRICE_SET, RequestStatus.IN_PROGRESS)
    is_price_agreed = row["final_price"] is not None and row["pending_price_change_id"] is None
    review = row["review"]
    return select_actions(
        {
            Action.ADVANCE_STAGE: Action.ADVANCE_STAGE in transitions and (is_price_agreed or not is_priced),
            Action.ANNOUNCE_DELAY: status in (RequestStatus.ACCEPTED, RequestStatus.ON_THE_WAY),
            # A reopened job keeps its done_at, and its price.
            Action.PROPOSE_PRICE: is_priced and row["done_at"] is None,
            Action.CANCEL: Action.CANCEL in transitions,
            Action.REPLY_TO_REVIEW: review is not None
            and review["reply"] is None
            and not review["is_hidden"],
        }
    )


def get_bidder_actions(row: RowDict, now: datetime) -> list[Action]:
    can_bid = (
        is_taking_offers(row, now)
        and row["provider_status"] == ProviderStatus.APPROVED
        and row["declined_at"] is None
        and not row["is_blocked"]
    )
    has_pending_offer = row["offer"] is not None and row["offer"]["status"] == OfferStatus.PENDING
    can_start_offer = can_bid and not has_pending_offer
    return select_actions(
        {
            Action.SEND_OFFER: can_start_offer,
            Action.REVISE_OFFER: can_bid and has_pending_offer,
            Action.WITHDRAW_OFFER: has_pending_offer,
            Action.DECLINE_REQUEST: can_start_offer and row["mode"] == RequestMode.DIRECT,
            Action.HIDE_REQUEST: can_start_offer and row["mode"] == RequestMode.OPEN,
        }
    )


def get_allowed_actions(row: RowDict, viewer_id: UUID, now: datetime) -> list[Action]:
    """`row` is a result of SELECT_REQUEST_DETAIL for `viewer_id`."""
    if viewer_id == row["customer_id"]:
        return get_customer_actions(row, now)
    if viewer_id == row["provider_id"]:
        return get_job_actions(row)
    return get_bidder_actions(row, now)

"""Builds a well-formed call for each action on a request, whether or not the action is allowed."""

from typing import NamedTuple

from mizan.schemas.request_views import RequestAction as Action
from tests.support.factories import UNKNOWN_ID, build_offer_body

# These two create another request, and leave this one as it is.
ACTIONS = [action for action in Action if action not in (Action.REPOST, Action.REHIRE)]


class Choices(NamedTuple):
    price: int
    stars: int
    decision: str
    offer_index: int


class Call(NamedTuple):
    method: str
    path: str
    body: dict | None = None


def choose_offer_id(offers, caller_id, index):
    """Prefer the caller's own offers, then pending ones."""
    candidates = [offer for offer in offers if offer["providerId"] == caller_id] or offers
    candidates = [offer for offer in candidates if offer["status"] == "pending"] or candidates
    return candidates[index % len(candidates)]["id"] if candidates else UNKNOWN_ID


def build_call(action, caller_id, request, offers, choices):
    """`request` and `offers` are as the customer sees them, so any caller gets the real ids."""
    path = f"/requests/{request['id']}"
    offer_id = choose_offer_id(offers, caller_id, choices.offer_index)
    change_id = request["priceChanges"][-1]["id"] if request["priceChanges"] else UNKNOWN_ID
    review_id = request["review"]["id"] if request["review"] else UNKNOWN_ID
    reason = {"reason": "A reason"}
    stage = {"status": request["nextStage"] or "closed"}
    if stage["status"] == "price_set":
        stage |= {"price": choices.price, **reason}
    return {
        Action.SEND_OFFER: Call("POST", "/offers", build_offer_body(request["id"])),
        Action.REVISE_OFFER: Call(
            "POST", "/offers", build_offer_body(request["id"], replacesOfferId=offer_id)
        ),
        Action.WITHDRAW_OFFER: Call("POST", f"/offers/{offer_id}/withdraw"),
        Action.DECLINE_REQUEST: Call("POST", f"{path}/decline"),
        Action.HIDE_REQUEST: Call("PUT", f"/inbox/hidden/{request['id']}"),
        Action.ACCEPT_OFFER: Call("POST", f"/offers/{offer_id}/accept"),
        Action.DECLINE_OFFER: Call("POST", f"/offers/{offer_id}/decline"),
        Action.CONVERT: Call("POST", f"{path}/convert"),
        Action.CANCEL: Call("POST", f"{path}/cancel", reason),
        Action.ADVANCE_STAGE: Call("POST", f"{path}/stage", stage),
        Action.ANNOUNCE_DELAY: Call("POST", f"{path}/delay", {"minutes": 30, "reason": "checkpoint"}),
        Action.PROPOSE_PRICE: Call("POST", f"{path}/price-changes", {"amount": choices.price, **reason}),
        Action.DECIDE_PRICE: Call("POST", f"/price-changes/{change_id}/{choices.decision}"),
        Action.CONFIRM: Call("POST", f"{path}/confirm"),
        Action.REOPEN: Call("POST", f"{path}/reopen", reason),
        Action.REVIEW: Call("POST", "/reviews", {"requestId": request["id"], "stars": choices.stars}),
        Action.EDIT_REVIEW: Call("PATCH", f"/reviews/{review_id}", {"stars": choices.stars}),
        Action.REPLY_TO_REVIEW: Call("PUT", f"/reviews/{review_id}/reply", {"reply": "Thanks"}),
    }[action]

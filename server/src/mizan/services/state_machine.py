from typing import NamedTuple

from mizan.models.enums import RequestStatus as Status
from mizan.models.enums import Role
from mizan.schemas.request_views import RequestAction as Action


class Transition(NamedTuple):
    source: Status
    target: Status
    actor: Role
    action: Action


WORKING_STATUSES = (
    Status.ACCEPTED,
    Status.ON_THE_WAY,
    Status.INSPECTING,
    Status.PRICE_SET,
    Status.IN_PROGRESS,
)
JOB_STATUSES = (*WORKING_STATUSES, Status.DONE)
ACTIVE_STATUSES = (Status.OPEN, *JOB_STATUSES)
FINAL_STATUSES = (Status.CLOSED, Status.CANCELLED, Status.EXPIRED)

# Expiry, from open, is the one transition that has no actor.
TRANSITIONS = (
    Transition(Status.OPEN, Status.ACCEPTED, Role.CUSTOMER, Action.ACCEPT_OFFER),
    Transition(Status.ACCEPTED, Status.ON_THE_WAY, Role.PROVIDER, Action.ADVANCE_STAGE),
    Transition(Status.ON_THE_WAY, Status.INSPECTING, Role.PROVIDER, Action.ADVANCE_STAGE),
    Transition(Status.INSPECTING, Status.PRICE_SET, Role.PROVIDER, Action.ADVANCE_STAGE),
    Transition(Status.PRICE_SET, Status.IN_PROGRESS, Role.PROVIDER, Action.ADVANCE_STAGE),
    Transition(Status.IN_PROGRESS, Status.DONE, Role.PROVIDER, Action.ADVANCE_STAGE),
    Transition(Status.DONE, Status.CLOSED, Role.CUSTOMER, Action.CONFIRM),
    Transition(Status.DONE, Status.IN_PROGRESS, Role.CUSTOMER, Action.REOPEN),
    Transition(Status.OPEN, Status.CANCELLED, Role.CUSTOMER, Action.CANCEL),
    *(Transition(source, Status.CANCELLED, Role.CUSTOMER, Action.CANCEL) for source in WORKING_STATUSES),
    *(Transition(source, Status.CANCELLED, Role.PROVIDER, Action.CANCEL) for source in WORKING_STATUSES),
)

NEXT_STAGE = {
    transition.source: transition.target
    for transition in TRANSITIONS
    if transition.action is Action.ADVANCE_STAGE
}


def get_transition_actions(source: Status, actor: Role) -> set[Action]:
    return {
        transition.action
        for transition in TRANSITIONS
        if (transition.source, transition.actor) == (source, actor)
    }

import asyncio

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from mizan.schemas.request_views import RequestAction as Action
from tests.support.action_calls import ACTIONS, Choices
from tests.support.recounts import find_miscounted_providers
from tests.support.simulation import Simulation

# Every offer estimates 100 to 200.
CHOICES = st.builds(
    Choices,
    price=st.sampled_from([350, 150, 100, 200, 99]),
    stars=st.integers(1, 5),
    decision=st.sampled_from(["approve", "reject"]),
    offer_index=st.integers(0, 1),
)
# Random actions alone seldom finish a job. The first of these that anyone may take moves it forward.
FORWARD_ACTIONS = [
    Action.REVIEW,
    Action.CONFIRM,
    Action.DECIDE_PRICE,
    Action.ADVANCE_STAGE,
    Action.PROPOSE_PRICE,
    Action.ACCEPT_OFFER,
    Action.SEND_OFFER,
]
MAX_CLOCK_HOURS = 60 * 24
REQUIRED_STATES = {"closed", "reviewed", "price_approved", "suspended_during_job"}


class MarketplaceMachine(RuleBasedStateMachine):
    def __init__(self, factory, run_coroutine, reached_states):
        super().__init__()
        self.simulation = Simulation(factory)
        self.run_coroutine = run_coroutine
        self.reached_states = reached_states
        self.elapsed_hours = 0

    def list_allowed_actions(self, actions):
        allowed_actions = self.simulation.allowed_actions
        return [
            (user, action)
            for action in actions
            for user in allowed_actions
            if action in allowed_actions[user]
        ]

    def has_visible_review(self):
        review = self.simulation.request["review"]
        return review is not None and not review["isHidden"]

    # Hypothesis starts with the first value of each strategy, and those reach every state in REQUIRED_STATES.
    @initialize(
        is_direct=st.booleans(),
        step_count=st.sampled_from([10, 8, 5, 2, 1, 0]),
        suspension_step=st.sampled_from([2, None, 1, 6, None]),
        choices=CHOICES,
    )
    def start_simulation(self, is_direct, step_count, suspension_step, choices):
        self.run_coroutine(self.simulation.start(is_direct))
        for step in range(step_count):
            if step == suspension_step:
                self.change_suspension(0, "suspend")
            self.advance_job([choices])

    @precondition(lambda self: self.simulation.request["status"] in ("closed", "cancelled", "expired"))
    @rule(is_direct=st.booleans())
    def create_next_request(self, is_direct):
        self.run_coroutine(self.simulation.create_request(is_direct))

    @precondition(lambda self: self.list_allowed_actions(FORWARD_ACTIONS))
    @rule(steps=st.lists(CHOICES, min_size=1, max_size=4))
    def advance_job(self, steps):
        for choices in steps:
            for user, action in self.list_allowed_actions(FORWARD_ACTIONS)[:1]:
                self.run_coroutine(self.simulation.perform_action(user, action, choices))
                self.check_invariants_after_step()

    @precondition(lambda self: self.list_allowed_actions(ACTIONS))
    @rule(index=st.integers(0, 59), choices=CHOICES)
    def perform_allowed_action(self, index, choices):
        candidates = self.list_allowed_actions(ACTIONS)
        user, action = candidates[index % len(candidates)]
        self.run_coroutine(self.simulation.perform_action(user, action, choices))

    @rule(
        user_index=st.integers(0, 3),
        actions=st.lists(st.sampled_from(ACTIONS), min_size=3, max_size=5),
        choices=CHOICES,
    )
    def attempt_unlisted_actions(self, user_index, actions, choices):
        user = self.simulation.users[user_index]
        for action in actions:
            if action not in self.simulation.allowed_actions[user]:
                self.run_coroutine(self.simulation.perform_action(user, action, choices))

    @rule(provider_index=st.integers(0, 1), decision=st.sampled_from(["reinstate", "suspend"]))
    def change_suspension(self, provider_index, decision):
        self.run_coroutine(
            self.simulation.change_suspension(self.simulation.providers[provider_index], decision)
        )

    @precondition(has_visible_review)
    @rule()
    def hide_review(self):
        self.run_coroutine(self.simulation.hide_review())

    @precondition(lambda self: self.elapsed_hours < MAX_CLOCK_HOURS)
    @rule(hours=st.sampled_from([1, 2, 25, 73, 169]), runs_timers=st.booleans())
    def advance_clock(self, hours, runs_timers):
        self.elapsed_hours += hours
        self.run_coroutine(self.simulation.advance_clock(hours, runs_timers))

    def check_one_accepted_offer(self):
        accepted_ids = [offer["id"] for offer in self.simulation.offers if offer["status"] == "accepted"]
        accepted_offer_id = self.simulation.request["acceptedOfferId"]
        assert accepted_ids == ([accepted_offer_id] if accepted_offer_id else [])

    def check_final_price_was_agreed(self):
        request, approved_prices = self.simulation.request, self.simulation.approved_prices
        if approved_prices:
            assert request["finalPrice"] == approved_prices[-1]
        elif request["finalPrice"] is not None:
            assert (
                request["acceptedOffer"]["estMin"]
                <= request["finalPrice"]
                <= request["acceptedOffer"]["estMax"]
            )

    def check_only_the_customer_closed(self):
        assert (self.simulation.request["status"] == "closed") == self.simulation.is_confirmed

    def check_counters_equal_a_recount(self):
        assert self.run_coroutine(find_miscounted_providers(self.simulation.factory.database)) == []

    def check_no_contact_leaked(self):
        for user, text in self.simulation.received_text.items():
            assert [value for value in self.simulation.get_forbidden_values(user) if value in text] == []
        self.simulation.received_text.clear()

    def record_reached_states(self):
        request = self.simulation.request
        conditions = {
            request["status"]: True,
            "reviewed": request["review"],
            "review_hidden": request["review"] and request["review"]["isHidden"],
            "price_approved": self.simulation.approved_prices,
            "reopened": request["reopenReason"],
            "suspended_during_job": request["provider"] and request["isProviderSuspended"],
        }
        self.reached_states.update(state for state, is_reached in conditions.items() if is_reached)

    @invariant()
    def check_invariants_after_step(self):
        self.check_one_accepted_offer()
        self.check_final_price_was_agreed()
        self.check_only_the_customer_closed()
        self.check_counters_equal_a_recount()
        self.check_no_contact_leaked()
        self.record_reached_states()


async def test_invariants_hold_under_random_actions(factory, run_coroutine):
    reached_states = set()

    @seed(1)
    def create_machine():
        return MarketplaceMachine(factory, run_coroutine, reached_states)

    run_settings = settings(
        max_examples=15, stateful_step_count=12, suppress_health_check=[HealthCheck.too_slow]
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=run_settings)

    assert reached_states >= REQUIRED_STATES

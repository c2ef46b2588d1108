"""One customer, two providers and a reviewer acting on one request at a time, through the API."""

from datetime import datetime, timedelta

from sqlalchemy import text

from mizan.schemas.request_views import RequestAction as Action
from mizan.services.deadlines import expire_requests, send_direct_notices, send_due_reminders
from tests.support.action_calls import build_call
from tests.support.factories import ADDRESS, build_request_body

SELECT_REQUEST_ROWS = text(
    "SELECT requests::text, "
    + ", ".join(
        f"(SELECT array_agg({name}::text ORDER BY {name}::text) FROM {name} WHERE request_id = requests.id)"
        for name in ("offers", "price_changes", "reviews", "events", "notifications", "hidden_requests")
    )
    + " FROM requests WHERE id = :request_id"
)


class Simulation:
    def __init__(self, factory):
        self.factory = factory
        self.allowed_actions = {}
        # The text that each user has received since the last step began.
        self.received_text = {}

    async def start(self, is_direct):
        self.customer = await self.factory.create_customer()
        self.providers = [await self.factory.create_provider(name) for name in ("Samer Odeh", "Nader Qasem")]
        self.reviewer = await self.factory.create_reviewer()
        self.users = [self.customer, *self.providers, self.reviewer]
        await self.create_request(is_direct)

    async def send_call(self, user, method, path, body=None):
        response = await user.request(method, path, json=body)
        assert response.status_code < 500, f"{method} {path}: {response.text}"
        self.received_text[user] = self.received_text.get(user, "") + response.text
        return response

    async def create_request(self, is_direct):
        target = {"mode": "direct", "targetProviderId": self.providers[0].id} if is_direct else {}
        response = await self.send_call(self.customer, "POST", "/requests", build_request_body(**target))
        if response.is_success:
            self.path = f"/requests/{response.json()['id']}"
            self.approved_prices = []
            self.is_confirmed = False
        await self.read_views()

    async def read_views(self):
        for user in self.users:
            view = (await self.send_call(user, "GET", self.path)).json()
            offers = (await self.send_call(user, "GET", f"{self.path}/offers?limit=50")).json()
            self.allowed_actions[user] = view.get("allowedActions", [])
            if user is self.customer:
                self.request, self.offers = view, offers["items"]

    async def read_rows(self):
        return (
            await self.factory.database.execute(SELECT_REQUEST_ROWS, {"request_id": self.request["id"]})
        ).one()

    async def perform_action(self, user, action, choices):
        """Send the action, and check its outcome against the caller's allowedActions."""
        rows = await self.read_rows()
        response = await self.send_call(
            user, *build_call(action, user.id, self.request, self.offers, choices)
        )
        if action not in self.allowed_actions[user]:
            assert await self.read_rows() == rows, f"action={action} had an effect without being allowed"
            return
        assert response.is_success, f"action={action} was allowed and failed: {response.text}"
        if user is self.customer and action == Action.CONFIRM:
            self.is_confirmed = True
        if user is self.customer and action == Action.DECIDE_PRICE and choices.decision == "approve":
            self.approved_prices.append(self.request["pendingPrice"])
        await self.read_views()

    async def change_suspension(self, provider, decision):
        body = {"reason": "Complaints"} if decision == "suspend" else None
        response = await self.send_call(
            self.reviewer, "POST", f"/reviewer/providers/{provider.id}/{decision}", body
        )
        assert response.is_success, response.text
        # The reviewer's provider routes carry the phone number by design.
        del self.received_text[self.reviewer]
        await self.read_views()

    async def hide_review(self):
        provider = self.get_accepted_provider()
        report = await provider.post_json(
            "/reports", subjectType="review", subjectId=self.request["review"]["id"], reason="abuse"
        )
        await self.reviewer.post_json(f"/reviewer/reports/{report['id']}/hide")
        await self.read_views()

    async def advance_clock(self, hours, runs_timers):
        self.factory.clock.advance(hours=hours)
        if runs_timers:
            for timer in (expire_requests, send_direct_notices, send_due_reminders):
                async with self.factory.database.begin_transaction() as session:
                    await timer(session, self.factory.clock.get_time())
        await self.read_views()

    def get_accepted_provider(self):
        accepted_ids = [offer["providerId"] for offer in self.offers if offer["status"] == "accepted"]
        return next((provider for provider in self.providers if provider.id in accepted_ids), None)

    def is_contact_period_over(self):
        status, last_entry = self.request["status"], self.request["timeline"][-1]
        age = self.factory.clock.time - datetime.fromisoformat(last_entry["occurredAt"])
        return status == "cancelled" or (status == "closed" and age >= timedelta(days=7))

    def get_forbidden_values(self, user):
        """Return the contact details that the visibility table withholds from `user` now."""
        accepted_provider = self.get_accepted_provider()
        values = {provider.phone for provider in self.providers if provider is not user}
        if user is self.customer:
            return values - {accepted_provider.phone} if accepted_provider else values
        if user is accepted_provider and not self.is_contact_period_over():
            return values
        return values | {self.customer.phone, ADDRESS, "Khalil"}

"""The recent requests of the test accounts. They run through the services, so their events are real."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any, Literal
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models.enums import RequestMode, RequestStatus, ServiceField
from mizan.schemas.chat import MessageInput
from mizan.schemas.offers import OfferInput
from mizan.schemas.request_inputs import RequestInput, StageInput
from mizan.schemas.reviews import ReviewInput
from mizan.services.cancellation import cancel_request, end_open_request
from mizan.services.completion import confirm_job
from mizan.services.locks import lock_request
from mizan.services.messages import create_message, mark_thread_read
from mizan.services.offer_creation import create_offer
from mizan.services.offer_decisions import accept_offer
from mizan.services.request_creation import create_request
from mizan.services.reviews import create_review
from mizan.services.stages import advance_stage
from mizan.services.state_machine import NEXT_STAGE
from mizan_dev.seed.accounts import HOME_AREA_ID, get_user_id
from mizan_dev.seed.photos import PhotoWriter
from mizan_dev.seed.sample_texts import NAMES, load_data

MINUTES_BEFORE_STAGE = {
    RequestStatus.ON_THE_WAY: 8,
    RequestStatus.INSPECTING: 28,
    RequestStatus.PRICE_SET: 14,
    RequestStatus.IN_PROGRESS: 4,
    RequestStatus.DONE: 55,
}


class Scenario(BaseModel):
    """A request that ends at `status`. Users are Google subjects. The first offer is the accepted one."""

    customer: str
    field: ServiceField
    age_minutes: int
    status: RequestStatus
    description: str
    target: str | None = None
    photos: list[str] = []
    offers: list[dict[str, Any]] = []
    messages: list[tuple[Literal["customer", "provider"], str]] = []
    price: Decimal | None = None
    reason: str | None = None
    review: dict[str, Any] | None = None


@dataclass
class ScenarioRunner:
    session: AsyncSession
    photo_writer: PhotoWriter
    scenario: Scenario
    time: datetime
    request_id: UUID = field(init=False)
    customer_id: UUID = field(init=False)

    def __post_init__(self) -> None:
        self.request_id = uuid5(NAMESPACE_URL, f"mizan:request:{self.scenario.description}")
        self.customer_id = get_user_id(self.scenario.customer)

    @property
    def provider_id(self) -> UUID:
        return get_user_id(self.scenario.offers[0]["provider"])

    def advance_time(self, minutes: int) -> datetime:
        self.time += timedelta(minutes=minutes)
        return self.time

    def get_offer_id(self, index: int) -> UUID:
        return uuid5(self.request_id, f"offer:{index}")

    async def send_request(self) -> None:
        scenario = self.scenario
        addresses = NAMES["addresses"]
        body = RequestInput(
            id=self.request_id,
            field=scenario.field,
            description=scenario.description,
            photos=self.photo_writer.add_request_photos(self.customer_id, scenario.photos),
            address_text=addresses[self.customer_id.int % len(addresses)],
            lat=32.2262,
            lng=35.2335,
            area_id=HOME_AREA_ID,
            mode=RequestMode.DIRECT if scenario.target else RequestMode.OPEN,
            target_provider_id=get_user_id(scenario.target) if scenario.target else None,
        )
        await create_request(self.session, body, self.customer_id, self.time)

    async def send_offers(self) -> None:
        for index, offer in enumerate(self.scenario.offers):
            terms = {key: value for key, value in offer.items() if key != "provider"}
            body = OfferInput(id=self.get_offer_id(index), request_id=self.request_id, **terms)
            await create_offer(self.session, body, get_user_id(offer["provider"]), self.advance_time(4))

    async def send_messages(self) -> None:
        for sender, text in self.scenario.messages:
            sender_id = self.customer_id if sender == "customer" else self.provider_id
            body = MessageInput(provider_id=self.provider_id, text=text)
            await mark_thread_read(self.session, self.request_id, self.provider_id, sender_id, self.time)
            await create_message(self.session, self.request_id, body, sender_id, self.advance_time(1))

    async def run_job(self) -> None:
        scenario = self.scenario
        await accept_offer(self.session, self.get_offer_id(0), self.customer_id, self.advance_time(5))
        await self.send_messages()
        status = RequestStatus.ACCEPTED
        while status not in (scenario.status, RequestStatus.DONE):
            status = NEXT_STAGE[status]
            body = StageInput(status=status)
            if status is RequestStatus.PRICE_SET:
                body = StageInput(status=status, price=scenario.price, reason=scenario.reason)
            time = self.advance_time(MINUTES_BEFORE_STAGE[status])
            await advance_stage(self.session, self.request_id, self.provider_id, body, time)
        if scenario.status is RequestStatus.CLOSED:
            await confirm_job(self.session, self.request_id, self.customer_id, self.advance_time(20))
        if scenario.review is not None:
            review = ReviewInput(request_id=self.request_id, **scenario.review)
            await create_review(self.session, review, self.customer_id, self.advance_time(2))

    async def run(self) -> None:
        await self.send_request()
        await self.send_offers()
        if self.scenario.status is RequestStatus.CANCELLED:
            await cancel_request(self.session, self.request_id, self.customer_id, None, self.advance_time(90))
        elif self.scenario.status is RequestStatus.EXPIRED:
            request = await lock_request(self.session, self.request_id)
            await end_open_request(self.session, request, RequestStatus.EXPIRED, request.expires_at)
        elif self.scenario.status is RequestStatus.OPEN:
            await self.send_messages()
        else:
            await self.run_job()


async def run_scenarios(session: AsyncSession, photo_writer: PhotoWriter, now: datetime) -> None:
    for item in load_data("scenarios"):
        scenario = Scenario.model_validate(item)
        start_time = now - timedelta(minutes=scenario.age_minutes)
        await ScenarioRunner(session, photo_writer, scenario, start_time).run()

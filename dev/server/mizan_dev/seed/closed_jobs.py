"""The closed jobs behind each provider's rating and reliability record, as rows for bulk inserts."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import Base, Event, Offer, PriceChange, Provider, Review, ServiceRequest, Thread
from mizan.models.enums import EventType, OfferStatus, PriceChangeStatus, RequestMode, RequestStatus
from mizan.services.routing import REQUEST_LIFETIME
from mizan.services.state_machine import JOB_STATUSES
from mizan_dev.seed.accounts import CUSTOMERS_PER_CITY, get_customer_subject, get_user_id
from mizan_dev.seed.sample_texts import NAMES, REVIEWS, TRADES

Row = dict[str, Any]
ItemT = TypeVar("ItemT")

ARRIVAL_MINUTES = 45
# The number of each rating among 100 reviews.
STAR_DISTRIBUTIONS = [{5: 85, 4: 13, 3: 2}, {5: 65, 4: 28, 3: 7}, {5: 45, 4: 35, 3: 14, 2: 6}]
TIMELINE_STATUSES = (RequestStatus.OPEN, *JOB_STATUSES, RequestStatus.CLOSED)


def build_timeline(created_at: datetime, is_on_time: bool) -> dict[RequestStatus, datetime]:
    arrival_offset = 55 if is_on_time else 100
    offset_minutes = (0, 15, 25, *(arrival_offset + minutes for minutes in (0, 15, 20, 80, 110)))
    return {
        status: created_at + timedelta(minutes=offset)
        for status, offset in zip(TIMELINE_STATUSES, offset_minutes, strict=True)
    }


def cycle_shuffled(random: Random, items: Sequence[ItemT]) -> Iterator[ItemT]:
    """No item repeats until every other one has been used."""
    return cycle(random.sample(items, len(items)))


class ClosedJobGenerator:
    def __init__(self, random: Random, now: datetime) -> None:
        self.random = random
        self.now = now
        self.rows: dict[type[Base], list[Row]] = defaultdict(list)
        self.customer_indexes = cycle_shuffled(random, range(CUSTOMERS_PER_CITY))
        self.comments_by_stars = {
            int(stars): cycle_shuffled(random, comments) for stars, comments in REVIEWS["comments"].items()
        }

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def add_jobs(self, provider: Provider, job_count: int) -> None:
        """Spread `job_count` jobs over the past months, and set the counters of `provider` to match."""
        provider.jobs_done = job_count
        provider.within_estimate_count = provider.on_time_count = 0
        provider.rating_sum = provider.rating_count = 0
        distribution = STAR_DISTRIBUTIONS[0] if job_count > 30 else self.random.choice(STAR_DISTRIBUTIONS)
        ratings = self.random.sample(list(distribution), job_count, counts=distribution.values())
        for index, stars in enumerate(ratings):
            # The exponent makes recent jobs more frequent, which fills the current month's total.
            age = timedelta(hours=12, days=200 * ((index + self.random.random()) / job_count) ** 1.9)
            is_on_time = self.random.random() < 0.9
            is_within_estimate = self.random.random() < 0.92
            provider.on_time_count += is_on_time
            provider.within_estimate_count += is_within_estimate
            request = self.add_job(provider, build_timeline(self.now - age, is_on_time), is_within_estimate)
            if index == 0 or self.random.random() < 0.85:
                provider.rating_sum += stars
                provider.rating_count += 1
                self.add_review(request, stars)

    def add_job(
        self, provider: Provider, timeline: dict[RequestStatus, datetime], is_within_estimate: bool
    ) -> Row:
        typical_price = round(TRADES[provider.fields[0]]["price"] * self.random.uniform(0.7, 1.4), -1)
        price = typical_price if is_within_estimate else typical_price + 90
        request = self.build_request(provider, timeline) | {"final_price": price}
        thread = {"request_id": request["id"], "provider_id": provider.user_id}
        self.rows[ServiceRequest].append(request)
        self.rows[Thread].append(thread)
        self.rows[Offer].append(
            {
                **thread,
                "id": request["accepted_offer_id"],
                "inspection_fee": self.random.choice([20, 30, 40, 50]),
                "est_min": typical_price - 30,
                "est_max": typical_price + 40,
                "arrival_minutes": ARRIVAL_MINUTES,
                "status": OfferStatus.ACCEPTED,
                "is_replaced": False,
                "created_at": request["created_at"] + timedelta(minutes=5),
            }
        )
        self.rows[PriceChange].append(
            {
                "id": self.generate_id(),
                "request_id": request["id"],
                "amount": price,
                "reason": None if is_within_estimate else REVIEWS["priceReason"],
                "status": PriceChangeStatus.APPROVED,
                "created_at": timeline[RequestStatus.PRICE_SET],
                "decided_at": timeline[RequestStatus.PRICE_SET],
            }
        )
        event = {**thread, "type": EventType.STATUS, "subject_id": request["id"]}
        self.rows[Event] += [
            event | {"id": self.generate_id(), "status": status, "occurred_at": time}
            for status, time in timeline.items()
        ]
        return request

    def build_request(self, provider: Provider, timeline: dict[RequestStatus, datetime]) -> Row:
        created_at, closed_at = timeline[RequestStatus.OPEN], timeline[RequestStatus.CLOSED]
        promised_arrival_at = timeline[RequestStatus.ACCEPTED] + timedelta(minutes=ARRIVAL_MINUTES)
        customer_subject = get_customer_subject(provider.city_id, next(self.customer_indexes))
        return {
            "id": self.generate_id(),
            "customer_id": get_user_id(customer_subject),
            "field": provider.fields[0],
            "description": self.random.choice(TRADES[provider.fields[0]]["faults"]),
            "photos": [],
            "address_text": self.random.choice(NAMES["addresses"]),
            "city_id": provider.city_id,
            "area_id": self.random.choice(provider.area_ids),
            "mode": RequestMode.OPEN,
            "status": RequestStatus.CLOSED,
            "notified_count": 1,
            "provider_id": provider.user_id,
            "accepted_offer_id": self.generate_id(),
            "promised_arrival_at": promised_arrival_at,
            "expected_arrival_at": promised_arrival_at,
            "arrived_at": timeline[RequestStatus.INSPECTING],
            "done_at": timeline[RequestStatus.DONE],
            "closed_at": closed_at,
            "expires_at": created_at + REQUEST_LIFETIME,
            "last_event_at": closed_at,
            "created_at": created_at,
            "updated_at": closed_at,
        }

    def add_review(self, request: Row, stars: int) -> None:
        has_comment = len(self.rows[Review]) % 6 != 0
        has_reply = has_comment and self.random.random() < (0.15 if stars > 3 else 0.6)
        self.rows[Review].append(
            {
                "id": self.generate_id(),
                "request_id": request["id"],
                "provider_id": request["provider_id"],
                "customer_id": request["customer_id"],
                "stars": stars,
                "comment": next(self.comments_by_stars[stars]) if has_comment else None,
                "reply": self.random.choice(REVIEWS["replies"][str(stars)]) if has_reply else None,
                "created_at": request["closed_at"] + timedelta(minutes=2),
            }
        )

    async def insert_rows(self, session: AsyncSession) -> None:
        connection = await session.connection()
        for model, rows in self.rows.items():
            await connection.execute(insert(model), rows)

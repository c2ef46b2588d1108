"""Builds test data through the API. Only a provider's row and the reviewer role are written directly."""

from dataclasses import dataclass
from itertools import count
from uuid import UUID, uuid4

from httpx import AsyncClient

from mizan.core.locations import resolve_city_id
from mizan.core.text import normalize_search_text
from mizan.models import Provider, User
from mizan.models.enums import ProviderKind, ProviderStatus, Role

AREA = "nablus-rafidia"
OTHER_AREA = "nablus-makhfiya"
ADDRESS = "Rafidia, near the hospital, third floor"
DESCRIPTION = "Water is leaking under the kitchen sink"
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
OTHER_CITY_AREA = "jerusalem-shuafat"
STAGES = ["accepted", "on_the_way", "inspecting", "price_set", "in_progress", "done", "closed"]

phone_suffixes = count(100_000)


def get_json(response):
    assert response.is_success, response.text
    return response.json()


class UserClient(AsyncClient):
    """An HTTP client that is signed in as one user."""

    id: str
    token: str
    subject: str
    phone: str

    async def get_json(self, path, **params):
        return get_json(await self.get(path, params=params))

    async def get_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def get_all_items(self, path, **params):
        page = await self.get_json(path, **params)
        items = page["items"]
        while page["nextCursor"]:
            page = await self.get_json(path, **params, cursor=page["nextCursor"])
            items += page["items"]
        return items

    async def post_json(self, path, **body):
        return get_json(await self.post(path, json=body or None))


@dataclass
class Job:
    id: str
    offer_id: str
    customer: UserClient
    provider: UserClient

    @property
    def path(self):
        return f"/requests/{self.id}"


def build_request_body(**overrides):
    return {"field": "plumbing", "description": DESCRIPTION, "addressText": ADDRESS} | overrides


def build_offer_body(request_id, **overrides):
    terms = {"inspectionFee": 50, "estMin": 100, "estMax": 200, "arrivalMinutes": 45}
    return {"requestId": request_id} | terms | overrides


class Factory:
    def __init__(self, transport, database, clock):
        self.transport = transport
        self.database = database
        self.clock = clock

    def create_guest(self):
        return UserClient(transport=self.transport, base_url="http://test")

    async def sign_in(self, subject=None):
        user = self.create_guest()
        user.subject = subject or uuid4().hex
        session = await user.post_json("/auth/google", idToken=f"dev:{user.subject}")
        user.id, user.token = session["user"]["id"], session["token"]
        user.headers["Authorization"] = f"Bearer {user.token}"
        return user

    async def create_user(self, role, name, area=AREA, **profile):
        user = await self.sign_in()
        user.phone = f"+970599{next(phone_suffixes)}"
        body = {"role": role, "displayName": name, "phone": user.phone, "areaId": area, "acceptsTerms": True}
        get_json(await user.patch("/me", json=body | profile))
        return user

    async def create_customer(self, name="Layla Khalil", **options):
        return await self.create_user("customer", name, **options)

    async def create_provider(self, name="Samer Odeh", fields=("plumbing",), areas=(AREA,), **columns):
        user = await self.create_user("provider", name)
        now = self.clock.get_time()
        defaults = {
            "kind": ProviderKind.CRAFTSPERSON,
            "status": ProviderStatus.APPROVED,
            "city_id": resolve_city_id(areas[0], None),
            "bio": "Pipes, taps and water heaters",
            "submitted_at": now,
            "approved_at": now,
        }
        provider = Provider(
            user_id=UUID(user.id),
            search_name=normalize_search_text(name),
            fields=list(fields),
            area_ids=list(areas),
            **defaults | columns,
        )
        async with self.database.begin_transaction() as session:
            session.add(provider)
        return user

    async def create_reviewer(self):
        user = await self.create_customer("Nour Haddad")
        async with self.database.begin_transaction() as session:
            (await session.get_one(User, UUID(user.id))).role = Role.REVIEWER
        return user

    async def create_request(self, customer, **overrides):
        return await customer.post_json("/requests", **build_request_body(**overrides))

    async def create_offer(self, provider, request_id, **overrides):
        return await provider.post_json("/offers", **build_offer_body(request_id, **overrides))

    async def create_job(self, status="accepted", customer=None, provider=None, price=150, **offer_terms):
        """Create a request with one offer. With status="open" the offer stays pending."""
        customer = customer or await self.create_customer()
        provider = provider or await self.create_provider()
        request = await self.create_request(customer)
        offer = await self.create_offer(provider, request["id"], **offer_terms)
        job = Job(request["id"], offer["id"], customer, provider)
        if status != "open":
            await self.advance_job(job, status, price)
        return job

    async def advance_job(self, job, status, price=150):
        current_status = (await job.customer.get_json(job.path))["status"]
        start_index = 0 if current_status == "open" else STAGES.index(current_status) + 1
        for stage in STAGES[start_index : STAGES.index(status) + 1]:
            if stage == "accepted":
                await job.customer.post_json(f"/offers/{job.offer_id}/accept")
            elif stage == "closed":
                await job.customer.post_json(f"{job.path}/confirm")
            elif stage == "price_set":
                await job.provider.post_json(
                    f"{job.path}/stage", status=stage, price=price, reason="New pipe"
                )
            else:
                await job.provider.post_json(f"{job.path}/stage", status=stage)

"""Builds the users and provider profiles. Any of them can sign in with the ID token dev:<subject>."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel

from mizan.core.locations import CITIES, CITY_ID_BY_AREA_ID
from mizan.core.text import normalize_search_text
from mizan.models import Provider, User
from mizan.models.enums import ProviderKind, ProviderStatus, Role, ServiceField
from mizan_dev.seed.sample_texts import NAMES, TRADES, load_data

HOME_CITY_ID = "nablus"
HOME_AREA_ID = "nablus-rafidia"
CUSTOMERS_PER_CITY = 14
PROVIDERS_PER_FIELD = 2
HOME_PROVIDERS_PER_FIELD = 4
UNRATED_SUBJECTS = {"nablus-plumbing-2", "nablus-electric-3", "nablus-painting-3"}
UNAVAILABLE_SUBJECTS = {"nablus-plumbing-3", "nablus-carpentry-3"}

AREA_IDS_BY_CITY_ID = {city["id"]: [area["id"] for area in city["areas"]] for city in CITIES}


class Account(BaseModel):
    subject: str
    name: str
    role: Role
    area_id: str = HOME_AREA_ID
    field: ServiceField | None = None
    is_shop: bool = False
    bio: str = ""
    status: ProviderStatus = ProviderStatus.APPROVED
    # None stands for every area of the city.
    served_area_ids: list[str] | None = None
    job_count: int = 0
    age_hours: int = 400 * 24

    @property
    def city_id(self) -> str:
        return CITY_ID_BY_AREA_ID[self.area_id]


def get_user_id(subject: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"mizan:user:{subject}")


def get_customer_subject(city_id: str, index: int) -> str:
    return f"{city_id}-customer-{index}"


@dataclass
class AccountGenerator:
    """Generates the accounts of one city, each with a distinct name."""

    city_id: str
    random: Random
    used_names: set[str] = field(default_factory=set)

    def choose_name(self, templates: list[str], words: list[str]) -> str:
        while True:
            name = self.random.choice(templates).format(self.random.choice(words))
            if name not in self.used_names:
                self.used_names.add(name)
                return name

    def choose_person_name(self, first_names: list[str]) -> str:
        return self.choose_name([f"{first_name} {{}}" for first_name in first_names], NAMES["families"])

    def generate_customer(self, index: int) -> Account:
        """The first names are distinct, because a review shows no more of its author."""
        first_names = NAMES["women"] if index % 2 else NAMES["men"]
        return Account(
            subject=get_customer_subject(self.city_id, index),
            name=self.choose_person_name([first_names[index // 2]]),
            role=Role.CUSTOMER,
            area_id=self.random.choice(AREA_IDS_BY_CITY_ID[self.city_id]),
        )

    def generate_provider(self, service_field: ServiceField, index: int) -> Account:
        """The first provider of a field serves the whole city, and the others a part of it."""
        subject = f"{self.city_id}-{service_field}-{index}"
        trade = TRADES[service_field]
        area_ids = AREA_IDS_BY_CITY_ID[self.city_id]
        sample = {*self.random.sample(area_ids, len(area_ids) // 2), HOME_AREA_ID}
        served_area_ids = [area_id for area_id in area_ids if index == 0 or area_id in sample]
        is_shop = service_field is ServiceField.SUPPLIES or (index == 1 and self.random.random() < 0.5)
        return Account(
            subject=subject,
            name=self.choose_name([trade["shopName"]], NAMES["shopNames"])
            if is_shop
            else self.choose_person_name(NAMES["men"]),
            role=Role.PROVIDER,
            area_id=served_area_ids[0],
            field=service_field,
            is_shop=is_shop,
            bio=trade["bios"][index % len(trade["bios"])].format(self.random.randint(11, 25)),
            served_area_ids=served_area_ids,
            job_count=0 if subject in UNRATED_SUBJECTS else self.choose_job_count(),
        )

    def choose_job_count(self) -> int:
        return self.random.randint(6, 30) if self.city_id == HOME_CITY_ID else self.random.randint(2, 10)


def generate_accounts(random: Random) -> list[Account]:
    accounts = [Account.model_validate(item) for item in load_data("test_accounts")]
    for city_id in AREA_IDS_BY_CITY_ID:
        generator = AccountGenerator(city_id, random)
        provider_count = HOME_PROVIDERS_PER_FIELD if city_id == HOME_CITY_ID else PROVIDERS_PER_FIELD
        accounts += [generator.generate_customer(index) for index in range(CUSTOMERS_PER_CITY)]
        accounts += [
            generator.generate_provider(service_field, index)
            for service_field in ServiceField
            for index in range(provider_count)
        ]
    return accounts


def build_user(account: Account, index: int, now: datetime) -> User:
    created_at = now - timedelta(hours=account.age_hours)
    return User(
        id=get_user_id(account.subject),
        google_subject=account.subject,
        email=f"{account.subject}@example.com",
        display_name=account.name,
        role=account.role,
        phone=f"+970599000{index:03}",
        city_id=account.city_id,
        area_id=account.area_id,
        terms_accepted_at=created_at,
        created_at=created_at,
    )


def build_provider(account: Account, now: datetime) -> Provider:
    submitted_at = now - timedelta(hours=account.age_hours)
    return Provider(
        user_id=get_user_id(account.subject),
        kind=ProviderKind.SHOP if account.is_shop else ProviderKind.CRAFTSPERSON,
        search_name=normalize_search_text(account.name),
        fields=[account.field],
        city_id=account.city_id,
        area_ids=account.served_area_ids or AREA_IDS_BY_CITY_ID[account.city_id],
        bio=account.bio,
        status=account.status,
        available=account.subject not in UNAVAILABLE_SUBJECTS,
        submitted_at=submitted_at,
        approved_at=submitted_at if account.status is ProviderStatus.APPROVED else None,
    )

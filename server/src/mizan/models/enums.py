from enum import StrEnum, auto


class Role(StrEnum):
    CUSTOMER = auto()
    PROVIDER = auto()
    REVIEWER = auto()


class Locale(StrEnum):
    AR = auto()
    EN = auto()


class ServiceField(StrEnum):
    ELECTRIC = auto()
    PLUMBING = auto()
    CARPENTRY = auto()
    HVAC = auto()
    PAINTING = auto()
    METALWORK = auto()
    GENERAL = auto()
    CLEANING = auto()
    SUPPLIES = auto()


class ProviderKind(StrEnum):
    CRAFTSPERSON = auto()
    SHOP = auto()


class ProviderStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SUSPENDED = auto()


class RequestMode(StrEnum):
    OPEN = auto()
    DIRECT = auto()


class RequestStatus(StrEnum):
    OPEN = auto()
    ACCEPTED = auto()
    ON_THE_WAY = auto()
    INSPECTING = auto()
    PRICE_SET = auto()
    IN_PROGRESS = auto()
    DONE = auto()
    CLOSED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()


class PriceChangeStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SUPERSEDED = auto()


class MessageStatus(StrEnum):
    """The status of a message event that reports a change. The event of a new message has none."""

    HIDDEN = auto()


class DelayReason(StrEnum):
    CHECKPOINT = auto()
    ROAD_CLOSED = auto()
    TRAFFIC = auto()
    PREVIOUS_JOB = auto()
    OTHER = auto()


class EventType(StrEnum):
    STATUS = auto()
    OFFER = auto()
    PRICE_CHANGE = auto()
    MESSAGE = auto()
    READ = auto()
    DELAY = auto()
    DECLINE = auto()
    REVIEW = auto()


class MediaPurpose(StrEnum):
    REQUEST = auto()
    MESSAGE = auto()
    PORTFOLIO = auto()
    IDENTITY = auto()

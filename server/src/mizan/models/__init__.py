from mizan.models.base import Base
from mizan.models.chat import Message, Thread
from mizan.models.delivery import Delivery
from mizan.models.event import Event
from mizan.models.media import Media
from mizan.models.moderation import AuditEntry, Report
from mizan.models.notification import Notification
from mizan.models.offer import Offer, PriceChange
from mizan.models.provider import Favourite, Provider
from mizan.models.review import Review
from mizan.models.service_request import HiddenRequest, ServiceRequest
from mizan.models.user import BannedSubject, Block, User, UserSession

__all__ = [
    "AuditEntry",
    "BannedSubject",
    "Base",
    "Block",
    "Delivery",
    "Event",
    "Favourite",
    "HiddenRequest",
    "Media",
    "Message",
    "Notification",
    "Offer",
    "PriceChange",
    "Provider",
    "Report",
    "Review",
    "ServiceRequest",
    "Thread",
    "User",
    "UserSession",
]

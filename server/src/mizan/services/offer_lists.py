from uuid import UUID

from sqlalchemy import bindparam, select

from mizan.core.database import Executor
from mizan.core.pagination import PageRequest, build_page, get_row_dicts, order_newest_first
from mizan.core.sql import VIEWER_ID, build_json_object, label_columns
from mizan.models import Offer, Provider, ServiceRequest, User
from mizan.schemas.base import Page
from mizan.schemas.offers import OfferResponse, ReceivedOffer, SentOffer
from mizan.services.columns import OFFER_COLUMNS, PROVIDER_SUMMARY_COLUMNS, REQUEST_BASE_COLUMNS
from mizan.services.visibility import VISIBLE_STATUS, is_party_to, require_visible_request

SELECT_OFFER = select(*label_columns(**OFFER_COLUMNS)).where(Offer.id == bindparam("offer_id"))

SELECT_RECEIVED_OFFERS = order_newest_first(
    select(*label_columns(**OFFER_COLUMNS, provider=build_json_object(**PROVIDER_SUMMARY_COLUMNS)))
    .join_from(Offer, ServiceRequest, ServiceRequest.id == Offer.request_id)
    .join(Provider, Provider.user_id == Offer.provider_id)
    .join(User, User.id == Offer.provider_id)
    .where(Offer.request_id == bindparam("request_id"), is_party_to(Offer.provider_id)),
    Offer.created_at,
    Offer.id,
)

SELECT_SENT_OFFERS = order_newest_first(
    select(
        *label_columns(
            **OFFER_COLUMNS,
            field=ServiceRequest.field,
            description=REQUEST_BASE_COLUMNS["description"],
            area_id=ServiceRequest.area_id,
            request_status=VISIBLE_STATUS,
        )
    )
    .join_from(Offer, ServiceRequest, ServiceRequest.id == Offer.request_id)
    .where(Offer.provider_id == VIEWER_ID, ~Offer.is_replaced),
    Offer.created_at,
    Offer.id,
)


async def get_offer(executor: Executor, offer_id: UUID) -> OfferResponse:
    """Read an offer that the caller has just written, so visibility is already established."""
    (row,) = get_row_dicts(await executor.execute(SELECT_OFFER, {"offer_id": offer_id}))
    return OfferResponse.model_validate(row)


async def list_request_offers(
    executor: Executor, request_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[ReceivedOffer]:
    parameters = {"request_id": request_id, "viewer_id": viewer_id, **page.get_time_parameters()}
    result = await executor.execute(SELECT_RECEIVED_OFFERS, parameters)
    offers = Page[ReceivedOffer].model_validate(build_page(result, page))
    # A visible offer implies a visible request, so only an empty page needs the check.
    if not offers.items:
        await require_visible_request(executor, request_id, viewer_id)
    return offers


async def list_sent_offers(executor: Executor, provider_id: UUID, page: PageRequest) -> Page[SentOffer]:
    result = await executor.execute(
        SELECT_SENT_OFFERS, {"viewer_id": provider_id, **page.get_time_parameters()}
    )
    return Page[SentOffer].model_validate(build_page(result, page))

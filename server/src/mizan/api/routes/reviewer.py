from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from mizan.api.dependencies import CurrentReviewer, Now, PageQuery, ReadDatabase, WriteSession
from mizan.models.enums import ProviderStatus, Role
from mizan.schemas.base import Page, QueryText, ReasonInput
from mizan.schemas.moderation import AuditEntryResponse, QueuedReport, ReportResponse, SuspendedCustomer
from mizan.schemas.providers import ProviderAccount
from mizan.services import application_decisions, audit_log, report_decisions, report_queue, reviewer_lists
from mizan.services.audit_log import StaffContext
from mizan.services.provider_profiles import get_account
from mizan.services.suspensions import lock_target_user, reinstate_user, suspend_user


async def get_staff_context(reviewer: CurrentReviewer, now: Now) -> StaffContext:
    return StaffContext(reviewer.id, now)


Staff = Annotated[StaffContext, Depends(get_staff_context)]

router = APIRouter(prefix="/reviewer", tags=["reviewer"], dependencies=[Depends(get_staff_context)])


@router.get("/providers")
async def list_provider_accounts(
    database: ReadDatabase, page: PageQuery, status: ProviderStatus | None = None, q: QueryText | None = None
) -> Page[ProviderAccount]:
    """Oldest submission first. With status=pending this is the application queue."""
    return await reviewer_lists.list_provider_accounts(database, status, q, page)


@router.get("/providers/{provider_id}")
async def get_provider_account(provider_id: UUID, database: ReadDatabase) -> ProviderAccount:
    return await get_account(database, provider_id)


@router.post("/providers/{provider_id}/approve")
async def approve_provider(provider_id: UUID, staff: Staff, session: WriteSession) -> ProviderAccount:
    await application_decisions.approve_application(session, provider_id, staff)
    return await get_account(session, provider_id)


@router.post("/providers/{provider_id}/reject")
async def reject_provider(
    provider_id: UUID, body: ReasonInput, staff: Staff, session: WriteSession
) -> ProviderAccount:
    await application_decisions.reject_application(session, provider_id, body.reason, staff)
    return await get_account(session, provider_id)


@router.post("/providers/{provider_id}/suspend")
async def suspend_provider(
    provider_id: UUID, body: ReasonInput, staff: Staff, session: WriteSession
) -> ProviderAccount:
    await suspend_user(
        session, await lock_target_user(session, provider_id, Role.PROVIDER), body.reason, staff
    )
    return await get_account(session, provider_id)


@router.post("/providers/{provider_id}/reinstate")
async def reinstate_provider(provider_id: UUID, staff: Staff, session: WriteSession) -> ProviderAccount:
    await reinstate_user(session, await lock_target_user(session, provider_id, Role.PROVIDER), staff)
    return await get_account(session, provider_id)


@router.get("/suspended-customers")
async def list_suspended_customers(database: ReadDatabase, page: PageQuery) -> Page[SuspendedCustomer]:
    return await reviewer_lists.list_suspended_customers(database, page)


@router.post("/customers/{customer_id}/reinstate", status_code=204)
async def reinstate_customer(customer_id: UUID, staff: Staff, session: WriteSession) -> None:
    await reinstate_user(session, await lock_target_user(session, customer_id, Role.CUSTOMER), staff)


@router.get("/reports")
async def list_open_reports(database: ReadDatabase, page: PageQuery) -> Page[QueuedReport]:
    """The open reports, oldest first."""
    return await report_queue.list_open_reports(database, page)


@router.get("/reports/{report_id}")
async def get_report(report_id: UUID, database: ReadDatabase) -> QueuedReport:
    return await report_queue.get_report(database, report_id)


@router.post("/reports/{report_id}/dismiss")
async def dismiss_report(report_id: UUID, staff: Staff, session: WriteSession) -> ReportResponse:
    return ReportResponse.model_validate(await report_decisions.dismiss_report(session, report_id, staff))


@router.post("/reports/{report_id}/hide")
async def hide_reported_content(report_id: UUID, staff: Staff, session: WriteSession) -> ReportResponse:
    """For a profile, this removes the provider's bio and portfolio."""
    return ReportResponse.model_validate(
        await report_decisions.hide_reported_content(session, report_id, staff)
    )


@router.post("/reports/{report_id}/suspend")
async def suspend_reported_user(
    report_id: UUID, body: ReasonInput, staff: Staff, session: WriteSession
) -> ReportResponse:
    report = await report_decisions.suspend_reported_user(session, report_id, body.reason, staff)
    return ReportResponse.model_validate(report)


@router.get("/audit-log")
async def list_audit_entries(database: ReadDatabase, page: PageQuery) -> Page[AuditEntryResponse]:
    return await audit_log.list_audit_entries(database, page)

from fastapi import APIRouter

from mizan.api.dependencies import CurrentUser, Now, WriteSession
from mizan.schemas.moderation import ReportInput, ReportResponse
from mizan.services import report_creation

router = APIRouter(tags=["reports and blocks"])


@router.post("/reports")
async def create_report(
    body: ReportInput, user: CurrentUser, session: WriteSession, now: Now
) -> ReportResponse:
    return ReportResponse.model_validate(await report_creation.create_report(session, body, user.id, now))

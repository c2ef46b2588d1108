from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from mizan.context import AppContext
from mizan.core.database import Database
from mizan.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from mizan.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from mizan.core.request_limits import UPLOAD_LIMIT, UPLOAD_PATH, WRITE_LIMIT
from mizan.models.enums import Role
from mizan.services.sessions import Caller


# Dependencies are async even without an await, because FastAPI runs a plain function in a thread.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_database(connection: HTTPConnection) -> Database:
    return (await get_context(connection)).database


async def get_time(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).adapters.clock.get_time()


async def open_write_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with (await get_database(connection)).begin_transaction() as session:
        yield session


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_optional_caller(connection: HTTPConnection, credentials: BearerCredentials) -> Caller | None:
    if credentials is None:
        return None
    return await (await get_context(connection)).authenticate(credentials.credentials)


@dataclass(frozen=True)
class RequireCaller:
    role: Role | None = None
    needs_onboarding: bool = True

    async def __call__(self, connection: HTTPConnection, credentials: BearerCredentials) -> Caller:
        caller = await get_optional_caller(connection, credentials)
        if caller is None:
            raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the Authorization header has no bearer token")
        if connection.scope["method"] not in ("GET", "HEAD"):
            limit = UPLOAD_LIMIT if connection.scope["path"] == UPLOAD_PATH else WRITE_LIMIT
            await (await get_context(connection)).enforce_rate_limit(limit, str(caller.id))
        if self.needs_onboarding and not caller.is_onboarded:
            raise ForbiddenError(
                ErrorCode.ONBOARDING_REQUIRED,
                "role, displayName, phone, areaId and acceptsTerms are not all set",
            )
        if self.role is not None and caller.role is not self.role:
            raise ForbiddenError(
                ErrorCode.FORBIDDEN, f"the caller has role={caller.role}, expected {self.role}"
            )
        return caller


Context = Annotated[AppContext, Depends(get_context)]
ReadDatabase = Annotated[Database, Depends(get_database)]
# With scope="function" the commit precedes the response, so a failed commit is not a 200.
WriteSession = Annotated[AsyncSession, Depends(open_write_session, scope="function")]
Now = Annotated[datetime, Depends(get_time)]
PageQuery = Annotated[PageRequest, Depends(get_page_request)]

OptionalUser = Annotated[Caller | None, Depends(get_optional_caller)]
SignedInUser = Annotated[Caller, Depends(RequireCaller(needs_onboarding=False))]
CurrentUser = Annotated[Caller, Depends(RequireCaller())]
CurrentCustomer = Annotated[Caller, Depends(RequireCaller(Role.CUSTOMER))]
CurrentProvider = Annotated[Caller, Depends(RequireCaller(Role.PROVIDER))]
CurrentReviewer = Annotated[Caller, Depends(RequireCaller(Role.REVIEWER, needs_onboarding=False))]

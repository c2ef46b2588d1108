import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Uuid, and_, any_, bindparam, delete, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.core.contact_masking import mask_contacts
from mizan.core.database import Executor
from mizan.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from mizan.core.sql import NOW
from mizan.core.text import collapse_whitespace
from mizan.integrations.google import GoogleIdentity
from mizan.models import BannedSubject, User, UserSession
from mizan.models.enums import Role
from mizan.schemas.base import MAX_NAME_LENGTH
from mizan.services.broadcasts import SessionsRevoked
from mizan.services.outbox import get_outbox

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
MAX_DECODED_TOKENS = 10_000

IS_ONBOARDED = and_(
    User.role.is_not(None),
    User.display_name.is_not(None),
    User.phone.is_not(None),
    User.area_id.is_not(None),
    User.terms_accepted_at.is_not(None),
)

SELECT_CALLERS = (
    select(User.id, User.role, IS_ONBOARDED, UserSession.id)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))), UserSession.expires_at > NOW)
)


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True, slots=True)
class Caller:
    """The signed-in user of one call, read from the database for that call."""

    id: UUID
    role: Role | None
    is_onboarded: bool
    session_id: UUID


@cache
def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret, TOKEN_ALGORITHM)


def hash_subject(google_subject: str) -> str:
    return hashlib.sha256(google_subject.encode()).hexdigest()


async def register_user(session: AsyncSession, identity: GoogleIdentity, now: datetime) -> UUID:
    """Return the id of the user with this Google subject, creating the user at the first sign-in."""
    if await session.get(BannedSubject, hash_subject(identity.subject)):
        raise ForbiddenError(
            ErrorCode.ACCOUNT_SUSPENDED, "the account of idToken was deleted while suspended"
        )
    display_name = mask_contacts(collapse_whitespace(identity.name or ""))[:MAX_NAME_LENGTH].strip() or None
    result = await session.execute(
        insert(User)
        .values(
            google_subject=identity.subject, email=identity.email, display_name=display_name, created_at=now
        )
        .on_conflict_do_update(index_elements=[User.google_subject], set_={"email": identity.email})
        .returning(User.id)
    )
    return result.scalar_one()


def encode_session_token(user_session: UserSession, secret: str) -> str:
    claims = {"sub": str(user_session.user_id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(secret), TOKEN_ALGORITHM)


def create_session_token(session: AsyncSession, user_id: UUID, secret: str, now: datetime) -> str:
    user_session = UserSession(id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    return encode_session_token(user_session, secret)


@lru_cache(maxsize=MAX_DECODED_TOKENS)
def decode_session_token(token: str, secret: str) -> TokenClaims:
    """Only the signature check is cached. The session and its user are read on every call."""
    try:
        # SELECT_CALLERS checks the expiry, against the injected clock.
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            [TOKEN_ALGORITHM],
            options={"require": ["exp", "jti", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the bearer token is invalid") from None
    return TokenClaims(UUID(claims["sub"]), UUID(claims["jti"]))


async def load_callers(executor: Executor, session_ids: Sequence[UUID], now: datetime) -> list[Caller | None]:
    """Return one item per session id, in order. It is None for an expired or revoked session."""
    result = await executor.execute(SELECT_CALLERS, {"session_ids": session_ids, "now": now})
    callers = [Caller(*row) for row in result.all()]
    caller_by_session_id = {caller.session_id: caller for caller in callers}
    return [caller_by_session_id.get(session_id) for session_id in session_ids]


async def revoke_session(session: AsyncSession, caller: Caller) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == caller.session_id))
    get_outbox(session).broadcasts.append(SessionsRevoked(user_id=caller.id, session_id=caller.session_id))


async def revoke_all_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    get_outbox(session).broadcasts.append(SessionsRevoked(user_id=user_id, session_id=None))

import asyncio
from dataclasses import dataclass
from functools import partial
from typing import Any, Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from mizan.core.errors import ErrorCode, UnauthorizedError, UnavailableError

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str | None
    name: str | None


class TokenVerifier(Protocol):
    async def verify_token(self, id_token: str) -> GoogleIdentity: ...


class GoogleTokenVerifier:
    def __init__(self, client_ids: list[str], http_session: requests.Session) -> None:
        self._client_ids = client_ids
        self._fetch = partial(Request(CacheControl(http_session)), timeout=CERTIFICATE_TIMEOUT_SECONDS)

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        # The library's errors quote the token, so they are not chained.
        try:
            claims: dict[str, Any] = await asyncio.to_thread(
                verify_oauth2_token, id_token, self._fetch, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except TransportError:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE, "Google's certificates are unreachable"
            ) from None
        except (GoogleAuthError, ValueError):
            raise UnauthorizedError(
                ErrorCode.INVALID_ID_TOKEN, "idToken is not a valid Google ID token"
            ) from None
        email = claims.get("email") if claims.get("email_verified") else None
        return GoogleIdentity(subject=claims["sub"], email=email, name=claims.get("name"))

from mizan.core.errors import ErrorCode, UnauthorizedError
from mizan.integrations.google import GoogleIdentity

TOKEN_PREFIX = "dev:"


class FakeTokenVerifier:
    """Accepts the ID token dev:<subject> for any subject."""

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        subject = id_token.removeprefix(TOKEN_PREFIX)
        if not id_token.startswith(TOKEN_PREFIX) or not 0 < len(subject) <= 255:
            raise UnauthorizedError(ErrorCode.INVALID_ID_TOKEN, f"idToken is not {TOKEN_PREFIX}<subject>")
        return GoogleIdentity(subject=subject, email=f"{subject}@example.com", name=subject)

from fastapi import APIRouter

from mizan.api.dependencies import Context, Now, SignedInUser, WriteSession
from mizan.schemas.users import GoogleSignInInput, SessionResponse
from mizan.services import sessions, users

router = APIRouter(tags=["auth"])


@router.post("/auth/google")
async def sign_in(
    body: GoogleSignInInput, context: Context, session: WriteSession, now: Now
) -> SessionResponse:
    identity = await context.adapters.token_verifier.verify_token(body.id_token)
    user_id = await sessions.register_user(session, identity, now)
    token = sessions.create_session_token(
        session, user_id, context.settings.session_secret.get_secret_value(), now
    )
    return SessionResponse(token=token, user=await users.get_user(session, user_id))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user: SignedInUser, session: WriteSession) -> None:
    await sessions.revoke_session(session, user)

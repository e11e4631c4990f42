from fastapi import APIRouter, Request, Response
from sqlmodel import col

from kivam.auth import codes, service
from kivam.auth.dependencies import Credentials, CurrentPrincipal, get_principal, require_token
from kivam.auth.phone import normalize_phone
from kivam.auth.rate_limits import RESEND_INTERVAL
from kivam.auth.schemas import CodeRequest, SessionRead, UserCreate, UserRead, VerifyRequest, VerifyResult
from kivam.auth.sessions import create_session, revoke_sessions
from kivam.auth.tokens import TokenAudience, decode_token
from kivam.auth.verifications import record_verification
from kivam.core.context import Context, DatabaseSession, Now
from kivam.models import UserSession, VerificationAction

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(
    data: CodeRequest, request: Request, response: Response, credentials: Credentials, context: Context, now: Now
) -> None:
    """Send a code by SMS. Every action but `sign_in` needs the bearer token. `Retry-After` is the resend wait."""
    phone = normalize_phone(data.phone)
    # This transaction ends before the SMS is sent, so that a slow gateway holds no database connection.
    async with context.adapters.database.begin_transaction() as session:
        if data.action is VerificationAction.SIGN_IN:
            recipient = await service.find_user_by_phone(session, phone)
        else:
            principal = await get_principal(request, session, credentials)
            await service.check_action_phone(session, principal=principal, action=data.action, phone=phone, now=now)
            recipient = principal.user
    await codes.send_code(
        context,
        phone=phone,
        action=data.action,
        locale=recipient.locale if recipient else data.locale,
        ip_address=request.client.host if request.client else "",
    )
    response.headers["Retry-After"] = str(RESEND_INTERVAL.seconds)


@router.post("/auth/verify")
async def verify_code(
    data: VerifyRequest,
    request: Request,
    credentials: Credentials,
    context: Context,
    session: DatabaseSession,
    now: Now,
) -> VerifyResult:
    """Sign in, or authorize `action` in the current session for 10 minutes."""
    phone = normalize_phone(data.phone)
    if data.action is VerificationAction.SIGN_IN:
        await codes.redeem_code(context, phone=phone, action=data.action, code=data.code)
        return await service.sign_in(session, context.settings, verified_phone=phone, now=now)

    # The code store takes its own connection. Holding a second one meanwhile could exhaust the pool.
    async with context.adapters.database.begin_transaction() as read_session:
        principal = await get_principal(request, read_session, credentials)
        await service.check_action_phone(read_session, principal=principal, action=data.action, phone=phone, now=now)
    await codes.redeem_code(context, phone=phone, action=data.action, code=data.code)
    await record_verification(session, context.settings, principal=principal, action=data.action, phone=phone, now=now)
    return VerifyResult(token=principal.token, user=UserRead.model_validate(principal.user))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(principal: CurrentPrincipal, session: DatabaseSession) -> None:
    await revoke_sessions(session, col(UserSession.id) == principal.session_id)


@router.post("/users", status_code=201)
async def sign_up(
    data: UserCreate, credentials: Credentials, context: Context, session: DatabaseSession, now: Now
) -> SessionRead:
    """Create the account of the number that the sign-up token verifies."""
    phone = decode_token(context.settings, require_token(credentials), audience=TokenAudience.SIGN_UP, now=now)
    user = await service.register_user(session, verified_phone=phone, data=data, now=now)
    principal = await create_session(session, context.settings, user=user, now=now)
    return SessionRead(token=principal.token, user=UserRead.model_validate(user))

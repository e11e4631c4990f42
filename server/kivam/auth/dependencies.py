from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kivam.auth.sessions import Principal, authenticate_token
from kivam.core.context import DatabaseSession, get_context
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.models import Role, User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    return credentials.credentials


def require_role(user: User, role: Role) -> User:
    if user.role is not role:
        raise ApiError(ErrorCode.ROLE_FORBIDDEN, f"route requires role {role}, but the user has role {user.role}")
    return user


async def get_principal(request: Request, session: DatabaseSession, credentials: Credentials) -> Principal:
    context = await get_context(request)
    return await authenticate_token(
        session, context.settings, token=require_token(credentials), now=context.adapters.clock.get_now()
    )


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


async def get_current_client(principal: CurrentPrincipal) -> User:
    return require_role(principal.user, Role.CLIENT)


async def get_current_dietitian(principal: CurrentPrincipal) -> User:
    return require_role(principal.user, Role.DIETITIAN)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentClient = Annotated[User, Depends(get_current_client)]
CurrentDietitian = Annotated[User, Depends(get_current_dietitian)]

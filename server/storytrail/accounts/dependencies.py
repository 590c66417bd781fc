from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from storytrail.accounts.tokens import Caller, authenticate_token
from storytrail.core.errors import UnauthorizedError
from storytrail.runtime.context import ContextDep


async def get_caller(
    context: ContextDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    return await authenticate_token(context, credentials.credentials)


CallerDep = Annotated[Caller, Depends(get_caller)]

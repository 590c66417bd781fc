from fastapi import APIRouter, Request

from storytrail.accounts.dependencies import CallerDep
from storytrail.accounts.schemas import AccountResponse
from storytrail.accounts.tokens import revoke_token
from storytrail.auth import adult_birth_years, code_requests
from storytrail.auth.schemas import AdultBirthYearRequest, SendCodeRequest, SignInRequest, SignInResponse
from storytrail.auth.sign_in import sign_in
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def send_code(context: ContextDep, request: Request, body: SendCodeRequest) -> None:
    ip_address = request.client.host if request.client else ""
    await code_requests.send_code(context, email=body.email, language=body.language, ip_address=ip_address)


@router.post("/auth/verify")
async def verify_code(context: ContextDep, body: SignInRequest) -> SignInResponse:
    return await sign_in(context, email=body.email, code=body.code, language=body.language)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: ContextDep, caller: CallerDep) -> None:
    await revoke_token(context, caller.token_id)


@router.post("/account/adult-birth-years")
async def add_adult_birth_year(
    context: ContextDep, caller: CallerDep, body: AdultBirthYearRequest
) -> AccountResponse:
    account = await adult_birth_years.add_adult_birth_year(
        context, caller.account_id, year=body.year, code=body.code
    )
    return AccountResponse.model_validate(account)

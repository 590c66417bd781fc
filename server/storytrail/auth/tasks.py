from datetime import timedelta

from sqlmodel import col, delete, or_

from storytrail.accounts.models import AuthToken
from storytrail.auth.code_requests import REQUEST_WINDOW
from storytrail.auth.models import CodeRequest, SignInCode
from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job

# The row outlives its code so that waiting for the expiry does not reset the failure count.
SIGN_IN_CODE_RETENTION = timedelta(days=1)


async def delete_expired_sign_in_records(context: Context) -> None:
    now = context.clock.now()
    async with context.database.begin() as session:
        await session.exec(
            delete(SignInCode).where(
                col(SignInCode.expires_at) <= now - SIGN_IN_CODE_RETENTION,
                or_(col(SignInCode.locked_until).is_(None), col(SignInCode.locked_until) <= now),
            )
        )
        await session.exec(delete(CodeRequest).where(col(CodeRequest.requested_at) <= now - REQUEST_WINDOW))
        await session.exec(delete(AuthToken).where(col(AuthToken.expires_at) <= now))


JOBS = [Job(delete_expired_sign_in_records, interval_minutes=15)]

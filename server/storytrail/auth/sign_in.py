from sqlmodel import col, select

from storytrail.accounts.models import Account
from storytrail.accounts.tokens import issue_token
from storytrail.auth.codes import redeem_code
from storytrail.auth.identifiers import normalize_email
from storytrail.auth.schemas import SignInResponse
from storytrail.core.enums import Language
from storytrail.runtime.context import Context
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event


async def sign_in(context: Context, *, email: str, code: str, language: Language) -> SignInResponse:
    """Exchange a code for a token. The first sign-in creates the account."""
    email = normalize_email(email)
    async with redeem_code(context, email=email, code=code) as session:
        # The lock keeps a concurrent deletion from missing the new token.
        account = await session.scalar(
            select(Account)
            .where(Account.auth_subject == email, col(Account.deleted_at).is_(None))
            .with_for_update(read=True)
        )
        if account is None:
            account = Account(
                auth_subject=email, email=email, interface_language=language, created_at=context.clock.now()
            )
            session.add(account)
            await session.flush()
        record_usage_event(context, session, account.id, UsageEventName.SIGNED_IN)
        return SignInResponse(
            token=issue_token(context, session, account_id=account.id), account_id=account.id
        )

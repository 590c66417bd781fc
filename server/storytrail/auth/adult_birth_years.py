"""The birth years that open an account's adult gate."""

from uuid import UUID

from storytrail.accounts.models import Account
from storytrail.accounts.service import get_account, lock_account
from storytrail.auth.codes import redeem_code
from storytrail.auth.errors import InvalidBirthYearError, InvalidCodeError
from storytrail.runtime.context import Context

MIN_ADULT_AGE = 18
MAX_ADULT_AGE = 100


async def add_adult_birth_year(context: Context, account_id: UUID, *, year: int, code: str | None) -> Account:
    """The first year needs no code. Another one needs a code mailed to the account's address."""
    if not MIN_ADULT_AGE <= context.clock.now().year - year <= MAX_ADULT_AGE:
        raise InvalidBirthYearError(f"year must give an age in {MIN_ADULT_AGE}..{MAX_ADULT_AGE}")
    if code is None:
        transaction = context.database.begin()
    else:
        transaction = redeem_code(context, email=(await get_account(context, account_id)).email, code=code)
    async with transaction as session:
        account = await lock_account(session, account_id)
        if year not in account.adult_birth_years:
            if account.adult_birth_years and code is None:
                raise InvalidCodeError("code is required to add another year")
            account.adult_birth_years = [*account.adult_birth_years, year]
    return account

"""App Store Server Notifications. Their content is not trusted: it only brings a refresh forward."""

import jwt
from sqlmodel import col, update

from storytrail.core.enums import Store
from storytrail.core.errors import InvalidRequestError
from storytrail.runtime.context import Context
from storytrail.subscriptions.models import Subscription


def _find_original_transaction_id(signed_payload: str) -> str | None:
    """Return None for a notification about no transaction, such as TEST."""
    try:
        payload = jwt.decode(signed_payload, options={"verify_signature": False})
        match payload:
            case {"data": {"signedTransactionInfo": str(signed_transaction)}}:
                transaction = jwt.decode(signed_transaction, options={"verify_signature": False})
            case _:
                return None
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise InvalidRequestError("signedPayload and its signedTransactionInfo must be JWS") from error
    transaction_id = str(transaction.get("originalTransactionId"))
    return transaction_id if transaction_id.isdecimal() else None


async def handle_app_store_notification(context: Context, signed_payload: str) -> None:
    """The scheduled refresh asks the store, so forged notifications cost one read per run at most."""
    transaction_id = _find_original_transaction_id(signed_payload)
    if transaction_id is None:
        return
    async with context.database.begin() as session:
        await session.exec(
            update(Subscription)
            .where(
                col(Subscription.store) == Store.APP_STORE, col(Subscription.external_id) == transaction_id
            )
            .values(refresh_at=context.clock.now())
        )

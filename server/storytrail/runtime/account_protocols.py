"""The interfaces for mail, app stores and file storage."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from storytrail.core.enums import Plan, Store, SubscriptionStatus
from storytrail.core.errors import ApiError


class InvalidEmailError(ApiError):
    status_code = 422
    code = "invalid_email"


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class InvalidPurchaseError(ApiError):
    status_code = 422
    code = "invalid_purchase"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"


class FileStorageUnavailableError(ApiError):
    status_code = 503
    code = "file_storage_unavailable"


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise InvalidEmailError if the recipient does not exist, otherwise MailUnavailableError."""


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """The current state of a subscription, as its store reports it."""

    store: Store
    # Apple's original transaction id, or Google's purchase token. read_purchase accepts it.
    external_id: str
    # The account that the app named at checkout.
    account_id: UUID | None
    plan: Plan
    status: SubscriptionStatus
    current_period_end: datetime
    will_renew: bool
    # The purchase that this one succeeds after a plan change.
    replaced_external_id: str | None = None
    is_acknowledged: bool = True


class PurchaseVerifier(Protocol):
    """Every method raises StoreUnavailableError when the store gives no usable answer."""

    async def read_purchase(self, store: Store, purchase_token: str) -> Purchase | None:
        """Return None while payment is pending. Raise InvalidPurchaseError unless it is this app's."""

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Confirm delivery, without which Google Play refunds the purchase after three days."""

    async def cancel_purchase(self, store: Store, external_id: str) -> None:
        """Stop renewals, where the store lets the seller do so."""


class FileStorage(Protocol):
    """Writing and deleting raise FileStorageUnavailableError when they fail."""

    async def write_file(self, key: str, content: bytes, *, content_type: str) -> None:
        """Create or replace the file."""

    async def create_download_url(self, key: str, *, lifetime: timedelta) -> str:
        """Return a link that needs no sign-in and stops working after lifetime."""

    async def delete_file(self, key: str) -> None:
        """Delete the file, if it exists."""

"""In-memory versions of the mailer, the stores and file storage."""

import re

from storytrail.runtime.account_protocols import (
    FileStorageUnavailableError,
    InvalidPurchaseError,
    MailUnavailableError,
    StoreUnavailableError,
)


class FakeMailer:
    def __init__(self):
        self.sent = []
        self.is_available = True

    @property
    def last_code(self):
        return re.search(r"\d{6}", self.sent[-1].text).group()

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailUnavailableError("the fake mailer is unavailable")
        self.sent.append(mail)


class FakePurchaseVerifier:
    """Knows the purchases that a test puts into `purchases`, by token."""

    def __init__(self):
        self.purchases = {}
        self.canceled_ids = []
        self.is_available = True

    def _check_availability(self):
        if not self.is_available:
            raise StoreUnavailableError("the fake store is unavailable")

    async def read_purchase(self, store, purchase_token):
        self._check_availability()
        if purchase_token not in self.purchases:
            raise InvalidPurchaseError("the fake store does not know the token")
        return self.purchases[purchase_token]

    async def acknowledge_purchase(self, purchase):
        self._check_availability()

    async def cancel_purchase(self, store, external_id):
        self._check_availability()
        self.canceled_ids.append(external_id)


class FakeFileStorage:
    def __init__(self):
        self.files = {}
        self.is_available = True

    def _check_availability(self):
        if not self.is_available:
            raise FileStorageUnavailableError("the fake file storage is unavailable")

    async def write_file(self, key, content, *, content_type):
        self._check_availability()
        self.files[key] = content

    async def create_download_url(self, key, *, lifetime):
        return f"https://files.test/{key}?lifetime={lifetime.total_seconds():.0f}"

    async def delete_file(self, key):
        self._check_availability()
        self.files.pop(key, None)

"""The interfaces for mail, app stores and file storage."""

from typing import Protocol


class Mailer(Protocol):
    pass


class PurchaseVerifier(Protocol):
    pass


class FileStorage(Protocol):
    pass

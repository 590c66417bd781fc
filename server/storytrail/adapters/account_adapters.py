"""Creates the mail, store and file storage adapters from the environment. None connects until it is used."""

import httpx

from storytrail.adapters.app_store import AppStoreClient, AppStoreSettings
from storytrail.adapters.google_play import GooglePlayClient, GooglePlaySettings
from storytrail.adapters.s3_file_storage import S3FileStorage, S3Settings
from storytrail.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from storytrail.adapters.store_purchase_verifier import StorePurchaseVerifier
from storytrail.adapters.system_clock import SystemClock
from storytrail.runtime.account_protocols import FileStorage, Mailer, PurchaseVerifier

STORE_TIMEOUT_SECONDS = 8


def create_mailer() -> Mailer:
    return SmtpMailer(SmtpSettings(), SystemClock())


def create_purchase_verifier() -> PurchaseVerifier:
    http_client = httpx.AsyncClient(timeout=STORE_TIMEOUT_SECONDS)
    return StorePurchaseVerifier(
        AppStoreClient(AppStoreSettings(), http_client, SystemClock()),
        GooglePlayClient(GooglePlaySettings(), http_client, SystemClock()),
    )


def create_file_storage() -> FileStorage:
    return S3FileStorage(S3Settings())

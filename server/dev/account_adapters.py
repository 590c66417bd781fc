"""The stand-ins for mail, the stores and file storage."""

from pathlib import Path

from dev.file_storage import LocalFileStorage
from dev.purchase_verifier import DevPurchaseVerifier
from storytrail.core.settings import Settings
from storytrail.runtime.account_protocols import FileStorage, Mail, Mailer, PurchaseVerifier
from storytrail.runtime.protocols import Clock

FILE_DIRECTORY = Path(__file__).parent / ".files"


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail: {mail.subject}", flush=True)


def create_dev_mailer() -> Mailer:
    return ConsoleMailer()


def generate_dev_sign_in_code() -> str:
    return "123456"


def create_dev_purchase_verifier(clock: Clock) -> PurchaseVerifier:
    return DevPurchaseVerifier(clock)


def create_dev_file_storage(settings: Settings, clock: Clock) -> FileStorage:
    return LocalFileStorage(FILE_DIRECTORY, secret=settings.jwt_secret.get_secret_value(), clock=clock)

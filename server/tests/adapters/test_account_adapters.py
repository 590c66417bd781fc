import pytest
from pydantic import ValidationError

from storytrail.adapters.account_adapters import create_file_storage, create_mailer, create_purchase_verifier
from tests.support.store_server import APPLE_KEY, GOOGLE_KEY, export_pem

REQUIRED_SETTINGS = {
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "Storytrail <codes@example.com>",
    "APP_STORE_BUNDLE_ID": "com.storytrail.app",
    "APP_STORE_ISSUER_ID": "issuer",
    "APP_STORE_KEY_ID": "KEY",
    "APP_STORE_PRIVATE_KEY": export_pem(APPLE_KEY),
    "GOOGLE_PLAY_PACKAGE_NAME": "com.storytrail.app",
    "GOOGLE_PLAY_CLIENT_EMAIL": "server@example.com",
    "GOOGLE_PLAY_PRIVATE_KEY": export_pem(GOOGLE_KEY).replace("\n", "\\n"),
    "S3_ENDPOINT_URL": "http://127.0.0.1",
    "S3_REGION": "us-east-1",
    "S3_BUCKET": "families",
    "S3_ACCESS_KEY_ID": "id",
    "S3_SECRET_ACCESS_KEY": "secret",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


def create_adapters():
    return [create_mailer(), create_purchase_verifier(), create_file_storage()]


def test_required_settings_are_enough():
    adapter_names = [type(adapter).__name__ for adapter in create_adapters()]

    assert adapter_names == ["SmtpMailer", "StorePurchaseVerifier", "S3FileStorage"]


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_empty_required_setting_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match="Field required"):
        create_adapters()


def test_malformed_private_key_is_refused_without_being_shown(monkeypatch):
    monkeypatch.setenv("APP_STORE_PRIVATE_KEY", "confidential")

    with pytest.raises(ValidationError, match="private_key") as error:
        create_purchase_verifier()

    assert "confidential" not in str(error.value)

"""Sends mail through an SMTP server."""

from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Literal

import aiosmtplib
import structlog
from pydantic import Field, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from storytrail.runtime.account_protocols import InvalidEmailError, Mail, MailUnavailableError
from storytrail.runtime.protocols import Clock

logger = structlog.get_logger()

# The enhanced status class for a bad address. Other refusals, such as 5.7.1, concern the sender.
_ADDRESS_STATUS_PREFIX = "5.1."


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True)

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail
    timeout_seconds: float = Field(default=10, gt=0)


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._sender_domain = settings.sender.email.rpartition("@")[2]

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.host,
                port=settings.port,
                # The default needs a DNS lookup of the host name for each mail.
                local_hostname=self._sender_domain,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=settings.timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            if _is_address_refused(error, mail.recipient):
                raise InvalidEmailError("the mail server refused the address") from error
            logger.error("mail_unavailable", error=type(error).__name__)
            raise MailUnavailableError("the mail server did not accept the mail") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = str(self._settings.sender)
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = format_datetime(self._clock.now())
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text, cte="quoted-printable")
        return message


def _is_address_refused(error: Exception, recipient: str) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].message.startswith(_ADDRESS_STATUS_PREFIX)
    # A non-ASCII address needs the SMTPUTF8 extension.
    return isinstance(error, aiosmtplib.SMTPNotSupported) and not recipient.isascii()

import asyncio
import email
import email.policy
import socket

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from storytrail.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from storytrail.auth.code_mail import build_code_mail
from storytrail.runtime.account_protocols import InvalidEmailError, MailUnavailableError

MAIL = build_code_mail("parent@example.com", "004217", "pt")


class Inbox:
    def __init__(self):
        self.port = None
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"user", b"password"), handled=False)


@pytest.fixture
async def inbox():
    inbox = Inbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", authenticator=check_credentials, auth_require_tls=False),
        "127.0.0.1",
    )
    inbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield inbox


@pytest.fixture
def create_mailer(inbox, clock):
    def create_mailer(**fields):
        defaults = {"port": inbox.port, "security": "none", "username": "user", "password": "password"}
        settings = SmtpSettings(
            host="127.0.0.1", sender="Storytrail <codes@example.com>", **defaults | fields
        )
        return SmtpMailer(settings, clock)

    return create_mailer


async def test_mail_arrives_unchanged(create_mailer, inbox):
    await create_mailer().send_mail(MAIL)

    [envelope] = inbox.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.com", ["parent@example.com"])
    assert (message["From"], message["Subject"]) == ("Storytrail <codes@example.com>", MAIL.subject)
    assert message.get_content().splitlines() == MAIL.text.splitlines()


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 No such user", InvalidEmailError),
        ("550 5.7.1 Relaying denied", MailUnavailableError),
        ("451 4.3.0 Try again", MailUnavailableError),
    ],
)
async def test_refusal_blames_the_address_only_when_the_server_does(
    create_mailer, inbox, reply, expected_error
):
    inbox.recipient_reply = reply

    with pytest.raises(expected_error):
        await create_mailer().send_mail(MAIL)


async def test_non_ascii_address_is_refused_without_smtputf8(create_mailer):
    with pytest.raises(InvalidEmailError):
        await create_mailer().send_mail(build_code_mail("zoë@example.com", "004217", "fr"))


@pytest.mark.parametrize("fields", [{"password": "wrong"}, {"security": "starttls"}])
async def test_nothing_is_sent_without_login_or_required_encryption(create_mailer, inbox, fields):
    with pytest.raises(MailUnavailableError):
        await create_mailer(**fields).send_mail(MAIL)

    assert inbox.envelopes == []


async def test_server_that_never_answers_is_an_outage(create_mailer):
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailUnavailableError):
        await create_mailer(port=listener.getsockname()[1], timeout_seconds=0.05).send_mail(MAIL)

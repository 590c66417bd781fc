import asyncio

import httpx
import pytest

from storytrail.auth.identifiers import get_network


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en-US", "within 10 minutes"),
        ("en-GB", "within 10 minutes"),
        ("es", "próximos 10 minutos"),
        ("fr", "d’ici 10 minutes"),
        ("de", "innerhalb von 10 Minuten"),
        ("pt", "em até 10 minutos"),
    ],
)
async def test_mail_is_written_in_the_requested_language(request_code, mailer, language, expected_text):
    await request_code(language=language)

    [mail] = mailer.sent
    assert expected_text in mail.text
    assert mail.subject.startswith(mailer.last_code)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "parent",
        "a@b",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
    ],
)
async def test_invalid_email_is_refused(request_code, mailer, email):
    response = await request_code(email)

    assert (response.status_code, response.json()["code"], mailer.sent) == (422, "invalid_email", [])


async def test_parallel_requests_cannot_exceed_five_per_email(request_code, mailer):
    responses = await asyncio.gather(*(request_code() for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3
    assert len(mailer.sent) == 5


async def test_limit_lasts_until_the_oldest_request_is_fifteen_minutes_old(request_code, clock):
    for _ in range(5):
        await request_code()
        clock.advance(minutes=1)

    body = (await request_code()).json()
    clock.advance(seconds=body["retryAfterSeconds"])

    assert (body["code"], body["retryAfterSeconds"]) == ("too_many_code_requests", 600)
    assert (await request_code()).status_code == 204


async def test_each_ip_address_has_its_own_limit(request_code, settings, app):
    settings.code_requests_per_ip = 2

    status_codes = [(await request_code(f"{name}@example.com")).status_code for name in "abc"]
    transport = httpx.ASGITransport(app, client=("127.0.0.2", 1))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as other_client:
        status_codes.append(
            (await other_client.post("/auth/code", json={"email": "c@example.com"})).status_code
        )

    assert status_codes == [204, 204, 429, 204]


@pytest.mark.parametrize(
    ("ip_address", "expected_network"),
    [("192.0.2.1", "192.0.2.1"), ("::ffff:192.0.2.1", "192.0.2.1"), ("2001:db8::1:2", "2001:db8::/64")],
)
def test_ipv6_addresses_share_the_limit_of_their_network(ip_address, expected_network):
    assert get_network(ip_address) == expected_network


async def test_mail_outage_does_not_use_up_the_limit(request_code, mailer):
    mailer.is_available = False

    assert [(await request_code()).json()["code"] for _ in range(6)] == ["mail_unavailable"] * 6


async def test_mail_outage_keeps_the_previous_code_valid(request_code, verify_code, mailer):
    await request_code()
    mailer.is_available = False
    await request_code()

    assert (await verify_code(mailer.last_code)).status_code == 200

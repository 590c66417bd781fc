import asyncio
from dataclasses import replace

import pytest

from storytrail.accounts.models import Account, AuthToken
from storytrail.auth.models import CodeRequest, SignInCode
from storytrail.auth.tasks import delete_expired_sign_in_records

WRONG_CODE = "999999"


@pytest.fixture
def adapters(adapters):
    return replace(adapters, generate_sign_in_code=iter(["004217", "000002", "000003"]).__next__)


async def test_first_sign_in_creates_an_account_in_the_device_language(
    request_code, verify_code, anonymous_client
):
    await request_code()

    body = (await verify_code("004217", language="de")).json()

    account = (
        await anonymous_client.get("/account", headers={"Authorization": f"Bearer {body['token']}"})
    ).json()
    assert account["id"] == body["accountId"]
    assert (account["email"], account["interfaceLanguage"]) == ("parent@example.com", "de")


@pytest.mark.parametrize(
    ("requested_email", "verified_email"),
    [
        ("Ana@Example.com", "ana@example.com"),
        (" ana@example.com\u200b\n", "ana@example.com"),
        ("Zoe\u0308@example.com", "zoë@example.com"),
        ("ana@bücher.example.com", "ana@xn--bcher-kva.example.com"),
    ],
)
async def test_spellings_of_an_email_share_one_account(
    request_code, verify_code, requested_email, verified_email
):
    await request_code(requested_email)
    first_response = await verify_code("004217", verified_email)
    await request_code(verified_email)
    second_response = await verify_code("000002", requested_email)

    assert first_response.json()["accountId"] == second_response.json()["accountId"]


@pytest.mark.parametrize("code", [" 004217", "004 217", "004-217\n", "００４２１７"])
async def test_pasted_code_is_accepted(request_code, verify_code, code):
    await request_code()

    assert (await verify_code(code)).status_code == 200


@pytest.mark.parametrize("code", [WRONG_CODE, "4217", "", "\0"])
async def test_wrong_code_is_refused(request_code, verify_code, factory, code):
    await request_code()

    response = await verify_code(code)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")
    assert await factory.list_rows(Account) == []


async def test_code_works_only_for_its_email(request_code, verify_code):
    await request_code()

    assert (await verify_code("004217", "other@example.com")).status_code == 400


@pytest.mark.parametrize(("seconds", "expected_status_code"), [(599, 200), (600, 400)])
async def test_code_is_valid_for_ten_minutes(request_code, verify_code, clock, seconds, expected_status_code):
    await request_code()
    clock.advance(seconds=seconds)

    assert (await verify_code("004217")).status_code == expected_status_code


async def test_code_works_once_even_in_parallel(request_code, verify_code):
    await request_code()

    responses = await asyncio.gather(*(verify_code("004217") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_new_code_replaces_the_previous_one(request_code, verify_code):
    await request_code()
    await request_code()

    assert [(await verify_code(code)).status_code for code in ("004217", "000002")] == [400, 200]


async def test_five_failures_under_any_spelling_lock_the_email(request_code, verify_code):
    await request_code("Ana@Example.com")
    for email in ["Ana@Example.com"] * 3 + ["ana@example.com"] * 2:
        await verify_code(WRONG_CODE, email)

    for response in (await verify_code("004217", "ana@example.com"), await request_code("ana@example.com")):
        assert response.status_code == 429
        assert (response.json()["code"], response.json()["retryAfterSeconds"]) == ("email_locked", 600)


async def test_parallel_guesses_cannot_exceed_five_failures(request_code, verify_code):
    await request_code()

    responses = await asyncio.gather(*(verify_code(WRONG_CODE) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 15


async def test_new_code_does_not_reset_the_failure_count(request_code, verify_code, context, clock):
    await request_code()
    for _ in range(4):
        await verify_code(WRONG_CODE)
    clock.advance(hours=1)
    await delete_expired_sign_in_records(context)
    await request_code()

    await verify_code(WRONG_CODE)

    assert (await verify_code("000002")).status_code == 429


async def test_lock_ends_after_ten_minutes(request_code, verify_code, clock):
    await request_code()
    for _ in range(5):
        await verify_code(WRONG_CODE)
    clock.advance(minutes=10)

    await request_code()

    assert [(await verify_code(code)).status_code for code in (WRONG_CODE, "000002")] == [400, 200]


async def test_sign_in_records_hold_no_code_email_or_ip_address(request_code, factory):
    await request_code()

    [code], [request] = await factory.list_rows(SignInCode), await factory.list_rows(CodeRequest)

    stored_text = f"{code!r} {request!r}"
    assert [value for value in ("004217", "parent@", "127.0.0.1") if value in stored_text] == []


@pytest.mark.parametrize(("days", "expected_row_counts"), [(0, [1, 1, 1]), (2, [0, 0, 1]), (180, [0, 0, 0])])
async def test_cleanup_deletes_only_expired_records(
    request_code, verify_code, context, clock, factory, days, expected_row_counts
):
    await request_code()
    await verify_code("004217")
    clock.advance(days=days)

    await delete_expired_sign_in_records(context)

    row_counts = [len(await factory.list_rows(model)) for model in (CodeRequest, SignInCode, AuthToken)]
    assert row_counts == expected_row_counts


async def test_sign_out_revokes_only_that_token(client, factory, account):
    other_device_headers = await factory.create_headers(account)

    await client.post("/auth/sign-out")

    assert (await client.get("/account")).status_code == 401
    assert (await client.get("/account", headers=other_device_headers)).status_code == 200

import pytest


async def test_interface_language_is_saved(client):
    await client.patch("/account", json={"interfaceLanguage": "pt"})

    assert (await client.get("/account")).json()["interfaceLanguage"] == "pt"


async def test_unknown_interface_language_is_refused(client):
    assert (await client.patch("/account", json={"interfaceLanguage": "it"})).status_code == 422


@pytest.mark.parametrize(("days", "expected_status_code"), [(179, 200), (180, 401)])
async def test_token_is_valid_for_180_days(client, clock, days, expected_status_code):
    clock.advance(days=days)

    assert (await client.get("/account")).status_code == expected_status_code

import asyncio

import pytest

from storytrail.profiles.models import Profile

REQUIRED_FIELDS = {"name": "Leo", "avatar": "lion", "birthYear": 2019, "language": "en-US"}


def post_profile(client, **fields):
    return client.post("/profiles", json=REQUIRED_FIELDS | fields)


async def test_required_fields_are_completed_with_defaults(client):
    expected = {
        "lexile": 500,
        "heroName": "Leo",
        "heroPronoun": "they",
        "values": [],
        "font": "standard",
        "quizzesOn": True,
        "autoLevel": True,
        "passageMode": False,
    }

    profile = (await post_profile(client)).json()

    assert {key: profile[key] for key in expected} == expected


async def test_passage_mode_is_on_by_default_at_400(client):
    assert (await post_profile(client, lexile=400)).json()["passageMode"] is True


@pytest.mark.parametrize("name", ["Zoë", "D’Arcy", "João", "Mary-Jane", "Anna Lena"])
async def test_name_is_saved_unchanged(client, name):
    assert (await post_profile(client, name=name)).json()["name"] == name


async def test_name_is_trimmed_and_composed(client):
    assert (await post_profile(client, name=" Zoe\u0308\u200b ")).json()["name"] == "Zoë"


@pytest.mark.parametrize("name", ["", "   ", "x" * 21, "<b>Leo</b>", "---"])
async def test_invalid_name_is_refused(client, name):
    assert (await post_profile(client, name=name)).json()["code"] == "invalid_name"


async def test_blocked_hero_name_is_refused(client):
    assert (await post_profile(client, heroName="Shit")).json()["code"] == "blocked_text"


@pytest.mark.parametrize(
    "fields",
    [
        {"lexile": 525},
        {"lexile": 1450},
        {"birthYear": 2030},
        {"ttsRate": 2},
        {"avatar": "unicorn"},
        {"values": ["kindness", "courage", "honesty", "teamwork"]},
    ],
)
async def test_field_out_of_range_is_refused(client, fields):
    assert (await post_profile(client, **fields)).json()["code"] == "invalid_request"


async def test_first_profile_records_consent(client):
    await post_profile(client)

    assert (await client.get("/account")).json()["consentedAt"] == "2027-01-10T12:00:00Z"


async def test_expired_subscription_cannot_add_a_profile(client, factory, account):
    await factory.set_subscription(account, status="expired")

    assert (await post_profile(client)).status_code == 402


async def test_second_profile_on_individual_plan_asks_for_an_upgrade(client, factory, account, profile):
    await factory.set_subscription(account, plan="individual")

    assert (await post_profile(client)).json()["code"] == "upgrade_required"


async def test_sixth_profile_on_family_plan_is_refused(client, factory, account):
    for _ in range(5):
        await factory.create_profile(account)

    assert (await post_profile(client)).json()["code"] == "profile_limit_reached"


async def test_concurrent_requests_do_not_exceed_the_plan_limit(client, factory):
    await asyncio.gather(*(post_profile(client) for _ in range(9)))

    assert len(await factory.list_rows(Profile)) == 5


async def test_defaults_list_each_birth_year_with_its_level(client):
    defaults = (await client.get("/profile-defaults")).json()

    assert {"birthYear": 2020, "lexile": 250} in defaults["items"]


@pytest.mark.parametrize(("typed", "expected"), [("D´Arcy", "D’Arcy"), ("Mary–Jane", "Mary-Jane")])
async def test_substitute_punctuation_in_a_name_is_normalized(client, typed, expected):
    assert (await post_profile(client, name=typed)).json()["name"] == expected

import asyncio

import pytest


@pytest.fixture
def add_year(client):
    async def add_year(year, **fields):
        return await client.post("/account/adult-birth-years", json={"year": year, **fields})

    return add_year


@pytest.mark.parametrize("year", [1927, 2009])
async def test_first_year_needs_no_code(add_year, year):
    assert (await add_year(year)).json()["adultBirthYears"] == [year]


@pytest.mark.parametrize("year", [1926, 2010, 10**30])
async def test_year_must_give_an_age_of_18_to_100(add_year, year):
    response = await add_year(year)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_birth_year")


async def test_repeating_a_stored_year_changes_nothing(add_year):
    await add_year(1985)

    assert (await add_year(1985)).json()["adultBirthYears"] == [1985]


async def test_only_one_of_two_parallel_years_is_the_first(add_year):
    responses = await asyncio.gather(add_year(1985), add_year(1990))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_second_year_is_added_with_a_mailed_code(add_year, request_code, mailer):
    await add_year(1985)
    await request_code()

    assert (await add_year(1990, code=mailer.last_code)).json()["adultBirthYears"] == [1985, 1990]


async def test_code_mailed_to_another_address_is_refused(add_year, request_code, mailer):
    await add_year(1985)
    await request_code("child@example.com")

    assert (await add_year(1990, code=mailer.last_code)).json()["code"] == "invalid_code"


async def test_invalid_year_does_not_use_up_the_code(add_year, request_code, mailer):
    await add_year(1985)
    await request_code()
    await add_year(2020, code=mailer.last_code)

    assert (await add_year(1990, code=mailer.last_code)).status_code == 200

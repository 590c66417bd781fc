import pytest

from dev.adapters import create_dev_adapters
from dev.prepare import create_missing_database, warn_if_redis_is_missing
from dev.sample_account import create_sample_account
from dev.sample_generator import SampleNodeGenerator
from dev.settings import DevSettings
from storytrail.adapters.openai_generator import OpenAINodeGenerator
from storytrail.profiles.models import Profile
from tests.support.processes import find_free_port


@pytest.mark.parametrize(
    ("api_key", "expected_class"), [("", SampleNodeGenerator), ("any", OpenAINodeGenerator)]
)
async def test_model_api_key_selects_the_generator(monkeypatch, clock, api_key, expected_class):
    monkeypatch.setenv("MODEL_API_KEY", api_key)

    assert type(create_dev_adapters(DevSettings(), clock).generator) is expected_class


def test_missing_postgresql_exits_with_one_line_that_names_the_fix():
    with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL .* Start it, or set DATABASE_URL .*\Z"):
        create_missing_database(f"postgresql://127.0.0.1:{find_free_port()}/storytrail")


def test_missing_redis_is_a_warning(capsys):
    warn_if_redis_is_missing(f"redis://127.0.0.1:{find_free_port()}")

    assert capsys.readouterr().out.startswith("Warning: Redis does not answer.")


async def test_sample_account_is_created_once(database_url, factory):
    settings = DevSettings(database_url=database_url, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    await create_sample_account(settings)
    await create_sample_account(settings)

    profiles = await factory.list_rows(Profile)
    assert {profile.name: profile.story_count for profile in profiles} == {"Maya": 11, "Leo": 5, "Anika": 8}

import pytest

from storytrail.adapters.openai_generator import ModelSettings, OpenAINodeGenerator
from tests.support.model_server import run_model_server


@pytest.fixture(scope="module")
async def running_server():
    async with run_model_server() as server:
        yield server


@pytest.fixture
def model_server(running_server):
    running_server.reset()
    return running_server


@pytest.fixture
async def generator(model_server):
    """The real adapter, connected to the loopback server."""
    generator = OpenAINodeGenerator.from_settings(
        ModelSettings(api_key="test", base_url=model_server.base_url)
    )
    yield generator
    await generator.close()

import pytest

from storytrail.generation.errors import GeneratorUnavailableError
from storytrail.generation.pipeline import generate_validated_node
from tests.support.generation_requests import build_node_request
from tests.support.model_replies import build_moderation


@pytest.mark.parametrize(
    ("scores", "expected"),
    [
        ({"sexual": 0.05, "self-harm": 0.05, "violence": 0.3, "illicit": None}, True),
        ({"sexual/minors": 0.06}, False),
        ({"self-harm/intent": 0.06}, False),
        ({"violence": 0.31}, False),
        ({"future-category": 0.31}, False),
    ],
)
async def test_any_score_above_its_threshold_fails(generator, model_server, scores, expected):
    model_server.moderation_replies.append(build_moderation(2, scores))

    assert await generator.moderate_texts(["A page.", "A choice"]) is expected


async def test_flag_fails_despite_low_scores(generator, model_server):
    model_server.moderation_replies.append(build_moderation(1, is_flagged=True))

    assert await generator.moderate_texts(["A page."]) is False


@pytest.mark.parametrize(
    "reply",
    [500, 404, {"results": []}, build_moderation(1), {"results": [{"flagged": False}]}],
    ids=["outage", "no endpoint", "no results", "too few results", "no scores"],
)
async def test_node_is_withheld_when_moderation_is_unavailable(generator, model_server, reply):
    model_server.moderation_replies.extend([reply, reply])

    with pytest.raises(GeneratorUnavailableError, match="moderation"):
        await generate_validated_node(generator, build_node_request())

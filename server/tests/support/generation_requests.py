"""Factories for generation requests."""

from storytrail.generation.types import DefinitionRequest, EarlierNode, NodeRequest, QuizRequest

_STORY_FIELDS = {
    "lexile": 500,
    "language": "en-US",
    "hero_name": "Mia",
    "hero_pronoun": "she",
    "age_band": "8_to_10",
    "theme": "castle",
    "length_nodes": 5,
}


def build_node_request(**overrides):
    return NodeRequest(**_STORY_FIELDS | {"node_index": 0} | overrides)


def build_quiz_request(**overrides):
    earlier_nodes = [EarlierNode(text="Mia found the way home.")]
    return QuizRequest(**_STORY_FIELDS | {"earlier_nodes": earlier_nodes} | overrides)


def build_definition_request(**overrides):
    return DefinitionRequest(**{"word": "lantern", "lexile": 500, "language": "en-US"} | overrides)

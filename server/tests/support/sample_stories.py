"""Reads whole stories from `SampleNodeGenerator` through the real pipeline."""

from dataclasses import dataclass

from dev.sample_generator import SampleNodeGenerator
from storytrail.generation.pipeline import generate_validated_node, generate_validated_quiz
from storytrail.generation.types import EarlierNode, ValidatedNode
from tests.support.generation_requests import build_node_request, build_quiz_request


@dataclass
class SampleStory:
    fields: dict
    nodes: list[ValidatedNode]
    earlier_nodes: list[EarlierNode]

    @property
    def text(self):
        return "\n\n".join(node.text for node in self.nodes)

    async def generate_quiz(self):
        request = build_quiz_request(**self.fields, earlier_nodes=self.earlier_nodes)
        return await generate_validated_quiz(SampleNodeGenerator(), request)


async def generate_story(*, choice_indexes=(0,), required_words=(), length_nodes=5, **fields):
    """`choice_indexes` repeats as needed; every node requires all of `required_words`."""
    story = SampleStory({"length_nodes": length_nodes, **fields}, [], [])
    for node_index in range(length_nodes):
        request = build_node_request(
            **story.fields,
            node_index=node_index,
            earlier_nodes=story.earlier_nodes,
            required_words=required_words,
        )
        node = await generate_validated_node(SampleNodeGenerator(), request)
        choice_index = choice_indexes[node_index % len(choice_indexes)]
        chosen_choice = None if node.is_ending else node.choices[choice_index]
        story.nodes.append(node)
        story.earlier_nodes.append(
            EarlierNode(text=node.text, choices=node.choices, chosen_choice=chosen_choice)
        )
    return story

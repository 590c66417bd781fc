"""Recovers the scenes and choices of a story from a request; the generator keeps no state."""

from random import Random

from dev.sample_generator.loading import load_plot
from dev.sample_generator.rendering import TextRenderer
from dev.sample_generator.schemas import Plot, Scene
from storytrail.generation.types import StoryRequest


class StoryPath:
    def __init__(self, request: StoryRequest, renderer: TextRenderer) -> None:
        self.plot = load_plot(request.language, request.theme)
        self.scenes = _select_scenes(self.plot, request)
        self._chosen_labels = {
            scene.id: node.chosen_choice
            for scene, node in zip(self.scenes, request.earlier_nodes, strict=False)
        }
        self._renderer = renderer

    def get_choice_labels(self, scene: Scene) -> tuple[str, ...]:
        return tuple(self._renderer.render_label(label) for label in scene.choices)

    def get_choice_index(self, scene_id: str) -> int:
        """Return 0 for an unknown label, which occurs if another generator wrote the node."""
        labels = self.get_choice_labels(next(scene for scene in self.scenes if scene.id == scene_id))
        chosen_label = self._chosen_labels.get(scene_id)
        return labels.index(chosen_label) if chosen_label in labels else 0

    def get_consequence(self, scene: Scene) -> str:
        """Return the template of the paragraph that follows the choice taken in `scene`."""
        return list(scene.choices.values())[self.get_choice_index(scene.id)]


def _select_scenes(plot: Plot, request: StoryRequest) -> list[Scene]:
    """Return `length_nodes` scenes in plot order; `variation_seed` selects the optional ones."""
    optional_ids = [scene.id for scene in plot.scenes if scene.is_optional]
    omitted_ids = Random(request.variation_seed).sample(optional_ids, len(plot.scenes) - request.length_nodes)
    return [scene for scene in plot.scenes if scene.id not in omitted_ids]

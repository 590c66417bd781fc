"""Assembles one node: the consequence of the last choice, the practice words, then the next scene."""

from dev.sample_generator.loading import load_locale
from dev.sample_generator.rendering import TextRenderer
from dev.sample_generator.schemas import BranchParagraph, Scene, ValueParagraph
from dev.sample_generator.story_path import StoryPath
from storytrail.generation.types import NodeCandidate, NodeRequest, Premise
from storytrail.leveling.frequency import exclude_sight_words

MAX_RETRY_NAME_WORD_COUNT = 3


def build_node(request: NodeRequest) -> NodeCandidate:
    if request.feedback:
        request = _simplify_request(request)
    renderer = TextRenderer(request)
    path = StoryPath(request, renderer)
    scene = path.scenes[request.node_index]
    locale = load_locale(request.language)

    if request.is_opening:
        templates = list(path.plot.opening)
    else:
        templates = [path.get_consequence(path.scenes[request.node_index - 1])]
    if request.required_words:
        templates.append(locale.practice_paragraphs[request.node_index])
    templates += _select_paragraphs(scene, path, request)

    words = locale.word_separator.join(locale.quoted_word.format(word) for word in request.required_words)
    title = path.plot.titles[request.variation_seed % len(path.plot.titles)]
    premise = Premise(**{field: renderer.expand_variables(text) for field, text in path.plot.premise})
    return NodeCandidate(
        text=renderer.render_paragraphs(
            templates,
            exclude_sight_words(request.practice_words + request.required_words, request.language),
            words=words,
        ),
        choices=path.get_choice_labels(scene),
        sprite_id=renderer.get_sprite_id(scene.sprite),
        title=renderer.render_label(title) if request.is_opening else None,
        premise=premise if request.is_opening else None,
    )


def _simplify_request(request: NodeRequest) -> NodeRequest:
    """Remove the causes of a rejection: long practice phrases, and a name of many words at a low level."""
    name_words = request.hero_name.split()
    hero_name = name_words[0] if len(name_words) > MAX_RETRY_NAME_WORD_COUNT else request.hero_name
    return request.model_copy(update={"required_words": (), "hero_name": hero_name})


def _select_paragraphs(scene: Scene, path: StoryPath, request: NodeRequest) -> list[str]:
    templates = []
    for paragraph in scene.paragraphs:
        match paragraph:
            case str():
                templates.append(paragraph)
            case ValueParagraph() if paragraph.value in request.values:
                templates.append(paragraph.text)
            case BranchParagraph():
                templates.append(paragraph.variants[path.get_choice_index(paragraph.after)])
    return templates

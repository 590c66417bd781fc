"""Builds a quiz: two questions about the path taken and one that needs inference."""

from random import Random

from dev.sample_generator.loading import load_locale
from dev.sample_generator.rendering import TextRenderer
from dev.sample_generator.story_path import StoryPath
from storytrail.generation.types import QuizQuestion, QuizRequest

PATH_QUESTION_COUNT = 2


def build_quiz(request: QuizRequest) -> list[QuizQuestion]:
    renderer = TextRenderer(request)
    path = StoryPath(request, renderer)
    # The choices are part of the seed, so reading a story again can yield other questions.
    random = Random(f"{request.variation_seed}{[node.chosen_choice for node in request.earlier_nodes]}")

    path_questions = [
        QuizQuestion(
            prompt=renderer.render_label(scene.question.prompt),
            options=tuple(map(renderer.render_label, scene.question.options)),
            correct_index=path.get_choice_index(scene.id),
            explanation=renderer.render_label(
                load_locale(request.language).path_explanation,
                excerpt=next_node.text.partition("\n\n")[0],
            ),
        )
        for scene, next_node in zip(path.scenes, request.earlier_nodes[1:], strict=False)
        if scene.question
    ]
    selected_indexes = sorted(random.sample(range(len(path_questions)), PATH_QUESTION_COUNT))
    inference_question = random.choice(path.plot.inference_questions)
    return [
        *(path_questions[index] for index in selected_indexes),
        QuizQuestion(
            prompt=renderer.render_label(inference_question.prompt),
            options=tuple(map(renderer.render_label, inference_question.options)),
            correct_index=0,
            explanation=renderer.render_label(inference_question.explanation),
        ),
    ]

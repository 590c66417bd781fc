"""Builds a quiz: two questions about the path taken and one that needs inference."""

from random import Random

from dev.sample_generator.rendering import TextRenderer
from dev.sample_generator.schemas import InferenceQuestion, PathQuestion
from dev.sample_generator.story_path import StoryPath
from storytrail.generation.types import QuizQuestion, QuizRequest

PATH_QUESTION_COUNT = 2


def build_quiz(request: QuizRequest) -> list[QuizQuestion]:
    renderer = TextRenderer(request)
    path = StoryPath(request, renderer)
    # The choices are part of the seed, so reading a story again can yield other questions.
    random = Random(f"{request.variation_seed}{[node.chosen_choice for node in request.earlier_nodes]}")

    candidates = [
        (scene.question, path.get_choice_index(scene.id)) for scene in path.scenes if scene.question
    ]
    selected_indexes = sorted(random.sample(range(len(candidates)), PATH_QUESTION_COUNT))
    questions = [
        _render_question(question, choice_index, question.explanations[choice_index], renderer)
        for question, choice_index in (candidates[index] for index in selected_indexes)
    ]
    inference_question = random.choice(path.plot.inference_questions)
    return [*questions, _render_question(inference_question, 0, inference_question.explanation, renderer)]


def _render_question(
    question: PathQuestion | InferenceQuestion, correct_index: int, explanation: str, renderer: TextRenderer
) -> QuizQuestion:
    return QuizQuestion(
        prompt=renderer.render_label(question.prompt),
        options=tuple(renderer.render_label(option) for option in question.options),
        correct_index=correct_index,
        explanation=renderer.render_label(explanation),
    )

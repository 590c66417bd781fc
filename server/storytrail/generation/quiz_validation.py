"""Decides whether a generated quiz or definition may be shown."""

from collections.abc import Sequence

from storytrail.generation.checks import (
    check_blocklist,
    check_distinct_labels,
    check_language,
    require_condition,
)
from storytrail.generation.cleanup import clean_line
from storytrail.generation.types import DefinitionRequest, QuizQuestion, QuizRequest, RejectionReason
from storytrail.leveling.tokenization import count_words

QUESTION_COUNT = 3
OPTION_COUNT = 4
MAX_DEFINITION_LENGTH = 200


def validate_quiz(questions: Sequence[QuizQuestion], request: QuizRequest) -> tuple[QuizQuestion, ...]:
    """Return `questions` as plain text, or raise `GenerationRejectedError`."""
    require_condition(len(questions) == QUESTION_COUNT, RejectionReason.SCHEMA)
    quiz = tuple(_validate_question(question) for question in questions)
    check_distinct_labels([question.prompt for question in quiz])
    check_blocklist(list_quiz_texts(quiz), request.language)
    question_texts = [" ".join(list_quiz_texts([question])) for question in quiz]
    check_language(question_texts, request.language, [request.hero_name])
    return quiz


def list_quiz_texts(questions: Sequence[QuizQuestion]) -> list[str]:
    """Return every generated string of `questions`."""
    return [
        text for question in questions for text in (question.prompt, *question.options, question.explanation)
    ]


def validate_definition(text: str, request: DefinitionRequest) -> str:
    """Return `text` as plain text, or raise `GenerationRejectedError`."""
    definition = clean_line(text)
    require_condition(count_words(definition) > 0, RejectionReason.SCHEMA)
    require_condition(len(definition) <= MAX_DEFINITION_LENGTH, RejectionReason.WORD_COUNT)
    check_blocklist([definition], request.language)
    check_language([definition], request.language, [request.word])
    return definition


def _validate_question(question: QuizQuestion) -> QuizQuestion:
    options = tuple(clean_line(option) for option in question.options)
    explanation = clean_line(question.explanation)
    require_condition(len(options) == OPTION_COUNT, RejectionReason.CHOICE_COUNT)
    require_condition(0 <= question.correct_index < OPTION_COUNT, RejectionReason.SCHEMA)
    require_condition(count_words(explanation) > 0, RejectionReason.SCHEMA)
    check_distinct_labels(options)
    return QuizQuestion(
        prompt=clean_line(question.prompt),
        options=options,
        correct_index=question.correct_index,
        explanation=explanation,
    )

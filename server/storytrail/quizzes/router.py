from uuid import UUID

from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.quizzes import service
from storytrail.quizzes.schemas import AnswersUpdate, QuizResponse
from storytrail.runtime.context import ContextDep

router = APIRouter(prefix="/stories/{story_id}/quiz", tags=["quizzes"])


@router.post("")
async def request_quiz(story_id: UUID, context: ContextDep, caller: CallerDep) -> QuizResponse:
    """Returns the quiz of a story that has its ending. Repeating the request returns the same quiz."""
    quiz = await service.request_quiz(context, account_id=caller.account_id, story_id=story_id)
    return QuizResponse.model_validate(quiz)


@router.put("/answers")
async def save_answers(
    story_id: UUID, body: AnswersUpdate, context: ContextDep, caller: CallerDep
) -> QuizResponse:
    """Takes the answers from the first question on. A stored answer never changes."""
    quiz = await service.save_answers(
        context, account_id=caller.account_id, story_id=story_id, answers=body.answers
    )
    return QuizResponse.model_validate(quiz)

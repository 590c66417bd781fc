from functools import partial
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import NotFoundError
from storytrail.profiles.access import require_generation_access
from storytrail.quizzes.models import Quiz
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story
from storytrail.stories.draft_inputs import DraftInput, build_draft_input
from storytrail.stories.drafts import find_draft_content
from storytrail.stories.errors import StoryNotFinishedError
from storytrail.stories.models import StoryStatus
from storytrail.stories.on_demand import serve_from_draft
from storytrail.stories.state import StoryState

_SELECT_QUIZ = select(Quiz).where(Quiz.story_id == bindparam("story_id"))


async def find_quiz(session: AsyncSession, story_id: UUID) -> Quiz | None:
    return (await session.exec(_SELECT_QUIZ, params={"story_id": story_id})).first()


async def request_quiz(context: Context, *, account_id: UUID, story_id: UUID) -> Quiz:
    """Return the story's quiz, and generate it first unless it or its draft exists."""
    async with context.database.read() as session:
        story = await get_owned_story(session, account_id=account_id, story_id=story_id)
        quiz = await find_quiz(session, story_id)
    if quiz is not None:
        return quiz
    if not story.has_ending:
        raise StoryNotFinishedError(f"story {story_id} has no ending yet")
    await require_generation_access(context, account_id=account_id, profile_id=story.profile_id)
    return await serve_from_draft(
        context, account_id=account_id, story=story, promote_draft=partial(_promote_draft, context)
    )


async def save_answers(context: Context, *, account_id: UUID, story_id: UUID, answers: list[int]) -> Quiz:
    """Store the answers to the questions that have none yet, and score the quiz once all are answered."""
    async with context.database.begin() as session:
        await get_owned_story(session, account_id=account_id, story_id=story_id, for_update=True)
        quiz = await find_quiz(session, story_id)
        if quiz is None:
            raise NotFoundError(f"story {story_id} has no quiz")
        quiz.answers = [*quiz.answers, *answers[len(quiz.answers) :]]
        if len(quiz.answers) == len(quiz.questions):
            quiz.score = sum(
                answer == question["correct_index"]
                for answer, question in zip(quiz.answers, quiz.questions, strict=True)
            )
    return quiz


async def _promote_draft(context: Context, session: AsyncSession, state: StoryState) -> Quiz | DraftInput:
    story = state.story
    if quiz := await find_quiz(session, story.id):
        return quiz
    draft_input = build_draft_input(state, None, context.clock.now())
    content = await find_draft_content(session, draft_input)
    if content is None:
        return draft_input

    # The draft stays until it expires, so that a later job finds it and does not generate another.
    quiz = Quiz(story_id=story.id, questions=content["questions"])
    session.add(quiz)
    if story.status == StoryStatus.FAILED:
        story.status = StoryStatus.IN_PROGRESS
    return quiz

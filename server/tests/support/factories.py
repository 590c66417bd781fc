"""Inserts rows for a test's arrangement."""

from datetime import timedelta
from uuid import uuid4

from sqlmodel import select

from storytrail.accounts.models import Account
from storytrail.accounts.tokens import issue_token
from storytrail.practice_words.models import PracticeWord
from storytrail.profiles.models import Profile
from storytrail.quizzes.models import Quiz
from storytrail.reading_sessions.models import ReadingSession
from storytrail.stories.models import Story, StoryNode
from storytrail.subscriptions.models import Subscription


class Factory:
    def __init__(self, context):
        self.context = context

    @property
    def now(self):
        return self.context.clock.now()

    async def save(self, record):
        async with self.context.database.begin() as session:
            return await session.merge(record)

    async def list_rows(self, model, *conditions):
        async with self.context.database.read() as session:
            return (await session.exec(select(model).where(*conditions))).all()

    async def create_account(self, **fields):
        email = fields.pop("email", f"{uuid4().hex}@example.com")
        return await self.save(Account(auth_subject=email, email=email, created_at=self.now, **fields))

    async def create_headers(self, account):
        async with self.context.database.begin() as session:
            return {"Authorization": f"Bearer {issue_token(self.context, session, account_id=account.id)}"}

    async def set_subscription(self, account, **fields):
        defaults = {
            "plan": "family",
            "status": "active",
            "store": "app_store",
            "external_id": uuid4().hex,
            "current_period_end": self.now + timedelta(days=365),
        }
        return await self.save(Subscription.model_validate({"account_id": account.id, **defaults, **fields}))

    async def create_profile(self, account, **fields):
        defaults = {
            "name": "Maya",
            "hero_name": "Maya",
            "avatar": "panda",
            "birth_year": 2019,
            "language": "en-US",
            "lexile": 500,
            "confirmed_lexile": fields.get("lexile", 500),
            "created_at": self.now,
        }
        return await self.save(Profile.model_validate({"account_id": account.id, **defaults, **fields}))

    async def create_word(self, profile, word="lantern", **fields):
        defaults = {"folded_word": word.lower(), "language": profile.language, "created_at": self.now}
        return await self.save(
            PracticeWord.model_validate({"profile_id": profile.id, "word": word, **defaults, **fields})
        )

    async def create_story(self, profile, *, node_count=5, **fields):
        """Insert a five-node story with its first node_count nodes. By default it has its ending."""
        defaults = {
            "title": "The Moon Lantern" if node_count else None,
            "theme": "space",
            "length_nodes": 5,
            "lexile_at_start": profile.lexile,
            "language": profile.language,
            "hero_name": profile.hero_name,
            "hero_pronoun": profile.hero_pronoun,
            "status": "in_progress" if node_count else "generating",
            "created_at": self.now,
            "last_read_at": self.now,
        }
        story = await self.save(
            Story.model_validate({"profile_id": profile.id, "node_count": node_count, **defaults, **fields})
        )
        async with self.context.database.begin() as session:
            session.add_all(_build_node(story, index) for index in range(node_count))
        return story

    async def create_quiz(self, story, *, score=None):
        """Insert a quiz whose correct option is always the first, answered to give score."""
        question = {
            "prompt": "Who?",
            "options": ["A", "B", "C", "D"],
            "correct_index": 0,
            "explanation": "A.",
        }
        answers = [] if score is None else [0] * score + [1] * (3 - score)
        return await self.save(
            Quiz(story_id=story.id, questions=[question] * 3, answers=answers, score=score)
        )

    async def create_reading_session(self, story, *, wpm=100, active_seconds=60, **fields):
        defaults = {
            "started_at": self.now - timedelta(seconds=active_seconds),
            "ended_at": self.now,
            "words_read": round(wpm * active_seconds / 60),
            "listened_word_count": 0,
            "is_measured": True,
        }
        identity = {"profile_id": story.profile_id, "story_id": story.id}
        return await self.save(
            ReadingSession(**identity, wpm=wpm, active_seconds=active_seconds, **{**defaults, **fields})
        )


def _build_node(story, index):
    is_ending = index == story.length_nodes - 1
    return StoryNode(
        story_id=story.id,
        index=index,
        text=f"{story.hero_name} walks on. This is page {index + 1}.",
        word_count=7,
        choices=[] if is_ending else [{"id": "a", "label": "Go left"}, {"id": "b", "label": "Go right"}],
        chosen_choice_id="a" if index < story.node_count - 1 else None,
        is_ending=is_ending,
        sprite_id="robot",
        estimated_lexile=story.lexile_at_start,
    )

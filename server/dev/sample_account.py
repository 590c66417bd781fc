"""An account with three readers and six weeks of history, created through the API with a moving clock."""

import random
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

import httpx
from sqlmodel import select

from dev.adapters import create_dev_adapters
from dev.app import create_dev_app
from dev.sample_generator import SampleNodeGenerator
from dev.settings import DevSettings
from storytrail.accounts.models import Account
from storytrail.core.enums import Theme
from storytrail.practice_words.tasks import write_definition
from storytrail.runtime.context import Context

EMAIL = "demo@example.com"
ADULT_BIRTH_YEAR = 1985
HISTORY_DURATION = timedelta(weeks=6)


@dataclass(frozen=True)
class SampleReader:
    age: int
    fields: dict[str, Any]
    words: list[str]
    first_wpm: int
    # One completed story per entry.
    quiz_scores: list[int]


READERS = [
    SampleReader(
        age=8,
        fields={
            "name": "Maya",
            "avatar": "cat-face",
            "language": "en-US",
            "lexile": 450,
            "heroPronoun": "she",
            "values": ["kindness", "curiosity"],
        },
        words=["lantern", "glimmer", "courage", "enormous", "whisper"],
        first_wpm=72,
        quiz_scores=[2, 2, 3, 2, 2, 1, 3, 2, 2, 3],
    ),
    SampleReader(
        age=6,
        fields={
            "name": "Leo",
            "avatar": "lion",
            "language": "en-GB",
            "heroPronoun": "he",
            "font": "dyslexic",
            "values": ["courage"],
        },
        words=["whisper"],
        first_wpm=34,
        quiz_scores=[2, 3, 2, 2],
    ),
    SampleReader(
        age=10,
        fields={
            "name": "Anika",
            "avatar": "frog",
            "language": "de",
            "heroPronoun": "she",
            "values": ["teamwork", "honesty"],
        },
        words=["Laterne"],
        first_wpm=118,
        quiz_scores=[2, 3, 2, 2, 3, 2, 2],
    ),
]


@dataclass
class SettableClock:
    time: datetime

    def now(self) -> datetime:
        return self.time


class SilentJobQueue:
    """The history needs no drafts."""

    async def enqueue(
        self, job_name: str, *, delay_seconds: float = 0, is_urgent: bool = False, **arguments: str
    ) -> None:
        return None


class HistoryWriter:
    def __init__(self, client: httpx.AsyncClient, context: Context, clock: SettableClock) -> None:
        self._client = client
        self._context = context
        self._clock = clock
        self._start_time = clock.time
        self._random = random.Random(7)

    async def create_account(self) -> None:
        await self._send("POST", "/auth/code", email=EMAIL)
        code = self._context.adapters.generate_sign_in_code()
        credentials = await self._send("POST", "/auth/verify", email=EMAIL, code=code)
        self._client.headers["Authorization"] = f"Bearer {credentials['token']}"
        await self._send("POST", "/dev/subscription", plan="family", status="active")
        await self._send("POST", "/account/adult-birth-years", year=ADULT_BIRTH_YEAR)

    async def create_reader(self, reader: SampleReader, *, reader_index: int) -> None:
        self._clock.time = self._start_time + timedelta(minutes=reader_index)
        birth_year = (self._start_time + HISTORY_DURATION).year - reader.age
        profile = await self._send("POST", "/profiles", birthYear=birth_year, **reader.fields)
        interval = HISTORY_DURATION / len(reader.quiz_scores)
        for index, quiz_score in enumerate(reader.quiz_scores):
            self._clock.time = self._start_time + interval * (index + 0.8)
            if index % 2 == 0 and index // 2 < len(reader.words):
                word = await self._send(
                    "POST", f"/profiles/{profile['id']}/words", word=reader.words[index // 2]
                )
                await write_definition(self._context, word_id=word["id"])
            story_id, word_count = await self._read_story(profile["id"], index + reader_index, node_count=5)
            wpm = reader.first_wpm * (1 + 0.035 * index) + self._random.uniform(-3, 3)
            await self._complete_story(story_id, word_count=word_count, wpm=wpm, quiz_score=quiz_score)
        await self._read_story(profile["id"], len(reader.quiz_scores) + reader_index, node_count=2)

    async def _read_story(self, profile_id: str, theme_index: int, *, node_count: int) -> tuple[str, int]:
        """Generate node_count nodes of a short story. Return its id and word count."""
        theme = list(Theme)[theme_index % len(Theme)]
        story = await self._send("POST", f"/profiles/{profile_id}/stories", theme=theme, lengthNodes=5)
        path = f"/stories/{story['id']}"
        nodes = [await self._send("POST", f"{path}/nodes", index=0)]
        for index in range(1, node_count):
            choice = self._random.choice(nodes[-1]["choices"])
            nodes.append(await self._send("POST", f"{path}/nodes", index=index, choiceId=choice["id"]))
        self._clock.time += timedelta(minutes=30)
        await self._send(
            "PUT", f"{path}/position", nodeIndex=node_count - 1, readAt=self._clock.time.isoformat()
        )
        return story["id"], sum(node["wordCount"] for node in nodes)

    async def _complete_story(self, story_id: str, *, word_count: int, wpm: float, quiz_score: int) -> None:
        active_seconds = round(60 * word_count / wpm)
        await self._send(
            "PUT",
            f"/reading-sessions/{uuid4()}",
            storyId=story_id,
            startedAt=(self._clock.time - timedelta(seconds=active_seconds)).isoformat(),
            endedAt=self._clock.time.isoformat(),
            wordsRead=word_count,
            activeSeconds=active_seconds,
        )
        quiz = await self._send("POST", f"/stories/{story_id}/quiz")
        answers = [
            question["correctIndex"] if index < quiz_score else (question["correctIndex"] + 1) % 4
            for index, question in enumerate(quiz["questions"])
        ]
        await self._send("PUT", f"/stories/{story_id}/quiz/answers", answers=answers)
        await self._send("POST", f"/stories/{story_id}/completion")

    async def _send(self, method: str, path: str, **body: object) -> Any:
        response = (await self._client.request(method, path, json=body)).raise_for_status()
        return response.json() if response.content else None


async def create_sample_account(settings: DevSettings) -> None:
    """Create the account unless it exists. It never calls the model provider."""
    clock = SettableClock(datetime.now(UTC) - HISTORY_DURATION)
    adapters = replace(
        create_dev_adapters(settings, clock), generator=SampleNodeGenerator(), job_queue=SilentJobQueue()
    )
    app = create_dev_app(settings, adapters)
    context: Context = app.state.context
    async with context.database.read() as session:
        account_id = await session.scalar(select(Account.id).where(Account.email == EMAIL))
    if account_id is None:
        async with httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://localhost"
        ) as client:
            writer = HistoryWriter(client, context, clock)
            await writer.create_account()
            for reader_index, reader in enumerate(READERS):
                await writer.create_reader(reader, reader_index=reader_index)
    await context.close()

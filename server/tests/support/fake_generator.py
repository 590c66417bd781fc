"""A scriptable `NodeGenerator` that returns canned 150-word nodes."""

import asyncio
from collections import deque

from storytrail.generation.errors import GenerationRejectedError, GeneratorUnavailableError
from storytrail.generation.sprites import SPRITE_IDS
from storytrail.generation.types import NodeCandidate, Rejection, RejectionReason
from tests.support.canned_text import (
    CANNED_PREMISE,
    get_vocabulary,
    write_choices,
    write_quiz,
    write_sentences,
)


def build_candidate(request, omitted_words=(), **overrides):
    """Return a valid node for `request` that names the hero, the choice taken and the required words."""
    choices_taken = [node.chosen_choice for node in request.earlier_nodes[-1:] if node.chosen_choice]
    words = [word for word in request.required_words if word not in omitted_words]
    # One unit, so that no phrase is capitalized as the start of a sentence.
    opening = " ".join([request.hero_name, *choices_taken, *words])
    sprite_ids = SPRITE_IDS[request.theme]
    fields = {
        "text": " ".join(write_sentences(request.language, request.lexile, (opening,))),
        "choices": () if request.is_ending else write_choices(request.language, request.node_index),
        "sprite_id": sprite_ids[request.node_index % len(sprite_ids)],
        "title": get_vocabulary(request.language).title if request.is_opening else None,
        "premise": CANNED_PREMISE if request.is_opening else None,
    }
    return NodeCandidate(**fields | overrides)


class FakeNodeGenerator:
    """Records one request per attempt. The pipeline makes two attempts per generation."""

    def __init__(self):
        self.node_requests = []
        self.quiz_requests = []
        self.definition_requests = []
        self.moderated_texts = []
        self.is_unavailable = False
        self.is_flagging = False
        self.omitted_words = set()
        self._scripted_outcomes = deque()
        self._release = None
        self._call_count = 0
        self._call_started = asyncio.Condition()

    def reply_next(self, *outcomes):
        """Script the next attempts: an exception is raised, anything else is returned."""
        self._scripted_outcomes.extend(outcomes)

    def reject_next(self, count=2):
        rejection = Rejection(reason=RejectionReason.SCHEMA)
        self.reply_next(*(GenerationRejectedError(rejection) for _ in range(count)))

    def fail_next(self, count=2):
        self.reply_next(*(GeneratorUnavailableError("scripted failure") for _ in range(count)))

    def block(self):
        """Make generate calls wait until the returned event is set."""
        self._release = asyncio.Event()
        return self._release

    async def wait_for_calls(self, count):
        """Return once `count` generate calls in all have started."""
        async with self._call_started:
            await self._call_started.wait_for(lambda: self._call_count >= count)

    async def generate_node(self, request):
        self.node_requests.append(request)
        return await self._reply(build_candidate(request, self.omitted_words))

    async def generate_quiz(self, request):
        self.quiz_requests.append(request)
        return await self._reply(write_quiz(request.language))

    async def generate_definition(self, request):
        self.definition_requests.append(request)
        return await self._reply(get_vocabulary(request.language).definition)

    async def moderate_texts(self, texts, *, hero_name=None):
        self.moderated_texts.extend(texts)
        return not self.is_flagging

    async def _reply(self, default_outcome):
        async with self._call_started:
            self._call_count += 1
            self._call_started.notify_all()
        if self._release is not None:
            await self._release.wait()
        if self.is_unavailable:
            raise GeneratorUnavailableError("scripted outage")
        outcome = self._scripted_outcomes.popleft() if self._scripted_outcomes else default_outcome
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

"""Jobs that write the definitions of practice words."""

from uuid import UUID

import structlog
from sqlmodel import col, select, update

from storytrail.generation.errors import GenerationRejectedError, GeneratorUnavailableError
from storytrail.generation.pipeline import generate_validated_definition
from storytrail.generation.types import DefinitionRequest
from storytrail.practice_words.models import PracticeWord
from storytrail.practice_words.selection import contains_profile_name
from storytrail.practice_words.service import enqueue_definition, publish_words_change
from storytrail.profiles.models import Profile
from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job
from storytrail.subscriptions.entitlement import get_entitlement
from storytrail.subscriptions.models import Subscription
from storytrail.subscriptions.rules import ENTITLED_STATUSES

logger = structlog.get_logger()

MAX_DEFINITION_ATTEMPTS = 3
_SWEEP_BATCH_SIZE = 200
_NEEDS_DEFINITION = col(PracticeWord.definition).is_(None) & (
    col(PracticeWord.definition_attempt_count) < MAX_DEFINITION_ATTEMPTS
)


async def write_definition(context: Context, *, word_id: str) -> None:
    is_pending_word = _NEEDS_DEFINITION & (col(PracticeWord.id) == UUID(word_id))
    async with context.database.read() as session:
        row = (await session.exec(select(PracticeWord, Profile).join(Profile).where(is_pending_word))).first()
    if row is None:
        return
    word, profile = row
    if not (await get_entitlement(context, profile.account_id)).is_entitled:
        return

    try:
        definition = await _generate_definition(context, word, profile)
    except GeneratorUnavailableError:
        logger.warning("definition_postponed", word_id=word_id)
        return

    # The condition keeps a definition that the adult wrote in the meantime.
    async with context.database.begin() as session:
        await session.exec(
            update(PracticeWord)
            .where(is_pending_word)
            .values(
                definition=definition, definition_attempt_count=col(PracticeWord.definition_attempt_count) + 1
            )
        )
    if definition:
        await publish_words_change(context, account_id=profile.account_id, profile_id=profile.id)


async def _generate_definition(context: Context, word: PracticeWord, profile: Profile) -> str | None:
    if contains_profile_name(word, profile):
        return None
    request = DefinitionRequest(word=word.word, lexile=profile.lexile, language=word.language)
    try:
        return await generate_validated_definition(
            context.adapters.generator, request, timeout_seconds=context.settings.generation_timeout_seconds
        )
    except GenerationRejectedError:
        return None


async def enqueue_missing_definitions(context: Context) -> None:
    """Recover definitions whose job was lost, rejected or postponed."""
    async with context.database.read() as session:
        word_ids = await session.exec(
            select(PracticeWord.id)
            .join(Profile)
            .join(Subscription, col(Subscription.account_id) == Profile.account_id)
            .where(
                _NEEDS_DEFINITION,
                col(Subscription.status).in_(ENTITLED_STATUSES),
            )
            .order_by(col(PracticeWord.created_at).desc())
            .limit(_SWEEP_BATCH_SIZE)
        )
    for word_id in word_ids:
        await enqueue_definition(context, word_id)


JOBS = [Job(write_definition), Job(enqueue_missing_definitions, interval_minutes=10)]

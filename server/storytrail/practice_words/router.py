from uuid import UUID

from fastapi import APIRouter

from storytrail.accounts.dependencies import CallerDep
from storytrail.practice_words import service
from storytrail.practice_words.schemas import (
    PracticeWordBatchCreate,
    PracticeWordBatchResponse,
    PracticeWordCreate,
    PracticeWordList,
    PracticeWordResponse,
    PracticeWordUpdate,
    RejectedWord,
)
from storytrail.runtime.context import ContextDep

router = APIRouter(tags=["practice_words"])


@router.get("/profiles/{profile_id}/words")
async def list_words(context: ContextDep, caller: CallerDep, profile_id: UUID) -> PracticeWordList:
    words = await service.list_words(context, account_id=caller.account_id, profile_id=profile_id)
    return PracticeWordList.model_validate({"items": words})


@router.post("/profiles/{profile_id}/words", status_code=201)
async def add_word(
    context: ContextDep, caller: CallerDep, profile_id: UUID, body: PracticeWordCreate
) -> PracticeWordResponse:
    word = await service.add_word(
        context, account_id=caller.account_id, profile_id=profile_id, text=body.word
    )
    return PracticeWordResponse.model_validate(word)


@router.post("/profiles/{profile_id}/words/batch")
async def add_words(
    context: ContextDep, caller: CallerDep, profile_id: UUID, body: PracticeWordBatchCreate
) -> PracticeWordBatchResponse:
    """Adds the valid words and names the others."""
    added, rejected = await service.add_words(
        context, account_id=caller.account_id, profile_id=profile_id, texts=body.words
    )
    return PracticeWordBatchResponse(
        items=[PracticeWordResponse.model_validate(word) for word in added],
        rejected=[RejectedWord(word=text, code=error.code) for text, error in rejected],
    )


@router.patch("/words/{word_id}")
async def update_word(
    context: ContextDep, caller: CallerDep, word_id: UUID, body: PracticeWordUpdate
) -> PracticeWordResponse:
    word = await service.update_definition(
        context, account_id=caller.account_id, word_id=word_id, definition=body.definition
    )
    return PracticeWordResponse.model_validate(word)


@router.delete("/words/{word_id}", status_code=204)
async def delete_word(context: ContextDep, caller: CallerDep, word_id: UUID) -> None:
    await service.delete_word(context, account_id=caller.account_id, word_id=word_id)

from datetime import datetime
from uuid import UUID

from storytrail.core.enums import Language
from storytrail.core.schemas import ApiModel


class AccountResponse(ApiModel):
    id: UUID
    email: str
    interface_language: Language
    consented_at: datetime | None
    adult_birth_years: list[int]
    created_at: datetime


class AccountUpdate(ApiModel):
    interface_language: Language

from typing import Annotated
from uuid import UUID

from pydantic import Field

from storytrail.core.enums import Language
from storytrail.core.schemas import ApiModel

EmailText = Annotated[str, Field(max_length=320)]
CodeText = Annotated[str, Field(max_length=100)]


class SendCodeRequest(ApiModel):
    email: EmailText
    language: Language = Language.EN_US


class SignInRequest(ApiModel):
    email: EmailText
    code: CodeText
    language: Language = Field(default=Language.EN_US, description="The interface language of a new account.")


class SignInResponse(ApiModel):
    token: str
    account_id: UUID


class AdultBirthYearRequest(ApiModel):
    year: int
    code: CodeText | None = None

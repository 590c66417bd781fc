"""What the App Store and Google Play adapters share."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, PlainValidator, ValidationError
from pydantic.alias_generators import to_camel

from storytrail.core.enums import Plan
from storytrail.runtime.account_protocols import StoreUnavailableError

PLANS_BY_PRODUCT_ID = {
    "storytrail.individual.monthly": Plan.INDIVIDUAL,
    "storytrail.family.monthly": Plan.FAMILY,
}


def _load_private_key(algorithm: str, pem: str) -> jwt.Key:
    """Accept `\\n` for a line break, since many environments hold only one line per value."""
    try:
        return jwt.Key.load(pem.replace("\\n", "\n"), algorithm)
    except jwt.InvalidKeyError as error:
        raise ValueError(f"must be a PEM private key for {algorithm}") from error


EcPrivateKey = Annotated[jwt.Key, PlainValidator(lambda pem: _load_private_key("ES256", pem))]
RsaPrivateKey = Annotated[jwt.Key, PlainValidator(lambda pem: _load_private_key("RS256", pem))]


class StoreReply(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


@contextmanager
def translate_store_errors(store_name: str) -> Iterator[None]:
    """The original message is left out, because its URL holds the purchase token."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        raise StoreUnavailableError(f"{store_name} answered {error.response.status_code}") from error
    except (httpx.HTTPError, ValidationError, jwt.InvalidTokenError) as error:
        raise StoreUnavailableError(f"{store_name} failed with {type(error).__name__}") from error


def parse_account_id(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None

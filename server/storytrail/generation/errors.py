"""Errors of story generation. No message holds generated text, so all are safe to log."""

from storytrail.generation.types import Rejection


class GenerationError(Exception):
    """Base class of the two ways in which generation fails."""


class GenerationRejectedError(GenerationError):
    """The provider answered, but the output must not be shown."""

    def __init__(self, rejection: Rejection) -> None:
        super().__init__(f"generated output was rejected: reason={rejection.reason}")
        self.rejection = rejection


class GeneratorUnavailableError(GenerationError):
    """The provider or its moderation is unreachable, failed, or missed the deadline."""

from storytrail.core.errors import ApiError


class InvalidWordError(ApiError):
    status_code = 422
    code = "invalid_word"


class WordTooLongError(ApiError):
    status_code = 422
    code = "word_too_long"


class DuplicateWordError(ApiError):
    status_code = 409
    code = "duplicate_word"


class WordLimitReachedError(ApiError):
    status_code = 409
    code = "word_limit_reached"

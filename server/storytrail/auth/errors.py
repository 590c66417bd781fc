from storytrail.core.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"


class EmailLockedError(ApiError):
    status_code = 429
    code = "email_locked"


class TooManyCodeRequestsError(ApiError):
    status_code = 429
    code = "too_many_code_requests"


class InvalidBirthYearError(ApiError):
    status_code = 422
    code = "invalid_birth_year"

from storytrail.core.errors import ApiError


class ChoiceConflictError(ApiError):
    status_code = 409
    code = "choice_conflict"


class StoryReportedError(ApiError):
    status_code = 409
    code = "story_reported"


class StoryNotFinishedError(ApiError):
    status_code = 409
    code = "story_not_finished"


class StoryLimitReachedError(ApiError):
    status_code = 429
    code = "story_limit_reached"


class GenerationFailedError(ApiError):
    status_code = 502
    code = "generation_failed"


class GenerationUnavailableError(ApiError):
    status_code = 503
    code = "generator_unavailable"

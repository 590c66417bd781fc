from storytrail.core.errors import ApiError


class InvalidNameError(ApiError):
    status_code = 422
    code = "invalid_name"


class UpgradeRequiredError(ApiError):
    status_code = 409
    code = "upgrade_required"


class ProfileLimitReachedError(ApiError):
    status_code = 409
    code = "profile_limit_reached"


class ProfileNotInPlanError(ApiError):
    status_code = 402
    code = "profile_not_in_plan"

from rest_framework.exceptions import APIException


class ApiError(APIException):
    """An error with a stable `default_code` and a `default_detail` that users can read."""

    status_code = 400
    # The request field, in its JSON spelling, that the message also belongs to.
    field_name: str | None = None

    def get_extra_properties(self) -> dict[str, str]:
        return {}


class TooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"
    default_detail = "That is too large to send."


class UnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"
    default_detail = "Milktrail is unavailable right now. Please try again soon."

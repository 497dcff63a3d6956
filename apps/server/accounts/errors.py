from rest_framework.exceptions import AuthenticationFailed

from core.errors import ApiError


class InvalidTokenError(AuthenticationFailed):
    default_code = "not_authenticated"
    default_detail = "Please sign in again."


class AccountDeletedError(AuthenticationFailed):
    default_code = "account_deleted"
    default_detail = "This account was deleted."


class InvalidCredentialsError(ApiError):
    default_code = "invalid_credentials"
    default_detail = "That email and password don’t match."


class EmailTakenError(ApiError):
    default_code = "email_taken"
    default_detail = "There is already an account with this email."
    field_name = "email"


class EmailConfirmedError(ApiError):
    default_code = "invalid"
    default_detail = "Your email is already confirmed, so it can’t be changed."
    field_name = "email"


class LinkInvalidError(ApiError):
    default_code = "link_invalid"
    default_detail = "This link doesn’t work. Ask for a new one."


class LinkExpiredError(ApiError):
    default_code = "link_expired"
    default_detail = "This link has expired. Ask for a new one."


class LinkUsedError(ApiError):
    default_code = "link_used"
    default_detail = "This link was already used. Ask for a new one."

"""Converts exceptions to the API's one error shape: `{code, message, fields}`."""

import logging
from collections.abc import Iterator
from typing import Any

import kombu.exceptions
import redis
from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.db import OperationalError
from rest_framework import exceptions, views
from rest_framework.response import Response
from rest_framework.settings import api_settings

from core.errors import ApiError, TooLargeError, UnavailableError
from core.fields import FUTURE_TIME_CODE

logger = logging.getLogger(__name__)

SIZE_ERRORS = (RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent)
OUTAGE_ERRORS = (OperationalError, redis.RedisError, kombu.exceptions.OperationalError)


def build_error_body(
    code: str, message: str, fields: dict[str, list[str]] | None = None
) -> dict[str, object]:
    return {"code": code, "message": message, "fields": fields or {}}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, SIZE_ERRORS):
        error = TooLargeError()
    elif isinstance(error, OUTAGE_ERRORS):
        logger.error("A backing service is unreachable.", exc_info=error)
        error = UnavailableError()

    response = views.exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = _describe_error(error)
    return response


def _describe_error(error: exceptions.APIException) -> dict[str, object]:
    if isinstance(error, exceptions.ValidationError):
        return _describe_validation_error(error)
    message = str(error.detail)
    if isinstance(error, ApiError):
        fields = {error.field_name: [message]} if error.field_name else None
        return build_error_body(error.default_code, message, fields) | error.get_extra_properties()
    if isinstance(error, exceptions.Throttled):
        return build_error_body("throttled", "Too many tries. Please wait a while and try again.")
    if isinstance(error, exceptions.ParseError):
        return build_error_body("invalid", message)
    return build_error_body(error.default_code, message)


def _describe_validation_error(error: exceptions.ValidationError) -> dict[str, object]:
    details = list(_flatten_details(error.detail))
    fields: dict[str, list[str]] = {}
    for path, detail in details:
        if path:
            fields.setdefault(".".join(path), []).append(str(detail))
    # The phone retries `future_time`, so the code applies only when every error has it.
    is_future_time = all(detail.code == FUTURE_TIME_CODE for _, detail in details)
    _, first_detail = details[0]
    return build_error_body(
        FUTURE_TIME_CODE if is_future_time else "invalid", str(first_detail), fields
    )


def _flatten_details(
    detail: object, path: tuple[str, ...] = ()
) -> Iterator[tuple[tuple[str, ...], exceptions.ErrorDetail]]:
    if isinstance(detail, exceptions.ErrorDetail):
        yield path, detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_details(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, exceptions.ErrorDetail)
            yield from _flatten_details(child, path if is_message else (*path, str(index)))

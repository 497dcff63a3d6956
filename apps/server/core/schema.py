from typing import Any

from core.serializers import ErrorSerializer

ERROR_RESPONSES: dict[Any, Any] = {"4XX": ErrorSerializer, "5XX": ErrorSerializer}


def describe_responses(serializer: object = None) -> dict[Any, Any]:
    """Return an operation's OpenAPI responses: 200 with `serializer`, or 204, and the errors."""
    return {204 if serializer is None else 200: serializer, **ERROR_RESPONSES}

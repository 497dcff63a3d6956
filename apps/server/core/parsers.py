from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

JSON_MAX_DEPTH = 16


class DepthLimitedJSONParser(JSONParser):
    """Refuses nesting that would raise `RecursionError` while parsing or in an error message."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        message = f"JSON is nested deeper than {JSON_MAX_DEPTH} levels."
        try:
            # Omitting `parser_context` decodes as UTF-8, whatever charset the request declares.
            data = super().parse(stream, media_type)
        except RecursionError as error:
            raise ParseError(message) from error
        if _is_deeper_than(data, JSON_MAX_DEPTH):
            raise ParseError(message)
        return data


def _is_deeper_than(value: object, depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return depth == 0 or any(_is_deeper_than(child, depth - 1) for child in children)

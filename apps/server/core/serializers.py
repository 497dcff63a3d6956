from typing import Any

from rest_framework import serializers


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

    Renaming the fields once is much cheaper than rewriting every key of a large response.
    """

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields

    @classmethod
    def parse_data(cls, data: object) -> dict[str, Any]:
        """Return the validated values of `data`, or raise `ValidationError`."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    existing_id = serializers.UUIDField(
        required=False, help_text="With `duplicate_trigger_name`: the trigger that has the name."
    )

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would shadow `Serializer.fields`.
        messages_by_path = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            help_text="Messages by field path, such as `foods.0.name`.",
        )
        return super().get_fields() | {"fields": messages_by_path}


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()

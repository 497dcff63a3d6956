from typing import Any

from rest_framework import serializers

from core import limits
from core.fields import TimestampField
from core.serializers import CamelCaseSerializer

LINK_CODE_MAX_LENGTH = 200


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=limits.EMAIL_MAX_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class EmailSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()


class PasswordSerializer(CamelCaseSerializer):
    password = serializers.CharField(
        min_length=limits.PASSWORD_MIN_LENGTH,
        max_length=limits.PASSWORD_MAX_LENGTH,
        trim_whitespace=False,
    )


class SignUpSerializer(EmailSerializer, PasswordSerializer):
    pass


class LoginSerializer(EmailSerializer):
    password = serializers.CharField(max_length=limits.PASSWORD_MAX_LENGTH, trim_whitespace=False)


class LinkCodeSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=LINK_CODE_MAX_LENGTH)


class AccountUpdateSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(required=False)
    disclaimer_accepted_at = TimestampField(required=False)


class AccountSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    is_email_confirmed = serializers.BooleanField()
    has_password = serializers.BooleanField(source="has_usable_password")
    created_at = TimestampField()
    trial_ends_at = TimestampField()
    pro_expires_at = TimestampField(allow_null=True)
    disclaimer_accepted_at = TimestampField(allow_null=True)


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    account = AccountSerializer()

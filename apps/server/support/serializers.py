from rest_framework import serializers

from core.limits import SUPPORT_MESSAGE_MAX_LENGTH
from core.serializers import CamelCaseSerializer


class SupportMessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    message = serializers.CharField(max_length=SUPPORT_MESSAGE_MAX_LENGTH)

from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class TokenMessageSerializer(CamelCaseSerializer):
    token = serializers.CharField()

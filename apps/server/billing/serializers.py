from rest_framework import serializers

from core.serializers import CamelCaseSerializer

RECEIPT_MAX_LENGTH = 200_000


class ReceiptSerializer(CamelCaseSerializer):
    receipt = serializers.CharField(max_length=RECEIPT_MAX_LENGTH)

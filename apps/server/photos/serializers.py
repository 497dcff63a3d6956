from rest_framework import serializers

from core.limits import PHOTO_MAX_BYTES
from core.serializers import CamelCaseSerializer
from photos.images import PHOTO_MAX_PIXELS


class PhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()


class PhotoUploadSerializer(PhotoSerializer):
    # An empty file passes here, so that it gets `invalid_photo` like any other unreadable one.
    file = serializers.FileField(
        allow_empty_file=True,
        help_text=f"A JPEG or PNG of at most {PHOTO_MAX_BYTES} bytes, {PHOTO_MAX_PIXELS} pixels.",
    )

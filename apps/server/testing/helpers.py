from pathlib import Path

from django.conf import settings


def get_error(response):
    return response.status_code, response.json()["code"]


def list_stored_files():
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]

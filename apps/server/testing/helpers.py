import re
from pathlib import Path

from django.conf import settings


def get_error(response):
    return response.status_code, response.json()["code"]


def extract_link_code(mail_text):
    return re.search(r"/auth/open#code=([\w-]+)", mail_text)[1]


def list_stored_files():
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]

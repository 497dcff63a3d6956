"""Development settings. PostgreSQL is the only service they need."""

from tzlocal import get_localzone_name

from config.settings.base import *
from config.settings.base import (
    INSTALLED_APPS,
    MIDDLEWARE,
    REST_FRAMEWORK,
    build_database_settings,
    env,
)
from devserver.paths import REPOSITORY_DIRECTORY

SECRET_KEY = "development-only-key-that-protects-nothing"
ALLOWED_HOSTS = ["*"]
# The seed generates entry times in this time zone.
TIME_ZONE = get_localzone_name() or "UTC"
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")

DATABASE_URL = env.str("DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/milktrail")
DATABASES = {"default": build_database_settings(DATABASE_URL)}

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "devserver"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

# Browser tests sign up hundreds of accounts from one address.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK = REST_FRAMEWORK | {
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"], "1000/second")
}

RECEIPT_VERIFIER = "devserver.receipts.verify_fake_receipt"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://localhost"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
MEDIA_ROOT = env.str("MEDIA_DIRECTORY", default=str(REPOSITORY_DIRECTORY / "output" / "media"))

DEFAULT_FROM_EMAIL = "Milktrail <hello@example.com>"
SUPPORT_EMAIL = "support@example.com"
EMAIL_FILE_PATH = env.str("MAIL_DIRECTORY", default="")
EMAIL_BACKEND = (
    "django.core.mail.backends.filebased.EmailBackend"
    if EMAIL_FILE_PATH
    else "django.core.mail.backends.console.EmailBackend"
)

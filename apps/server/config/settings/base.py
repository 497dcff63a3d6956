"""Settings that every environment shares. docs/deployment.md lists the variables."""

from datetime import timedelta
from typing import Any

import environ

env = environ.Env()


def build_database_settings(url: str) -> dict[str, Any]:
    """Return one `DATABASES` entry. ASGI runs each request in a new thread, so it needs a pool."""
    database: dict[str, Any] = env.db_url_config(url)
    database["CONN_HEALTH_CHECKS"] = True
    database.setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
    }
    return database


INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "billing",
    "diary",
    "photos",
    "support",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.NoStoreMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
APP_LINK_URL = env.str("APP_LINK_URL", default="milktrail://auth/verify")
RECEIPT_VERIFIER = env.str("RECEIPT_VERIFIER", default="billing.verifiers.refuse_receipt")

# The largest valid meal is about 210 kB. Uploaded files do not count toward this limit.
DATA_UPLOAD_MAX_MEMORY_SIZE = 512 * 1024
DATA_UPLOAD_MAX_NUMBER_FILES = 1

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_THROTTLE_RATES": {
        "signup": "20/hour",
        "login": "60/hour",
        "login_per_email": "20/hour",
        "link": "30/hour",
        "link_per_email": "6/hour",
        "verify": "60/hour",
        "email_change": "6/hour",
        "support": "10/hour",
    },
    "EXCEPTION_HANDLER": "core.error_responses.handle_exception",
    "NUM_PROXIES": 0,
    # Validation messages can quote input, and a lone surrogate has no UTF-8 encoding.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Milktrail API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_NAME_OVERRIDES": {"CollectionEnum": "diary.choices.Collection"},
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

EMAIL_TIMEOUT = 20

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": timedelta(hours=1)}
    for task in [
        "accounts.tasks.erase_deleted_accounts",
        "accounts.tasks.erase_expired_credentials",
        "diary.tasks.delete_abandoned_photos",
        "photos.tasks.erase_deleted_photos",
        "support.tasks.send_support_mails",
    ]
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"django": {"level": "ERROR"}},
}

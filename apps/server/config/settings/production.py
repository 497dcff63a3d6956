"""Production settings. A variable read without a default is required at startup."""

from django.core.exceptions import ImproperlyConfigured
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from config.settings.base import *
from config.settings.base import REST_FRAMEWORK, build_database_settings, env


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[env.url("PUBLIC_URL").hostname])

DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}

REDIS_URL = get_required_variable("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 2}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}
CHANNEL_LAYERS = {
    "default": {
        # `RedisChannelLayer` drops idle sockets with a read timeout under redis-py 8.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        # The retry replaces a connection that a Redis restart has left stale.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "retry": Retry(NoBackoff(), retries=1)}]},
    }
}
CELERY_BROKER_URL = REDIS_URL
# Requests publish tasks, so an unreachable broker must fail fast.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}

globals().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")
SUPPORT_EMAIL = get_required_variable("SUPPORT_EMAIL")

# boto3 reads the credentials from AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": get_required_variable("S3_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
        },
    }
}

REST_FRAMEWORK = REST_FRAMEWORK | {"NUM_PROXIES": env.int("PROXY_COUNT", default=1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

"""Settings for pytest."""

import uuid

from devserver.settings import *
from devserver.settings import DATABASES, REST_FRAMEWORK

TIME_ZONE = "UTC"

# A unique name lets several test runs share one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"milktrail_pytest_{uuid.uuid4().hex[:12]}"}

REST_FRAMEWORK = REST_FRAMEWORK | {"TEST_REQUEST_DEFAULT_FORMAT": "json"}

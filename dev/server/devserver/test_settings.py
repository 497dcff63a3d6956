"""Settings for pytest."""

import uuid

from devserver.settings import *
from devserver.settings import DATABASES

# A unique name lets several test runs share one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"milktrail_pytest_{uuid.uuid4().hex[:12]}"}

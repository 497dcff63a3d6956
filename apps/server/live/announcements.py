import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def announce_cursor_after_commit(*, user_id: UUID, cursor: int) -> None:
    transaction.on_commit(lambda: async_to_sync(_publish_cursor)(user_id, cursor))


async def _publish_cursor(user_id: UUID, cursor: int) -> None:
    event = {"type": "forward.cursor", "cursor": cursor}
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), event)
    except (RedisError, OSError) as error:
        # The change is committed, and phones also pull without an announcement.
        logger.warning("Could not announce cursor %d: %r", cursor, error)

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from accounts.models import Session
from accounts.tokens import authenticate_token
from live.announcements import get_group_name
from live.serializers import TokenMessageSerializer

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


class CursorConsumer(AsyncWebsocketConsumer):
    """Expects `{token}` as the first message, then sends `{cursor}` now and after each commit."""

    session: Session | None = None
    timeout_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.session is not None:
            await self._leave_group(self.session)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session is not None:
            return
        self.timeout_task.cancel()
        try:
            token = TokenMessageSerializer.parse_data(json.loads(text_data or ""))["token"]
            self.session = await database_sync_to_async(authenticate_token)(token)
        except (ValueError, RecursionError, ValidationError, AuthenticationFailed):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return

        user = self.session.user
        await self.channel_layer.group_add(get_group_name(user.id), self.channel_name)
        # Read the cursor after joining the group, so that no commit falls between the two.
        await database_sync_to_async(user.refresh_from_db)(fields=["sync_cursor"])
        await self.send(json.dumps({"cursor": user.sync_cursor}))

    async def forward_cursor(self, event: dict[str, Any]) -> None:
        # A revoked session also gets this cursor, so that its pull returns the 401's error code.
        await self.send(json.dumps({"cursor": event["cursor"]}))
        assert self.session is not None
        if not await database_sync_to_async(Session.objects.filter(id=self.session.id).exists)():
            await self._leave_group(self.session)
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def _leave_group(self, session: Session) -> None:
        await self.channel_layer.group_discard(get_group_name(session.user_id), self.channel_name)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from live.consumers import CursorConsumer


class NotFoundConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. `URLRouter` would answer an unknown path with a 500."""

    async def connect(self) -> None:
        await self.close()


websocket_application = URLRouter(
    [path("live", CursorConsumer.as_asgi()), re_path("", NotFoundConsumer.as_asgi())]
)

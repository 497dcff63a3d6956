import uuid
from typing import Any

import httpx
from django.utils import timezone

from diary.triggers import BUILT_IN_TRIGGER_ID_BY_NAME

REQUEST_TIMEOUT_SECONDS = 30


def create_client(base_url: str, token: str | None = None) -> httpx.Client:
    """Return a client that sends the TLS proxy's header and raises on any status but 2xx."""
    headers = {"X-Forwarded-Proto": "https"}
    if token is not None:
        headers["Authorization"] = f"Bearer {token}"
    return httpx.Client(
        base_url=base_url,
        headers=headers,
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
        event_hooks={"response": [httpx.Response.raise_for_status]},
    )


def sign_up(base_url: str, email: str) -> str:
    """Create an account and return its token."""
    with create_client(base_url) as client:
        response = client.post("/auth/signup", json={"email": email, "password": "long password"})
    return str(response.json()["token"])


def build_meal() -> dict[str, Any]:
    return {
        "id": str(uuid.uuid4()),
        "name": "Pasta",
        "eatenAt": timezone.now().isoformat(),
        "favoriteId": None,
        "foods": [
            {"name": name, "brand": "", "triggerIds": [str(BUILT_IN_TRIGGER_ID_BY_NAME[trigger])]}
            for name, trigger in [("Spaghetti", "gluten"), ("Parmesan", "dairy")]
        ],
    }

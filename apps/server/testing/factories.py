import uuid
from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from rest_framework.test import APIClient

from accounts.models import Session, User
from accounts.tokens import issue_token

PASSWORD = "correct horse"
PAST_TIME = "2025-03-04T08:30:00.000Z"
DAIRY_ID = "00000000-0000-4000-8000-000000000001"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"parent{index}@example.com")
    password = factory.django.Password(PASSWORD)


def create_id():
    return str(uuid.uuid4())


def create_token(user):
    return issue_token(Session.objects.create(user=user))


def build_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_client(user=None):
    return build_client(create_token(user or UserFactory()))


def build_food(**overrides):
    return {"name": "Crème", "brand": "", "triggerIds": [DAIRY_ID]} | overrides


DEFAULT_VALUES_BY_PATH = {
    "babies": {
        "name": "Zoë",
        "birthDate": "2025-01-01",
        "feedingModePeriods": [{"startDate": "2025-01-01", "mode": "both"}],
    },
    "triggers": {
        "name": "Oats",
        "keywords": ["porridge"],
        "icon": "sprout",
        "tone": "teal",
        "createdAt": PAST_TIME,
        "isArchived": False,
        "isPinned": False,
    },
    "favorites": {"name": "Latte", "foods": [build_food()]},
    "meals": {"name": "Pasta", "eatenAt": PAST_TIME, "favoriteId": None, "foods": [build_food()]},
    "milk-batches": {
        "expressedAt": PAST_TIME,
        "volumeMl": 100,
        "discardedAt": None,
        "deletedBabiesVolumeMl": 0,
    },
    "nursing-feeds": {"babyId": None, "startedAt": PAST_TIME, "side": "left", "minutes": 15},
    "bottle-feeds": {"babyId": None, "batchId": None, "fedAt": PAST_TIME, "volumeMl": 60},
    "solid-feeds": {"babyId": None, "fedAt": PAST_TIME, "amount": "", "foods": [build_food()]},
    "symptoms": {
        "babyId": None,
        "type": "rash",
        "severity": 3,
        "startedAt": PAST_TIME,
        "durationMin": None,
        "note": "Cheeks\nand chin 😢",
        "photoIds": [],
    },
    "other-factors": {
        "babyId": None,
        "type": "teething",
        "startDate": "2025-03-01",
        "endDate": None,
        "note": "",
    },
    "badges": {"code": "first_log", "earnedAt": PAST_TIME},
}


def build_payload(client, path, **overrides):
    """Return a valid record for `path`, first creating a baby if it needs one."""
    payload = {"id": create_id(), **DEFAULT_VALUES_BY_PATH[path], **overrides}
    if "babyId" in payload and "babyId" not in overrides:
        payload["babyId"] = create_record(client, "babies")["id"]
    return payload


def post_record(client, path, **overrides):
    return client.post(f"/{path}", build_payload(client, path, **overrides))


def create_record(client, path, **overrides):
    response = post_record(client, path, **overrides)
    assert response.status_code == 200, response.json()
    return response.json()


def pull_page(client, cursor=0):
    return client.get("/sync", {"cursor": cursor}).json()


def build_image(size=(40, 20), image_format="JPEG", **save_options):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def post_photo(client, content, photo_id=None):
    upload = {"id": photo_id or create_id(), "file": SimpleUploadedFile("photo.jpg", content)}
    return client.post("/photos", upload, format="multipart")


def create_photo(client):
    return post_photo(client, build_image()).json()["id"]

from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from diary.models import Symptom
from photos.services import delete_photos


def collect_photo_ids(symptoms: QuerySet[Symptom]) -> set[UUID]:
    return {photo_id for ids in symptoms.values_list("photo_ids", flat=True) for photo_id in ids}


def delete_unlisted_photos(*, user: User, photo_ids: Iterable[UUID]) -> None:
    """Delete those of `photo_ids` that none of the user's symptoms lists."""
    candidate_ids = set(photo_ids)
    if not candidate_ids:
        return
    symptoms = Symptom.objects.filter(user=user, photo_ids__overlap=list(candidate_ids))
    delete_photos(user=user, photo_ids=candidate_ids - collect_photo_ids(symptoms))

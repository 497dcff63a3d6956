from typing import TYPE_CHECKING
from uuid import UUID, uuid4

from django.core.files.storage import default_storage

if TYPE_CHECKING:
    from photos.models import Photo


def get_user_directory(user_id: UUID) -> str:
    return f"photos/{user_id}"


def generate_file_name(photo: "Photo", uploaded_name: str) -> str:
    """Return a new name for each upload, so that a pending erasure cannot delete a later one."""
    return f"{get_user_directory(photo.user_id)}/{uuid4()}.jpg"


def erase_user_files(*, user_id: UUID) -> None:
    """Erase by listing the directory, which also finds a file whose row was never committed."""
    directory = get_user_directory(user_id)
    try:
        _, file_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return
    for file_name in file_names:
        default_storage.delete(f"{directory}/{file_name}")
    default_storage.delete(directory)

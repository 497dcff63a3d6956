from uuid import UUID

from core.errors import ApiError


class RecordDeletedError(ApiError):
    status_code = 410
    default_code = "record_deleted"
    default_detail = "This was deleted on another phone."


class BabyDeletedError(ApiError):
    status_code = 410
    default_code = "baby_deleted"
    default_detail = "This baby was deleted on another phone."
    field_name = "babyId"


class UnknownBabyError(ApiError):
    default_code = "invalid"
    default_detail = "This baby isn’t in your diary."
    field_name = "babyId"


class BuiltInTriggerError(ApiError):
    default_code = "invalid"
    default_detail = "Built-in triggers can’t be changed."
    field_name = "id"


class DuplicateTriggerNameError(ApiError):
    status_code = 409
    default_code = "duplicate_trigger_name"
    default_detail = "You already have a trigger with this name."
    field_name = "name"

    def __init__(self, existing_id: UUID) -> None:
        super().__init__()
        self.existing_id = existing_id

    def get_extra_properties(self) -> dict[str, str]:
        return {"existingId": str(self.existing_id)}

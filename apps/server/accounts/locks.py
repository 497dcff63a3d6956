from accounts.errors import AccountDeletedError
from accounts.models import User


def lock_user(user: User) -> User:
    """Lock the user's row until the transaction ends, and return its current values.

    All of a user's writes take this lock, so they commit in order and none follows a deletion.
    """
    try:
        return User.objects.select_for_update(no_key=True).get(id=user.id, deleted_at=None)
    except User.DoesNotExist as error:
        raise AccountDeletedError from error

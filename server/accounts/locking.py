from django.shortcuts import get_object_or_404

from accounts.models import User


def lock_user(*, user: User) -> None:
    """Serialize the transactions that count or delete the rows of `user`. Take this lock first."""
    get_object_or_404(User.objects.select_for_update(no_key=True).only("pk"), pk=user.pk)

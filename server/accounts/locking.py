from accounts.models import User
from core.compiled_queries import (
    Parameter,
    compile_row_query,
)

LOCK_QUERY = compile_row_query(
    User.objects.filter(id=Parameter("user_id")).select_for_update(no_key=True).values("id")
)


def lock_user(*, user: User) -> None:
    """Serialize the transactions that count or delete the rows of `user`. Take this lock first."""
    LOCK_QUERY.bind_values(user_id=user.pk).get_first_or_404()

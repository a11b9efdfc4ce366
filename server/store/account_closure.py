from accounts.models import User


def cancel_unshipped_orders(*, user: User) -> None:
    pass

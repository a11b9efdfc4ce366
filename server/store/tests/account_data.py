from store.models import OrderEmail, OrderStatus
from store.tests.factories import OrderLineFactory


def create_account_data(*, user, baby):
    line = OrderLineFactory(order__user=user, order__status=OrderStatus.DELIVERED)
    OrderEmail.objects.create(order=line.order, kind=OrderEmail.Kind.CONFIRMATION)

from django.db import models

from store.payments.gateway import PaymentStatus


class FakePayment(models.Model):
    """The fake gateway's ledger. As a table, it is shared by processes and survives a restart."""

    ref = models.CharField(primary_key=True)
    # Not a foreign key: a gateway's records outlive a deleted account.
    order_id = models.UUIDField()
    client_secret = models.CharField(unique=True)
    amount_cents = models.PositiveIntegerField()
    status = models.CharField(default=PaymentStatus.OPEN.value)
    is_refunded = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.ref

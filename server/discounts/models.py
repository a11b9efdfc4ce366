import uuid
from decimal import Decimal

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models

from drugs.models import Drug
from drugs.strengths import normalize_strength, normalize_unit
from places.chains import (
    build_chain_key_expression,
    build_chain_key_field,
    normalize_chain,
    validate_chain_name,
)

MAX_QUANTITY = 10_000
MAX_STRENGTH_LENGTH = 100
BIN_PATTERN = r"^[0-9]{6}$"


class DiscountOffer(models.Model):
    """A coupon price for one strength and quantity of a drug at every branch of a chain."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    drug = models.ForeignKey(Drug, models.CASCADE, related_name="offers", db_index=False)
    strength = models.CharField(
        max_length=MAX_STRENGTH_LENGTH, help_text="As on the label: 400 mg/5 mL."
    )
    quantity = models.PositiveIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_QUANTITY)]
    )
    unit = models.CharField(
        max_length=20, blank=True, help_text="What the quantity counts: mL, g, tablets."
    )
    pharmacy_chain = models.CharField(
        max_length=100,
        validators=[validate_chain_name],
        help_text="The offer shows near the pharmacies that have this chain.",
    )
    price = models.DecimalField(
        "price (USD)",
        max_digits=7,
        decimal_places=2,
        validators=[MinValueValidator(Decimal(0))],
    )
    bin = models.CharField(
        "BIN", max_length=6, validators=[RegexValidator(BIN_PATTERN, "Enter 6 digits.")]
    )
    pcn = models.CharField("PCN", max_length=10)
    group = models.CharField(max_length=15)
    member_id = models.CharField("member ID", max_length=20)
    valid_until = models.DateField(help_text="The last day on which the offer shows.")
    chain_key = build_chain_key_field("pharmacy_chain")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_discount_offer",
                fields=["drug", "strength", "quantity", "chain_key", "bin"],
            ),
            models.CheckConstraint(
                name="discount_offer_values_in_range",
                condition=models.Q(price__gte=0, quantity__gt=0, bin__regex=BIN_PATTERN),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.drug_id} {self.strength} × {self.quantity} at {self.pharmacy_chain}"

    def clean(self) -> None:
        self.strength = normalize_strength(self.strength)
        self.unit = normalize_unit(self.unit)
        self.pharmacy_chain = normalize_chain(self.pharmacy_chain)
        if len(self.strength) > MAX_STRENGTH_LENGTH:
            raise ValidationError({"strength": "Shorten the strength."})
        # Forms skip unique_discount_offer, because chain_key is not one of their fields.
        if self.find_same_offers().exclude(pk=self.pk).exists():
            raise ValidationError("An offer has this drug, strength, quantity, chain and BIN.")

    def find_same_offers(self) -> "models.QuerySet[DiscountOffer]":
        """Return the stored offer, if any, with the same values in unique_discount_offer."""
        return DiscountOffer.objects.filter(
            drug=self.drug_id,
            strength=self.strength,
            quantity=self.quantity,
            chain_key=build_chain_key_expression(models.Value(self.pharmacy_chain)),
            bin=self.bin,
        )

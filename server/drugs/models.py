import uuid
from decimal import Decimal
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MinValueValidator
from django.db import models
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from core.content.sources import validate_sources
from core.models import EditableContent, ReviewedContent
from drugs.choices import DoseForm, Severity
from drugs.validators import validate_age_limits, validate_rxcui

MAX_DRUG_NAME_LENGTH = 500

# The fields of Drug that a list shows.
SUMMARY_FIELDS = (
    "rxcui",
    "name",
    "category",
    "ingredients",
    "brand_names",
    "forms",
    "age_limits",
    "has_interaction_data",
)


class SearchIndexVersion(models.Model):
    """One row, whose new value makes every server process rebuild its drug search index."""

    value = models.UUIDField()

    def __str__(self) -> str:
        return str(self.value)


@receiver([post_save, post_delete], sender="drugs.Drug")
def invalidate_search_index(**signal_arguments: Any) -> None:
    """A bulk write to Drug sends no signal, so it must call this itself."""
    SearchIndexVersion.objects.bulk_create(
        [SearchIndexVersion(id=1, value=uuid.uuid4())],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["value"],
    )


class Drug(ReviewedContent):
    """An RxNorm ingredient (IN) or multi-ingredient concept (MIN)."""

    rxcui = models.CharField(primary_key=True, max_length=10, validators=[validate_rxcui])
    name = models.CharField(max_length=MAX_DRUG_NAME_LENGTH)
    category = models.CharField(max_length=60, blank=True)
    # Parallel lists. A drug with one ingredient lists itself.
    ingredient_rxcuis = ArrayField(models.CharField(max_length=10), blank=True)
    ingredients = ArrayField(models.CharField(), editable=False)
    brand_names = ArrayField(models.CharField(), default=list, blank=True)
    synonyms = ArrayField(
        models.CharField(),
        default=list,
        blank=True,
        help_text="International names, salts, label abbreviations and lay terms.",
    )
    # The brand and salt names that import_rxnorm found. Only search reads them.
    rxnorm_names = ArrayField(models.CharField(), default=list, editable=False)
    forms = ArrayField(models.CharField(choices=DoseForm.choices), default=list, blank=True)
    strengths = ArrayField(
        models.CharField(), default=list, blank=True, help_text="As on the label: 160 mg/5 mL."
    )
    strength_warning = models.TextField(blank=True, help_text="Strengths that are easily confused.")
    age_limits = models.JSONField(default=list, blank=True, validators=[validate_age_limits])
    min_interval_hours = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MinValueValidator(1)]
    )
    max_doses_per_day = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MinValueValidator(1)]
    )
    max_mg_per_kg_per_dose = models.DecimalField(
        max_digits=7,
        decimal_places=3,
        null=True,
        blank=True,
        validators=[MinValueValidator(Decimal("0.001"))],
        help_text="Used to detect a mistyped amount. The app never shows it.",
    )
    note = models.TextField(blank=True, help_text="Markdown. Never recommend a dose.")
    sources = models.JSONField(default=list, blank=True, validators=[validate_sources])
    pill_image = models.ImageField(upload_to="drugs", blank=True)
    is_common = models.BooleanField(default=False, help_text="Listed before a search is typed.")
    is_local = models.BooleanField(
        default=False,
        help_text="A combination for the skin, eye or ear, which does not inherit the "
        "interactions of its ingredients.",
    )
    has_interaction_data = models.BooleanField(
        default=False,
        help_text="Its interaction pairs have been entered. Otherwise the app says that it "
        "could not be checked.",
    )

    class Meta(ReviewedContent.Meta):
        constraints = [
            *ReviewedContent.Meta.constraints,
            models.CheckConstraint(
                name="drug_has_ingredient", condition=models.Q(ingredients__len__gt=0)
            ),
        ]
        indexes = [
            models.Index(
                name="drug_with_note_by_name", fields=["name"], condition=~models.Q(note="")
            )
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        if len(self.ingredient_rxcuis or []) < 2:
            self.ingredient_rxcuis = [self.rxcui]
            self.ingredients = [self.name]
        super().save(*args, **kwargs)


def build_pair_id(first_rxcui: str, second_rxcui: str) -> str:
    return "-".join(sorted([first_rxcui, second_rxcui]))


class InteractionPair(EditableContent):
    """Stored once, with drug_a's rxcui before drug_b's in string order."""

    id = models.CharField(primary_key=True, max_length=21, editable=False)
    drug_a = models.ForeignKey(Drug, models.CASCADE, related_name="+", db_index=False)
    drug_b = models.ForeignKey(Drug, models.CASCADE, related_name="+")
    severity = models.CharField(max_length=10, choices=Severity.choices)
    description = models.TextField(
        help_text="What can happen and what to do. Never say to stop a prescribed drug."
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="interaction_pair_is_ordered",
                condition=models.Q(drug_a__lt=models.F("drug_b")),
                violation_error_message="Choose two different drugs.",
            ),
            models.UniqueConstraint(name="unique_interaction_pair", fields=["drug_a", "drug_b"]),
            models.CheckConstraint(
                name="interaction_pair_has_known_severity",
                condition=models.Q(severity__in=Severity.values),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.drug_a} with {self.drug_b}"

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.id = build_pair_id(self.drug_a_id, self.drug_b_id)
        super().save(*args, **kwargs)

    def clean(self) -> None:
        """Accept an editor's two drugs in either order."""
        if self.drug_a_id and self.drug_b_id:
            self.drug_a_id, self.drug_b_id = sorted([self.drug_a_id, self.drug_b_id])

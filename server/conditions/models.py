from django.contrib.postgres.fields import ArrayField
from django.core.validators import RegexValidator
from django.db import models

from conditions.choices import AgeBand, BodyArea, CareLevel, FirstAction, Prevalence, Urgency
from core.content.sources import validate_sources
from core.models import EditableContent, ReviewedContent
from core.specialties import Specialty

validate_icd_code = RegexValidator(
    r"^[A-Z]\d[0-9A-Z](\.[0-9A-Z]{1,4})?$", "Expected an ICD-10-CM code such as J05.0."
)


def build_urgency_constraint(name: str) -> models.CheckConstraint:
    is_see_doctor = models.Q(care_level=CareLevel.SEE_DOCTOR)
    has_urgency = ~models.Q(urgency="")
    return models.CheckConstraint(
        name=name,
        condition=(is_see_doctor & has_urgency) | (~is_see_doctor & ~has_urgency),
        violation_error_message="“See doctor” needs an urgency, and the other levels take none.",
    )


class CatalogVersion(models.Model):
    """One row. Database triggers replace `version` on every write to this app's other tables."""

    version = models.UUIDField()

    def __str__(self) -> str:
        return str(self.version)


class Symptom(EditableContent):
    id = models.SlugField(primary_key=True, max_length=80)
    name = models.CharField(max_length=40)
    description = models.CharField(
        max_length=200, blank=True, help_text="One line, if parents may not recognize the name."
    )
    body_area = models.CharField(max_length=20, choices=BodyArea)
    age_bands = ArrayField(models.CharField(max_length=5, choices=AgeBand))
    common_in = ArrayField(
        models.CharField(max_length=5, choices=AgeBand), blank=True, default=list
    )
    is_fever = models.BooleanField(
        default=False, help_text="Adds the note for premature or unvaccinated babies to a result."
    )
    synonyms = ArrayField(models.CharField(max_length=120), blank=True, default=list)

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


class RedFlag(models.Model):
    """Makes a symptom an emergency in one age band."""

    symptom = models.ForeignKey(Symptom, models.CASCADE, related_name="red_flags")
    age_band = models.CharField(max_length=5, choices=AgeBand)
    first_action = models.CharField(max_length=40, choices=FirstAction)
    title = models.CharField(max_length=60)
    instruction = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["symptom", "age_band"], name="one_red_flag_per_band")
        ]

    def __str__(self) -> str:
        return self.title


class CareRule(EditableContent):
    """A minimum care level that applies when a symptom of every one of its groups is picked."""

    id = models.SlugField(primary_key=True, max_length=100)
    age_bands = ArrayField(models.CharField(max_length=5, choices=AgeBand))
    care_level = models.CharField(
        max_length=20,
        choices=[choice for choice in CareLevel.choices if choice[0] != CareLevel.SELF_CARE],
    )
    urgency = models.CharField(max_length=20, choices=Urgency, blank=True)
    first_action = models.CharField(max_length=40, choices=FirstAction, blank=True)
    reason = models.TextField(help_text="One or two sentences shown to the caregiver.")

    class Meta:
        ordering = ["id"]
        constraints = [
            build_urgency_constraint("care_rule_urgency"),
            models.CheckConstraint(
                name="care_rule_first_action",
                condition=models.Q(care_level=CareLevel.SEE_DOCTOR, first_action="")
                | (models.Q(care_level=CareLevel.EMERGENCY) & ~models.Q(first_action="")),
                violation_error_message="Only “Emergency” takes a first action, and it needs one.",
            ),
        ]

    def __str__(self) -> str:
        return self.id


class SymptomGroup(models.Model):
    """Alternatives: any one of `symptoms` satisfies this part of `rule`."""

    rule = models.ForeignKey(CareRule, models.CASCADE, related_name="symptom_groups")
    symptoms = models.ManyToManyField(Symptom, related_name="symptom_groups")

    def __str__(self) -> str:
        return "Any one of these symptoms"


class Condition(ReviewedContent):
    id = models.SlugField(primary_key=True, max_length=80)
    title = models.CharField(max_length=100)
    synonyms = ArrayField(models.CharField(max_length=120), blank=True, default=list)
    icd_code = models.CharField(
        "ICD-10-CM code", max_length=8, blank=True, validators=[validate_icd_code]
    )
    age_bands = ArrayField(models.CharField(max_length=5, choices=AgeBand))
    prevalence = models.CharField(max_length=20, choices=Prevalence)
    care_level = models.CharField(max_length=20, choices=CareLevel)
    urgency = models.CharField(max_length=20, choices=Urgency, blank=True)
    specialty = models.CharField(max_length=40, choices=Specialty, default=Specialty.PEDIATRICIAN)
    characteristic_symptoms = models.ManyToManyField(
        Symptom,
        related_name="characteristic_of",
        blank=True,
        help_text="Symptoms that point to this condition.",
    )
    general_symptoms = models.ManyToManyField(
        Symptom, related_name="general_in", blank=True, help_text="Symptoms that occur with it."
    )
    emergency_signs = models.TextField(
        blank=True, help_text="A sentence with the signs that make this condition an emergency."
    )
    summary = models.TextField()
    causes = models.TextField(help_text="Markdown.")
    treatments = models.TextField(help_text="Markdown.")
    when_to_call = models.TextField(help_text="Markdown.")
    related_drugs = models.ManyToManyField("drugs.Drug", related_name="conditions", blank=True)
    sources = models.JSONField(default=list, blank=True, validators=[validate_sources])

    class Meta:
        ordering = ["title"]
        constraints = [
            *ReviewedContent.Meta.constraints,
            build_urgency_constraint("condition_urgency"),
        ]

    def __str__(self) -> str:
        return self.title


class CareOverride(models.Model):
    """Replaces a condition's care level in one age band."""

    condition = models.ForeignKey(Condition, models.CASCADE, related_name="care_overrides")
    age_band = models.CharField(max_length=5, choices=AgeBand)
    care_level = models.CharField(max_length=20, choices=CareLevel)
    urgency = models.CharField(max_length=20, choices=Urgency, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["condition", "age_band"], name="one_override_per_band"),
            build_urgency_constraint("care_override_urgency"),
        ]

    def __str__(self) -> str:
        return self.get_age_band_display()

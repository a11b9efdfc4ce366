from django.db import models


class DoseForm(models.TextChoices):
    LIQUID = "liquid"
    DROPS = "drops"
    TABLET = "tablet"
    CHEWABLE = "chewable"
    CAPSULE = "capsule"
    POWDER = "powder"
    SUPPOSITORY = "suppository"
    ENEMA = "enema"
    CREAM = "cream"
    OINTMENT = "ointment"
    GEL = "gel"
    SHAMPOO = "shampoo"
    PATCH = "patch"
    EYE_DROPS = "eye_drops"
    EAR_DROPS = "ear_drops"
    NASAL = "nasal"
    INHALED = "inhaled"
    INJECTION = "injection"


class AgeLimitLevel(models.TextChoices):
    DO_NOT_GIVE = "do_not_give"
    ASK_DOCTOR = "ask_doctor"


class Severity(models.TextChoices):
    """Declared from the most severe to the least."""

    MAJOR = "major"
    MODERATE = "moderate"
    MINOR = "minor"


def get_severity_rank(severity: str) -> int:
    """Return a sort key that puts the most severe first."""
    return Severity.values.index(severity)

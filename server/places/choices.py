from django.db import models


class PlaceKind(models.TextChoices):
    DOCTOR = "doctor"
    HOSPITAL = "hospital"
    PHARMACY = "pharmacy"


class HospitalType(models.TextChoices):
    ACUTE_CARE = "acute_care", "Acute care"
    CRITICAL_ACCESS = "critical_access", "Critical access"
    RURAL_EMERGENCY = "rural_emergency", "Rural emergency"
    CHILDRENS = "childrens", "Children’s"
    OTHER = "other", "Other"

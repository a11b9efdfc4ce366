from django.db import models


class Specialty(models.TextChoices):
    """Links a condition to the doctors who treat it."""

    PEDIATRICIAN = "pediatrician", "Pediatrician"
    FAMILY_MEDICINE = "family_medicine", "Family doctor"
    URGENT_CARE = "urgent_care", "Urgent care"
    PEDIATRIC_ALLERGY = "pediatric_allergy", "Pediatric allergy"
    PEDIATRIC_CARDIOLOGY = "pediatric_cardiology", "Pediatric cardiology"
    PEDIATRIC_DENTISTRY = "pediatric_dentistry", "Pediatric dentistry"
    PEDIATRIC_DERMATOLOGY = "pediatric_dermatology", "Pediatric dermatology"
    PEDIATRIC_DEVELOPMENT = "pediatric_development", "Pediatric development"
    PEDIATRIC_ENDOCRINOLOGY = "pediatric_endocrinology", "Pediatric endocrinology"
    PEDIATRIC_ENT = "pediatric_ent", "Pediatric ear, nose and throat"
    PEDIATRIC_GASTROENTEROLOGY = "pediatric_gastroenterology", "Pediatric gastroenterology"
    PEDIATRIC_HEMATOLOGY = "pediatric_hematology", "Pediatric hematology and oncology"
    PEDIATRIC_INFECTIOUS_DISEASE = "pediatric_infectious_disease", "Pediatric infectious disease"
    PEDIATRIC_NEPHROLOGY = "pediatric_nephrology", "Pediatric nephrology"
    PEDIATRIC_NEUROLOGY = "pediatric_neurology", "Pediatric neurology"
    PEDIATRIC_OPHTHALMOLOGY = "pediatric_ophthalmology", "Pediatric eye care"
    PEDIATRIC_ORTHOPEDICS = "pediatric_orthopedics", "Pediatric orthopedics"
    PEDIATRIC_PULMONOLOGY = "pediatric_pulmonology", "Pediatric pulmonology"
    PEDIATRIC_SURGERY = "pediatric_surgery", "Pediatric surgery"
    PEDIATRIC_UROLOGY = "pediatric_urology", "Pediatric urology"

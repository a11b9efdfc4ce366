from django.db import models


class AgeBand(models.TextChoices):
    NEWBORN = "0-3m", "0–3 months"
    INFANT = "3-12m", "3–12 months"
    TODDLER = "1-3y", "1–3 years"


class BodyArea(models.TextChoices):
    GENERAL = "general", "Fever and whole body"
    BEHAVIOR = "behavior", "Crying, sleep and behavior"
    BREATHING = "breathing", "Breathing"
    EYES = "eyes", "Eyes"
    EARS_NOSE = "ears_nose", "Ears and nose"
    MOUTH_THROAT = "mouth_throat", "Mouth and throat"
    FEEDING = "feeding", "Feeding"
    TUMMY = "tummy", "Tummy and poop"
    URINE_GENITALS = "urine_genitals", "Pee and genitals"
    SKIN = "skin", "Skin"
    HEAD_MOVEMENT = "head_movement", "Head and movement"
    INJURIES = "injuries", "Injuries and swallowed things"


class CareLevel(models.TextChoices):
    """In ascending order of severity."""

    SELF_CARE = "self_care", "Self-care"
    SEE_DOCTOR = "see_doctor", "See doctor"
    EMERGENCY = "emergency", "Emergency"


class Urgency(models.TextChoices):
    """How soon SEE_DOCTOR applies, in ascending order of severity."""

    WITHIN_DAYS = "within_days", "Within a few days"
    WITHIN_24_HOURS = "within_24_hours", "Within 24 hours"
    NOW = "now", "Now"


class FirstAction(models.TextChoices):
    """In descending order of priority."""

    CALL_911 = "call_911", "Call 911"
    GO_TO_ER_AND_CALL_BATTERY_HOTLINE = (
        "go_to_er_and_call_battery_hotline",
        "Go to the ER and call the battery hotline",
    )
    GO_TO_ER = "go_to_er", "Go to the ER"
    CALL_POISON_CONTROL = "call_poison_control", "Call Poison Control"


class Prevalence(models.TextChoices):
    """In descending order of frequency."""

    VERY_COMMON = "very_common", "Very common"
    COMMON = "common", "Common"
    UNCOMMON = "uncommon", "Uncommon"
    RARE = "rare", "Rare"

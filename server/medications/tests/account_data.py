from django.core.files.base import ContentFile
from django.utils import timezone

from medications.scheduling import extend_events
from medications.tests.factories import DoseRecordFactory, MedicationFactory


def create_account_data(*, user, baby):
    medication = MedicationFactory(
        baby=baby, start_date=timezone.localdate(), pill_photo=ContentFile(b"photo", "photo.jpg")
    )
    extend_events(medications=[medication])
    DoseRecordFactory(medication=medication, recorded_by=user)

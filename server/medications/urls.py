from rest_framework.routers import SimpleRouter

from medications.views.doses import DoseEventViewSet, DoseRecordViewSet
from medications.views.medications import MedicationViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("medications", MedicationViewSet, basename="medication")
router.register("dose-events", DoseEventViewSet, basename="dose-event")
router.register("dose-records", DoseRecordViewSet, basename="dose-record")

urlpatterns = router.urls

from rest_framework.routers import SimpleRouter

from conditions.views import ConditionViewSet, SymptomCheckViewSet, SymptomViewSet

router = SimpleRouter(trailing_slash=False)
router.register("conditions", ConditionViewSet, basename="condition")
router.register("symptom-checks", SymptomCheckViewSet, basename="symptom-check")
router.register("symptoms", SymptomViewSet, basename="symptom")

urlpatterns = router.urls

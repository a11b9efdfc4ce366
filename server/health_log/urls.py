from rest_framework.routers import SimpleRouter

from health_log.views import HealthLogEntryViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("health-log-entries", HealthLogEntryViewSet, basename="health-log-entry")

urlpatterns = router.urls

from rest_framework.routers import SimpleRouter

from saved_items.views import SavedItemViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("saved-items", SavedItemViewSet, basename="saved-item")

urlpatterns = router.urls

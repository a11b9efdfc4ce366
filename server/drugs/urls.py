from rest_framework.routers import SimpleRouter

from drugs.views import DrugViewSet, InteractionViewSet

router = SimpleRouter(trailing_slash=False)
router.register("drugs", DrugViewSet)
router.register("interactions", InteractionViewSet, basename="interaction")

urlpatterns = router.urls

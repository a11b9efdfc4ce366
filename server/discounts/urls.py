from rest_framework.routers import SimpleRouter

from discounts.views import DiscountViewSet

router = SimpleRouter(trailing_slash=False)
router.register("discounts", DiscountViewSet, basename="discount")

urlpatterns = router.urls

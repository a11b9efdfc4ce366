from django.urls import path
from rest_framework.routers import SimpleRouter

from store.views.catalog import CategoryListView, ProductViewSet, VariantAvailabilityView
from store.views.orders import OrderViewSet
from store.views.webhook import PaymentWebhookView

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("products", ProductViewSet, basename="product")
router.register("orders", OrderViewSet, basename="order")

urlpatterns = [
    path("product-categories", CategoryListView.as_view()),
    path("product-variants", VariantAvailabilityView.as_view()),
    path("payments/webhook", PaymentWebhookView.as_view()),
    *router.urls,
]

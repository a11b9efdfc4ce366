from django.urls import path

from core.views import HealthView, serve_public_image

urlpatterns = [
    path("health", HealthView.as_view()),
    path("media/<path:name>", serve_public_image),
]

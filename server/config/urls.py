from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("articles.urls")),
    path("", include("babies.urls")),
    path("", include("conditions.urls")),
    path("", include("discounts.urls")),
    path("", include("drugs.urls")),
    path("", include("health_log.urls")),
    path("", include("medications.urls")),
    path("", include("places.urls")),
    path("", include("saved_items.urls")),
    path("", include("store.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"

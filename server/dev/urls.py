from django.urls import include, path

from config import urls as production

urlpatterns = [
    *production.urlpatterns,
    path("dev/", include("dev.clock")),
    path("dev/", include("dev.payments.urls")),
]

handler400 = production.handler400
handler404 = production.handler404
handler500 = production.handler500

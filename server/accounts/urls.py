from django.urls import path
from rest_framework.routers import SimpleRouter

from accounts.views import CurrentUserView, GuestAuthViewSet, SignedInAuthViewSet

router = SimpleRouter(trailing_slash=False)
router.register("auth", GuestAuthViewSet, basename="guest-auth")
router.register("auth", SignedInAuthViewSet, basename="signed-in-auth")

urlpatterns = [path("me", CurrentUserView.as_view()), *router.urls]

from django.urls import path
from rest_framework.routers import SimpleRouter

from babies import views

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("babies", views.BabyProfileViewSet, basename="baby")
router.register("babies/<uuid:baby_id>/members", views.BabyMemberViewSet, basename="baby-member")
router.register("babies/<uuid:baby_id>/invitations", views.InvitationViewSet, basename="invitation")

urlpatterns = [path("invitations/accept", views.InvitationAcceptanceView.as_view()), *router.urls]
